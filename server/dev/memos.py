from functools import cached_property
from pathlib import Path
from typing import Any

from sceneway.config import Settings
from sceneway.memos.audio import SAMPLE_RATE, Samples
from sceneway.memos.services import MemoServices, create_audio_store, create_memo_services

# Development values for this feature's environment variables.
DEFAULT_ENVIRONMENT: dict[str, str] = {
    "MEDIA_DIRECTORY": str(Path(__file__).parents[2] / "build" / "dev" / "media"),
}


class PocketsphinxRecognizer:
    """A real, small English recogniser whose package includes its model."""

    def __init__(self) -> None:
        self.languages = {"en": "English"}

    @cached_property
    def _decoder(self) -> Any:
        # Imported here, so that only the transcription worker loads it.
        from pocketsphinx import Decoder

        return Decoder(samprate=SAMPLE_RATE, loglevel="ERROR")

    def recognize_speech(self, samples: Samples, language: str) -> str:
        self._decoder.start_utt()
        self._decoder.process_raw(samples.tobytes(), full_utt=True)
        self._decoder.end_utt()
        hypothesis = self._decoder.hyp()
        return "" if hypothesis is None else str(hypothesis.hypstr)


def create_dev_memo_services(settings: Settings) -> MemoServices:
    """Build the real services where they are configured, and stand-ins otherwise."""
    if settings.whisper_model is not None:
        return create_memo_services(settings)
    return MemoServices(create_audio_store(settings), PocketsphinxRecognizer())
