"""Decodes a recording one frame at a time, so that memory does not grow with its duration."""

from collections.abc import Iterator
from typing import IO

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
MAX_DURATION_SECONDS = 600
# A phone stops its recorder slightly after the limit, and encoders add padding.
DURATION_TOLERANCE_SECONDS = 5
TRUNCATION_TOLERANCE_SECONDS = 0.5
# Playlist formats are left out, because they make FFmpeg open other files.
CONTAINER_FORMATS = "aac,caf,flac,matroska,mov,mp3,ogg,wav"
# FFmpeg estimates the duration of these from the bit rate.
FORMATS_WITHOUT_DURATION = {"aac", "mp3"}

# Mono, at SAMPLE_RATE.
Samples = NDArray[np.int16]


class AudioError(Exception):
    """The recording cannot be transcribed. `code` is the reason that the app shows."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def measure_duration(file: IO[bytes]) -> float:
    """Return the decoded duration in seconds, since a header can state any duration."""
    return sum(len(samples) for samples in decode_audio(file)) / SAMPLE_RATE


def decode_audio(file: IO[bytes]) -> Iterator[Samples]:
    """Raise `AudioError` as soon as the file proves to be unreadable or too long."""
    sample_count = 0
    with _open_container(file) as container:
        for samples in _decode_samples(container):
            sample_count += len(samples)
            if sample_count / SAMPLE_RATE > MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS:
                raise AudioError("audio_too_long", f"audio exceeds {MAX_DURATION_SECONDS} seconds.")
            yield samples
        missing_seconds = _get_declared_duration(container) - sample_count / SAMPLE_RATE
    if missing_seconds > TRUNCATION_TOLERANCE_SECONDS:
        raise AudioError("audio_truncated", f"audio lacks {missing_seconds:.1f} declared seconds.")
    if sample_count == 0:
        raise AudioError("audio_empty", "audio has no samples.")


def _open_container(file: IO[bytes]) -> InputContainer:
    file.seek(0)
    if not file.read(1):
        raise AudioError("audio_empty", "audio has 0 bytes.")
    file.seek(0)
    try:
        return av.open(file, "r", options={"format_whitelist": CONTAINER_FORMATS})
    except av.FFmpegError as error:
        raise AudioError(
            "audio_unreadable", f"audio is not a complete file in one of: {CONTAINER_FORMATS}."
        ) from error


def _get_declared_duration(container: InputContainer) -> float:
    if container.duration is None or container.format.name in FORMATS_WITHOUT_DURATION:
        return 0
    return container.duration / av.time_base


def _decode_samples(container: InputContainer) -> Iterator[Samples]:
    if not container.streams.audio:
        raise AudioError("audio_unreadable", "audio has no audio stream.")
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    try:
        for frame in _decode_frames(container):
            for resampled in resampler.resample(frame):
                yield np.asarray(resampled.to_ndarray()[0], dtype=np.int16)
    # The resampler raises ValueError when the sample format changes within the stream.
    except (av.FFmpegError, ValueError) as error:
        raise AudioError("audio_unreadable", "audio has a damaged stream.") from error


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame | None]:
    """End with None, which flushes the resampler."""
    for packet in container.demux(container.streams.audio[0]):
        try:
            yield from packet.decode()
        except av.InvalidDataError:
            # A recording that a crash cut off ends in a partial packet.
            continue
    yield None
