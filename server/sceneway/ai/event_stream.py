"""Turns a completion into the response's events: `text` events, then `done` or `error`."""

import json
import logging
import queue
import threading
import time
from collections.abc import Callable, Iterator

from sceneway.ai.language_model import Completion, LanguageModelError
from sceneway.ai.models import RequestStatus
from sceneway.ai.output_filter import OutputFilter
from sceneway.ai.settings import AiSettings

logger = logging.getLogger(__name__)

# A server notices a closed connection only when it writes, so this also bounds how long a
# stopped request keeps the model busy.
HEARTBEAT_INTERVAL_SECONDS = 0.5
HEARTBEAT = ":\n\n"
# iOS holds back a response until it has 512 bytes.
PADDING = f":{' ' * 512}\n\n"


def format_event(name: str, data: object) -> str:
    return f"event: {name}\ndata: {json.dumps(data)}\n\n"


def poll_completion(completion: Completion, max_duration_seconds: float) -> Iterator[str]:
    """Yield the completion's chunks, and an empty one for each heartbeat interval without any."""
    items: queue.Queue[str | Exception | None] = queue.Queue()
    is_abandoned = threading.Event()

    def read_chunks() -> None:
        try:
            for chunk in completion.stream_text():
                if is_abandoned.is_set():
                    return
                items.put(chunk)
            items.put(None)
        except Exception as error:
            items.put(error)

    threading.Thread(target=read_chunks, daemon=True).start()
    deadline = time.monotonic() + max_duration_seconds
    try:
        while time.monotonic() < deadline:
            try:
                item = items.get(timeout=HEARTBEAT_INTERVAL_SECONDS)
            except queue.Empty:
                item = ""
            if item is None:
                return
            if isinstance(item, Exception):
                raise item
            yield item
        raise LanguageModelError("model_timeout", f"Generation exceeded {max_duration_seconds} s.")
    finally:
        is_abandoned.set()


def stream_text_events(
    completion: Completion, output: OutputFilter, max_duration_seconds: float
) -> Iterator[str]:
    for chunk in poll_completion(completion, max_duration_seconds):
        text = output.add_chunk(chunk)
        yield format_event("text", text) if text else HEARTBEAT
        if output.is_full:
            return
    if text := output.flush():
        yield format_event("text", text)
    if output.released_length == 0:
        raise LanguageModelError("model_failed", "The model wrote no screenplay text.")


def stream_events(
    completion: Completion, settings: AiSettings, finish: Callable[[RequestStatus], None]
) -> Iterator[str]:
    """`finish` runs before the last event, so the allowance that the app then fetches is final."""
    yield PADDING
    output = OutputFilter(settings.ai_max_output_chars)
    try:
        yield from stream_text_events(completion, output, settings.ai_max_duration_seconds)
    except LanguageModelError as error:
        logger.warning("Generation failed: %s", error)
        finish("failed")
        yield format_event("error", {"code": error.code, "message": str(error)})
    except Exception:
        finish("failed")
        raise
    else:
        finish("done")
        is_truncated = output.is_full or completion.finish_reason == "length"
        yield format_event("done", {"isTruncated": is_truncated})
