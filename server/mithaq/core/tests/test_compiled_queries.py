import pytest

from mithaq.accounts.models import User
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.compiled_queries import CompiledQuery, Placeholder
from mithaq.core.tests.support import get_generic_plan_counts

pytestmark = pytest.mark.django_db


@pytest.fixture
def query():
    users = User.objects.filter(country__startswith="S", name=Placeholder("name"))
    return CompiledQuery.compile_queryset(users.values("id"))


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
