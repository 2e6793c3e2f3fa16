"""Moving-window rate limits, shared by all API processes through Redis."""

import math
import time

from flask import Flask, current_app
from limits import parse_many
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from sceneway.config import Settings
from sceneway.errors import ApiError


def init_rate_limits(app: Flask, settings: Settings) -> None:
    storage = RedisStorage(settings.redis_url, key_prefix=f"{settings.redis_key_prefix}:limits")
    app.extensions["rate_limiter"] = MovingWindowRateLimiter(storage)


def enforce_rate_limit(limit: str, scope: str, key: str, code: str = "rate_limited") -> None:
    """Count one request for `key`; past `limit` ("5 per hour"), raise a 429 with Retry-After."""
    limiter: MovingWindowRateLimiter = current_app.extensions["rate_limiter"]
    for item in parse_many(limit):
        if not limiter.hit(item, scope, key):
            reset_time = limiter.get_window_stats(item, scope, key).reset_time
            delay_seconds = max(1, math.ceil(reset_time - time.time()))
            raise ApiError(
                429,
                code,
                f"The {scope} limit of {item} is exceeded.",
                headers={"Retry-After": str(delay_seconds)},
            )
