"""Test audio. The speech comes from Debian's pocketsphinx-testdata package."""

import io
import uuid
from pathlib import Path

import av
import numpy as np

from sceneway.memos.audio import SAMPLE_RATE

SPEECH_PATH = Path("/usr/share/pocketsphinx/test/data/goforward.raw")
SPOKEN_TEXT = "go forward ten meters"


def read_speech():
    return np.fromfile(SPEECH_PATH, dtype="<i2")


def create_silence(seconds):
    return np.zeros(int(seconds * SAMPLE_RATE), dtype=np.int16)


def create_noise(seconds, level):
    return np.random.default_rng(0).normal(0, level, int(seconds * SAMPLE_RATE)).astype(np.int16)


def encode_audio(samples, container_format="wav", codec="pcm_s16le", rate=SAMPLE_RATE, **options):
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format, options=options) as container:
        stream = container.add_stream(codec, rate=rate, layout="mono")
        for chunk in np.array_split(samples, len(samples) // SAMPLE_RATE + 1):
            frame = av.AudioFrame.from_ndarray(chunk[np.newaxis], format="s16", layout="mono")
            frame.sample_rate = SAMPLE_RATE
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return buffer.getvalue()


def encode_like_phone(samples):
    return encode_audio(samples, "adts", "aac", 22_050)


def post_memo(client, audio=None, file_name="memo.aac", **fields):
    audio = encode_audio(read_speech()) if audio is None else audio
    defaults = {"id": uuid.uuid4(), "scriptId": uuid.uuid4(), "language": "en"}
    return client.post(
        "/memos", data={**defaults, **fields, "audio": (io.BytesIO(audio), file_name)}
    )


def transcribe(client, audio=None, **fields):
    """Upload a memo and return its state after the inline task."""
    memo_id = post_memo(client, audio, **fields).json["id"]
    return client.get(f"/memos/{memo_id}").json
