"""Creation and removal of the databases that development and the tests use."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, text

from sceneway.config import Settings
from sceneway.database import parse_database_url

SERVER_DIRECTORY = Path(__file__).parent.parent


def connect_maintenance_database(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def create_database_if_missing(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)
