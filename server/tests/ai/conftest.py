import json
import uuid

import pytest


@pytest.fixture
def create_body():
    def create(**fields):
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

    return create


@pytest.fixture
def generate(create_client, create_body):
    """Send a request and read its whole response."""

    def send(profile, **fields):
        body = create_body(**fields)
        return create_client(profile).post("/ai/generate", json=body, buffered=True)

    return send


@pytest.fixture
def read_events():
    def read(response):
        blocks = [block for block in response.text.split("\n\n") if block.startswith("event: ")]
        pairs = [block.removeprefix("event: ").split("\ndata: ") for block in blocks]
        return [(name, json.loads(data)) for name, data in pairs]

    return read
