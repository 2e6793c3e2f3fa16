"""The development API: `gunicorn -k gevent dev.wsgi:app`."""

from dev.app import create_dev_app

app = create_dev_app()
