"""Combines a device's text with the server's."""

from collections.abc import Sequence
from dataclasses import dataclass

from sceneway.concurrency import run_blocking
from sceneway.sync.lines import Line, compute_patch, join_lines, split_lines, trace_lines
from sceneway.sync.merge import Merge, Resolution, merge_lines
from sceneway.sync.patches import Patch, is_too_long


@dataclass(frozen=True)
class Side:
    """A text, and the patches that made it from the common base."""

    text: str
    patches: Sequence[Patch]


@dataclass(frozen=True)
class MergedText:
    text: str
    patch_from_mine: Patch
    patch_from_theirs: Patch


class Reconciliation:
    def __init__(self, base: str | None, mine: Side, theirs: Side) -> None:
        """`base` is None when the sides have no common text."""
        self._merge_sides(base, mine, theirs)
        if is_too_long(self._join_side("mine")) or is_too_long(self._join_side("theirs")):
            # The edits of both sides do not fit together, so the writer chooses one whole side.
            self._merge_sides(None, mine, theirs)

    def resolve(self, resolution: Resolution) -> MergedText:
        lines = self.merge.select_lines(resolution)
        return MergedText(
            text=self._join_side(resolution),
            patch_from_mine=run_blocking(lambda: compute_patch(self._mine, lines)),
            patch_from_theirs=run_blocking(lambda: compute_patch(self._theirs, lines)),
        )

    def _merge_sides(self, base: str | None, mine: Side, theirs: Side) -> None:
        base_lines = [] if base is None else split_lines(base)
        self._mine: list[Line] = _trace_side(base_lines, mine)
        self._theirs: list[Line] = _trace_side(base_lines, theirs)
        self.merge: Merge = merge_lines(base_lines, self._mine, self._theirs)

    def _join_side(self, resolution: Resolution) -> str:
        return join_lines(self.merge.select_lines(resolution)).removesuffix("\n")


def _trace_side(base_lines: list[str], side: Side) -> list[Line]:
    return run_blocking(lambda: trace_lines(base_lines, side.text, side.patches))
