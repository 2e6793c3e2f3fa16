import pytest

from sceneway.sync.conflicts import MAX_PASSAGE_COUNT, create_copy_title
from sceneway.sync.patches import MAX_SCRIPT_LENGTH

THEIRS = "Uno.\n\nDos.\n\nThree."
MINE = "One.\n\nஇரண்டு.\n\nமூன்று."


@pytest.fixture
def script(script):
    script.push(1, THEIRS)
    return script


def test_conflict_returns_the_passages_and_changes_nothing(script):
    response = script.push(1, MINE)

    assert (response.status_code, response.json["conflict"]) == (409, True)
    assert response.json["passages"] == [
        {"before": "Uno.\n\n", "mine": "இரண்டு.\n", "theirs": "Dos.\n", "after": "\n"}
    ]
    assert script.read()["fountain"] == THEIRS


@pytest.mark.parametrize(
    ("resolution", "kept_line", "rejected_text"),
    [("mine", "இரண்டு.", THEIRS), ("theirs", "Dos.", MINE)],
)
def test_resolution_keeps_other_edits_and_copies_the_rejected_text(
    script, pull, resolution, kept_line, rejected_text
):
    script.push(1, MINE, resolution=resolution)

    assert {each["title"]: each["fountain"] for each in pull()["scripts"]} == {
        "Night Train": f"Uno.\n\n{kept_line}\n\nமூன்று.",
        "Night Train (conflict copy)": rejected_text,
    }


def test_late_repeat_of_a_conflicting_op_is_not_applied(client, script):
    request = script.build_request(1, MINE)
    original = client.post("/sync/push", json=request).json
    script.push(2, script.texts[1])

    assert client.post("/sync/push", json=request).json == original


def test_copy_title_stays_within_the_limit(script):
    response = script.push(1, MINE, title="x" * 120)

    assert response.json["copyTitle"] == "x" * 104 + " (conflict copy)"


def test_upload_with_no_common_base_is_a_conflict(script):
    assert script.push(0, THEIRS + "\n\nFour.").status_code == 409


def test_passages_are_limited_and_counted(create_script):
    def build_text(word):
        return "".join(f"{word} {index}\n\nScene {index}\n\nRain\n\n" for index in range(30))

    script = create_script(build_text("base"))
    script.push(1, build_text("theirs"))

    conflict = script.push(1, build_text("mine")).json

    assert (len(conflict["passages"]), conflict["passageCount"]) == (MAX_PASSAGE_COUNT, 30)


def test_merge_past_the_size_limit_is_a_conflict(create_script):
    long_line = "x" * (MAX_SCRIPT_LENGTH // 2 + 1)
    script = create_script("A\n\nB")
    script.push(1, f"{long_line}\nA\n\nB")

    assert script.push(1, f"A\n\nB\n{long_line}y").status_code == 409


def test_long_passage_is_cut_between_words(create_script):
    script = create_script("base")
    script.push(1, "theirs")

    conflict = script.push(1, "மழைக்காலம் " * 400).json

    assert conflict["passages"][0]["mine"].endswith(" மழைக்காலம்…\n")


def test_long_title_is_cut_between_words():
    assert create_copy_title("மழைக்காலம் " * 10).endswith(" மழைக்காலம் (conflict copy)")
