"""Pairs the equal lines of two texts, around pairs that are already known.

A general diff pairs any blank line with any other, which can separate a line from its edited
form. So a pair is accepted here only if no distinctive word or line moved across it.
"""

from bisect import bisect_left
from collections import Counter
from collections.abc import Iterator
from itertools import accumulate

Pair = tuple[int, int]
"""The index of a line in the old text and in the new one."""

Gap = tuple[range, range]


def align_lines(old_lines: list[str], new_lines: list[str], known_pairs: list[Pair]) -> list[Pair]:
    pairs = known_pairs
    for find_pairs in (_pair_gap_edges, _pair_unique_lines, _pair_gap_edges, _pair_by_position):
        found_pairs = [
            pair
            for gap in list_gaps(pairs, len(old_lines), len(new_lines))
            if all(gap)
            for pair in find_pairs(old_lines, new_lines, gap)
        ]
        if found_pairs:
            pairs = sorted(pairs + found_pairs)
    return pairs


def list_gaps(pairs: list[Pair], old_count: int, new_count: int) -> list[Gap]:
    """Return the runs of unpaired lines. One side of a gap can be empty."""
    gaps = []
    old_start = new_start = 0
    for old_index, new_index in [*pairs, (old_count, new_count)]:
        if old_index > old_start or new_index > new_start:
            gaps.append((range(old_start, old_index), range(new_start, new_index)))
        old_start, new_start = old_index + 1, new_index + 1
    return gaps


def _pair_gap_edges(old_lines: list[str], new_lines: list[str], gap: Gap) -> Iterator[Pair]:
    old_range, new_range = gap
    for _ in ("start", "end"):
        while old_range and new_range and old_lines[old_range[0]] == new_lines[new_range[0]]:
            yield old_range[0], new_range[0]
            old_range, new_range = old_range[1:], new_range[1:]
        old_range, new_range = old_range[::-1], new_range[::-1]


def _pair_unique_lines(old_lines: list[str], new_lines: list[str], gap: Gap) -> Iterator[Pair]:
    links = _link_unique_parts(old_lines, new_lines, gap)
    return _select_uncrossed(old_lines, new_lines, links, links)


def _pair_by_position(old_lines: list[str], new_lines: list[str], gap: Gap) -> Iterator[Pair]:
    old_range, new_range = gap
    if len(old_range) == len(new_range):
        candidates = list(zip(old_range, new_range, strict=True))
        links = _link_unique_parts(old_lines, new_lines, gap)
        yield from _select_uncrossed(old_lines, new_lines, candidates, links)


def _link_unique_parts(old_lines: list[str], new_lines: list[str], gap: Gap) -> list[Pair]:
    """Return, in order, the lines that share a word or a text found once on each side."""
    old_indexes = _index_unique_parts(old_lines, gap[0])
    new_indexes = _index_unique_parts(new_lines, gap[1])
    return sorted(
        {(index, new_indexes[part]) for part, index in old_indexes.items() if part in new_indexes}
    )


def _index_unique_parts(lines: list[str], indexes: range) -> dict[str, int]:
    parts = [
        (part, index)
        for index in indexes
        if not lines[index].isspace()
        for part in (lines[index], *lines[index].split())
    ]
    counts = Counter(part for part, _ in parts)
    return {part: index for part, index in parts if counts[part] == 1}


def _select_uncrossed(
    old_lines: list[str], new_lines: list[str], candidates: list[Pair], links: list[Pair]
) -> Iterator[Pair]:
    """Yield the equal `candidates` that have each other link wholly before or after them."""
    new_indexes = [new_index for _, new_index in links]
    highest_before = list(accumulate(new_indexes, max, initial=-1))
    lowest_after = list(accumulate(reversed(new_indexes), min, initial=len(new_lines)))[::-1]
    for old_index, new_index in candidates:
        start, end = bisect_left(links, (old_index, 0)), bisect_left(links, (old_index + 1, 0))
        is_uncrossed = highest_before[start] < new_index < lowest_after[end]
        if is_uncrossed and old_lines[old_index] == new_lines[new_index]:
            yield old_index, new_index
