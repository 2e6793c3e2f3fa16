import pytest
from hypothesis import given
from hypothesis import strategies as st

from sceneway.ai.output_filter import OutputFilter

FRAGMENTS = ["<think>", "</think>", "```", "`", "~", "fountain", "\n", "\r\n", " ", "<", "Go.", "வா"]


def filter_chunks(chunks, max_chars=1000):
    output = OutputFilter(max_chars)
    return "".join(output.add_chunk(chunk) for chunk in chunks) + output.flush()


@pytest.mark.parametrize(
    ("raw_text", "expected"),
    [
        ("```fountain\nNILA\nGo.\n```", "NILA\nGo."),
        ("```\r\nRain.\r\n```\r\n", "Rain."),
        ("```INT. MILL - DAY```", "INT. MILL - DAY"),
        ("<think>Plan:\n```\nx</think>\n\nRain.", "Rain."),
        ("Rain.<think>never closed", "Rain."),
        ("<passage>\nGo.\n</passage>", "Go."),
        ("> THE END <", "> THE END <"),
        ("~La la\nShe types `ls`", "~La la\nShe types `ls`"),
    ],
)
def test_markup_is_removed_when_it_arrives_one_character_at_a_time(raw_text, expected):
    assert filter_chunks(list(raw_text)) == expected


@given(st.lists(st.sampled_from(FRAGMENTS), max_size=20).map("".join), st.integers(1, 9))
def test_result_does_not_depend_on_chunk_size(raw_text, size):
    chunks = [raw_text[start : start + size] for start in range(0, len(raw_text), size)]
    assert filter_chunks(chunks) == filter_chunks([raw_text])


def test_output_is_cut_at_max_chars():
    assert filter_chunks(["Rain ", "falls ", "hard."], max_chars=7) == "Rain fa"
