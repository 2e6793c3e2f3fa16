"""The server reaches PostgreSQL and Redis through proxies, and queues its tasks for real."""

import contextlib

import pytest
from sqlalchemy import make_url

from dev.settings import RELAXED_RATE_LIMIT, load_dev_settings
from tests.outages.proxy import Proxy


def open_proxy(url, default_port):
    address = make_url(url)
    return contextlib.closing(Proxy(address.host, address.port or default_port))


def redirect_url(url, proxy):
    return make_url(url).set(host="127.0.0.1", port=proxy.port).render_as_string(False)


@pytest.fixture
def database_proxy(database_url):
    with open_proxy(database_url, 5432) as proxy:
        yield proxy


@pytest.fixture
def redis_proxy():
    with open_proxy(load_dev_settings().redis_url, 6379) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, database_proxy, redis_proxy):
    return settings.model_copy(
        update={
            "database_url": redirect_url(settings.database_url, database_proxy),
            "redis_url": redirect_url(settings.redis_url, redis_proxy),
            "receipt_limit_per_profile": RELAXED_RATE_LIMIT,
        }
    )


@pytest.fixture
def app(app):
    app.extensions["celery"].conf.task_always_eager = False
    return app


@pytest.fixture
def device(create_client, create_profile):
    return create_client(create_profile("pro"))
