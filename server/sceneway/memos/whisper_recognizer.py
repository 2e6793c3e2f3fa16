"""The production speech engine: openai-whisper, from the optional `whisper` dependency group."""

from functools import cached_property
from typing import Any

import numpy as np

from sceneway.memos.audio import Samples
from sceneway.memos.whisper_languages import get_whisper_code, list_model_languages

# Whisper stops at 224 by default. Its context holds 448, including the start sequence.
MAX_TOKEN_COUNT = 440
# A segment that repeats itself or has a low probability is decoded again at the next one.
TEMPERATURES = (0.0, 0.2, 0.4)
# Whisper detects repetition by the zlib ratio of the UTF-8 text. Scripts of three bytes a
# character pass its limit for English without any repetition.
MAX_ENGLISH_COMPRESSION_RATIO = 2.4
MAX_OTHER_COMPRESSION_RATIO = 4.0


class WhisperRecognizer:
    def __init__(self, model_name: str) -> None:
        self._model_name = model_name
        self.languages = list_model_languages(model_name)

    @cached_property
    def _model(self) -> Any:
        # Imported here, so that only the transcription worker needs and loads PyTorch.
        import whisper

        model = whisper.load_model(self._model_name)
        if len(self.languages) > 1 and not model.is_multilingual:
            raise ValueError("WHISPER_MODEL is English-only, so its name must end in .en.pt.")
        return model

    def recognize_speech(self, samples: Samples, language: str) -> str:
        result = self._model.transcribe(
            samples.astype(np.float32) / 32768,
            language=get_whisper_code(language),
            temperature=TEMPERATURES,
            compression_ratio_threshold=(
                MAX_ENGLISH_COMPRESSION_RATIO if language == "en" else MAX_OTHER_COMPRESSION_RATIO
            ),
            condition_on_previous_text=False,
            without_timestamps=True,
            sample_len=MAX_TOKEN_COUNT,
            fp16=self._model.device.type == "cuda",
        )
        return str(result["text"])
