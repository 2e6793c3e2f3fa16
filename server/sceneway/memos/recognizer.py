"""The interface of a speech engine, and the transcription of a whole file with one."""

from collections.abc import Mapping
from typing import IO, Protocol

from sceneway.memos.audio import AudioError, Samples, decode_audio
from sceneway.memos.segmentation import find_speech_segments
from sceneway.schemas import UNSTORABLE_CHARACTER

ENGLISH_SEGMENT_SECONDS = 28
# Indic speech costs 4 to 9 times the tokens of English, and Whisper has 448 for one segment.
OTHER_SEGMENT_SECONDS = 14


class SpeechRecognizer(Protocol):
    @property
    def languages(self) -> Mapping[str, str]:
        """English names by primary language subtag. Reading this must not load the model."""

    def recognize_speech(self, samples: Samples, language: str) -> str:
        """Return the words of one segment. `language` is a key of `languages`."""


def get_primary_subtag(language_tag: str) -> str:
    return language_tag.partition("-")[0].lower()


def transcribe_audio(recognizer: SpeechRecognizer, file: IO[bytes], language_tag: str) -> str:
    """Return one paragraph, or raise `AudioError`."""
    language = get_primary_subtag(language_tag)
    max_seconds = ENGLISH_SEGMENT_SECONDS if language == "en" else OTHER_SEGMENT_SECONDS
    words = []
    for segment in find_speech_segments(decode_audio(file), max_seconds):
        text = recognizer.recognize_speech(segment, language)
        words.extend(UNSTORABLE_CHARACTER.sub("", text).split())
    if not words:
        raise AudioError("no_speech", "audio holds no recognisable speech.")
    return " ".join(words)
