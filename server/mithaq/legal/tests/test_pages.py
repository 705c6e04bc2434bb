from datetime import timedelta
from decimal import Decimal
from string import Formatter

import pytest

from mithaq.legal.operator_details import check_operator_details
from mithaq.legal.pages import load_texts

SLUGS = ["terms", "privacy", "fees", "operator"]


def read_page(client, slug, locale):
    page = client.get(f"/legal/pages/{slug}", {"locale": locale}).json()
    return "\n".join(text for section in page["sections"] for text in section["paragraphs"])


def list_placeholders(slug, locale):
    """One set per paragraph, without the language suffix of the operator's name and address."""
    return [
        {name.removesuffix(f"_{locale}") for _, name, _, _ in Formatter().parse(text) if name}
        for section in load_texts(locale)["pages"][slug]["sections"]
        for text in section["paragraphs"]
    ]


@pytest.mark.parametrize("locale", ["ar", "en"])
@pytest.mark.parametrize("slug", SLUGS)
def test_web_page_shows_a_guest_the_text_of_the_app(guest_client, slug, locale):
    last_paragraph = read_page(guest_client, slug, locale).splitlines()[-1]

    response = guest_client.get(f"/legal/{locale}/{slug}")

    assert last_paragraph in response.text


@pytest.mark.parametrize("slug", SLUGS)
def test_both_languages_state_the_same_values(slug):
    assert list_placeholders(slug, "ar") == list_placeholders(slug, "en")


def test_fees_follow_the_configured_commission(guest_client, settings):
    settings.COMMISSION_RATE = Decimal("0.125")

    text = read_page(guest_client, "fees", "en")

    assert "12.5%" in text
    assert "receives 262.50 SAR" in text


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [(1, "يوم واحد"), (2, "يومين"), (3, "3 أيام"), (14, "14 يومًا")],
)
def test_period_takes_the_arabic_plural_form(guest_client, settings, day_count, expected):
    settings.HOLDING_PERIOD = timedelta(days=day_count)

    assert f"بعد {expected} من" in read_page(guest_client, "fees", "ar")


def test_markup_in_the_operator_name_stays_text(guest_client, settings):
    settings.OPERATOR_DETAILS = {**settings.OPERATOR_DETAILS, "name_en": "<b>A {B}</b>"}

    assert "&lt;b&gt;A {B}&lt;/b&gt;" in guest_client.get("/legal/en/operator").text


@pytest.mark.parametrize("path", ["/legal/pages/other", "/legal/ar/other", "/legal/fr/terms"])
def test_unknown_page_is_not_found(guest_client, path):
    assert guest_client.get(path).status_code == 404


@pytest.mark.parametrize(
    ("changes", "expected_id"),
    [({"vat_number": "12345"}, "legal.E001"), ({"name_ar": "م" * 128}, "legal.E002")],
)
def test_system_check_refuses_malformed_operator_details(settings, changes, expected_id):
    settings.OPERATOR_DETAILS = {**settings.OPERATOR_DETAILS, **changes}

    assert [error.id for error in check_operator_details()] == [expected_id]
