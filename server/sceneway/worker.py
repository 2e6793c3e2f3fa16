"""The entry point of `celery -A sceneway.worker worker` and `celery -A sceneway.worker beat`."""

from sceneway.production import create_production_app

celery = create_production_app().extensions["celery"]
