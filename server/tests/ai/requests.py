import json
import uuid


def build_generation_request(**fields):
    return {
        "id": str(uuid.uuid4()),
        "scriptId": str(uuid.uuid4()),
        "mode": "rewrite",
        "prompt": "",
        "context": "INT. MILL - DAY\n\nNILA\n",
        "selection": "Go.",
        "characterNames": ["NILA"],
        **fields,
    }


def read_events(response):
    blocks = [block for block in response.text.split("\n\n") if block.startswith("event: ")]
    pairs = [block.removeprefix("event: ").split("\ndata: ") for block in blocks]
    return [(name, json.loads(data)) for name, data in pairs]
