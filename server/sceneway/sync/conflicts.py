"""Describes a conflict to the device that must resolve it."""

import re

from sceneway.sync.lines import Line, join_lines
from sceneway.sync.merge import Merge
from sceneway.sync.models import Script
from sceneway.sync.schemas import MAX_TITLE_LENGTH, ConflictResponse, Passage

COPY_TITLE_SUFFIX = " (conflict copy)"
MAX_PASSAGE_COUNT = 20
MAX_PASSAGE_LENGTH = 4_000
CONTEXT_LINE_COUNT = 80


def create_copy_title(title: str) -> str:
    return _truncate_words(title, MAX_TITLE_LENGTH - len(COPY_TITLE_SUFFIX)) + COPY_TITLE_SUFFIX


def describe_conflict(script: Script, title: str, merge: Merge) -> ConflictResponse:
    passages: list[Passage] = []
    preceding_lines = list(merge.leading)
    for conflict in merge.conflicts[:MAX_PASSAGE_COUNT]:
        passages.append(
            Passage(
                before=join_lines(preceding_lines[-CONTEXT_LINE_COUNT:])[-MAX_PASSAGE_LENGTH:],
                mine=_join_shortened(conflict.mine),
                theirs=_join_shortened(conflict.theirs),
                after=_join_shortened(conflict.following[:1]),
            )
        )
        preceding_lines += conflict.mine + conflict.following
    return ConflictResponse(
        code="sync_conflict",
        message=f"The patch conflicts with version {script.version}.",
        conflict=True,
        updated_at=script.updated_at,
        copy_title=create_copy_title(title),
        passages=passages,
        passage_count=len(merge.conflicts),
    )


def _join_shortened(lines: list[Line]) -> str:
    text = join_lines(lines)
    if len(text) <= MAX_PASSAGE_LENGTH:
        return text
    return _truncate_words(text, MAX_PASSAGE_LENGTH) + "…\n"


def _truncate_words(text: str, max_length: int) -> str:
    """Cut at white space, so that no grapheme is split, unless the first word is too long."""
    if len(text) <= max_length:
        return text
    whole_words = re.match(r".*\S(?=\s)", text[: max_length + 1], re.DOTALL)
    return whole_words[0] if whole_words else text[:max_length]
