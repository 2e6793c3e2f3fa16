import json
from concurrent.futures import ThreadPoolExecutor

import pytest

from sceneway.sync.patches import MAX_SCRIPT_LENGTH, apply_patches
from sceneway.sync.scripts import CHECKPOINT_INTERVAL

TEXT = "One.\n\nTwo.\n\nThree."


def test_push_on_the_current_version_increments_it(script):
    response = script.push(1, "Four.")

    assert (response.json["version"], response.json["patch"]) == (2, [])
    assert script.read()["fountain"] == "Four."


def test_push_on_an_older_version_returns_the_merged_difference(script):
    script.push(1, "Uno.\n\nTwo.\n\nThree.")
    mine = "One.\n\nTwo.\n\nTres."

    response = script.push(1, mine)

    assert script.read()["fountain"] == "Uno.\n\nTwo.\n\nTres."
    assert apply_patches(mine, [response.json["patch"]]) == "Uno.\n\nTwo.\n\nTres."


def test_empty_push_catches_up_without_a_new_version(script):
    script.push(1, "Four.")

    response = script.push(1, TEXT).json

    assert (response["version"], response["changeVersion"]) == (2, None)
    assert apply_patches(TEXT, [response["patch"]]) == "Four."


def test_repeated_op_returns_the_original_response(client, script):
    script.push(1, "Uno.\n\nTwo.\n\nThree.")
    request = script.build_request(1, "One.\n\nTwo.\n\nTres.")
    original = client.post("/sync/push", json=request).json
    script.push(2, "Uno.\n\nDos.\n\nThree.")

    assert client.post("/sync/push", json=request).json == original


def test_simultaneous_repeats_apply_once(create_client, profile, script):
    request = script.build_request(1, "Four.")
    clients = [create_client(profile) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda each: each.post("/sync/push", json=request), clients)

    assert [response.json["changeVersion"] for response in responses] == [2] * 4


def test_every_version_is_rebuilt_across_checkpoints(script):
    versions = range(2, CHECKPOINT_INTERVAL + 5)
    for version in versions:
        script.push(version - 1, f"🎬 {version}")

    texts = [script.read(version=version)["fountain"] for version in [1, *versions]]

    assert texts == [TEXT, *(f"🎬 {version}" for version in versions)]


@pytest.mark.parametrize(
    ("patch", "reason"),
    [
        ([{"start": 0, "end": 9, "text": ""}], "outside"),
        ([{"start": -1, "end": 0, "text": ""}], "outside"),
        ([{"start": 3, "end": 2, "text": ""}], "outside"),
        ([{"start": 0, "end": 3, "text": ""}, {"start": 2, "end": 4, "text": ""}], "outside"),
        ([{"start": 1, "end": 1, "text": "x"}], "surrogate pair"),
        ([{"start": 0, "end": 0, "text": "\ud83c"}], "lone surrogate"),
        ([{"start": 0, "end": 0, "text": "\0"}], "NUL"),
        ([{"start": 0, "end": 0, "text": "x"}], "checksum"),
        ([{"start": 0, "end": 0, "text": "🎬" * (MAX_SCRIPT_LENGTH // 2)}], "exceeds"),
    ],
)
def test_invalid_patch_is_refused_and_changes_nothing(client, create_script, patch, reason):
    script = create_script("🎬 go")
    stored = script.read()
    body = json.dumps(script.build_request(1, "🎬 go", patch=patch))

    response = client.post("/sync/push", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_patch")
    assert reason in response.json["message"]
    assert script.read() == stored


def test_version_that_the_server_lacks_is_refused(script):
    assert script.push(7, "Four.").status_code == 422


@pytest.mark.parametrize("title", ["", "  ", "a\nb", "x" * 121])
def test_invalid_title_is_refused(script, title):
    assert script.push(1, TEXT, title=title).status_code == 400


def test_rename_survives_another_devices_edit(script):
    script.push(1, TEXT, title="மழைக்காலம்")

    assert script.push(1, "Four.").json["title"] == "மழைக்காலம்"


def test_edit_restores_a_deleted_script(script):
    script.push(1, TEXT, deleted=True)

    assert script.push(1, "Four.").json["deleted"] is False


def test_deletion_that_missed_an_edit_is_ignored(script):
    script.push(1, "Four.")

    assert script.push(1, TEXT, deleted=True).json["deleted"] is False


def test_upload_of_an_earlier_text_catches_up(script):
    script.push(1, "Four.")

    response = script.push(0, TEXT)

    assert apply_patches(TEXT, [response.json["patch"]]) == "Four."
