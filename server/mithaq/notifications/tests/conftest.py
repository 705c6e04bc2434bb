from functools import partial

import pytest

from mithaq.notifications.registry import NOTIFICATION_TYPES
from mithaq.notifications.tests.factories import SAMPLE_TYPE


@pytest.fixture(autouse=True)
def register_sample_type(monkeypatch):
    monkeypatch.setitem(NOTIFICATION_TYPES, SAMPLE_TYPE.code, SAMPLE_TYPE)


@pytest.fixture
def commit_transaction(django_capture_on_commit_callbacks):
    """A block whose on-commit callbacks run at its end."""
    return partial(django_capture_on_commit_callbacks, execute=True)
