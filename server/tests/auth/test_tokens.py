from datetime import timedelta

import pytest
from sqlalchemy import select

from sceneway.auth.models import DeviceSession
from sceneway.auth.tasks import purge_expired_credentials
from sceneway.clock import get_current_time
from tests.auth.requests import get_account, refresh_tokens, sign_in


@pytest.mark.parametrize("authorization", [None, "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_account_needs_an_access_token(client, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    response = client.get("/account", headers=headers)

    assert (response.status_code, response.json["code"]) == (401, "invalid_access_token")


def test_refresh_token_is_not_an_access_token(client, signed_in):
    assert get_account(client, {"accessToken": signed_in["refreshToken"]}).status_code == 401


def test_access_token_is_not_a_refresh_token(client, signed_in):
    assert refresh_tokens(client, {"refreshToken": signed_in["accessToken"]}).status_code == 401


def test_access_token_expires_after_15_minutes(client, signed_in, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    assert get_account(client, signed_in).status_code == 401


def test_refresh_works_after_months_offline(client, signed_in, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=300))

    assert get_account(client, refresh_tokens(client, signed_in).json).status_code == 200


def test_refresh_token_expires_after_a_year(client, signed_in, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=366))

    assert refresh_tokens(client, signed_in).json["code"] == "invalid_refresh_token"


def test_refresh_can_be_retried_after_lost_responses(client, signed_in):
    refresh_tokens(client, signed_in)
    refresh_tokens(client, signed_in)

    tokens = refresh_tokens(client, signed_in).json

    assert refresh_tokens(client, tokens).status_code == 200


def test_reusing_a_superseded_refresh_token_revokes_the_session(client, signed_in):
    latest = refresh_tokens(client, refresh_tokens(client, signed_in).json).json

    assert refresh_tokens(client, signed_in).status_code == 401
    assert get_account(client, latest).status_code == 401


def test_sign_out_revokes_both_tokens(client, signed_in):
    client.post("/auth/signout", json={"refreshToken": signed_in["refreshToken"]})

    assert get_account(client, signed_in).status_code == 401
    assert refresh_tokens(client, signed_in).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, signed_in):
    other_device = sign_in(client).json

    client.post("/auth/signout", json={"refreshToken": signed_in["refreshToken"]})

    assert get_account(client, other_device).status_code == 200


@pytest.mark.usefixtures("signed_in")
def test_purge_removes_only_expired_sessions(client, session, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=366))
    sign_in(client)

    purge_expired_credentials()

    assert session.scalars(select(DeviceSession)).one().expires_at > get_current_time()
