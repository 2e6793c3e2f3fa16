from alembic import command

from dev.databases import create_alembic_config


def test_health_needs_no_sign_in(client):
    assert client.get("/health").status_code == 204


def test_unknown_route_has_an_error_code(client):
    assert client.get("/unknown").json == {"code": "not_found", "message": "Not Found"}


def test_malformed_json_is_an_invalid_request(client):
    response = client.post("/auth/signin", data="{", content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_request")


def test_validation_error_names_the_field(client):
    response = client.post("/auth/signin", json={"email": "nila@sceneway.test"})

    assert response.json == {"code": "invalid_request", "message": "password: Field required"}


def test_account_route_returns_the_signed_in_profile(create_client, create_profile):
    profile = create_profile("pro")

    assert create_client(profile).get("/account").json["email"] == profile.email


def test_migrations_match_the_models(database_url):
    # Raises when autogenerate finds a difference.
    command.check(create_alembic_config(database_url))


def test_every_scheduled_task_is_registered(app):
    celery = app.extensions["celery"]

    scheduled_names = {entry["task"] for entry in celery.conf.beat_schedule.values()}

    assert scheduled_names <= set(celery.tasks)
