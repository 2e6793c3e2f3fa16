"""The API's entry point: `gunicorn -k gevent sceneway.wsgi:app`."""

from sceneway.production import create_production_app

app = create_production_app()
