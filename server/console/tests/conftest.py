import pytest
from django.test import Client

from mithaq.accounts.tests.factories import UserFactory


@pytest.fixture
def operator(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def console_client(operator):
    client = Client()
    client.force_login(operator)
    return client
