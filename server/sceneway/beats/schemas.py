"""Request and response bodies. The limits equal those in the app's `src/beats/beat.ts`."""

import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from sceneway.schemas import ApiModel
from sceneway.sync.schemas import Title

MAX_TITLE_LENGTH = 80
MAX_NOTE_LENGTH = 5_000
MAX_ANCHOR_LENGTH = 500
MAX_COORDINATE = 1_000_000
MAX_PUSHED_BEAT_COUNT = 200

Kind = Literal["act", "chapter", "scene"]
# The units of merging. `position` is `x` and `y`; `anchor` is the heading and its occurrence.
FieldGroup = Literal["kind", "title", "note", "position", "color", "anchor", "deleted"]
Coordinate = Annotated[
    float, Field(strict=True, allow_inf_nan=False, ge=-MAX_COORDINATE, le=MAX_COORDINATE)
]


class BeatChange(ApiModel):
    """The whole card as the device shows it, and the groups of fields that the device changed."""

    id: uuid.UUID
    kind: Kind
    title: Annotated[Title, Field(max_length=MAX_TITLE_LENGTH)]
    note: str = Field(max_length=MAX_NOTE_LENGTH)
    x: Coordinate
    y: Coordinate
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    scene_anchor: str | None = Field(max_length=MAX_ANCHOR_LENGTH)
    anchor_occurrence: int = Field(ge=0, lt=2**31, description="Among identical headings, from 0.")
    deleted: bool
    change_ids: dict[FieldGroup, uuid.UUID] = Field(
        description="An id for each changed group. A retry repeats it."
    )


class BeatPushRequest(ApiModel):
    script_id: uuid.UUID
    beats: list[BeatChange] = Field(max_length=MAX_PUSHED_BEAT_COUNT)


class BeatResponse(ApiModel):
    """A `purged` card is deleted, and has no title, note or anchor."""

    id: uuid.UUID
    script_id: uuid.UUID
    kind: Kind
    title: str
    note: str
    x: float
    y: float
    color: str
    scene_anchor: str | None
    anchor_occurrence: int
    deleted: bool
    purged: bool
    updated_at: datetime
    change_version: int


class BeatList(ApiModel):
    beats: list[BeatResponse]
