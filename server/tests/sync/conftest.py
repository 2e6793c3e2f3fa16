import pytest

from tests.sync.script_client import ScriptClient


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
