from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings

from sceneway.auth.settings import RateLimit


class AiSettings(BaseSettings):
    llm_base_url: HttpUrl | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_max_tokens: int = Field(default=2048, gt=0)
    llm_stall_timeout_seconds: float = Field(default=60, gt=0)
    ai_max_output_chars: int = Field(default=8000, gt=0)
    ai_max_duration_seconds: float = Field(default=240, gt=0)
    ai_pro_rate_limit: RateLimit = "30 per minute"
