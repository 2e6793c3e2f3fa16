"""The route and the real client, against a model server on loopback."""

import json
import threading
import time

import pytest
from pydantic import HttpUrl, SecretStr
from werkzeug import Request, Response
from werkzeug.serving import make_server

from dev.ai import format_chunk
from tests.ai.requests import build_generation_request, read_events

END = [format_chunk(None, "stop"), b"data: [DONE]\n\n"]
DONE_EVENT = ("done", {"isTruncated": False})


class ModelServer:
    def __init__(self):
        self.status = 200
        self.body = []
        self.is_disconnected = threading.Event()
        self.http = make_server("127.0.0.1", 0, Request.application(self.answer), threaded=True)

    def answer(self, request):
        self.payload = request.json
        self.authorization = request.headers["Authorization"]
        return Response(self.body, self.status, mimetype="text/event-stream")

    def repeat_forever(self, chunk):
        try:
            while True:
                yield chunk
                time.sleep(0.01)
        finally:
            self.is_disconnected.set()


@pytest.fixture
def model():
    server = ModelServer()
    threading.Thread(target=server.http.serve_forever, args=[0.01], daemon=True).start()
    yield server
    server.http.shutdown()


@pytest.fixture
def settings(settings, model):
    return settings.model_copy(
        update={
            "llm_base_url": HttpUrl(f"http://127.0.0.1:{model.http.server_port}/v1"),
            "llm_model": "test-model",
            "llm_api_key": SecretStr("test-key"),
            "ai_max_output_chars": 40,
        }
    )


@pytest.fixture
def get_events(create_profile, generate):
    return lambda **fields: read_events(generate(create_profile(), **fields))


def test_text_is_streamed_in_order(model, get_events):
    model.body = [format_chunk("வா."), format_chunk("\nGo."), *END]
    assert get_events() == [("text", "வா."), ("text", "\nGo."), DONE_EVENT]


def test_chunks_without_content_are_skipped(model, get_events):
    model.body = [format_chunk(None), b'data: {"choices": []}\n\n', format_chunk("Go."), *END]
    assert get_events() == [("text", "Go."), DONE_EVENT]


def test_unicode_line_separator_does_not_end_an_event(model, get_events):
    chunk = {"choices": [{"delta": {"content": "a\u2028b"}}]}
    model.body = [f"data: {json.dumps(chunk, ensure_ascii=False)}\n\n".encode(), *END]
    assert get_events() == [("text", "a\u2028b"), DONE_EVENT]


def test_model_receives_the_script_and_the_request(model, get_events):
    get_events(prompt="Colder.", context="INT. MILL", selection="Go now.", characterNames=["மீனா"])
    message = model.payload["messages"][-1]["content"]
    assert all(part in message for part in ["Colder.", "INT. MILL", "Go now.", "மீனா"])


def test_model_receives_its_name_and_key(model, get_events):
    get_events()
    assert (model.payload["model"], model.authorization) == ("test-model", "Bearer test-key")


@pytest.mark.parametrize(
    ("status", "body", "code"),
    [
        (503, [], "model_busy"),
        (400, [], "model_failed"),
        (200, [format_chunk("Go."), b'data: {"error": {"code": 500}}\n\n'], "model_failed"),
        (200, [format_chunk("Go.")], "model_failed"),
        (200, [format_chunk("Go."), b"data: [DONE]\n\n"], "model_failed"),
        (200, [b"data: <html>\n\n"], "model_failed"),
        (200, [format_chunk("<think>Hmm."), *END], "model_failed"),
    ],
    ids=["loading", "overflow", "error", "cut", "no-finish-reason", "malformed", "only-reasoning"],
)
def test_model_failure_ends_with_an_error_event(model, get_events, status, body, code):
    model.status, model.body = status, body
    name, data = get_events()[-1]
    assert (name, data["code"]) == ("error", code)


def test_dead_model_ends_with_an_error_event(model, get_events):
    model.http.shutdown()
    model.http.server_close()
    assert get_events()[-1][1]["code"] == "model_failed"


def test_stalled_model_times_out(model, settings, get_events):
    settings.llm_stall_timeout_seconds = 0.1
    model.body = (time.sleep(1) or chunk for chunk in END)
    assert get_events()[-1][1]["code"] == "model_timeout"


def test_duration_is_bounded(model, settings, get_events):
    settings.ai_max_duration_seconds = 0.1
    model.body = model.repeat_forever(format_chunk(None))
    assert get_events()[-1][1]["code"] == "model_timeout"


def test_output_at_the_length_bound_is_truncated(model, get_events):
    model.body = model.repeat_forever(format_chunk("Rain."))
    assert get_events() == [("text", "Rain.")] * 8 + [("done", {"isTruncated": True})]


def test_output_at_the_token_limit_is_truncated(model, get_events):
    model.body = [format_chunk("Rain fa", "length"), b"data: [DONE]\n\n"]
    assert get_events() == [("text", "Rain fa"), ("done", {"isTruncated": True})]


def test_cancelling_disconnects_from_the_model(model, create_profile, create_client):
    model.body = model.repeat_forever(format_chunk("<think>"))
    response = create_client(create_profile()).post("/ai/generate", json=build_generation_request())
    events = response.iter_encoded()
    while not hasattr(model, "payload"):
        next(events)
    response.close()
    assert model.is_disconnected.wait(timeout=10)
