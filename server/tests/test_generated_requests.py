"""Valid and invalid requests, generated from openapi.json and sent as a Pro profile."""

import hypothesis
import pytest
import schemathesis

from dev.databases import SERVER_DIRECTORY
from dev.settings import RELAXED_RATE_LIMIT
from tests.billing.apple_store import AppleStore
from tests.memos.recordings import create_silence, encode_audio, post_memo
from tests.sync.script_client import ScriptClient

EXAMPLE_COUNT = 20
AUDIO = encode_audio(create_silence(1))
MALFORMED_BODIES = {
    "empty": b"",
    "not-utf-8": b'{"email": "\xff"}',
    "lone-surrogate": b'{"email": "\\ud800@sceneway.test", "scriptId": "\\ud800"}',
    "long-number": b"1" * 5000,
    "deep-nesting": b"[" * 15_000,
}

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(
        update={
            "apple_root_certificate_path": AppleStore().write_root_certificate(tmp_path),
            "receipt_limit_per_profile": RELAXED_RATE_LIMIT,
            "ai_pro_rate_limit": RELAXED_RATE_LIMIT,
            "ai_max_output_chars": 1,
        }
    )


@pytest.fixture
def device(app, create_client, create_profile):
    app.extensions["celery"].conf.task_always_eager = False
    return create_client(create_profile("pro"))


@pytest.fixture
def stored_ids(device):
    script = ScriptClient(device)
    script.push(0, "One.")
    script.push(1, "One. Two.")
    return {"script_id": script.id, "memo_id": post_memo(device, AUDIO).json["id"]}


def use_stored_records(case, stored_ids):
    """Random ids and random audio would end every request at its first check."""
    case.path_parameters = {name: stored_ids[name] for name in case.path_parameters}
    if isinstance(case.body, dict) and "scriptId" in case.body:
        case.body["scriptId"] = stored_ids["script_id"]
    if isinstance(case.body, dict) and "audio" in case.body:
        case.body.update(audio=AUDIO, language="en")


@schema.parametrize()
@hypothesis.settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck))
@pytest.mark.usefixtures("mailbox")
def test_generated_request_is_no_server_error(case, app, device, stored_ids):
    headers = {"Authorization": device.environ_base["HTTP_AUTHORIZATION"]}
    assert case.call(app=app, headers=headers).status_code < 500

    use_stored_records(case, stored_ids)
    assert case.call(app=app, headers=headers).status_code < 500


@pytest.mark.parametrize("path", ["/auth/signin", "/sync/push"])
@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_is_an_invalid_request(device, path, body):
    response = device.post(path, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_request")


@pytest.mark.parametrize("time", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:00:00-23:00"])
def test_time_outside_the_utc_calendar_is_an_invalid_request(device, time):
    assert post_memo(device, AUDIO, createdAt=time).status_code == 400
