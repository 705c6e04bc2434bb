import pytest
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from mithaq.accounts.models import User
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.errors import InvalidCursorError
from mithaq.core.pagination import KeysetPagination

pytestmark = pytest.mark.django_db


def read_all_pages(queryset, url):
    rows = []
    while url:
        paginator = KeysetPagination()
        rows += paginator.paginate_queryset(queryset, Request(APIRequestFactory().get(url)))
        url = paginator.next_url
    return rows


@pytest.mark.parametrize("ordering", [("-created_at", "-id"), ("country", "-name", "id")])
def test_pages_hold_every_row_once_in_order(ordering):
    for country in ["SA", "EG", "SA", "SA", "EG", "AE", "SA"]:
        UserFactory(country=country, name="سلمى")
    queryset = User.objects.order_by(*ordering)

    rows = read_all_pages(queryset, "/users?page_size=2")

    assert rows == list(queryset)


def test_altered_cursor_is_refused():
    with pytest.raises(InvalidCursorError):
        read_all_pages(User.objects.order_by("id"), "/users?cursor=altered")
