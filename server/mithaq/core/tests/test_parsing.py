from decimal import Decimal

import pytest

from mithaq.core.errors import AmbiguousAmountError, AmountTooLargeError, InvalidAmountError
from mithaq.core.parsing import compact_typed_text, parse_amount


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("٦٠٠", "600.00"),
        ("۶۰۰", "600.00"),
        ("١٢٫٥", "12.50"),
        ("١٬٢٣٤٫٥٠", "1234.50"),
        ("1,500", "1500.00"),
        ("12,5", "12.50"),
        ("1.234,50", "1234.50"),
        (" 1 500 ", "1500.00"),
        ("1\u00a0500", "1500.00"),
        ("\u200f300", "300.00"),
        (".5", "0.50"),
    ],
)
def test_parse_amount_accepts_typed_forms(text, expected):
    assert parse_amount(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["-5", "1e3", "0", "", ".", "0,500", "12.3456", "NaN", "1,50,0"])
def test_parse_amount_refuses_malformed_text(text):
    with pytest.raises(InvalidAmountError):
        parse_amount(text)


def test_parse_amount_refuses_dot_before_three_digits_as_ambiguous():
    with pytest.raises(AmbiguousAmountError):
        parse_amount("1.500")


def test_parse_amount_refuses_amount_over_limit():
    with pytest.raises(AmountTooLargeError):
        parse_amount("10000000.01")


@pytest.mark.parametrize("text", ["١٢٣٤٥٦", "۱۲۳۴۵۶", "123 456", "123-456"])
def test_compact_typed_text_returns_ascii_digits(text):
    assert compact_typed_text(text) == "123456"
