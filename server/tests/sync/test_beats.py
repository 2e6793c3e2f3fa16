import uuid
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from sceneway.beats.models import Beat
from sceneway.beats.tasks import purge_deleted_beats
from sceneway.clock import get_current_time
from sceneway.sync.models import Script
from sceneway.sync.tasks import purge_deleted_scripts

CARD = {
    "id": str(uuid.uuid4()),
    "kind": "scene",
    "title": "Sold twice",
    "note": "The conductor lets her stay.",
    "x": 16,
    "y": -40.5,
    "color": "#30D158",
    "sceneAnchor": "INT. SLEEPER CAR - NIGHT",
    "anchorOccurrence": 1,
    "deleted": False,
}


def create_ids(*groups):
    return dict.fromkeys(groups, str(uuid.uuid4()))


def build_request(script, *changes):
    return {
        "scriptId": script.id,
        "beats": [{**CARD, "changeIds": {}, **change} for change in changes],
    }


@pytest.fixture
def push(client, script):
    """Pushes a change to a card that the server already has."""
    client.post("/sync/beats", json=build_request(script, {}))
    return lambda **change: client.post("/sync/beats", json=build_request(script, change))


@pytest.fixture
def read_card(pull):
    def read():
        [card] = pull()["beats"]
        return {name: card[name] for name in CARD}

    return read


@pytest.fixture
def purge_after(session):
    def purge(day_count):
        updated_at = get_current_time() - timedelta(days=day_count)
        session.execute(update(Beat).values(updated_at=updated_at))
        session.commit()
        purge_deleted_beats.delay()

    return purge


def test_new_card_is_pulled(push, read_card):
    assert read_card() == CARD


def test_move_and_retitle_both_survive(push, read_card):
    push(x=300, y=200, changeIds=create_ids("position"))
    push(title="Refund", changeIds=create_ids("title"))

    assert read_card() == {**CARD, "x": 300, "y": 200, "title": "Refund"}


def test_later_push_of_a_field_wins(push, read_card):
    push(x=300, changeIds=create_ids("position"))
    push(y=200, changeIds=create_ids("position"))

    assert read_card() == {**CARD, "y": 200}


def test_push_returns_the_merged_card(push):
    push(title="Refund", changeIds=create_ids("title"))

    [card] = push(x=300, changeIds=create_ids("position")).json["beats"]

    assert (card["title"], card["x"]) == ("Refund", 300)


def test_repeated_push_is_no_new_change(push, pull):
    push(title="Refund", changeIds=create_ids("title"))
    version = pull()["version"]

    push(title="Refund", changeIds=create_ids("title"))

    assert pull()["version"] == version


def test_retry_does_not_overwrite_a_later_edit(push, read_card):
    change_ids = create_ids("title")
    push(title="Refund", changeIds=change_ids)
    push(title="Refund the half", changeIds=create_ids("title"))

    push(title="Refund", changeIds=change_ids)

    assert read_card()["title"] == "Refund the half"


def test_move_does_not_restore_a_deleted_card(push, read_card):
    push(deleted=True, changeIds=create_ids("deleted"))
    push(x=300, changeIds=create_ids("position"))

    assert read_card()["deleted"] is True


def test_copy_of_a_script_keeps_its_own_cards(push, client, create_script, script):
    client.post("/sync/beats", json=build_request(create_script(), {"title": "Copy"}))

    [card] = client.get(f"/sync/scripts/{script.id}/beats").json["beats"]

    assert card["title"] == CARD["title"]


def test_title_limit_counts_code_points(push):
    assert push(title="🎬" * 80, changeIds=create_ids("title")).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"title": ""},
        {"title": "   "},
        {"title": "a" * 81},
        {"title": "Two\nlines"},
        {"note": "a" * 5001},
        {"note": "\x00"},
        {"color": "green"},
        {"color": "#30D15"},
        {"color": "#30D158\n"},
        {"x": float("nan")},
        {"y": float("inf")},
        {"x": None},
        {"x": "16"},
        {"x": 1e300},
        {"kind": "sequence"},
        {"anchorOccurrence": -1},
    ],
    ids=lambda fields: str(fields)[:30],
)
def test_invalid_card_refuses_the_whole_push(push, client, script, read_card, fields):
    valid_change = {"title": "Refund", "changeIds": create_ids("title")}
    request = build_request(script, valid_change, {"id": str(uuid.uuid4()), **fields})

    response = client.post("/sync/beats", json=request)

    assert (response.status_code, response.json["code"]) == (400, "invalid_request")
    assert read_card() == CARD


@pytest.mark.parametrize(("tier", "expected_status"), [("free", 402), ("pro", 404)])
def test_other_profile_has_no_access(create_client, create_profile, script, tier, expected_status):
    other_client = create_client(create_profile(tier))

    pushed = other_client.post("/sync/beats", json=build_request(script, {}))
    listed = other_client.get(f"/sync/scripts/{script.id}/beats")

    assert (pushed.status_code, listed.status_code) == (expected_status, expected_status)


def test_large_board_is_pulled_in_pages(client, script, pull):
    for _ in range(3):
        changes = [{"id": str(uuid.uuid4())} for _ in range(200)]
        client.post("/sync/beats", json=build_request(script, *changes))

    first_page = pull()
    second_page = pull(first_page["version"])

    assert [len(first_page["beats"]), len(second_page["beats"])] == [500, 100]


def test_deleted_card_keeps_its_text_for_30_days(push, read_card, purge_after):
    push(deleted=True, changeIds=create_ids("deleted"))

    purge_after(29)

    assert read_card() == {**CARD, "deleted": True}


def test_purge_erases_the_text_of_a_deleted_card(push, read_card, purge_after):
    push(deleted=True, changeIds=create_ids("deleted"))

    purge_after(31)

    assert read_card() == {**CARD, "deleted": True, "title": "", "note": "", "sceneAnchor": None}


def test_purge_leaves_a_live_card(push, read_card, purge_after):
    purge_after(31)

    assert read_card() == CARD


def test_edit_restores_a_purged_card_whole(push, read_card, purge_after):
    push(deleted=True, changeIds=create_ids("deleted"))
    purge_after(31)

    push(note="She stays.", changeIds=create_ids("note", "deleted"))

    assert read_card() == {**CARD, "note": "She stays."}


def test_purging_a_script_deletes_its_cards(push, session):
    session.execute(update(Script).values(deleted_at=get_current_time() - timedelta(days=31)))
    session.commit()

    purge_deleted_scripts.delay()

    assert session.scalar(select(func.count()).select_from(Beat)) == 0
