import uuid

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
