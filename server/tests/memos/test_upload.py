import uuid

import pytest

from sceneway.memos.memos import MAX_AUDIO_BYTES
from tests.memos.recordings import (
    create_silence,
    encode_audio,
    encode_like_phone,
    post_memo,
    read_speech,
    transcribe,
)


def take_first_half(audio):
    return audio[: len(audio) // 2]


def test_upload_is_accepted_with_the_measured_duration(device):
    response = post_memo(device)

    assert response.status_code == 202
    assert (response.json["status"], response.json["durationSec"]) == ("transcribing", 3)


def test_free_profile_gets_402(create_client, create_profile):
    assert post_memo(create_client(create_profile("free"))).status_code == 402


def test_free_profile_can_list_languages(create_client, create_profile):
    response = create_client(create_profile("free")).get("/memos/languages")

    assert response.json["languages"] == [
        {"code": "en", "name": "English"},
        {"code": "ta", "name": "Tamil"},
    ]


def test_repeated_upload_is_transcribed_once(device, recognizer):
    memo_id = post_memo(device).json["id"]

    response = post_memo(device, id=memo_id)

    assert response.json["status"] == "done"
    assert len(recognizer.called_languages) == 1


def test_recognizer_receives_the_primary_subtag(device, recognizer):
    post_memo(device, language="ta-IN")

    assert recognizer.called_languages == ["ta"]


def test_client_file_name_is_not_used(device, profile, list_audio_files):
    memo_id = post_memo(device, file_name="../my memo.aac").json["id"]

    assert [path.parts[-2:] for path in list_audio_files()] == [(str(profile.id), memo_id)]


def test_download_returns_the_uploaded_bytes(device):
    audio = encode_like_phone(read_speech())
    memo_id = post_memo(device, audio).json["id"]

    with device.get(f"/memos/{memo_id}/audio") as response:
        assert response.data == audio


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/audio"), ("DELETE", "")])
def test_memo_of_another_profile_is_404(device, create_client, create_profile, method, suffix):
    memo_id = post_memo(device).json["id"]

    response = create_client(create_profile("pro")).open(f"/memos/{memo_id}{suffix}", method=method)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("create_audio", "status", "code"),
    [
        (lambda: b"", 422, "audio_empty"),
        (lambda: encode_audio(read_speech())[:78], 422, "audio_empty"),
        (lambda: b"INT. KITCHEN - DAY\n" * 500, 422, "audio_unreadable"),
        (lambda: b"#EXTM3U\n#EXTINF:3,\nmemo.wav\n", 422, "audio_unreadable"),
        (
            lambda: take_first_half(encode_audio(read_speech(), "mp4", "aac")),
            422,
            "audio_unreadable",
        ),
        (
            lambda: take_first_half(encode_audio(read_speech(), "webm", "libopus")),
            422,
            "audio_truncated",
        ),
        (lambda: encode_audio(create_silence(610), "flac", "flac"), 422, "audio_too_long"),
        (lambda: bytes(MAX_AUDIO_BYTES + 1), 413, "audio_too_large"),
    ],
    ids=["empty", "header", "text", "playlist", "half-mp4", "half-webm", "long", "large"],
)
def test_bad_audio_is_refused_with_its_reason(device, list_audio_files, create_audio, status, code):
    response = post_memo(device, create_audio())

    assert (response.status_code, response.json["code"]) == (status, code)
    assert list_audio_files() == []


def test_recording_cut_off_by_a_crash_is_transcribed(device):
    audio = encode_like_phone(read_speech())

    assert transcribe(device, audio[: len(audio) * 3 // 4])["status"] == "done"


def test_unsupported_language_is_refused(device):
    response = post_memo(device, language="tlh")

    assert (response.status_code, response.json["code"]) == (422, "unsupported_language")


def test_missing_audio_is_an_invalid_request(device):
    fields = {"id": uuid.uuid4(), "scriptId": uuid.uuid4(), "language": "en"}

    assert device.post("/memos", data=fields).json["code"] == "invalid_request"


def test_higher_retry_count_transcribes_a_failed_memo_again(device):
    memo_id = transcribe(device, encode_audio(create_silence(1)))["id"]

    memo = transcribe(device, id=memo_id, retryCount=1)

    assert (memo["status"], memo["error"], memo["retryCount"]) == ("done", None, 1)


def test_same_retry_count_leaves_a_failed_memo_failed(device):
    memo_id = transcribe(device, encode_audio(create_silence(1)))["id"]

    assert transcribe(device, id=memo_id)["status"] == "failed"


def test_retry_of_an_upload_that_had_arrived_reports_the_new_count(device):
    memo_id = post_memo(device).json["id"]

    assert post_memo(device, id=memo_id, retryCount=1).json["retryCount"] == 1


def test_fourth_retry_is_refused(device):
    assert post_memo(device, retryCount=4).status_code == 400
