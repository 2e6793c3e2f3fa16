"""The engine, the declarative base, and one session per request or task."""

from contextlib import suppress
from datetime import datetime
from typing import Any, ClassVar

from flask import Flask, current_app, g
from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

CONNECTION_OPTIONS = {
    "options": "-c timezone=UTC",
    # Without these, a host that vanishes without closing its sockets blocks a request for hours.
    "connect_timeout": 5,
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "tcp_user_timeout": 10_000,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        connect_args=CONNECTION_OPTIONS,
        pool_pre_ping=True,
        # Bound parameters hold script text and tokens, which must stay out of the logs.
        hide_parameters=True,
    )


def init_database(app: Flask, database_url: str) -> None:
    engine = create_database_engine(database_url)
    app.extensions["engine"] = engine
    app.extensions["session_factory"] = sessionmaker(engine, expire_on_commit=False)
    app.teardown_appcontext(close_session)


def get_session_factory() -> sessionmaker[Session]:
    """Return the factory, for work that outlives the request, such as a streamed response."""
    session_factory: sessionmaker[Session] = current_app.extensions["session_factory"]
    return session_factory


def get_session() -> Session:
    """Return the current request's or task's session. Uncommitted work is rolled back."""
    if "session" not in g:
        g.session = get_session_factory()()
    session: Session = g.session
    return session


def close_session(_error: BaseException | None) -> None:
    if "session" in g:
        # Closing rolls back, which a lost connection has already done. The response stands.
        with suppress(OperationalError):
            g.pop("session").close()
