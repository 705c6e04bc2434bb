import pytest
from django.core.cache import cache
from django.core.management import call_command
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.redis_calls import circuit_breaker
from mithaq.jobs.feed import compile_page_query
from mithaq.jobs.search_statistics import read_search_statistics

hypothesis_settings.register_profile("seeded", deadline=None, database=None, derandomize=False)
hypothesis_settings.load_profile("seeded")


def pytest_sessionstart(session):
    is_xdist_worker = hasattr(session.config, "workerinput")
    if not is_xdist_worker:
        call_command("compile_translations")


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()
    compile_page_query.cache_clear()
    read_search_statistics.cache_clear()


@pytest.fixture(autouse=True)
def reset_circuit_breaker():
    """A test of a Redis outage would otherwise suppress the tasks of the tests after it."""
    circuit_breaker.retry_time = 0.0


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def stranger(db):
    return UserFactory()


@pytest.fixture
def agent(db):
    return UserFactory(is_agent=True)


@pytest.fixture
def guest_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    def create_authenticated_client(user):
        client = APIClient()
        client.force_authenticate(user)
        return client

    return create_authenticated_client


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def agent_client(create_client, agent):
    return create_client(agent)
