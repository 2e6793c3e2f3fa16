import io
import tracemalloc

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.memos import PocketsphinxRecognizer
from sceneway.errors import ConfigurationError
from sceneway.memos.audio import SAMPLE_RATE
from sceneway.memos.recognizer import transcribe_audio
from sceneway.memos.segmentation import find_speech_segments, split_at_pauses
from sceneway.memos.services import create_memo_services
from sceneway.memos.whisper_recognizer import WhisperRecognizer
from tests.memos.recordings import (
    SPOKEN_TEXT,
    create_noise,
    create_silence,
    encode_audio,
    encode_like_phone,
    read_speech,
    transcribe,
)


@pytest.mark.parametrize(
    "encoding", [("adts", "aac", 22_050), ("mp4", "aac", 44_100), ("webm", "libopus", 48_000)]
)
def test_real_speech_is_recognised(encoding):
    file = io.BytesIO(encode_audio(read_speech(), *encoding))

    assert transcribe_audio(PocketsphinxRecognizer(), file, "en") == SPOKEN_TEXT


@pytest.mark.parametrize("noise_level", [0, 10, 2000])
def test_silence_and_steady_noise_never_reach_the_recognizer(device, recognizer, noise_level):
    memo = transcribe(device, encode_like_phone(create_noise(20, noise_level)))

    assert (memo["status"], memo["error"]) == ("failed", "no_speech")
    assert recognizer.called_languages == []


def test_speech_in_equally_loud_noise_is_kept():
    speech = read_speech()
    noise = create_noise(len(speech) / SAMPLE_RATE + 1, speech.std())[: len(speech)]

    assert len(list(find_speech_segments([speech + noise], 28))) == 1


def test_split_falls_in_a_pause():
    samples = np.concatenate([create_noise(7, 3000), create_silence(0.5), create_noise(7, 3000)])

    first_segment, _ = split_at_pauses([samples], 10)

    assert 7 < len(first_segment) / SAMPLE_RATE < 7.5


@given(st.lists(st.integers(0, 3 * SAMPLE_RATE), min_size=1, max_size=8))
def test_splitting_keeps_every_sample_in_bounded_segments(chunk_lengths):
    chunks = [create_noise(length / SAMPLE_RATE, 3000) for length in chunk_lengths]

    segments = list(split_at_pauses(chunks, 2))

    assert b"".join(map(bytes, segments)) == b"".join(map(bytes, chunks))
    assert all(len(segment) <= 2 * SAMPLE_RATE for segment in segments)


def test_ten_minutes_are_never_in_memory_at_once(recognizer):
    samples = np.resize(read_speech(), 600 * SAMPLE_RATE)
    file = io.BytesIO(encode_audio(samples))

    tracemalloc.start()
    transcribe_audio(recognizer, file, "en")
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < samples.nbytes / 2


def test_transcript_is_one_storable_paragraph(device, recognizer):
    recognizer.text = " நான்\x00 இறங்க\n\nமாட்டேன் "

    assert transcribe(device)["transcript"] == "நான் இறங்க மாட்டேன்"


@pytest.mark.parametrize("model_name", ["base.en", "/models/base.en.pt"])
def test_english_only_model_lists_only_english(model_name):
    assert list(WhisperRecognizer(model_name).languages) == ["en"]


def test_multilingual_model_lists_the_indian_languages():
    assert {"ta", "te", "kn", "ml", "hi"} < set(WhisperRecognizer("large-v3").languages)


@pytest.mark.parametrize(
    ("model_name", "language_count"), [("small", 99), ("large-v3", 100), ("/models/turbo.pt", 100)]
)
def test_model_lists_all_of_its_languages(model_name, language_count):
    assert len(WhisperRecognizer(model_name).languages) == language_count


@pytest.mark.parametrize("name", ["whisper_model", "media_directory"])
def test_production_requires_the_setting(settings, name):
    incomplete = settings.model_copy(update={"whisper_model": "base", name: None})

    with pytest.raises(ConfigurationError, match=name.upper()):
        create_memo_services(incomplete)
