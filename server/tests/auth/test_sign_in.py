import unicodedata
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from sceneway.auth.models import Profile
from tests.auth.requests import EMAIL, PASSWORD, sign_in


@pytest.fixture
def settings(settings):
    limits = {
        "password_limit_per_address": "4 per hour",
        "password_limit_per_client": "6 per hour",
        "trusted_proxy_count": 1,
    }
    return settings.model_copy(update=limits)


def test_first_sign_in_creates_a_free_profile_with_30_credits(signed_in):
    profile = signed_in["profile"]

    assert signed_in["isNewAccount"]
    assert (profile["email"], profile["tier"], profile["welcomeCredits"]) == (EMAIL, "free", 30)


def test_address_is_trimmed_and_compared_without_case(client, signed_in):
    body = sign_in(client, " Nila@SCENEWAY.test ").json

    assert (body["profile"]["id"], body["isNewAccount"]) == (signed_in["profile"]["id"], False)


def test_address_may_be_in_tamil(client):
    assert sign_in(client, "நிலா@உதாரணம்.இந்தியா").json["profile"]["email"] == "நிலா@உதாரணம்.இந்தியா"


def test_racing_first_sign_ins_create_one_profile(app):
    with ThreadPoolExecutor(4) as pool:
        bodies = list(pool.map(lambda _: sign_in(app.test_client()).json, range(4)))

    assert len({body["profile"]["id"] for body in bodies}) == 1
    assert sum(body["isNewAccount"] for body in bodies) == 1


@pytest.mark.usefixtures("signed_in")
def test_wrong_password_is_refused(client):
    response = sign_in(client, password="wrong")

    assert (response.status_code, response.json["code"]) == (401, "wrong_password")


def test_password_cannot_claim_a_profile_that_has_none(client, create_profile):
    create_profile(email=EMAIL)

    assert sign_in(client).json["code"] == "password_not_set"


def test_short_password_creates_no_profile(client, session):
    assert sign_in(client, password="1234567").json["code"] == "password_too_short"
    assert session.scalar(select(Profile)) is None


def test_password_matches_in_any_unicode_normalization(client):
    sign_in(client, password=unicodedata.normalize("NFC", "கொடி கொடி zoë"))

    assert (
        sign_in(client, password=unicodedata.normalize("NFD", "கொடி கொடி zoë")).status_code == 200
    )


@pytest.mark.usefixtures("signed_in")
def test_password_is_stored_as_an_argon2id_hash(session):
    assert session.scalar(select(Profile.password_hash)).startswith("$argon2id$")


@pytest.mark.parametrize(
    ("email", "password"),
    [
        ("nila", PASSWORD),
        (f"{EMAIL}\nBcc: ravi@sceneway.test", PASSWORD),
        (EMAIL, ""),
        (EMAIL, "x" * 257),
        (EMAIL, "password\x00"),
        (None, 1),
    ],
)
def test_malformed_credentials_are_an_invalid_request(client, email, password):
    assert sign_in(client, email, password).json["code"] == "invalid_request"


def test_attempts_are_limited_per_address(client):
    responses = [
        sign_in(client, headers={"X-Forwarded-For": f"192.0.2.{index}"}) for index in range(5)
    ]

    assert [response.status_code for response in responses] == [200] * 4 + [429]
    assert 3500 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_attempts_are_limited_per_client(client):
    statuses = [sign_in(client, f"{index}@sceneway.test").status_code for index in range(7)]

    assert statuses == [200] * 6 + [429]


def test_oversized_body_is_refused(client):
    assert sign_in(client, password="x" * 20_000).status_code == 413
