"""PostgreSQL dies at each step of a request, also after a commit whose reply is then lost."""

import uuid
from datetime import timedelta

import pytest

from sceneway.ai.tasks import refund_abandoned_requests
from sceneway.auth.models import Profile
from sceneway.clock import get_current_time
from tests.ai.requests import build_generation_request, read_events
from tests.memos.recordings import create_silence, encode_audio, post_memo
from tests.sync.script_client import ScriptClient
from tests.sync.test_beats import build_request as build_beats_request

AUDIO = encode_audio(create_silence(1))


@pytest.fixture
def send_with_retry(database_proxy):
    """Send a new request for each failure point, and repeat it after a 503 as the app does."""

    def send_all(create_request, send):
        requests = []

        def send_new_request():
            requests.append(create_request(len(requests)))
            return send(requests[-1])

        for response in database_proxy.fail_at_each_reply(send_new_request):
            final_response = send(requests[-1]) if response.status_code == 503 else response
            assert final_response.status_code in (200, 202)
        return requests

    return send_all


@pytest.fixture
def script(device):
    script = ScriptClient(device)
    script.push(0, "")
    return script


def test_outage_is_a_503_that_says_when_to_retry(database_proxy, device):
    with database_proxy.fail_after(0):
        response = device.get("/account")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"


def test_read_is_answered_or_refused(database_proxy, device):
    responses = database_proxy.fail_at_each_reply(lambda: device.get("/account"))

    assert {response.status_code for response in responses} == {200, 503}


def test_socket_is_refused(database_proxy, app, create_profile, create_tokens):
    auth = {"token": create_tokens(create_profile("pro")).access_token}

    with database_proxy.fail_after(0):
        socket = app.extensions["socketio"].test_client(app, auth=auth)

    assert not socket.is_connected()


def test_each_push_is_applied_once(send_with_retry, device, script):
    def append_letter(index):
        script.texts[index + 1] = "a" * index
        return script.build_request(index + 1, "a" * (index + 1))

    requests = send_with_retry(append_letter, lambda body: device.post("/sync/push", json=body))

    stored = script.read()
    assert (stored["fountain"], stored["version"]) == ("a" * len(requests), len(requests) + 1)


def test_each_card_is_stored(send_with_retry, device, script):
    requests = send_with_retry(
        lambda _: build_beats_request(script, {"id": str(uuid.uuid4())}),
        lambda body: device.post("/sync/beats", json=body),
    )

    assert len(device.get("/sync/pull").json["beats"]) == len(requests)


def test_each_memo_is_stored_with_its_audio(send_with_retry, device):
    memo_ids = send_with_retry(lambda _: uuid.uuid4(), lambda id: post_memo(device, AUDIO, id=id))

    assert {device.get(f"/memos/{id}/audio").data for id in memo_ids} == {AUDIO}


def test_first_sign_in_can_be_repeated(send_with_retry, client, session):
    requests = send_with_retry(
        lambda index: {"email": f"writer{index}@sceneway.test", "password": "night train"},
        lambda body: client.post("/auth/signin", json=body),
    )

    assert session.query(Profile).count() == len(requests)


def test_refresh_signs_no_device_out(database_proxy, client, create_profile, create_tokens):
    body = {"refreshToken": create_tokens(create_profile()).refresh_token}

    responses = database_proxy.fail_at_each_reply(lambda: client.post("/auth/refresh", json=body))

    assert {response.status_code for response in responses} == {200, 503}


def test_receipt_can_be_repeated(send_with_retry, create_client, create_profile):
    device = create_client(create_profile())

    send_with_retry(
        lambda _: {"store": "apple", "receipt": f"dev:monthly:{uuid.uuid4()}"},
        lambda body: device.post("/billing/verify", json=body),
    )

    assert device.get("/account").json["tier"] == "pro"


def test_deleted_account_leaves_no_audio(database_proxy, device, settings):
    post_memo(device, AUDIO)

    for _ in database_proxy.fail_at_each_reply(lambda: device.delete("/account")):
        if device.get("/account").status_code == 401:
            break

    assert not any(path.is_file() for path in settings.media_directory.rglob("*"))


def generate_text(device, prompt=""):
    return device.post("/ai/generate", json=build_generation_request(prompt=prompt), buffered=True)


def test_generation_that_started_is_completed(database_proxy, create_client, create_profile):
    device = create_client(create_profile())

    responses = database_proxy.fail_at_each_reply(lambda: generate_text(device))

    streams = [response for response in responses if response.status_code != 503]
    assert {read_events(stream)[-1][0] for stream in streams} == {"done"}


def test_failed_generation_is_refunded(
    database_proxy, create_client, create_profile, session, time_machine
):
    profile = create_profile(ai_used_today=3)
    device = create_client(profile)
    list(database_proxy.fail_at_each_reply(lambda: generate_text(device, "[429]")))

    time_machine.move_to(get_current_time() + timedelta(minutes=6))
    refund_abandoned_requests()

    session.refresh(profile)
    assert profile.welcome_credits == 30
