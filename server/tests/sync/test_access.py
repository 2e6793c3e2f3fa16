import pytest

from sceneway.clock import get_current_time


@pytest.fixture
def other_client(create_client, create_profile):
    return create_client(create_profile("pro"))


@pytest.fixture
def connect(app):
    return lambda auth: app.extensions["socketio"].test_client(app, auth=auth)


@pytest.mark.parametrize("base_version", [0, 1])
def test_push_to_another_profiles_script_is_a_404(script, other_client, base_version):
    stored = script.read()

    response = other_client.post("/sync/push", json=script.build_request(base_version, "Four."))

    assert response.status_code == 404
    assert script.read() == stored


def test_another_profiles_op_id_returns_no_response(client, script, other_client):
    request = script.build_request(1, "Four.")
    client.post("/sync/push", json=request)

    assert other_client.post("/sync/push", json=request).status_code == 404


def test_another_profiles_script_cannot_be_read(script, other_client):
    assert other_client.get(f"/sync/scripts/{script.id}").status_code == 404


def test_pull_holds_no_script_of_another_profile(script, other_client):
    assert other_client.get("/sync/pull").json["scripts"] == []


def test_lapsed_profile_gets_402_on_every_route(client, script, profile, session):
    profile.pro_until = get_current_time()
    session.commit()

    responses = [
        client.post("/sync/push", json=script.build_request(1, "Four.")),
        client.get("/sync/pull"),
        client.get(f"/sync/scripts/{script.id}"),
    ]

    assert [response.status_code for response in responses] == [402] * 3


def test_socket_announces_the_profiles_change(connect, create_tokens, profile, script):
    socket = connect({"token": create_tokens(profile).access_token})

    script.push(1, "Four.")

    assert [(each["name"], each["args"]) for each in socket.get_received()] == [
        ("changed", [{"version": 2}])
    ]


def test_socket_announces_nothing_of_another_profile(
    connect, create_tokens, create_profile, script
):
    socket = connect({"token": create_tokens(create_profile("pro")).access_token})

    script.push(1, "Four.")

    assert socket.get_received() == []


@pytest.mark.parametrize("auth", [None, {}, {"token": "invalid"}, {"token": 1}])
def test_socket_needs_a_valid_token(connect, auth):
    assert not connect(auth).is_connected()


def test_socket_refuses_the_free_tier(connect, create_tokens, create_profile):
    assert not connect({"token": create_tokens(create_profile()).access_token}).is_connected()
