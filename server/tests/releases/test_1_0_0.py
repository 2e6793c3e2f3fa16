"""The database of release 1.0.0, migrated to the current schema, still serves its writer."""

import uuid
from datetime import UTC, datetime
from pathlib import Path

import psycopg
import pytest
from alembic import command
from pydantic import SecretStr

from dev.databases import create_alembic_config, migrate_database
from dev.settings import DEFAULT_ENVIRONMENT
from sceneway.sync.patches import compute_checksum
from tests.support.databases import create_temporary_database

DUMP_PATH = Path(__file__).with_name("1.0.0.sql")
DUMP_TIME = datetime(2027, 1, 11, 6, 1, tzinfo=UTC)

CREDENTIALS = {"email": "nila@sceneway.test", "password": "night train"}
MAGIC_TOKEN = "kE8odFWh8lX6eI2zAWQ_y58lSiduMqsKkYxW1H3yv8c"
# Signed with the development SECRET_KEY.
REFRESH_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJhdWQiOiJyZWZyZXNoIiwic2lkIjoiZjcwZDIyYTMtMjFmOS00ODdl"
    "LThlNjctZjQ0MDA0MzExZmQ5IiwianRpIjoiN2FjOTI3Y2EtOWIyOS00ODUyLWI1ZWYtNjM0NDFkZDA2NzNkIiwiZXhw"
    "IjoxODMxMTgzMjAwfQ.rBy-H5F_TAboqXgaU5Ka7xZjzH8_vwu1oVlcZQW9BdY"
)
SCRIPT_ID = "5c000000-0000-4000-8000-000000000001"
FIRST_TEXT = "INT. SLEEPER CAR - NIGHT\n\nRain 🌧.\n\n@மீரா\nவா."
SECOND_TEXT = FIRST_TEXT.replace("வா", "போ")
SECOND_OP_ID = "09000000-0000-4000-8000-000000000002"


@pytest.fixture
def database_url(time_machine):
    time_machine.move_to(DUMP_TIME)
    with create_temporary_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute(DUMP_PATH.read_bytes())
        migrate_database(url)
        yield url


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"secret_key": SecretStr(DEFAULT_ENVIRONMENT["SECRET_KEY"])})


@pytest.fixture
def device(client):
    """A phone that signed in before the upgrade."""
    tokens = client.post("/auth/refresh", json={"refreshToken": REFRESH_TOKEN}).json
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {tokens['accessToken']}"
    return client


def push_op(device, op_id, base_version, patch, text):
    body = {"opId": op_id, "scriptId": SCRIPT_ID, "baseVersion": base_version, "patch": patch}
    return device.post("/sync/push", json={**body, "checksum": compute_checksum(text)})


def test_migrated_schema_matches_the_models(database_url):
    # Raises when a released migration was edited in place of adding one.
    command.check(create_alembic_config(database_url))


def test_password_opens_the_same_profile(client):
    profile = client.post("/auth/signin", json=CREDENTIALS).json["profile"]

    assert (profile["tier"], profile["aiUsedToday"], profile["welcomeCredits"]) == ("pro", 1, 30)


def test_mailed_link_signs_in(client):
    assert client.post("/auth/magic/verify", json={"token": MAGIC_TOKEN}).status_code == 200


def test_subscription_is_kept(device):
    assert device.get("/billing/subscription").json["subscription"]["plan"] == "yearly"


def test_pull_returns_every_record(device):
    page = device.get("/sync/pull").json

    scripts = {(script["title"], script["deleted"]) for script in page["scripts"]}
    assert scripts == {("Night Train", False), ("Deleted draft", True)}
    assert [beat["title"] for beat in page["beats"]] == ["Sold twice"]
    assert [memo["transcript"] for memo in page["memos"]] == ["go forward ten meters"]


def test_edit_of_an_earlier_version_is_merged(device):
    patch = [{"start": 0, "end": 3, "text": "EXT"}]

    push_op(device, str(uuid.uuid4()), 1, patch, FIRST_TEXT.replace("INT", "EXT"))

    merged_text = device.get(f"/sync/scripts/{SCRIPT_ID}").json["fountain"]
    assert merged_text == SECOND_TEXT.replace("INT", "EXT")


def test_repeated_op_receives_its_stored_response(device):
    assert push_op(device, SECOND_OP_ID, 1, [], SECOND_TEXT).json["changeVersion"] == 2
