"""A stand-in for the model server, behind the real client.

It streams a fixed text. A keyword in the writer's prompt changes that: `[429]` refuses the
request, `[error]` fails mid-stream, `[length]` ends at the token limit, and `[slow]` takes half a
second for each word.
"""

import json
import re
import time
from collections.abc import Iterator

import httpx

from sceneway.ai.language_model import LanguageModel
from sceneway.ai.models import Mode
from sceneway.ai.prompts import TASKS
from sceneway.ai.services import AiServices, create_ai_services
from sceneway.config import Settings

# Development values for this feature's environment variables.
DEFAULT_ENVIRONMENT: dict[str, str] = {}

REPLIES: dict[Mode, str] = {
    "continue": (
        "He reads her ticket, then her face. His thumb covers the name.\n\n"
        "CONDUCTOR\nYour father took this train every Friday.\n\n"
        "The carriage lights stutter and hold."
    ),
    "rewrite": "Two tickets, one berth. Somebody sleeps standing up.",
    "characters": (
        "KAMALA (60s), a retired signal operator, times every stop on a broken watch.\n\n"
        "KAMALA\nWe are four minutes early. I don't like it."
    ),
}
CHUNK_DELAY_SECONDS = 0.03
SLOW_CHUNK_DELAY_SECONDS = 0.5
CHUNK_COUNT_BEFORE_ERROR = 4


def format_chunk(content: str | None, finish_reason: str | None = None) -> bytes:
    chunk = {"choices": [{"delta": {"content": content}, "finish_reason": finish_reason}]}
    return f"data: {json.dumps(chunk)}\n\n".encode()


def stream_reply(message: str) -> Iterator[bytes]:
    reply = next(REPLIES[mode] for mode, task in TASKS.items() if message.endswith(task))
    for index, word in enumerate(re.findall(r"\S+\s*", reply)):
        if "[error]" in message and index == CHUNK_COUNT_BEFORE_ERROR:
            yield b'data: {"error": {"message": "Requested by the prompt."}}\n\n'
            return
        time.sleep(SLOW_CHUNK_DELAY_SECONDS if "[slow]" in message else CHUNK_DELAY_SECONDS)
        yield format_chunk(word)
    yield format_chunk(None, "length" if "[length]" in message else "stop")
    yield b"data: [DONE]\n\n"


def answer_request(request: httpx.Request) -> httpx.Response:
    message = json.loads(request.content)["messages"][-1]["content"]
    if "[429]" in message:
        return httpx.Response(429)
    return httpx.Response(
        200, headers={"Content-Type": "text/event-stream"}, content=stream_reply(message)
    )


def create_dev_ai_services(settings: Settings) -> AiServices:
    """Build the real services where they are configured, and stand-ins otherwise."""
    if settings.llm_base_url is not None:
        return create_ai_services(settings)
    transport = httpx.MockTransport(answer_request)
    return AiServices(LanguageModel("http://localhost", "stand-in", settings, transport))
