"""Cooperation with gevent, which gunicorn uses and Celery and the tests do not."""

from collections.abc import Callable
from typing import TypeVar

import gevent
from gevent import monkey

Result = TypeVar("Result")


def is_gevent_active() -> bool:
    return monkey.is_module_patched("socket")


def run_blocking(function: Callable[[], Result]) -> Result:
    """Run CPU-bound code without stalling the process's other requests."""
    if is_gevent_active():
        return gevent.get_hub().threadpool.apply(function)
    return function()
