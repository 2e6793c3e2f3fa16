"""Computes a patch between two texts: lines with git, then words within changed lines."""

import re
from difflib import SequenceMatcher
from itertools import accumulate

from sceneway.sync.git import run_git
from sceneway.sync.patches import Patch, Replacement, count_code_units

_HUNK_HEADER = re.compile(r"^@@ -(\d+)(?:,(\d+))? \+(\d+)(?:,(\d+))? @@", re.MULTILINE)
_TOKEN = re.compile(r"\S+|\s")
# SequenceMatcher is quadratic or worse, so a larger hunk is replaced as one range.
_MAX_REFINED_TOKEN_COUNT = 600


def compute_patch(old_text: str, new_text: str) -> Patch:
    """Return a patch that leaves unchanged words alone, so that a caret in them stays put."""
    if old_text == new_text:
        return []
    output = run_git(
        ["diff", "--no-index", "--text", "--unified=0"], [old_text, new_text], exit_codes={1}
    )
    old_lines, new_lines = _split_lines(old_text), _split_lines(new_text)
    line_offsets = _list_offsets(old_lines, 0)
    patch: Patch = []
    for old_start, old_count, new_start, new_count in _HUNK_HEADER.findall(output):
        old_range = _parse_line_range(old_start, old_count)
        new_range = _parse_line_range(new_start, new_count)
        patch += _compare_words(
            "".join(old_lines[old_range]),
            "".join(new_lines[new_range]),
            line_offsets[old_range.start],
        )
    return patch


def _split_lines(text: str) -> list[str]:
    """Split after U+000A only, as git does; `str.splitlines` knows more separators."""
    return re.findall(r"[^\n]*\n|[^\n]+", text)


def _list_offsets(parts: list[str], first_offset: int) -> list[int]:
    return list(accumulate(map(count_code_units, parts), initial=first_offset))


def _parse_line_range(start: str, count: str) -> slice:
    """A hunk names its first line from 1, or the line before it when it is empty."""
    line_count = int(count or 1)
    first_index = int(start) - 1 if line_count else int(start)
    return slice(first_index, first_index + line_count)


def _compare_words(old_text: str, new_text: str, offset: int) -> Patch:
    old_tokens, new_tokens = _TOKEN.findall(old_text), _TOKEN.findall(new_text)
    if max(len(old_tokens), len(new_tokens)) > _MAX_REFINED_TOKEN_COUNT:
        return [Replacement(start=offset, end=offset + count_code_units(old_text), text=new_text)]
    offsets = _list_offsets(old_tokens, offset)
    matcher = SequenceMatcher(a=old_tokens, b=new_tokens, autojunk=False)
    return [
        Replacement(
            start=offsets[old_start],
            end=offsets[old_end],
            text="".join(new_tokens[new_start:new_end]),
        )
        for tag, old_start, old_end, new_start, new_end in matcher.get_opcodes()
        if tag != "equal"
    ]
