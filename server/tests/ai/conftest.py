import pytest

from tests.ai.requests import build_generation_request


@pytest.fixture
def generate(create_client):
    """Send a request and read its whole response."""

    def send(profile, **fields):
        body = build_generation_request(**fields)
        return create_client(profile).post("/ai/generate", json=body, buffered=True)

    return send
