import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sceneway.sync.diff import compute_patch
from sceneway.sync.merge import Conflict, merge_texts
from sceneway.sync.patches import apply_patches, compute_checksum, invert_patch

PIECES = ["\n", "\n", " ", "rain", "🎬", "மழை", "\r", "\u2028", "========", "@@ -1 +1 @@"]
texts = st.lists(st.sampled_from(PIECES), max_size=20).map("".join)


def test_offsets_count_utf16_code_units():
    assert apply_patches("🎬 go", [[{"start": 3, "end": 5, "text": "வா"}]]) == "🎬 வா"


def test_checksum_is_the_crc32_check_value():
    assert compute_checksum("123456789") == 0xCBF43926


@settings(max_examples=60)
@given(texts, texts)
def test_computed_patch_and_its_inverse_round_trip(old_text, new_text):
    patch = compute_patch(old_text, new_text)

    assert apply_patches(old_text, [patch]) == new_text
    assert apply_patches(new_text, [invert_patch(old_text, patch)]) == old_text


def test_computed_patch_leaves_unchanged_words_alone():
    patch = compute_patch("We sail on Monday at dawn", "We sail on Friday at dawn")

    assert patch == [{"start": 11, "end": 17, "text": "Friday"}]


def test_line_appended_at_the_end_merges_with_an_earlier_edit():
    merge = merge_texts("A\nB", mine="A1\nB", theirs="A\nB\nC")

    assert merge.segments == ["A1\nB\nC\n"]


def test_adjacent_lines_are_one_passage():
    merge = merge_texts("A\nB", mine="A1\nB", theirs="A\nB2")

    assert merge.segments == ["", Conflict(mine="A1\nB\n", theirs="A\nB2\n"), ""]


@pytest.mark.parametrize("line", ["=======", "========", "<<<<<<<< 0", "> CUT TO:"])
def test_text_that_looks_like_a_conflict_marker_stays_text(line):
    merge = merge_texts("A", mine=f"B\n{line}\nC", theirs="D")

    assert merge.build_text("mine") == f"B\n{line}\nC"


@settings(max_examples=60)
@given(texts, texts)
def test_without_a_base_each_choice_is_one_whole_side(mine, theirs):
    merge = merge_texts(None, mine, theirs)

    assert merge.has_conflicts == (mine != theirs)
    assert (merge.build_text("mine"), merge.build_text("theirs")) == (mine, theirs)
