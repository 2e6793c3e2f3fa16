import contextlib
import uuid

from sqlalchemy import make_url

from dev.databases import create_database_if_missing, drop_database
from dev.settings import load_dev_settings


@contextlib.contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server of DATABASE_URL."""
    server_url = make_url(load_dev_settings().database_url)
    url = server_url.set(database=f"sceneway_test_{uuid.uuid4().hex}").render_as_string(False)
    create_database_if_missing(url)
    try:
        yield url
    finally:
        drop_database(url)
