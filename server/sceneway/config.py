"""Settings, read from environment variables of the same name in upper case."""

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from sceneway.ai.settings import AiSettings
from sceneway.auth.settings import AuthSettings
from sceneway.billing.settings import BillingSettings
from sceneway.memos.settings import MemoSettings
from sceneway.sync.settings import SyncSettings


class Settings(AuthSettings, BillingSettings, SyncSettings, AiSettings, MemoSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "sceneway"
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    trusted_proxy_count: int = Field(default=1, ge=0)
    max_request_bytes: int = Field(default=32 * 1024 * 1024, gt=0)
