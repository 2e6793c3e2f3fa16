"""Runs the real model client against llama.cpp's server: `python -m dev.check_llama_server`.

The model is a tiny network with random weights. It checks the protocol, not the writing.
"""

import socket
import string
import subprocess
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import gguf
import httpx
import numpy as np

from sceneway.ai.language_model import ChatMessage, LanguageModel, LanguageModelError
from sceneway.ai.settings import AiSettings

CONTEXT_LENGTH = 8192
WIDTH = 64
START_TIMEOUT_SECONDS = 60
CONTROL_TOKENS = ["<unk>", "<s>", "</s>"]
BYTE_TOKENS = [f"<0x{value:02X}>" for value in range(256)]
TEXT_TOKENS = ["▁", *string.ascii_lowercase]
TOKENS = CONTROL_TOKENS + BYTE_TOKENS + TEXT_TOKENS


def create_tensors() -> dict[str, np.ndarray]:
    random = np.random.default_rng(seed=1)
    layers = ["attn_q", "attn_k", "attn_v", "attn_output", "ffn_gate", "ffn_up", "ffn_down"]
    tensors = {f"blk.0.{name}": random.normal(0, 0.02, (WIDTH, WIDTH)) for name in layers}
    for name in ["blk.0.attn_norm", "blk.0.ffn_norm", "output_norm"]:
        tensors[name] = np.ones(WIDTH)
    tensors["token_embd"] = random.normal(1, 0.2, (len(TOKENS), WIDTH))
    # Only letters get a high score: random byte tokens would form invalid UTF-8.
    tensors["output"] = np.zeros((len(TOKENS), WIDTH))
    tensors["output"][-len(TEXT_TOKENS) :] = random.normal(0.5, 0.05, (len(TEXT_TOKENS), WIDTH))
    return tensors


def write_model(path: Path) -> None:
    writer = gguf.GGUFWriter(path, "llama")
    writer.add_context_length(CONTEXT_LENGTH)
    writer.add_embedding_length(WIDTH)
    writer.add_feed_forward_length(WIDTH)
    writer.add_block_count(1)
    writer.add_head_count(1)
    writer.add_layer_norm_rms_eps(1e-5)
    writer.add_tokenizer_model("llama")
    writer.add_token_list(TOKENS)
    writer.add_token_types(
        [gguf.TokenType.CONTROL] * len(CONTROL_TOKENS)
        + [gguf.TokenType.BYTE] * len(BYTE_TOKENS)
        + [gguf.TokenType.NORMAL] * len(TEXT_TOKENS)
    )
    for name, tensor in create_tensors().items():
        writer.add_tensor(f"{name}.weight", tensor.astype(np.float32))
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()


def wait_until_idle(url: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx.HTTPError):
            slots = httpx.get(f"{url}/slots").raise_for_status().json()
            if not any(slot["is_processing"] for slot in slots):
                return
        time.sleep(0.05)
    raise SystemExit(f"llama-server at {url} was not idle within {START_TIMEOUT_SECONDS} s.")


@contextmanager
def run_llama_server() -> Iterator[str]:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    with tempfile.TemporaryDirectory() as directory:
        model_path = Path(directory, "random.gguf")
        write_model(model_path)
        options = f"--host 127.0.0.1 --port {port} --threads 1 --parallel 1 --slots --log-disable"
        with subprocess.Popen(["llama-server", "--model", model_path, *options.split()]) as server:
            try:
                yield f"http://127.0.0.1:{port}"
            finally:
                server.terminate()


def check_client(url: str) -> None:
    def stream_text(prompt: str, max_tokens: int) -> Iterator[str]:
        model = LanguageModel(f"{url}/v1", "random", AiSettings(llm_max_tokens=max_tokens))
        messages: list[ChatMessage] = [{"role": "user", "content": prompt}]
        completion = model.create_completion(messages)
        try:
            yield from completion.stream_text()
        finally:
            completion.close()

    print(f"Completion: {len(list(stream_text('மீனா', 40)))} chunks, then a clean end")

    try:
        list(stream_text("x" * 2 * CONTEXT_LENGTH, 40))
        raise SystemExit("A prompt longer than the context was accepted.")
    except LanguageModelError as error:
        print(f"Prompt overflow: {error.code}. {error}")

    next(stream_text("Go.", CONTEXT_LENGTH))
    start_time = time.monotonic()
    wait_until_idle(url)
    print(f"Stop: the model was idle after {time.monotonic() - start_time:.2f} s")


if __name__ == "__main__":
    with run_llama_server() as server_url:
        wait_until_idle(server_url)
        check_client(server_url)
