"""View decorators. Put one directly below the route, so that it runs before input validation."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import g, request

from sceneway.auth.models import DeviceSession, Profile
from sceneway.auth.tokens import authenticate_access_token, create_token_error
from sceneway.database import get_session
from sceneway.errors import ApiError, render_api_error

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

bearer_auth = HTTPTokenAuth(name="BearerAuth")

# APIFlask offers this decorator, which also documents the route, only as a blueprint's method.
require_bearer_token = APIBlueprint("guards", __name__).auth_required(bearer_auth)


def get_current_device_session() -> DeviceSession:
    """Return the session of the request's Bearer token, or raise a 401."""
    if "device_session" not in g:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise create_token_error("access")
        g.device_session = authenticate_access_token(get_session(), authorization.token)
    device_session: DeviceSession = g.device_session
    return device_session


def get_current_profile() -> Profile:
    return get_current_device_session().profile


def verify_bearer_token(_token: str) -> Profile:
    return get_current_profile()


bearer_auth.verify_token(verify_bearer_token)
bearer_auth.error_processor(lambda _error: render_api_error(create_token_error("access")))


def require_profile(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Answer 401 without a valid access token."""
    return require_bearer_token(view)


def require_pro(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Answer 401 without a valid access token, and 402 to the free tier."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        if get_current_profile().tier != "pro":
            raise ApiError(402, "pro_required", "This route requires the pro tier.")
        return view(*args, **kwargs)

    return require_profile(call_view)
