"""Runs the Whisper adapter on a randomly initialised checkpoint: `python -m dev.check_whisper`.

The transcripts are nonsense. The check covers decoding, splitting, loading and language
selection, and says nothing about accuracy. It needs the `whisper` dependency group.
"""

import dataclasses
import tempfile
import wave
from pathlib import Path

import numpy as np
import torch
from whisper.model import ModelDimensions, Whisper
from whisper.tokenizer import LANGUAGES, get_tokenizer

from sceneway.memos.audio import SAMPLE_RATE
from sceneway.memos.recognizer import transcribe_audio
from sceneway.memos.whisper_languages import WHISPER_LANGUAGES, get_whisper_code
from sceneway.memos.whisper_recognizer import WhisperRecognizer

LANGUAGE_TAGS = ["en-GB", "ta-IN", "te-IN", "kn-IN", "ml-IN", "hi-IN"]
DIMENSIONS = ModelDimensions(
    n_mels=80,
    n_audio_ctx=1500,
    n_audio_state=16,
    n_audio_head=1,
    n_audio_layer=1,
    n_vocab=51865,
    n_text_ctx=448,
    n_text_state=16,
    n_text_head=1,
    n_text_layer=1,
)


def write_checkpoint(path: Path) -> None:
    torch.manual_seed(0)
    model = Whisper(DIMENSIONS)
    # Whisper leaves this parameter uninitialised.
    torch.nn.init.normal_(model.decoder.positional_embedding)
    torch.save(
        {"dims": dataclasses.asdict(DIMENSIONS), "model_state_dict": model.state_dict()}, path
    )


def write_audio(path: Path) -> None:
    """Write three seconds of tone bursts, which pass the silence filter."""
    seconds = np.arange(3 * SAMPLE_RATE) / SAMPLE_RATE
    samples = 8000 * np.sin(2 * np.pi * 220 * seconds) * (seconds % 1 < 0.6)
    with wave.open(str(path), "wb") as file:
        file.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(samples.astype(np.int16).tobytes())


def check_language_table() -> None:
    tokenizer = get_tokenizer(multilingual=True, num_languages=len(LANGUAGES))
    assert len(WHISPER_LANGUAGES) == len(LANGUAGES), f"Whisper has {len(LANGUAGES)} languages."
    for language, name in WHISPER_LANGUAGES.items():
        code = get_whisper_code(language)
        tokenizer.to_language_token(code)
        assert LANGUAGES[code] == name.lower(), f"Whisper names {code} {LANGUAGES[code]}."
    print(f"Whisper has a token for each of the {len(WHISPER_LANGUAGES)} listed languages")


def check_transcription(directory: Path) -> None:
    checkpoint_path, audio_path = directory / "random.pt", directory / "memo.wav"
    write_checkpoint(checkpoint_path)
    write_audio(audio_path)
    print(f"Checkpoint: {checkpoint_path.stat().st_size / 1e6:.1f} MB")
    recognizer = WhisperRecognizer(str(checkpoint_path))
    for language_tag in LANGUAGE_TAGS:
        with audio_path.open("rb") as file:
            transcript = transcribe_audio(recognizer, file, language_tag)
        print(f"{language_tag}: {len(transcript)} characters, starting {transcript[:40]!r}")


if __name__ == "__main__":
    check_language_table()
    with tempfile.TemporaryDirectory() as temporary_directory:
        check_transcription(Path(temporary_directory))
