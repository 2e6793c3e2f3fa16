"""Patches over UTF-16 code units, the unit in which the app measures text."""

import zlib
from collections.abc import Iterable

from typing_extensions import TypedDict  # pydantic rejects typing.TypedDict before Python 3.12.

MAX_SCRIPT_LENGTH = 3_000_000

_ENCODING = "utf-16-le"
_UNIT_SIZE = 2


class Replacement(TypedDict):
    start: int
    end: int
    text: str


Patch = list[Replacement]
"""Ascending, non-overlapping ranges of the base text."""


class InvalidPatchError(ValueError):
    """The patch does not apply exactly to the base text."""


def count_code_units(text: str) -> int:
    # CPython encodes "utf-16", which adds a byte order mark, without a codec lookup.
    return len(text.encode("utf-16")) // _UNIT_SIZE - 1


def is_too_long(text: str) -> bool:
    # A code point takes at most two code units, so most texts need no encoding.
    return len(text) * 2 > MAX_SCRIPT_LENGTH and count_code_units(text) > MAX_SCRIPT_LENGTH


def compute_checksum(text: str) -> int:
    return zlib.crc32(text.encode())


def apply_patches(text: str, patches: Iterable[Patch]) -> str:
    """Apply each patch to the result of the one before it."""
    units = text.encode(_ENCODING)
    for patch in patches:
        units = _apply_to_units(units, patch)
    return units.decode(_ENCODING)


def invert_patch(base_text: str, patch: Patch) -> Patch:
    """Return the patch that undoes `patch`, which must apply to `base_text`."""
    units = base_text.encode(_ENCODING)
    inverse: Patch = []
    length_change = 0
    for replacement in patch:
        start, end = replacement["start"], replacement["end"]
        inserted_length = count_code_units(replacement["text"])
        removed_text = units[start * _UNIT_SIZE : end * _UNIT_SIZE].decode(_ENCODING)
        new_start = start + length_change
        inverse.append(
            Replacement(start=new_start, end=new_start + inserted_length, text=removed_text)
        )
        length_change += inserted_length - (end - start)
    return inverse


def _apply_to_units(units: bytes, patch: Patch) -> bytes:
    view = memoryview(units)
    length = len(units) // _UNIT_SIZE
    parts: list[bytes | memoryview] = []
    offset = 0
    for replacement in patch:
        start, end = replacement["start"], replacement["end"]
        if not offset <= start <= end <= length:
            raise InvalidPatchError(f"Range {start}..{end} is outside {offset}..{length}")
        if _is_low_surrogate(units, start) or _is_low_surrogate(units, end):
            raise InvalidPatchError(f"Range {start}..{end} splits a surrogate pair")
        parts += [view[offset * _UNIT_SIZE : start * _UNIT_SIZE], _encode_insertion(replacement)]
        offset = end
    parts.append(view[offset * _UNIT_SIZE :])
    return b"".join(parts)


def _is_low_surrogate(units: bytes, offset: int) -> bool:
    code_unit = int.from_bytes(units[offset * _UNIT_SIZE : (offset + 1) * _UNIT_SIZE], "little")
    return 0xDC00 <= code_unit <= 0xDFFF


def _encode_insertion(replacement: Replacement) -> bytes:
    if "\0" in replacement["text"]:
        raise InvalidPatchError(f"Text at {replacement['start']} contains NUL")
    try:
        return replacement["text"].encode(_ENCODING)
    except UnicodeEncodeError as error:
        message = f"Text at {replacement['start']} contains a lone surrogate"
        raise InvalidPatchError(message) from error
