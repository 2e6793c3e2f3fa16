from pathlib import Path

from pydantic_settings import BaseSettings


class MemoSettings(BaseSettings):
    # Shared by the API processes and the workers.
    media_directory: Path | None = None
    # A checkpoint path, or a model name that Whisper downloads from OpenAI.
    whisper_model: str | None = None
