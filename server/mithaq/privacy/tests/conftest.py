from functools import partial

import pytest
from django.conf import settings
from django.test import TestCase, override_settings
from django.utils import timezone
from time_machine import travel

from mithaq.privacy.tests.deletion import delete_user
from mithaq.privacy.tests.history import create_history


@pytest.fixture(scope="module")
def module_clock():
    with travel(timezone.now()) as clock:
        yield clock


@pytest.fixture(scope="module")
def module_transaction(django_db_setup, django_db_blocker):
    """TestCase's class transaction, which unlike `atomic` admits the gateway's durable blocks."""
    with django_db_blocker.unblock():
        TestCase.setUpClass()
        yield
        TestCase.tearDownClass()
        TestCase.doClassCleanups()


@pytest.fixture(scope="module")
def history(module_transaction, module_clock):
    """Shared by a module, since it takes seconds to build. Its tests need the `django_db` mark.

    A test's database writes roll back. Changes to files and to these Python objects do not.
    """
    # Overriding the setting replaces the in-memory storage with an empty one.
    with override_settings(STORAGES=settings.STORAGES):
        yield create_history(module_clock)


@pytest.fixture
def run_deletion(time_machine):
    return partial(delete_user, clock=time_machine)
