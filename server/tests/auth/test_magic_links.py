from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.mail_sink import FAILING_DOMAIN
from sceneway.auth.models import MagicLink
from sceneway.clock import get_current_time
from tests.auth.requests import EMAIL, create_headers, get_account, refresh_tokens, sign_in


@pytest.fixture
def settings(settings):
    limits = {
        "magic_link_limit_per_address": "2 per hour",
        "magic_link_limit_per_client": "3 per hour",
    }
    return settings.model_copy(update=limits)


@pytest.fixture
def receive_token(client, mailbox):
    def receive():
        request_link(client)
        return mailbox.list_mail(EMAIL)[-1].link.split("#token=")[1]

    return receive


def request_link(client, email=EMAIL):
    return client.post("/auth/magic", json={"email": email})


def verify_token(client, token, headers=None):
    return client.post("/auth/magic/verify", json={"token": token}, headers=headers)


def test_link_creates_a_profile_without_a_password(client, receive_token):
    body = verify_token(client, receive_token()).json

    assert body["isNewAccount"]
    assert (body["profile"]["email"], body["profile"]["hasPassword"]) == (EMAIL, False)


@pytest.mark.usefixtures("mailbox", "signed_in")
def test_response_does_not_reveal_whether_the_profile_exists(client):
    known, unknown = request_link(client), request_link(client, "ravi@sceneway.test")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (202, b"{}\n")


def test_token_is_stored_hashed(session, receive_token):
    assert receive_token() not in session.scalars(select(MagicLink.token_hash)).one()


def test_fetching_the_link_does_not_consume_it(client, mailbox, receive_token):
    token = receive_token()

    page = client.get(mailbox.list_mail(EMAIL)[0].link)

    assert "sceneway://sign-in?token=" in page.text
    assert verify_token(client, token).status_code == 200


def test_link_works_once(client, receive_token):
    token = receive_token()
    verify_token(client, token)

    assert verify_token(client, token).json["code"] == "magic_link_used"


def test_link_expires_after_15_minutes(client, receive_token, time_machine):
    token = receive_token()

    time_machine.move_to(get_current_time() + timedelta(minutes=15, seconds=1))

    assert verify_token(client, token).json["code"] == "magic_link_expired"


def test_earlier_link_works_after_a_resend(client, receive_token):
    first_token = receive_token()
    receive_token()

    assert verify_token(client, first_token).status_code == 200


@pytest.mark.parametrize("token", ["unknown", ""])
def test_unknown_token_is_refused(client, token):
    assert verify_token(client, token).json["code"] == "magic_link_invalid"


def test_first_link_clears_a_password_set_by_someone_else(client, signed_in, receive_token):
    body = verify_token(client, receive_token()).json

    assert (body["profile"]["id"], body["wasPasswordCleared"]) == (signed_in["profile"]["id"], True)
    assert sign_in(client).json["code"] == "password_not_set"


def test_first_link_revokes_the_other_devices(client, signed_in, receive_token):
    verify_token(client, receive_token())

    assert get_account(client, signed_in).status_code == 401
    assert refresh_tokens(client, signed_in).status_code == 401


def test_first_link_on_a_signed_in_device_keeps_the_password(client, signed_in, receive_token):
    verify_token(client, receive_token(), create_headers(signed_in))

    assert sign_in(client).status_code == 200


@pytest.mark.usefixtures("signed_in")
def test_session_of_another_profile_does_not_keep_the_password(client, receive_token):
    other_profile = sign_in(client, "ravi@sceneway.test").json

    body = verify_token(client, receive_token(), create_headers(other_profile)).json

    assert body["wasPasswordCleared"]


def test_later_links_keep_the_password(client, signed_in, receive_token):
    verify_token(client, receive_token(), create_headers(signed_in))

    verify_token(client, receive_token())

    assert sign_in(client).status_code == 200


def test_stale_access_token_does_not_consume_the_link(client, receive_token):
    token = receive_token()

    assert verify_token(client, token, {"Authorization": "Bearer a.b.c"}).status_code == 401
    assert verify_token(client, token).status_code == 200


def test_link_lets_the_writer_replace_a_forgotten_password(client, signed_in, receive_token):
    tokens = verify_token(client, receive_token(), create_headers(signed_in)).json

    body = {"newPassword": "remembered now"}
    client.put("/account/password", json=body, headers=create_headers(tokens))

    assert sign_in(client, password="remembered now").status_code == 200


def test_stopped_mail_server_is_reported(client):
    response = request_link(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


@pytest.mark.usefixtures("mailbox")
def test_failing_mail_server_is_reported(client):
    assert request_link(client, f"nila@{FAILING_DOMAIN}").json["code"] == "mail_unavailable"


def test_mail_is_not_sent_in_clear_when_starttls_is_unavailable(client, settings, mailbox):
    settings.smtp_security = "starttls"

    assert request_link(client).json["code"] == "mail_unavailable"
    assert mailbox.list_mail(EMAIL) == []


@pytest.mark.usefixtures("mailbox")
def test_links_are_limited_per_address(client):
    assert [request_link(client).status_code for _ in range(3)] == [202, 202, 429]


@pytest.mark.usefixtures("mailbox")
def test_links_are_limited_per_client(client):
    statuses = [request_link(client, f"{index}@sceneway.test").status_code for index in range(4)]

    assert statuses == [202, 202, 202, 429]
