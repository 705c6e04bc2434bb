from decimal import Decimal
from urllib.parse import quote

import pytest
from django.utils import timezone

from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.services.users import update_user
from mithaq.core.tests.support import count_queries, get_error
from mithaq.profiles.cards import FreelancerCardSerializer
from mithaq.profiles.tests.factories import add_portfolio_item, create_freelancer, set_rating

pytestmark = pytest.mark.django_db


def list_cards(client, **parameters):
    return client.get("/freelancers", parameters).json()["results"]


def list_ids(client, **parameters):
    return [card["id"] for card in list_cards(client, **parameters)]


def test_card_has_the_declared_fields(guest_client):
    create_freelancer()

    [card] = list_cards(guest_client)

    assert card.keys() == FreelancerCardSerializer().fields.keys()


def test_card_shows_three_thumbnails_starting_with_each_items_first_image(guest_client):
    freelancer = create_freelancer()
    older_images = add_portfolio_item(freelancer, image_count=3).serialize_images()
    newer_images = add_portfolio_item(freelancer).serialize_images()

    [card] = list_cards(guest_client)

    expected_images = [newer_images[0], older_images[0], older_images[1]]
    assert card["cover_urls"] == [image["thumbnail_url"] for image in expected_images]


def test_many_good_reviews_outrank_one_perfect_review(guest_client):
    unrated = create_freelancer()
    reviewed_once = create_freelancer(count_by_stars={5: 1})
    established = create_freelancer(count_by_stars={5: 18, 4: 2})

    ids = list_ids(guest_client)

    assert ids == [str(user.id) for user in (established, reviewed_once, unrated)]


@pytest.mark.parametrize(
    "parameters",
    [
        {"search": "الترجمه"},
        {"search": "هبه"},
        {"search": "عقود"},
        {"search": "trad"},
        {"skill": " TRADOS "},
        {"skill": "تدقيق  لغوى"},
        {"skill": "proofreading"},
        {"search": "proofreading"},
        {"country": "eg"},
        {"currency": "EGP"},
        {"currency": "EGP", "rate_min": "٤٠٠", "rate_max": "400"},
        {"rating_min": "4.5"},
        {"is_verified": "true"},
        {"search": "ترجمة", "skill": "Trados", "country": "EG", "is_verified": "true"},
    ],
)
def test_filter_selects_only_matching_freelancers(guest_client, parameters):
    create_freelancer(hourly_rate=Decimal(400), skills=["Figma"], count_by_stars={4: 1})
    translator = create_freelancer(
        user_fields={"name": "هبة مصطفى", "country": "EG", "verify_status": "verified"},
        headline="ترجمة قانونية",
        bio="أراجع العقود التجارية",
        skills=["Trados", "تدقيق لغوي"],
        hourly_rate=Decimal(400),
        count_by_stars={5: 1, 4: 1},
    )

    assert list_ids(guest_client, **parameters) == [str(translator.id)]


@pytest.mark.parametrize("bound", [{"rate_min": "100.01"}, {"rate_max": "99.99"}])
def test_rate_outside_the_range_is_left_out(guest_client, bound):
    create_freelancer(hourly_rate=Decimal(100))

    assert list_ids(guest_client, currency="SAR", **bound) == []


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        ({"rate_min": "50"}, "rate_currency_required"),
        ({"currency": "SAR", "rate_min": "50", "rate_max": "40"}, "rate_range_reversed"),
        ({"rating_min": "6"}, "max_value"),
        ({"search": "x" * 201}, "max_length"),
    ],
)
def test_invalid_filter_is_refused(guest_client, parameters, expected_code):
    response = guest_client.get("/freelancers", parameters)

    assert get_error(response)["code"] == expected_code


@pytest.mark.parametrize(("search", "expected_count"), [("ليلى", 1), ("سلمى", 0)])
def test_search_follows_a_changed_name(create_client, search, expected_count):
    client = create_client(create_freelancer(user_fields={"name": "سلمى عادل"}))

    client.patch("/me", {"name": "ليلى عادل"})

    assert len(list_ids(client, search=search)) == expected_count


@pytest.mark.parametrize(
    ("changes", "parameters"),
    [
        ({"country": "KW"}, {"country": "KW"}),
        ({"verify_status": "verified"}, {"is_verified": True}),
    ],
)
def test_filter_follows_a_changed_account(guest_client, changes, parameters):
    freelancer = create_freelancer()

    update_user(user=freelancer, **changes)

    assert list_ids(guest_client, **parameters) == [str(freelancer.id)]


@pytest.mark.parametrize("column", ["suspended_at", "deletion_requested_at"])
def test_suspended_or_deleted_user_is_left_out(guest_client, column):
    create_freelancer(user_fields={column: timezone.now()})

    assert list_ids(guest_client) == []


def test_block_in_either_direction_leaves_the_user_out(create_client, user):
    block_user(blocker=user, blocked=create_freelancer())
    block_user(blocker=create_freelancer(), blocked=user)

    assert list_ids(create_client(user)) == []


def test_profile_without_a_headline_is_left_out(guest_client, user):
    set_rating(user, role="freelancer", count_by_stars={5: 1})

    assert list_ids(guest_client) == []


@pytest.mark.parametrize("search", ["", "مصممة"])
@pytest.mark.parametrize("window_row_count", [4, 2000])
def test_pages_list_each_freelancer_once(guest_client, monkeypatch, search, window_row_count):
    monkeypatch.setattr("mithaq.core.sparse_pagination.WINDOW_ROW_COUNT", window_row_count)
    expected_ids = [str(create_freelancer().id) for _ in range(7)]

    ids, url = [], f"/freelancers?page_size=2&search={quote(search)}"
    while url:
        page = guest_client.get(url).json()
        ids += [card["id"] for card in page["results"]]
        url = page["next"]

    assert sorted(ids) == sorted(expected_ids)


def test_page_takes_one_query(guest_client):
    for _ in range(3):
        add_portfolio_item(create_freelancer())

    assert count_queries(lambda: list_ids(guest_client)) == 1
