import pytest

from mithaq.accounts.tests.factories import UserFactory


def test_guest_has_no_account(guest_client):
    assert guest_client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "سلمى الحربي"), ("country", "EG"), ("locale", "en"), ("active_role", "employer")],
)
def test_editable_field_is_saved(create_client, user, field, value):
    create_client(user).patch("/me", {field: value})

    user.refresh_from_db()
    assert getattr(user, field) == value


@pytest.mark.parametrize(
    ("field", "value"),
    [("is_agent", True), ("verify_status", "verified"), ("email", "other@example.com")],
)
def test_protected_field_is_ignored(create_client, user, field, value):
    create_client(user).patch("/me", {field: value})

    user.refresh_from_db()
    assert getattr(user, field) != value


@pytest.mark.parametrize(
    ("country", "expected"), [("SA", "SAR"), ("AE", "AED"), ("EG", "EGP"), ("KW", "USD")]
)
def test_default_currency_follows_the_country(create_client, country, expected):
    response = create_client(UserFactory(country=country)).get("/me")

    assert response.json()["default_currency"] == expected
