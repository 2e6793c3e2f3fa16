import uuid
from typing import Annotated, Self

from pydantic import Field, model_validator

from sceneway.ai.models import Mode
from sceneway.schemas import ApiModel

MAX_PROMPT_CHARS = 1000
MAX_CONTEXT_CHARS = 6000
MAX_SELECTION_CHARS = 4000
MAX_NAME_COUNT = 100
MAX_NAME_CHARS = 100


class GenerationRequest(ApiModel):
    id: uuid.UUID
    script_id: uuid.UUID
    mode: Mode
    prompt: str = Field(max_length=MAX_PROMPT_CHARS)
    context: str = Field(max_length=MAX_CONTEXT_CHARS)
    character_names: list[Annotated[str, Field(max_length=MAX_NAME_CHARS)]] = Field(
        max_length=MAX_NAME_COUNT
    )
    selection: str | None = Field(default=None, max_length=MAX_SELECTION_CHARS)

    @model_validator(mode="after")
    def require_selection_to_rewrite(self) -> Self:
        if self.mode == "rewrite" and not self.selection:
            raise ValueError("selection is required when mode is rewrite")
        return self
