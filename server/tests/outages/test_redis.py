"""Redis dies in the middle of a request. Rate limits fail closed; stored work goes on."""

import socket
import uuid

import pytest

from tests.ai.requests import build_generation_request
from tests.memos.recordings import post_memo


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/signin", {"email": "nila@sceneway.test", "password": "night train"}),
        ("/billing/verify", {"store": "apple", "receipt": f"dev:monthly:{uuid.UUID(int=1)}"}),
        ("/ai/generate", build_generation_request()),
    ],
    ids=["sign-in", "receipt", "generation"],
)
def test_rate_limited_route_is_a_503_until_redis_is_back(redis_proxy, device, path, body):
    responses = redis_proxy.fail_at_each_reply(lambda: device.post(path, json=body, buffered=True))

    *failures, last_response = responses
    assert {failure.json["code"] for failure in failures} == {"service_unavailable"}
    assert last_response.status_code == 200


def test_memo_is_accepted_without_the_task_queue(redis_proxy, device):
    with redis_proxy.fail_after(0):
        response = post_memo(device)

    assert response.status_code == 202


def test_memo_is_accepted_when_the_task_queue_never_answers(app, device):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        port = silent_server.getsockname()[1]
        app.extensions["celery"].conf.broker_url = f"redis://127.0.0.1:{port}/0"

        assert post_memo(device).status_code == 202
