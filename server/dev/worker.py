"""The entry point of `celery -A dev.worker worker` and `celery -A dev.worker beat`."""

from dev.app import create_dev_app

celery = create_dev_app().extensions["celery"]
