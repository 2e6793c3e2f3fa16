"""Three-way line merge with `git merge-file`."""

import re
from dataclasses import dataclass
from typing import Literal

from sceneway.sync.git import run_git

Resolution = Literal["mine", "theirs"]

_MIN_MARKER_SIZE = 7
# git exits with the number of conflicts, capped at 127.
_MERGE_EXIT_CODES = range(128)


@dataclass(frozen=True)
class Conflict:
    """Lines that both sides changed. Each line ends with a newline."""

    mine: str
    theirs: str


@dataclass(frozen=True)
class Merge:
    """Merged lines, with a `Conflict` between each two strings."""

    segments: list[str | Conflict]

    @property
    def has_conflicts(self) -> bool:
        return len(self.segments) > 1

    def build_text(self, resolution: Resolution) -> str:
        """Join the segments, taking the side that `resolution` names from each conflict."""
        parts = [
            segment if isinstance(segment, str) else _choose_side(segment, resolution)
            for segment in self.segments
        ]
        return "".join(parts).removesuffix("\n")


def merge_texts(base: str | None, mine: str, theirs: str) -> Merge:
    """Merge the changes of both sides. With no `base`, every difference is a conflict."""
    if base == theirs or mine == theirs:
        return Merge([mine + "\n"])
    if base == mine:
        return Merge([theirs + "\n"])
    # Fountain's page break is a run of "=", so the markers must be longer than any in the text.
    run_lengths = [len(run) for run in re.findall(r"^[<=>]+", f"{mine}\n{theirs}", re.MULTILINE)]
    marker_size = max([_MIN_MARKER_SIZE, *run_lengths]) + 1
    # The added newline keeps a line appended at the end from changing the line before it.
    output = run_git(
        ["merge-file", "--stdout", f"--marker-size={marker_size}"],
        [mine + "\n", "" if base is None else base + "\n", theirs + "\n"],
        _MERGE_EXIT_CODES,
    )
    parts = re.split(rf"^[<=>]{{{marker_size}}}.*\n", output, flags=re.MULTILINE)
    segments: list[str | Conflict] = [parts[0]]
    for index in range(1, len(parts), 3):
        segments += [Conflict(mine=parts[index], theirs=parts[index + 1]), parts[index + 2]]
    return Merge(segments)


def _choose_side(conflict: Conflict, resolution: Resolution) -> str:
    return conflict.mine if resolution == "mine" else conflict.theirs
