"""Audio files. A path consists of UUIDs only, never of a name that a client sent."""

import os
import shutil
import uuid
from pathlib import Path
from typing import IO

from sceneway.memos.models import Memo


class AudioStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory.absolute()

    def get_path(self, memo: Memo) -> Path:
        return self._directory / str(memo.profile_id) / str(memo.id)

    def save_audio(self, memo: Memo, source: IO[bytes]) -> None:
        path = self.get_path(memo)
        path.parent.mkdir(parents=True, exist_ok=True)
        source.seek(0)
        with path.open("wb") as file:
            shutil.copyfileobj(source, file)
            file.flush()
            os.fsync(file.fileno())

    def delete_audio(self, memo: Memo) -> None:
        self.get_path(memo).unlink(missing_ok=True)

    def delete_profile_audio(self, profile_id: uuid.UUID) -> None:
        directory = self._directory / str(profile_id)
        if directory.exists():
            shutil.rmtree(directory)
