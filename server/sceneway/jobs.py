"""Celery. Each feature declares its `shared_task` functions and `SCHEDULE` in `tasks.py`."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from sceneway.ai import tasks as ai_tasks
from sceneway.auth import tasks as auth_tasks
from sceneway.beats import tasks as beat_tasks
from sceneway.billing import tasks as billing_tasks
from sceneway.config import Settings
from sceneway.memos import tasks as memo_tasks
from sceneway.sync import tasks as sync_tasks

BROKER_TIMEOUT_SECONDS = 3

SCHEDULE = {
    **ai_tasks.SCHEDULE,
    **auth_tasks.SCHEDULE,
    **beat_tasks.SCHEDULE,
    **billing_tasks.SCHEDULE,
    **memo_tasks.SCHEDULE,
    **sync_tasks.SCHEDULE,
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("sceneway", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            # Kombu has no timeout by default, so a silent Redis would block a request for good.
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        # By default a worker exits after 100 attempts to reconnect.
        broker_connection_max_retries=None,
        # The schedule takes up the work of any task that could not be queued.
        task_publish_retry_policy={"max_retries": 0},
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        task_routes=memo_tasks.TASK_ROUTES,
        beat_schedule=SCHEDULE,
    )
    celery.set_default()
    app.extensions["celery"] = celery
