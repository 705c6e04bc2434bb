from uuid import UUID, uuid4

import pytest

from mithaq.accounts.services.standing import suspend_user
from mithaq.core.tests.support import get_error
from mithaq.files.tests.factories import StoredFileFactory
from mithaq.profiles.models import FreelancerProfile
from mithaq.profiles.tests.factories import add_portfolio_item, upload_image


@pytest.fixture
def item_body(user):
    return {"title": "هوية مقهى", "image_ids": [upload_image(user).id]}


def test_guest_loads_the_thumbnail_of_a_new_item(user_client, guest_client, item_body):
    [image] = user_client.post("/portfolio-items", item_body).json()["images"]

    assert guest_client.get(image["thumbnail_url"])["Content-Type"] == "image/webp"


@pytest.mark.parametrize(
    ("link", "expected_link"), [("behance.net/salma", "https://behance.net/salma"), ("", "")]
)
def test_link_is_normalized(user_client, item_body, link, expected_link):
    response = user_client.post("/portfolio-items", {**item_body, "link": link})

    assert response.json()["link"] == expected_link


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", ""),
        ("link", "ftp://example.com/work"),
        ("image_ids", []),
        ("image_ids", [str(uuid4()) for _ in range(7)]),
    ],
)
def test_invalid_field_is_named(user_client, item_body, field, value):
    response = user_client.post("/portfolio-items", {**item_body, field: value})

    assert get_error(response)["attr"] == field


def test_document_is_refused(user_client, user, item_body):
    document = StoredFileFactory(owner=user)

    response = user_client.post("/portfolio-items", {**item_body, "image_ids": [document.id]})

    assert get_error(response)["code"] == "invalid_image"


def test_full_portfolio_refuses_another_item(user_client, user, item_body, monkeypatch):
    monkeypatch.setattr("mithaq.profiles.services.portfolio.MAX_PORTFOLIO_ITEM_COUNT", 1)
    add_portfolio_item(user)

    assert get_error(user_client.post("/portfolio-items", item_body))["code"] == "portfolio_full"


def test_image_removed_from_an_item_is_not_found(user_client, guest_client, user, item_body):
    item = add_portfolio_item(user)
    [removed_image] = item.serialize_images()

    user_client.put(f"/portfolio-items/{item.id}", item_body)

    assert guest_client.get(removed_image["url"]).status_code == 404


def test_deletion_removes_the_cover(user_client, user):
    item = add_portfolio_item(user)

    user_client.delete(f"/portfolio-items/{item.id}")

    assert FreelancerProfile.objects.get(user=user).cover_urls == []


def list_item_ids(client, user):
    return [UUID(item["id"]) for item in client.get(f"/freelancers/{user.id}").json()["portfolio"]]


def test_moved_item_precedes_newer_items(user_client, user):
    oldest_item, middle_item, newest_item = (add_portfolio_item(user) for _ in range(3))

    user_client.post(f"/portfolio-items/{oldest_item.id}/move-to-front")

    assert list_item_ids(user_client, user) == [oldest_item.id, newest_item.id, middle_item.id]


def test_new_item_precedes_a_moved_item(user_client, user):
    moved_item = add_portfolio_item(user)
    user_client.post(f"/portfolio-items/{moved_item.id}/move-to-front")

    new_item = add_portfolio_item(user)

    assert list_item_ids(user_client, user) == [new_item.id, moved_item.id]


def test_moved_item_becomes_the_first_cover(user_client, user):
    item = add_portfolio_item(user)
    add_portfolio_item(user)

    user_client.post(f"/portfolio-items/{item.id}/move-to-front")

    assert str(item.id) in FreelancerProfile.objects.get(user=user).cover_urls[0]


@pytest.mark.parametrize("method", ["put", "delete"])
def test_another_users_item_is_not_found(user_client, stranger, item_body, method):
    item = add_portfolio_item(stranger)

    assert getattr(user_client, method)(f"/portfolio-items/{item.id}", item_body).status_code == 404


def test_suspended_users_image_is_not_found(guest_client, user):
    [image] = add_portfolio_item(user).serialize_images()

    suspend_user(user=user, reason="محتوى مخالف")

    assert guest_client.get(image["url"]).status_code == 404
