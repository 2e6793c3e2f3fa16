"""Error types, and the handlers that render every failure as `{code, message}`."""

import logging
from collections.abc import Mapping

import celery.exceptions
import redis
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from werkzeug.http import HTTP_STATUS_CODES

from sceneway.schemas import ApiModel

ErrorResult = tuple[dict[str, object], int, dict[str, str]]

# PostgreSQL or Redis is unreachable or overloaded. Each client reconnects on its next use.
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.RedisError,
    celery.exceptions.OperationalError,
)
OUTAGE_RETRY_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ConfigurationError(Exception):
    """A setting is missing or invalid, so the process must not start."""


class ApiError(Exception):
    """A refusal. The app maps `code` to its own text; `details` adds fields to the body."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        headers: Mapping[str, str] | None = None,
        details: Mapping[str, object] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.headers = dict(headers or {})
        self.details = dict(details or {})


def render_api_error(error: ApiError) -> ErrorResult:
    body = {"code": error.code, "message": error.message, **error.details}
    return body, error.status, error.headers


def render_outage_error(error: Exception) -> ErrorResult:
    logger.error("Answering 503 after %s.%s: %s", error.__module__, type(error).__name__, error)
    return render_api_error(
        ApiError(
            503,
            "service_unavailable",
            "The database or the task queue is unavailable. Repeat the request later.",
            headers={"Retry-After": str(OUTAGE_RETRY_DELAY_SECONDS)},
        )
    )


def render_http_error(error: HTTPError) -> ErrorResult:
    """Render the errors that Flask, Werkzeug and request validation raise."""
    if error.status_code == 400:
        code = "invalid_request"
    else:
        code = HTTP_STATUS_CODES[error.status_code].lower().replace(" ", "_")
    field_errors = [
        f"{field}: {', '.join(messages)}"
        for fields in dict(error.detail).values()
        for field, messages in fields.items()
    ]
    message = "; ".join(field_errors) or error.message
    return {"code": code, "message": message}, error.status_code, {}


def register_error_handlers(app: APIFlask) -> None:
    app.config["VALIDATION_ERROR_STATUS_CODE"] = 400
    app.config["VALIDATION_ERROR_SCHEMA"] = ErrorResponse.model_json_schema()
    app.config["HTTP_ERROR_SCHEMA"] = ErrorResponse.model_json_schema()
    app.register_error_handler(ApiError, render_api_error)
    for error_type in OUTAGE_ERRORS:
        app.register_error_handler(error_type, render_outage_error)
    app.error_processor(render_http_error)
