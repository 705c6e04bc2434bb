import pytest

from mithaq.notifications.registry import NotificationType
from mithaq.notifications.rendering import render_notification


def render_value(name, value, locale, **payload):
    notification_type = NotificationType(code="a", title="", body=f"{{{name}}}", link="/")
    return render_notification(notification_type, {name: value, **payload}, locale).body


@pytest.mark.parametrize(
    ("locale", "currency", "expected"),
    [
        ("ar", "SAR", "1,234.50\u00a0ر.س"),
        ("ar", "EGP", "1,234.50\u00a0ج.م"),
        ("ar", "AED", "1,234.50\u00a0د.إ"),
        ("en", "SAR", "1,234.50\u00a0SAR"),
    ],
)
def test_amount_has_latin_digits_and_its_currency(locale, currency, expected):
    assert render_value("net_amount", "1234.5", locale, currency=currency) == expected


def test_whole_amount_has_no_fraction():
    assert render_value("amount", "300.00", "en", currency="SAR") == "300\u00a0SAR"


@pytest.mark.parametrize(
    ("locale", "value", "expected"),
    [
        ("ar", "2027-01-24", "24 يناير 2027"),
        ("en", "2027-01-24", "24 January 2027"),
        ("en", "2027-01-24 22:00:00+00:00", "25 January 2027"),
    ],
)
def test_date_is_gregorian_in_business_time_zone(locale, value, expected):
    assert render_value("release_date", value, locale) == expected


@pytest.mark.parametrize("text", ["{currency}", "{0.__class__}", "%(name)s", "{"])
def test_user_text_is_not_a_format_string(text):
    assert render_value("job_title", text, "en", currency="SAR") == text


@pytest.mark.parametrize(
    ("locale", "text", "expected"),
    [
        ("ar", "تصميم شعار", "تصميم شعار"),
        ("ar", "C++", "\u2066C++\u2069"),
        ("ar", "React تطبيق", "\u2067React تطبيق\u2069"),
        ("en", "تصميم شعار", "\u2067تصميم شعار\u2069"),
        ("en", "Logo\u202e", "Logo"),
    ],
)
def test_user_text_cannot_reorder_the_sentence(locale, text, expected):
    assert render_value("job_title", text, locale) == expected


def test_link_value_stays_one_path_segment():
    notification_type = NotificationType(code="a", title="", body="", link="/jobs/{job_id}")

    content = render_notification(notification_type, {"job_id": "../a?b"}, "en")

    assert content.link == "/jobs/..%2Fa%3Fb"
