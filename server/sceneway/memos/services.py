from dataclasses import dataclass

from sceneway.errors import ConfigurationError
from sceneway.memos.audio_store import AudioStore
from sceneway.memos.recognizer import SpeechRecognizer
from sceneway.memos.settings import MemoSettings
from sceneway.memos.whisper_recognizer import WhisperRecognizer


@dataclass(frozen=True)
class MemoServices:
    audio_store: AudioStore
    recognizer: SpeechRecognizer


def create_audio_store(settings: MemoSettings) -> AudioStore:
    if settings.media_directory is None:
        raise ConfigurationError("MEDIA_DIRECTORY must be set.")
    return AudioStore(settings.media_directory / "memos")


def create_memo_services(settings: MemoSettings) -> MemoServices:
    """Build the real services, or raise `ConfigurationError` naming a missing setting."""
    if settings.whisper_model is None:
        raise ConfigurationError("WHISPER_MODEL must be set.")
    return MemoServices(create_audio_store(settings), WhisperRecognizer(settings.whisper_model))
