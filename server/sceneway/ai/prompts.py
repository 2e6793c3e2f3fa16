"""The chat messages that ask the model for Fountain text."""

from sceneway.ai.language_model import ChatMessage
from sceneway.ai.models import Mode
from sceneway.ai.schemas import GenerationRequest

SYSTEM_PROMPT = """\
You are a screenwriter's collaborator. Your reply is inserted into a screenplay as it is.
Reply with Fountain screenplay text only: no introduction, explanation, Markdown or code fence.
Write in the language and the writing system of the screenplay. If its action and its dialogue \
are in different languages, keep each in its own. If it is empty, use the language of the request.
Fountain rules:
- One blank line separates elements.
- A scene heading starts with INT. or EXT. and is in upper case.
- A speech is the character's name in upper case on its own line, then an optional \
(parenthetical) line, then the dialogue, with no blank line between them.
- Start a name with @ when its writing system has no upper case."""

TASKS: dict[Mode, str] = {
    "continue": (
        "Continue the screenplay from where it stops, for at most one page. Do not repeat it. "
        "If it stops at a character's name or a parenthetical, start with that dialogue."
    ),
    "rewrite": (
        "Rewrite the passage, which directly follows the screenplay. Keep its speakers and its "
        "purpose. Reply with the replacement only, and add no name that the passage lacks."
    ),
    "characters": (
        "Suggest up to three new characters for this story. Introduce each in one action "
        "paragraph with name, age and a telling detail, then give them one speech."
    ),
}


def build_messages(request: GenerationRequest) -> list[ChatMessage]:
    sections = {
        "characters": ", ".join(request.character_names),
        "screenplay": request.context,
        "passage": request.selection,
        "writer_request": request.prompt.strip(),
    }
    parts = [f"<{name}>\n{text}\n</{name}>" for name, text in sections.items() if text]
    return [
        {"role": "system", "content": SYSTEM_PROMPT},
        {"role": "user", "content": "\n\n".join([*parts, TASKS[request.mode]])},
    ]
