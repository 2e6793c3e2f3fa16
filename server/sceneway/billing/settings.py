from typing import Annotated, Literal

from pydantic import BeforeValidator, FilePath
from pydantic_settings import BaseSettings, NoDecode

from sceneway.auth.settings import RateLimit

AppleEnvironment = Literal["Production", "Sandbox"]


def split_commas(value: object) -> object:
    return value.replace(" ", "").split(",") if isinstance(value, str) else value


class BillingSettings(BaseSettings):
    receipt_limit_per_profile: RateLimit = "30 per minute"
    application_id: str = "app.sceneway"
    apple_root_certificate_path: FilePath | None = None
    apple_environments: Annotated[
        frozenset[AppleEnvironment], NoDecode, BeforeValidator(split_commas)
    ] = frozenset({"Production"})
    google_service_account_path: FilePath | None = None
