import pytest
from django.db import connection

from mithaq.accounts.models import User
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.compiled_queries import CompiledQuery, Placeholder

pytestmark = pytest.mark.django_db


@pytest.fixture
def query():
    users = User.objects.filter(country="SA", name=Placeholder("name"))
    return CompiledQuery.compile_queryset(users.values("id"))


def get_generic_plan_counts():
    """Return the number of runs on a reused plan, for each prepared statement."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT generic_plans FROM pg_prepared_statements")
        return [row[0] for row in cursor.fetchall()]


@pytest.mark.parametrize("reuse_plan", [True, False])
@pytest.mark.parametrize("name", ["سلمى", "O'Neil 100% %(name)s"])
def test_query_matches_its_constants_and_values(query, name, reuse_plan):
    UserFactory(country="EG", name=name)
    UserFactory(country="SA", name="نورة")
    user = UserFactory(country="SA", name=name)

    assert query.fetch_values({"name": name}, reuse_plan=reuse_plan) == [user.id]


@pytest.mark.parametrize(("reuse_plan", "expected_counts"), [(True, [2]), (False, [])])
def test_plan_is_reused_only_on_request(query, reuse_plan, expected_counts):
    for name in ("سلمى", "نورة"):
        query.fetch_values({"name": name}, reuse_plan=reuse_plan)

    assert get_generic_plan_counts() == expected_counts
