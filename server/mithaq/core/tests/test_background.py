from unittest.mock import Mock
from uuid import uuid4

import pytest
from celery import current_app
from django.db import OperationalError, connection

from mithaq.core.background import process_each


def test_periodic_tasks_run_before_other_queued_tasks(settings):
    current_app.loader.import_default_modules()

    priorities = [entry["options"]["priority"] for entry in current_app.conf.beat_schedule.values()]

    assert max(priorities) < settings.CELERY_TASK_DEFAULT_PRIORITY


def test_lost_database_connection_stops_the_remaining_ids(monkeypatch):
    monkeypatch.setattr(connection, "is_usable", lambda: False)
    operation = Mock(side_effect=OperationalError)

    with pytest.raises(OperationalError):
        process_each([uuid4(), uuid4()], operation)

    operation.assert_called_once()


def test_failed_query_on_a_usable_connection_does_not_block_the_remaining_ids(monkeypatch):
    monkeypatch.setattr(connection, "is_usable", lambda: True)
    operation = Mock(side_effect=OperationalError)

    process_each([uuid4(), uuid4()], operation)

    assert operation.call_count == 2
