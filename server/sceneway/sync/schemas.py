"""Request and response bodies."""

import uuid
from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from sceneway.errors import ErrorResponse
from sceneway.schemas import ApiModel
from sceneway.sync.merge import Resolution
from sceneway.sync.patches import Patch

MAX_TITLE_LENGTH = 120

Title = Annotated[
    str, Field(max_length=MAX_TITLE_LENGTH, pattern=r"^[^\p{Cc}]*[^\p{Cc}\s][^\p{Cc}]*$")
]
Version = Annotated[int, Field(ge=0, lt=2**53)]


class PushRequest(ApiModel):
    op_id: uuid.UUID
    script_id: uuid.UUID
    base_version: Version
    patch: Patch
    checksum: int
    title: Title | None = None
    deleted: bool | None = None
    resolution: Resolution | None = None

    @model_validator(mode="after")
    def require_title_of_new_script(self) -> Self:
        if self.base_version == 0 and self.title is None:
            raise ValueError("title is required when baseVersion is 0")
        return self


class PushResponse(ApiModel):
    """The script after the push. `patch` leads from the pushed text to the server's."""

    version: int
    title: str
    deleted: bool
    checksum: int
    patch: Patch
    change_version: int | None = Field(description="Null when the push changed nothing.")


class Passage(ApiModel):
    """Whole lines, each with its newline. `before` and `after` are the text around them."""

    before: str
    mine: str
    theirs: str
    after: str


class ConflictResponse(ErrorResponse):
    conflict: Literal[True]
    updated_at: datetime
    copy_title: str
    passages: list[Passage]
    passage_count: int


class ScriptQuery(ApiModel):
    version: Version | None = None


class ScriptSummary(ApiModel):
    id: uuid.UUID
    title: str
    version: int
    checksum: int
    deleted: bool
    updated_at: datetime


class WholeScript(ScriptSummary):
    fountain: str


class PullQuery(ApiModel):
    since: Version = 0
    epoch: uuid.UUID | None = None


class PulledPatch(ApiModel):
    base_version: int
    patch: Patch


class PulledScript(ScriptSummary):
    """With neither `fountain` nor `patches`, a push with an empty patch returns the difference."""

    purged: bool
    fountain: str | None = None
    patches: list[PulledPatch] | None = None
