"""Background tasks and their schedule."""

SCHEDULE: dict[str, dict[str, object]] = {}
