from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from sceneway.clock import get_current_time
from sceneway.sync.models import Operation, Revision, Script
from sceneway.sync.signals import script_purging
from sceneway.sync.tasks import purge_deleted_scripts


@pytest.fixture
def script(script):
    script.push(1, script.texts[1], deleted=True)
    return script


@pytest.fixture
def purge_after(session):
    def purge(day_count):
        deleted_at = get_current_time() - timedelta(days=day_count)
        session.execute(update(Script).values(deleted_at=deleted_at))
        session.commit()
        purge_deleted_scripts.delay()

    return purge


def test_script_is_kept_for_30_days(script, purge_after):
    purge_after(29)

    assert script.read()["fountain"] == script.texts[1]


def test_purge_leaves_no_text(script, session, purge_after):
    purge_after(31)

    assert session.execute(select(Script.title, Script.checkpoint_text)).all() == [("", "")]
    for model in (Revision, Operation):
        assert session.scalar(select(func.count()).select_from(model)) == 0


def test_purge_lets_other_features_delete_their_records(script, purge_after):
    purged_ids = []

    with script_purging.connected_to(lambda purged: purged_ids.append(str(purged.id))):
        purge_after(31)

    assert purged_ids == [script.id]


def test_purge_reaches_a_device_that_missed_the_deletion(script, pull, purge_after):
    purge_after(31)

    [pulled] = pull(since=1)["scripts"]

    assert (pulled["deleted"], pulled["purged"]) == (True, True)


def test_patch_to_a_purged_script_is_a_404(script, purge_after):
    purge_after(31)

    assert script.push(1, "Four.").json["code"] == "script_not_found"


def test_purged_script_can_be_uploaded_again(script, pull, purge_after):
    purge_after(31)

    script.push(0, "Four.")

    [pulled] = pull(since=2)["scripts"]
    assert (pulled["version"], pulled["deleted"], pulled["fountain"]) == (3, False, "Four.")
