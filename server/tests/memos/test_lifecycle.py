import uuid
from datetime import timedelta

import pytest

from sceneway.clock import get_current_time
from sceneway.memos.tasks import purge_orphaned_memos
from sceneway.sync.feed import lock_change_feed
from sceneway.sync.scripts import create_script
from sceneway.sync.tasks import purge_deleted_scripts
from tests.memos.recordings import post_memo


@pytest.fixture
def script(session, profile):
    feed = lock_change_feed(session, profile.id)
    script = create_script(session, feed, uuid.uuid4(), "Night Train", "")
    session.commit()
    return script


def pull_memos(device, since=0):
    return device.get(f"/sync/pull?since={since}").json["memos"]


def test_transcript_reaches_another_device(device, create_client, profile, recognizer):
    post_memo(device)

    (memo,) = pull_memos(create_client(profile))

    assert memo["transcript"] == recognizer.text


def test_deletion_removes_the_audio(device, list_audio_files):
    memo_id = post_memo(device).json["id"]

    device.delete(f"/memos/{memo_id}")

    assert list_audio_files() == []


def test_deletion_reaches_another_device(device):
    memo_id = post_memo(device).json["id"]
    version = device.get("/sync/pull?since=0").json["version"]

    device.delete(f"/memos/{memo_id}")

    (memo,) = pull_memos(device, version)
    assert (memo["deleted"], memo["transcript"]) == (True, None)


def test_late_upload_does_not_restore_a_deleted_memo(device, list_audio_files):
    memo_id = post_memo(device).json["id"]
    device.delete(f"/memos/{memo_id}")

    assert post_memo(device, id=memo_id, retryCount=1).json["deleted"] is True
    assert list_audio_files() == []


@pytest.mark.parametrize(("deleted_days", "file_count"), [(29, 1), (31, 0)])
def test_audio_goes_when_its_script_is_purged(
    device, session, script, list_audio_files, deleted_days, file_count
):
    post_memo(device, scriptId=script.id)
    script.deleted_at = get_current_time() - timedelta(days=deleted_days)
    session.commit()

    purge_deleted_scripts.delay()

    assert len(list_audio_files()) == file_count


def test_only_audio_of_an_unknown_script_expires(device, script, list_audio_files, time_machine):
    kept_id = post_memo(device, scriptId=script.id).json["id"]
    post_memo(device)
    time_machine.move_to(get_current_time() + timedelta(days=31))

    purge_orphaned_memos.delay()

    assert [path.name for path in list_audio_files()] == [kept_id]


def test_account_deletion_removes_the_audio(device, list_audio_files):
    post_memo(device)

    device.delete("/account")

    assert list_audio_files() == []
