"""Splits audio at pauses and drops silence, for which speech models invent words."""

from collections.abc import Iterable, Iterator

import numpy as np
from numpy.typing import NDArray

from sceneway.memos.audio import SAMPLE_RATE, Samples

# A frame is 30 ms.
FRAME_LENGTH = SAMPLE_RATE * 30 // 1000
PAUSE_FRAME_COUNT = 10
MIN_SPEECH_FRAME_COUNT = 5
MARGIN_FRAME_COUNT = 15
# About -60 dBFS.
MIN_SPEECH_LEVEL = 30
# Speech must be 3.5 dB above the noise floor. The ratio is low so that a noisy room loses no words.
MIN_SPEECH_TO_NOISE_RATIO = 1.5
NOISE_PERCENTILE = 10


def find_speech_segments(chunks: Iterable[Samples], max_seconds: int) -> Iterator[Samples]:
    """Yield the parts that may hold speech, in order, each at most `max_seconds` long."""
    for segment in split_at_pauses(chunks, max_seconds):
        speech = _trim_silence(segment)
        if speech is not None:
            yield speech


def split_at_pauses(chunks: Iterable[Samples], max_seconds: int) -> Iterator[Samples]:
    """Yield every sample exactly once."""
    max_length = max_seconds * SAMPLE_RATE
    pending: list[Samples] = []
    pending_length = 0
    for chunk in chunks:
        pending.append(chunk)
        pending_length += len(chunk)
        while pending_length > max_length:
            samples = np.concatenate(pending)
            split_index = _find_pause_index(samples[:max_length])
            yield samples[:split_index]
            pending = [samples[split_index:]]
            pending_length -= split_index
    if pending_length > 0:
        yield np.concatenate(pending)


def _measure_frame_levels(samples: Samples) -> NDArray[np.float64]:
    frame_count = len(samples) // FRAME_LENGTH
    frames = samples[: frame_count * FRAME_LENGTH].reshape(frame_count, FRAME_LENGTH)
    # The standard deviation is the RMS level without the microphone's DC offset.
    return np.asarray(frames.std(axis=1))


def _find_pause_index(samples: Samples) -> int:
    """Return the middle of the quietest stretch in the second half of `samples`."""
    levels = _measure_frame_levels(samples)
    first_frame = len(levels) // 2
    stretch_levels = np.convolve(levels[first_frame:], np.ones(PAUSE_FRAME_COUNT), "valid")
    return (first_frame + int(stretch_levels.argmin()) + PAUSE_FRAME_COUNT // 2) * FRAME_LENGTH


def _trim_silence(samples: Samples) -> Samples | None:
    levels = _measure_frame_levels(samples)
    if len(levels) < MIN_SPEECH_FRAME_COUNT:
        return None
    noise_level = float(np.percentile(levels, NOISE_PERCENTILE))
    threshold = max(MIN_SPEECH_LEVEL, noise_level * MIN_SPEECH_TO_NOISE_RATIO)
    speech_frames = np.flatnonzero(levels > threshold)
    if len(speech_frames) < MIN_SPEECH_FRAME_COUNT:
        return None
    first_frame = max(0, speech_frames[0] - MARGIN_FRAME_COUNT)
    end_frame = speech_frames[-1] + 1 + MARGIN_FRAME_COUNT
    return samples[first_frame * FRAME_LENGTH : end_frame * FRAME_LENGTH]
