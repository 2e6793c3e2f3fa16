from typing import Annotated, Literal

from limits import parse_many
from pydantic import AfterValidator, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class AuthSettings(BaseSettings):
    access_token_lifetime_seconds: PositiveInt = 15 * 60
    refresh_token_lifetime_days: PositiveInt = 365

    password_limit_per_address: RateLimit = "10 per 15 minutes"
    password_limit_per_client: RateLimit = "60 per 15 minutes"
    magic_link_limit_per_address: RateLimit = "5 per hour"
    magic_link_limit_per_client: RateLimit = "30 per hour"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str
