"""Follows which parts of a text a sequence of patches left untouched."""

import sys
from collections.abc import Sequence
from typing import NamedTuple

from sceneway.sync.patches import Patch, count_code_units

_UNBOUNDED = sys.maxsize


class Span(NamedTuple):
    """The range `start..end` of the old text, which is `shift` code units later in the new one."""

    start: int
    end: int
    shift: int


def list_kept_spans(patches: Sequence[Patch]) -> list[Span]:
    """Return ascending spans. The last one extends past the end of the text."""
    if len(patches) > 1:
        # Halving costs O(n log n), where a left fold over scattered edits costs O(n²).
        middle = len(patches) // 2
        return _compose_spans(list_kept_spans(patches[:middle]), list_kept_spans(patches[middle:]))
    spans: list[Span] = []
    offset = shift = 0
    for replacement in patches[0] if patches else []:
        start, end = replacement["start"], replacement["end"]
        spans.append(Span(offset, start, shift))
        offset = end
        shift += count_code_units(replacement["text"]) - (end - start)
    return [*spans, Span(offset, _UNBOUNDED, shift)]


def _compose_spans(first_spans: list[Span], second_spans: list[Span]) -> list[Span]:
    spans: list[Span] = []
    first_index = second_index = 0
    while first_index < len(first_spans) and second_index < len(second_spans):
        first, second = first_spans[first_index], second_spans[second_index]
        start = max(first.start, second.start - first.shift)
        end = min(first.end, second.end - first.shift)
        if start < end:
            spans.append(Span(start, end, first.shift + second.shift))
        if end == first.end:
            first_index += 1
        else:
            second_index += 1
    return spans
