"""The base class of request and response bodies."""

import re
from datetime import MAXYEAR, MINYEAR, datetime

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL's text type can store neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)

    @field_validator("*")
    @classmethod
    def reject_unstorable_value(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
            raise ValueError("text must contain no NUL and no lone surrogate")
        # In UTC such a time can leave Python's range, and the row could never be read again.
        if isinstance(value, datetime) and value.year in (MINYEAR, MAXYEAR):
            raise ValueError(f"year must be after {MINYEAR} and before {MAXYEAR}")
        return value
