import pytest
from django.utils import timezone

from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.erased_texts import ERASED_NAME
from mithaq.core.tests.support import count_queries, get_error
from mithaq.profiles.erasure import erase_profile_data
from mithaq.profiles.job_counts import record_closed_job, record_filled_job
from mithaq.profiles.tests.factories import add_portfolio_item, create_freelancer, set_rating

pytestmark = pytest.mark.django_db


def get_profile(client, user, resource="freelancers"):
    return client.get(f"/{resource}/{user.id}").json()


def test_guest_reads_a_saved_profile(create_client, guest_client, user):
    values = {
        "headline": "مطوّر تطبيقات",
        "bio": "أبني تطبيقات الجوال.",
        "skills": ["Flutter"],
        "hourly_rate": "120.00",
        "currency": "USD",
    }

    create_client(user).put("/me/profile", values)

    assert get_profile(guest_client, user).items() >= values.items()


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("headline", " مطوّر \n تطبيقات ", "مطوّر تطبيقات"),
        ("hourly_rate", "١٢٠٫٥", "120.50"),
        ("skills", ["Figma", "FIGMA", "ترجمة", "ترجمه"], ["Figma", "ترجمة"]),
    ],
)
def test_typed_input_is_normalized(create_client, user, field, typed_value, expected_value):
    response = create_client(user).put("/me/profile", {"headline": "مطوّر", field: typed_value})

    assert response.json()[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("headline", " "),
        ("headline", "x" * 81),
        ("bio", "x" * 2001),
        ("skills", [f"skill {index}" for index in range(16)]),
        ("hourly_rate", "0"),
    ],
)
def test_invalid_field_is_named(create_client, user, field, value):
    response = create_client(user).put("/me/profile", {"headline": "مطوّر", field: value})

    assert get_error(response)["attr"] == field


def test_unwritten_profile_has_the_countrys_currency(guest_client):
    assert get_profile(guest_client, UserFactory(country="EG"))["currency"] == "EGP"


@pytest.mark.parametrize("resource", ["freelancers", "employers"])
def test_profile_holds_no_email(guest_client, resource):
    freelancer = create_freelancer()

    response = guest_client.get(f"/{resource}/{freelancer.id}")

    assert response.status_code == 200
    assert freelancer.email not in response.text


@pytest.mark.parametrize("resource", ["freelancers", "employers"])
def test_suspended_profile_is_not_found(guest_client, resource):
    freelancer = create_freelancer(user_fields={"suspended_at": timezone.now()})

    assert guest_client.get(f"/{resource}/{freelancer.id}").status_code == 404


def test_deleted_profile_is_not_found(guest_client):
    now = timezone.now()
    user = UserFactory(name=ERASED_NAME, email=None, deletion_requested_at=now, deleted_at=now)

    assert guest_client.get(f"/freelancers/{user.id}").status_code == 404


def test_suspended_owner_can_edit(create_client):
    freelancer = create_freelancer(user_fields={"suspended_at": timezone.now()})

    assert get_profile(create_client(freelancer), freelancer)["allowed_actions"] == ["edit"]


def test_other_user_can_invite(create_client, user):
    assert get_profile(create_client(user), create_freelancer())["allowed_actions"] == ["invite"]


def test_user_awaiting_deletion_cannot_be_invited(create_client, user):
    freelancer = create_freelancer(user_fields={"deletion_requested_at": timezone.now()})

    assert get_profile(create_client(user), freelancer)["allowed_actions"] == []


def test_blocked_user_cannot_invite(create_client, user):
    freelancer = create_freelancer()
    block_user(blocker=freelancer, blocked=user)

    assert get_profile(create_client(user), freelancer)["allowed_actions"] == []


@pytest.mark.parametrize(
    ("role", "resource"), [("freelancer", "freelancers"), ("employer", "employers")]
)
def test_rating_rounds_half_up(guest_client, user, role, resource):
    set_rating(user, role=role, count_by_stars={4: 3, 5: 1})

    expected = {"rating_avg": 4.3, "rating_count": 4, "rating_distribution": [0, 0, 0, 3, 1]}
    assert get_profile(guest_client, user, resource).items() >= expected.items()


def test_rating_belongs_to_one_role(guest_client, user):
    set_rating(user, role="employer", count_by_stars={5: 1})

    assert get_profile(guest_client, user)["rating_count"] == 0


def test_employer_profile_shows_the_hire_rate(guest_client, user):
    for _ in range(3):
        record_closed_job(employer_id=user.id)
    record_filled_job(employer_id=user.id)

    assert get_profile(guest_client, user, "employers")["hire_rate_percent"] == 25


def test_profile_with_a_portfolio_takes_three_queries(guest_client):
    freelancer = create_freelancer()
    for _ in range(3):
        add_portfolio_item(freelancer)

    assert count_queries(lambda: get_profile(guest_client, freelancer)) == 3


def test_erasure_empties_the_profile(guest_client):
    freelancer = create_freelancer()
    add_portfolio_item(freelancer)

    erase_profile_data(user=freelancer)

    assert (
        get_profile(guest_client, freelancer).items() >= {"headline": "", "portfolio": []}.items()
    )


def test_guest_reads_suggested_skills_in_both_languages(guest_client):
    expected = {"category_slug": "writing", "name_ar": "ترجمة", "name_en": "Translation"}

    assert expected in guest_client.get("/skills").json()
