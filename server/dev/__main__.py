"""Development commands: `python -m dev prepare|drop|smtp`."""

import argparse
import contextlib
import shutil
import threading

import redis
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from dev.databases import (
    create_database_if_missing,
    delete_redis_keys,
    drop_database,
    migrate_database,
)
from dev.mail_sink import start_mail_sink
from dev.profiles import TEST_LOGINS, seed_test_logins
from dev.settings import load_dev_settings
from sceneway.config import Settings
from sceneway.database import create_database_engine


def list_stand_in_notices(settings: Settings) -> list[str]:
    notices = [
        "Mail: a local SMTP sink that prints each sign-in link",
        "Billing: a fake store that charges nothing",
    ]
    if settings.llm_base_url is None:
        notices.append("AI: fixed stand-in text (set LLM_BASE_URL and LLM_MODEL for a real model)")
    if settings.whisper_model is None:
        notices.append("Transcription: pocketsphinx, English only (set WHISPER_MODEL for Whisper)")
    return notices


def prepare_database(settings: Settings) -> None:
    if shutil.which("git") is None:
        raise SystemExit("git is not on PATH. The server merges scripts with it.")
    try:
        redis.Redis.from_url(settings.redis_url).ping()
        create_database_if_missing(settings.database_url)
    except redis.RedisError as error:
        raise SystemExit(f"Redis is not reachable at REDIS_URL: {error}") from None
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"PostgreSQL is not reachable at DATABASE_URL: {reason}") from None
    migrate_database(settings.database_url)
    with Session(create_database_engine(settings.database_url)) as session:
        seed_test_logins(session)
    for login in TEST_LOGINS:
        print(f"Test login ({login.tier}): {login.email} / {login.password}")
    for notice in list_stand_in_notices(settings):
        print(notice)


def drop_data(settings: Settings) -> None:
    drop_database(settings.database_url)
    delete_redis_keys(settings)


def run_mail_sink(settings: Settings) -> None:
    start_mail_sink(settings)
    with contextlib.suppress(KeyboardInterrupt):
        threading.Event().wait()


COMMANDS = {"prepare": prepare_database, "drop": drop_data, "smtp": run_mail_sink}

parser = argparse.ArgumentParser(prog="python -m dev")
parser.add_argument("command", choices=COMMANDS)
COMMANDS[parser.parse_args().command](load_dev_settings())
