"""Texts as lines that know which line of a common base they are."""

import re
from bisect import bisect_left
from collections.abc import Sequence
from itertools import accumulate, takewhile
from typing import NamedTuple

from sceneway.sync.alignment import Pair, align_lines, list_gaps
from sceneway.sync.patches import Patch, Replacement, count_code_units
from sceneway.sync.spans import Span, list_kept_spans

_TOKEN = re.compile(r"\S+|\s")


class Line(NamedTuple):
    """`text` ends with a newline, also in the last line. A new or edited line has no `origin`."""

    origin: int | None
    text: str


def split_lines(text: str) -> list[str]:
    return [line + "\n" for line in text.split("\n")]


def join_lines(lines: Sequence[Line]) -> str:
    return "".join([line.text for line in lines])


def trace_lines(base_lines: list[str], text: str, patches: Sequence[Patch]) -> list[Line]:
    """Return the lines of `text`, which `patches` made from `base_lines`."""
    lines = split_lines(text)
    kept_pairs = _pair_kept_lines(base_lines, lines, list_kept_spans(patches))
    origins = {index: origin for origin, index in align_lines(base_lines, lines, kept_pairs)}
    return [Line(origins.get(index), line) for index, line in enumerate(lines)]


def compute_patch(old: list[Line], new: list[Line]) -> Patch:
    """Return a patch that leaves the unchanged lines alone, so that a caret in them stays put."""
    old_lines, new_lines = [line.text for line in old], [line.text for line in new]
    new_indexes = {line.origin: index for index, line in enumerate(new) if line.origin is not None}
    known_pairs = [
        (index, new_indexes[line.origin])
        for index, line in enumerate(old)
        if line.origin in new_indexes
    ]
    pairs = align_lines(old_lines, new_lines, known_pairs)
    offsets = _list_offsets(old_lines)
    patch: Patch = []
    for old_range, new_range in list_gaps(pairs, len(old), len(new)):
        old_text = "".join(old_lines[old_range.start : old_range.stop])
        new_text = "".join(new_lines[new_range.start : new_range.stop])
        start = offsets[old_range.start]
        if old_range.stop == len(old) and not (old_text and new_text):
            # The text lacks its last line's newline, so take the one before the gap.
            old_text, new_text = ("\n" + old_text)[:-1], ("\n" + new_text)[:-1]
            start -= 1
        patch.append(_replace_changed_words(old_text, new_text, start))
    return patch


def _list_offsets(lines: list[str]) -> list[int]:
    return list(accumulate(map(count_code_units, lines), initial=0))


def _pair_kept_lines(old_lines: list[str], new_lines: list[str], spans: list[Span]) -> list[Pair]:
    old_offsets = _list_offsets(old_lines)
    new_indexes = {offset: index for index, offset in enumerate(_list_offsets(new_lines))}
    pairs: list[Pair] = []
    for start, end, shift in spans:
        for index in range(bisect_left(old_offsets, start), bisect_left(old_offsets, end + 1) - 1):
            new_index = new_indexes.get(old_offsets[index] + shift)
            if new_index is not None:
                pairs.append((index, new_index))
    return pairs


def _replace_changed_words(old_text: str, new_text: str, offset: int) -> Replacement:
    suffix_length = len(_find_common_tokens(old_text[::-1], new_text[::-1]))
    old_text = old_text[: len(old_text) - suffix_length]
    new_text = new_text[: len(new_text) - suffix_length]
    prefix = _find_common_tokens(old_text, new_text)
    return Replacement(
        start=offset + count_code_units(prefix),
        end=offset + count_code_units(old_text),
        text=new_text[len(prefix) :],
    )


def _find_common_tokens(first: str, second: str) -> str:
    """Return the whole words and spaces with which both texts start."""
    matches = zip(_TOKEN.finditer(first), _TOKEN.finditer(second), strict=False)
    common_matches = takewhile(lambda pair: pair[0][0] == pair[1][0], matches)
    return "".join(match[0] for match, _ in common_matches)
