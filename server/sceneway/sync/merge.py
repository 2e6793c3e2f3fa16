"""Three-way line merge with `git merge-file`.

Each line is prefixed with its origin. Without that, git pairs unrelated blank lines, sees an
edited line as moved, and can keep both sides' forms of it.
"""

import os
import re
import subprocess
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

from sceneway.concurrency import run_blocking
from sceneway.sync.lines import Line, join_lines

Resolution = Literal["mine", "theirs"]

_TIMEOUT_SECONDS = 20
# git exits with the number of conflicts, capped at 127.
_EXIT_CODES = range(128)
# Configuration such as merge.conflictStyle would change the output format.
_ISOLATED_ENVIRONMENT = {"GIT_CONFIG_GLOBAL": os.devnull, "GIT_CONFIG_NOSYSTEM": "1"}
_CONFLICT_MARKER = re.compile(r"^[<=>].*\n", re.MULTILINE)
_PREFIXED_LINE = re.compile(r"(\d*):(.*\n)")


@dataclass(frozen=True)
class Conflict:
    """Lines that both sides changed, and the merged lines up to the next conflict."""

    mine: list[Line]
    theirs: list[Line]
    following: list[Line]


@dataclass(frozen=True)
class Merge:
    leading: list[Line]
    conflicts: list[Conflict]

    def select_lines(self, resolution: Resolution) -> list[Line]:
        """Take the side that `resolution` names from each conflict."""
        lines = list(self.leading)
        for conflict in self.conflicts:
            lines += conflict.mine if resolution == "mine" else conflict.theirs
            lines += conflict.following
        return lines


def merge_lines(base_lines: list[str], mine: list[Line], theirs: list[Line]) -> Merge:
    """Merge the changes of both sides. With no `base_lines`, every difference is a conflict."""
    base = run_blocking(lambda: [Line(index, text) for index, text in enumerate(base_lines)])
    if mine == base or join_lines(mine) == join_lines(theirs):
        return Merge(theirs, [])
    sides = {"mine": mine, "base": base, "theirs": theirs}
    files = run_blocking(lambda: {name: _format_lines(lines) for name, lines in sides.items()})
    # gevent waits for a child process on the main thread only.
    output = _run_merge_file(files)
    return run_blocking(lambda: _parse_merge(output))


def _parse_merge(output: str) -> Merge:
    leading, *parts = [_parse_lines(part) for part in _CONFLICT_MARKER.split(output)]
    conflicts: list[Conflict] = []
    for index in range(0, len(parts), 3):
        conflict = Conflict(*parts[index : index + 3])
        if join_lines(conflict.mine) == join_lines(conflict.theirs):
            # The sides differ in their origins only.
            merged_lines = conflicts[-1].following if conflicts else leading
            merged_lines += conflict.theirs + conflict.following
        else:
            conflicts.append(conflict)
    return Merge(leading, conflicts)


def _format_lines(lines: list[Line]) -> str:
    return "".join([f"{'' if origin is None else origin}:{text}" for origin, text in lines])


def _parse_lines(output: str) -> list[Line]:
    matches = _PREFIXED_LINE.findall(output)
    return [Line(int(origin) if origin else None, text) for origin, text in matches]


def _run_merge_file(files: dict[str, str]) -> str:
    with TemporaryDirectory(prefix="sceneway-merge-") as directory:
        for file_name, content in files.items():
            Path(directory, file_name).write_bytes(content.encode())
        process = subprocess.run(
            ["git", "merge-file", "--stdout", *files],
            cwd=directory,
            env={"PATH": os.environ["PATH"], **_ISOLATED_ENVIRONMENT},
            capture_output=True,
            timeout=_TIMEOUT_SECONDS,
            check=False,
        )
    if process.returncode not in _EXIT_CODES:
        raise RuntimeError(f"git merge-file exited with code {process.returncode}")
    return process.stdout.decode()
