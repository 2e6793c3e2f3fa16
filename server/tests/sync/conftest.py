import uuid

import pytest

from sceneway.sync.patches import compute_checksum, count_code_units


class ScriptClient:
    """Pushes one script as a device would. `texts` holds the text of each known version."""

    def __init__(self, client):
        self.client = client
        self.id = str(uuid.uuid4())
        self.texts = {0: ""}

    def build_request(self, base_version, text, **fields):
        end = count_code_units(self.texts.get(base_version, ""))
        is_edited = text != self.texts.get(base_version)
        return {
            "opId": str(uuid.uuid4()),
            "scriptId": self.id,
            "baseVersion": base_version,
            "patch": [{"start": 0, "end": end, "text": text}] if is_edited else [],
            "checksum": compute_checksum(text),
            **({"title": "Night Train"} if base_version == 0 else {}),
            **fields,
        }

    def push(self, base_version, text, **fields):
        request = self.build_request(base_version, text, **fields)
        response = self.client.post("/sync/push", json=request)
        if response.status_code == 200:
            self.texts[response.json["version"]] = self.read()["fountain"]
        return response

    def read(self, **query):
        return self.client.get(f"/sync/scripts/{self.id}", query_string=query).json


@pytest.fixture
def profile(create_profile):
    return create_profile("pro")


@pytest.fixture
def client(create_client, profile):
    return create_client(profile)


@pytest.fixture
def create_script(client):
    def create(text="One.\n\nTwo.\n\nThree.", **fields):
        script = ScriptClient(client)
        assert script.push(0, text, **fields).status_code == 200
        return script

    return create


@pytest.fixture
def script(create_script):
    return create_script()


@pytest.fixture
def pull(client):
    return lambda since=0, **query: (
        client.get("/sync/pull", query_string={"since": since, **query}).json
    )
