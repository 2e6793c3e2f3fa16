"""Shared fixtures. Each run has its own database and Redis key prefix.

A test module customises the server by overriding `settings` or `services`:

    @pytest.fixture
    def settings(settings):
        return settings.model_copy(update={"password_limit_per_address": "2 per minute"})
"""

import socket
import uuid
from datetime import timedelta

import hypothesis
import pytest
from sqlalchemy.orm import Session

from dev.app import create_dev_services
from dev.databases import (
    delete_redis_keys,
    migrate_database,
)
from dev.mail_sink import Mailbox, start_mail_sink
from dev.settings import load_dev_settings
from sceneway.app import create_app
from sceneway.auth.models import Profile
from sceneway.auth.tokens import start_device_session
from sceneway.clock import get_current_time
from sceneway.database import Base
from tests.support.databases import create_temporary_database

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        free_port = probe.getsockname()[1]
    return load_dev_settings(
        database_url=database_url, media_directory=tmp_path / "media", smtp_port=free_port
    )


@pytest.fixture
def mailbox(settings):
    """Start the mail server that `settings` names."""
    sink = start_mail_sink(settings)
    yield Mailbox(settings)
    sink.stop()


@pytest.fixture
def services(settings):
    return create_dev_services(settings)


@pytest.fixture
def app(settings, services):
    """The server on empty tables. Celery tasks run inline."""
    app = create_app(settings, services, use_message_queue=False)
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    yield app
    with app.extensions["engine"].begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    app.extensions["engine"].dispose()
    delete_redis_keys(settings)


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def session(app):
    """A session of the test's own. Call `session.expire_all()` to see a request's writes."""
    with Session(app.extensions["engine"], expire_on_commit=False) as session:
        yield session


@pytest.fixture
def create_profile(session):
    def create(tier="free", **columns):
        pro_until = get_current_time() + timedelta(days=365) if tier == "pro" else None
        defaults = {"email": f"{uuid.uuid4().hex}@sceneway.test", "pro_until": pro_until}
        profile = Profile(**{**defaults, **columns})
        session.add(profile)
        session.commit()
        return profile

    return create


@pytest.fixture
def create_tokens(app, session):
    def create(profile):
        with app.app_context():
            tokens = start_device_session(session, profile, "password")
        session.commit()
        return tokens

    return create


@pytest.fixture
def create_client(app, create_tokens):
    """Return a test client that is signed in to `profile` as a new device."""

    def create(profile):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_tokens(profile).access_token}"
        return client

    return create
