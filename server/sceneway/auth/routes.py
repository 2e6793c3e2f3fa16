import uuid

from apiflask import APIBlueprint
from flask import render_template, request

from sceneway.auth.guards import get_current_profile
from sceneway.auth.magic_links import create_magic_token
from sceneway.auth.mail import compose_magic_link_message, send_message
from sceneway.auth.schemas import (
    MagicLinkRequest,
    MagicLinkVerificationRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignInResponse,
    TokensResponse,
)
from sceneway.auth.sign_in import sign_in_with_magic_link, sign_in_with_password
from sceneway.auth.tokens import end_device_session, rotate_refresh_token
from sceneway.context import get_settings
from sceneway.database import get_session
from sceneway.rate_limits import enforce_rate_limit

MAX_BODY_BYTES = 16 * 1024

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth", template_folder="templates")


@blueprint.before_request
def limit_body_size() -> None:
    """These routes need no sign-in, so they do not get the limit that uploads need."""
    request.max_content_length = MAX_BODY_BYTES


@blueprint.post("/signin")
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
@blueprint.doc(responses=[401, 429])
def sign_in(body: SignInRequest) -> SignInResponse:
    """Sign in with a password. The first sign-in creates the profile."""
    settings = get_settings()
    enforce_rate_limit(settings.password_limit_per_client, "password", str(request.remote_addr))
    enforce_rate_limit(settings.password_limit_per_address, "password", body.email)
    return sign_in_with_password(get_session(), body.email, body.password)


@blueprint.post("/magic")
@blueprint.input(MagicLinkRequest, arg_name="body")
@blueprint.doc(responses=[202, 429, 503])
def send_magic_link(body: MagicLinkRequest) -> tuple[dict[str, object], int]:
    """E-mail a sign-in link, whether or not the profile exists."""
    settings = get_settings()
    enforce_rate_limit(settings.magic_link_limit_per_client, "magic", str(request.remote_addr))
    enforce_rate_limit(settings.magic_link_limit_per_address, "magic", body.email)
    session = get_session()
    token = create_magic_token(session, body.email)
    session.commit()
    send_message(settings, compose_magic_link_message(settings, body.email, token))
    return {}, 202


@blueprint.get("/magic/open")
@blueprint.doc(hide=True)
def get_magic_link_page() -> str:
    """Serve the page that hands the token to the app. Mail scanners may fetch it freely."""
    return render_template("open_app.html")


@blueprint.post("/magic/verify")
@blueprint.input(MagicLinkVerificationRequest, arg_name="body")
@blueprint.output(SignInResponse)
@blueprint.doc(responses=[401])
def verify_magic_link(body: MagicLinkVerificationRequest) -> SignInResponse:
    """Sign in with a magic token. A device that is signed in also sends its Bearer header."""
    signed_in_profile_id: uuid.UUID | None = None
    if request.authorization is not None:
        signed_in_profile_id = get_current_profile().id
    return sign_in_with_magic_link(get_session(), body.token, signed_in_profile_id)


@blueprint.post("/refresh")
@blueprint.input(RefreshTokenRequest, arg_name="body")
@blueprint.output(TokensResponse)
@blueprint.doc(responses=[401])
def refresh_tokens(body: RefreshTokenRequest) -> TokensResponse:
    """Exchange a refresh token for new tokens."""
    return rotate_refresh_token(get_session(), body.refresh_token)


@blueprint.post("/signout")
@blueprint.input(RefreshTokenRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[401])
def sign_out(body: RefreshTokenRequest) -> str:
    """Revoke this device's tokens."""
    session = get_session()
    end_device_session(session, body.refresh_token)
    session.commit()
    return ""
