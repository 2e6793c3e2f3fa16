"""Removes what a model writes around a screenplay: reasoning blocks, code fences and tags."""

import re

REASONING_TAG = "think|thinking|reasoning"
# Models often wrap their reply in the tags that delimit the prompt's text.
PROMPT_TAG = "screenplay|passage|characters"
MARKUP = re.compile(
    rf"""
      <({REASONING_TAG})> .*? (?: </\1> | \Z )   # a reasoning block, which may still be open
    | </(?:{REASONING_TAG})>                     # an end tag whose block the chat template opened
    | </?(?:{PROMPT_TAG})>
    | (?: `{{3,}} | ~{{3,}} ) (?: [a-z]* [ \t]* \n )?   # a code fence and its language
    """,
    re.VERBOSE | re.DOTALL | re.IGNORECASE,
)
POSSIBLE_MARKUP_START = re.compile(r"(?:</?[a-z]*|[`~]+[a-z]*[ \t]*)\Z", re.IGNORECASE)


class OutputFilter:
    """The concatenated results do not depend on how the output is split into chunks."""

    def __init__(self, max_chars: int) -> None:
        self._max_chars = max_chars
        self._raw_text = ""
        self.released_length = 0

    @property
    def is_full(self) -> bool:
        return self.released_length >= self._max_chars

    def add_chunk(self, chunk: str) -> str:
        """Return the new screenplay text, without an ending that may turn out to be markup."""
        self._raw_text += chunk.replace("\r", "")
        return self._release_text(POSSIBLE_MARKUP_START.sub("", self._raw_text))

    def flush(self) -> str:
        return self._release_text(self._raw_text)

    def _release_text(self, raw_text: str) -> str:
        new_text = MARKUP.sub("", raw_text).strip()[self.released_length : self._max_chars]
        self.released_length += len(new_text)
        return new_text
