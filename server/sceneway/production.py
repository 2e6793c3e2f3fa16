"""Start-up with the real services, refused when a setting is missing or unsafe."""

from apiflask import APIFlask
from pydantic import ValidationError

from sceneway.app import create_app
from sceneway.config import Settings
from sceneway.errors import ConfigurationError
from sceneway.services import create_services


def load_production_settings() -> Settings:
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [
            f"{'_'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise ConfigurationError("; ".join(problems)) from None
    if settings.public_url.scheme != "https":
        raise ConfigurationError("PUBLIC_URL must use https, because sign-in links carry a token.")
    if settings.smtp_username and settings.smtp_security == "none":
        raise ConfigurationError("SMTP_SECURITY must not be none when SMTP_USERNAME is set.")
    return settings


def create_production_app() -> APIFlask:
    try:
        settings = load_production_settings()
        return create_app(settings, create_services(settings))
    except ConfigurationError as error:
        raise SystemExit(f"Invalid settings. {error}") from None
