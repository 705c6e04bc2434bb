"""Celery conventions: tasks take ids, are idempotent, and are enqueued on commit."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Task, current_app, shared_task
from django.db import OperationalError, connection

from mithaq.core.redis_calls import call_redis_on_commit

logger = logging.getLogger(__name__)

HIGHEST_PRIORITY = 0


def enqueue_on_commit(task: Task, *args: Any) -> None:
    """An unreachable broker is logged, not raised: a periodic task finds the same work later."""
    call_redis_on_commit(lambda: task.delay(*args))


def schedule_task(*, interval: timedelta) -> Callable[[Callable[[], None]], Task]:
    """Register the decorated function as a task that Celery beat runs every `interval`."""

    def register_task(function: Callable[[], None]) -> Task:
        name = f"{function.__module__}.{function.__name__}"
        current_app.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            # Behind a backlog longer than `interval`, every run would expire before it started.
            "options": {"expires": interval.total_seconds(), "priority": HIGHEST_PRIORITY},
        }
        return shared_task(name=name)(function)

    return register_task


def process_each(object_ids: Iterable[UUID], operation: Callable[[UUID], object]) -> None:
    """Run `operation` per id. One failure is logged and does not block the remaining ids."""
    for object_id in object_ids:
        try:
            operation(object_id)
        except Exception as error:
            # Without a connection every remaining id would fail too; the next run finds them.
            if isinstance(error, OperationalError) and not connection.is_usable():
                raise
            logger.exception("%r failed for object_id=%s", operation, object_id)
