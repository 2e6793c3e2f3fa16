import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sceneway.sync.lines import join_lines
from sceneway.sync.patches import apply_patches, count_code_units
from sceneway.sync.reconcile import Reconciliation, Side

PIECES = ["\n", "\n\n", " ", "rain", "🎬", "மழை", "\r", "\u2028", "=======", "<<<<<<< mine", "7:"]
texts = st.lists(st.sampled_from(PIECES), max_size=20).map("".join)
resolutions = st.sampled_from(["mine", "theirs"])


def replace_whole(base, text):
    return Side(text, [[{"start": 0, "end": count_code_units(base), "text": text}]])


def edit(base, *replacements):
    """Apply each `(old, new)` as a patch of its own."""
    text, patches = base, []
    for old, new in replacements:
        start = count_code_units(text[: text.index(old)])
        patches.append([{"start": start, "end": start + count_code_units(old), "text": new}])
        text = apply_patches(text, patches[-1:])
    return Side(text, patches)


def list_conflicts(reconciliation):
    return [
        (join_lines(conflict.mine), join_lines(conflict.theirs))
        for conflict in reconciliation.merge.conflicts
    ]


@st.composite
def insert_words(draw, base):
    text, patches = base, []
    for insertion in draw(st.lists(st.sampled_from(["x ", "x\n", "x\n\n", "\n"]), max_size=6)):
        start = draw(st.sampled_from([0, *(gap.end() for gap in re.finditer(r"\s", text))]))
        patches.append([{"start": start, "end": start, "text": insertion}])
        text = apply_patches(text, patches[-1:])
    return Side(text, patches)


def test_line_appended_at_the_end_merges_with_an_earlier_edit():
    base = "A\nB"

    reconciliation = Reconciliation(base, edit(base, ("A", "A1")), edit(base, ("B", "B\nC")))

    assert list_conflicts(reconciliation) == []
    assert reconciliation.resolve("mine").text == "A1\nB\nC"


def test_adjacent_lines_are_one_passage():
    base = "A\nB"

    reconciliation = Reconciliation(base, edit(base, ("A", "A1")), edit(base, ("B", "B2")))

    assert list_conflicts(reconciliation) == [("A1\nB\n", "A\nB2\n")]


def test_equal_edits_are_no_conflict():
    base = "A\n\nB"
    mine = edit(base, ("A", "A1"), ("B", "B1"))

    assert list_conflicts(Reconciliation(base, mine, replace_whole(base, "A1\n\nB"))) == []


def test_edited_line_is_not_kept_twice_after_a_paragraph_was_added_above_it():
    base = "Dawn.\n\nWe sail.\n\nRain."
    mine = edit(base, ("We", "Gulls.\n\nWe"), ("sail", "sail today"), ("Rain", "Hail"))
    theirs = edit(base, ("sail", "sail tomorrow"))

    assert Reconciliation(base, mine, theirs).resolve("theirs").text.count("We sail") == 1


def test_patch_leaves_unchanged_words_alone():
    base = "We sail on Monday at dawn"

    merged = Reconciliation(base, Side(base, []), edit(base, ("Mon", "Fri"))).resolve("mine")

    assert merged.patch_from_mine == [{"start": 11, "end": 17, "text": "Friday"}]


@settings(max_examples=150)
@given(texts, texts, texts, resolutions)
def test_patches_lead_from_each_side_to_the_merged_text(base, mine, theirs, resolution):
    reconciliation = Reconciliation(base, replace_whole(base, mine), replace_whole(base, theirs))

    merged = reconciliation.resolve(resolution)

    assert apply_patches(mine, [merged.patch_from_mine]) == merged.text
    assert apply_patches(theirs, [merged.patch_from_theirs]) == merged.text


@settings(max_examples=60)
@given(texts, texts)
@pytest.mark.parametrize("resolution", ["mine", "theirs"])
def test_without_a_base_each_choice_is_one_whole_side(resolution, mine, theirs):
    reconciliation = Reconciliation(None, Side(mine, []), Side(theirs, []))

    assert bool(reconciliation.merge.conflicts) == (mine != theirs)
    assert reconciliation.resolve(resolution).text == {"mine": mine, "theirs": theirs}[resolution]


MARKED_BASE = "<1> a\n\n<2> b\n\n<3> c\n<4> d\n\n"


@settings(max_examples=150)
@given(insert_words(MARKED_BASE), insert_words(MARKED_BASE), resolutions)
def test_insertions_keep_every_base_word_exactly_once(mine, theirs, resolution):
    merged = Reconciliation(MARKED_BASE, mine, theirs).resolve(resolution)

    assert re.findall(r"<\d>", merged.text) == ["<1>", "<2>", "<3>", "<4>"]
