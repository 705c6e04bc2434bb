import pytest

from mithaq.accounts import errors
from mithaq.accounts.parsing import parse_code, parse_email, parse_name, parse_phone


@pytest.mark.parametrize(
    ("country", "text", "expected"),
    [
        ("SA", "٠٥٠١٢٣٤٥٦٧", "+966501234567"),
        ("SA", "501234567", "+966501234567"),
        ("SA", "966501234567", "+966501234567"),
        ("SA", "00966501234567", "+966501234567"),
        ("SA", "+966 050 123 4567", "+966501234567"),
        ("SA", "\u202a+966 (50) 123-4567\u202c", "+966501234567"),
        ("EG", "966501234567+", "+966501234567"),
        ("SA", "+20 100 123 4567", "+201001234567"),
        ("US", "0020 100 123 4567", "+201001234567"),
        ("AE", "050-123-4567", "+971501234567"),
    ],
)
def test_phone_is_normalized_to_e164(country, text, expected):
    assert parse_phone(text, country=country) == expected


@pytest.mark.parametrize("text", ["05012345", "0112345678", "+999123456789", "رقم", "+"])
def test_text_that_is_not_a_mobile_number_is_refused(text):
    with pytest.raises(errors.InvalidPhoneError):
        parse_phone(text, country="SA")


@pytest.mark.parametrize("text", [" Salma@Example.com ", "\u200fsalma@example.com"])
def test_email_is_normalized(text):
    assert parse_email(text) == "salma@example.com"


@pytest.mark.parametrize("text", ["salma", "salma@example", "a@b.com\nBcc: c@d.com"])
def test_malformed_email_is_refused(text):
    with pytest.raises(errors.InvalidEmailError):
        parse_email(text)


@pytest.mark.parametrize("text", ["١٢٣٤٥٦", "۱۲۳۴۵۶", "123 456", "123-456", "\u200e123456"])
def test_code_is_normalized(text):
    assert parse_code(text) == "123456"


@pytest.mark.parametrize("text", ["12345", "1234567", "12345a"])
def test_code_without_six_digits_is_refused(text):
    with pytest.raises(errors.MalformedCodeError):
        parse_code(text)


def test_name_loses_extra_spaces_and_direction_overrides():
    assert parse_name(" \u202eسلمى   الحربي\n") == "سلمى الحربي"
