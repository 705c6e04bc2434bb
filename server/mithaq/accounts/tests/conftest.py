import pytest
from django.contrib.auth.hashers import make_password
from django.db import transaction

from mithaq.accounts.tests.factories import UserFactory
from mithaq.accounts.tests.support import PASSWORD, PHONE


@pytest.fixture
def email_user(db):
    return UserFactory(email="salma@example.com", password=make_password(PASSWORD))


@pytest.fixture
def phone_user(db):
    return UserFactory(email=None, phone=PHONE, password=make_password(None))


@pytest.fixture
def immediate_delivery(monkeypatch):
    """A test's transaction never commits, so on-commit callbacks run when they are registered."""
    monkeypatch.setattr(transaction, "on_commit", lambda callback, **options: callback())
