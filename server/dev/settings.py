"""Local defaults. An environment variable of the same name overrides each one."""

import os

from sqlalchemy import make_url

from dev import ai, billing, memos
from sceneway.config import Settings

RELAXED_RATE_LIMIT = "1000 per minute"

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1:5432/sceneway_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "development-only-secret-key-never-deployed",
    "PUBLIC_URL": "http://127.0.0.1:8000",
    "TRUSTED_PROXY_COUNT": "0",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "8025",
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "Sceneway <sign-in@sceneway.test>",
    "PASSWORD_LIMIT_PER_ADDRESS": RELAXED_RATE_LIMIT,
    "PASSWORD_LIMIT_PER_CLIENT": RELAXED_RATE_LIMIT,
    "MAGIC_LINK_LIMIT_PER_ADDRESS": RELAXED_RATE_LIMIT,
    "MAGIC_LINK_LIMIT_PER_CLIENT": RELAXED_RATE_LIMIT,
    **ai.DEFAULT_ENVIRONMENT,
    **billing.DEFAULT_ENVIRONMENT,
    **memos.DEFAULT_ENVIRONMENT,
}


def load_dev_settings(**overrides: object) -> Settings:
    values: dict[str, object] = {
        name.lower(): os.environ.get(name) or default
        for name, default in DEFAULT_ENVIRONMENT.items()
    }
    values.update(overrides)
    # Servers on different databases share one Redis without taking each other's tasks.
    values.setdefault("redis_key_prefix", make_url(str(values["database_url"])).database)
    return Settings(**values)  # type: ignore[arg-type]  # pydantic parses each value.
