"""Describes a conflict to the device that must resolve it."""

from sceneway.sync.merge import Conflict, Merge
from sceneway.sync.models import Script
from sceneway.sync.schemas import MAX_TITLE_LENGTH, ConflictResponse, Passage

COPY_TITLE_SUFFIX = " (conflict copy)"
MAX_PASSAGE_COUNT = 20
MAX_PASSAGE_LENGTH = 4_000
CONTEXT_LINE_COUNT = 80


def create_copy_title(title: str) -> str:
    return title[: MAX_TITLE_LENGTH - len(COPY_TITLE_SUFFIX)].rstrip() + COPY_TITLE_SUFFIX


def describe_conflict(script: Script, title: str, merge: Merge) -> ConflictResponse:
    passages: list[Passage] = []
    preceding_text = ""
    conflicts = [
        (index, segment)
        for index, segment in enumerate(merge.segments)
        if isinstance(segment, Conflict)
    ]
    for index, conflict in conflicts[:MAX_PASSAGE_COUNT]:
        preceding_text = _get_last_lines(f"{preceding_text}{merge.segments[index - 1]}")
        next_line, newline, _ = str(merge.segments[index + 1]).partition("\n")
        passages.append(
            Passage(
                before=preceding_text,
                mine=_shorten(conflict.mine),
                theirs=_shorten(conflict.theirs),
                after=_shorten(next_line + newline),
            )
        )
        preceding_text += conflict.mine
    return ConflictResponse(
        code="sync_conflict",
        message=f"The patch conflicts with version {script.version}.",
        conflict=True,
        updated_at=script.updated_at,
        copy_title=create_copy_title(title),
        passages=passages,
        passage_count=len(conflicts),
    )


def _get_last_lines(text: str) -> str:
    return "\n".join(text[-MAX_PASSAGE_LENGTH:].split("\n")[-CONTEXT_LINE_COUNT:])


def _shorten(lines: str) -> str:
    return lines if len(lines) <= MAX_PASSAGE_LENGTH else lines[:MAX_PASSAGE_LENGTH] + "…\n"
