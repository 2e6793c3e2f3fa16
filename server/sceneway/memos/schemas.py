"""Request and response bodies."""

import uuid
from datetime import datetime

from apiflask.fields import UploadFile
from pydantic import AwareDatetime, Field

from sceneway.clock import get_current_time
from sceneway.memos.models import MemoStatus
from sceneway.schemas import ApiModel

MAX_RETRY_COUNT = 3


class MemoUpload(ApiModel):
    id: uuid.UUID
    script_id: uuid.UUID
    language: str = Field(max_length=35, description="A BCP 47 tag.")
    created_at: AwareDatetime = Field(default_factory=get_current_time)
    retry_count: int = Field(
        default=0,
        ge=0,
        le=MAX_RETRY_COUNT,
        description="A higher count than the stored one transcribes a failed memo again.",
    )
    audio: UploadFile


class MemoResponse(ApiModel):
    id: uuid.UUID
    script_id: uuid.UUID
    duration_sec: int
    language: str
    status: MemoStatus
    transcript: str | None
    error: str | None
    retry_count: int
    deleted: bool
    created_at: datetime


class SpeechLanguage(ApiModel):
    code: str
    name: str


class SpeechLanguagesResponse(ApiModel):
    languages: list[SpeechLanguage]
