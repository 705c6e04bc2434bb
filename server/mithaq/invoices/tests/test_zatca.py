from datetime import datetime
from decimal import Decimal

import pytest

from mithaq.invoices.zatca import calculate_included_vat, encode_qr_payload


@pytest.mark.parametrize("issued_at", ["2027-01-10T12:00:00Z", "2027-01-10T15:00:00.75+03:00"])
def test_qr_payload_holds_five_fields_with_byte_lengths_and_utc_time(issued_at):
    payload = encode_qr_payload(
        seller_name="منصة تجريبية",
        vat_number="300000000000003",
        issued_at=datetime.fromisoformat(issued_at),
        total=Decimal("30.00"),
        vat_amount=Decimal("3.91"),
    )

    assert payload == (
        "ARfZhdmG2LXYqSDYqtis2LHZitio2YrYqQIPMzAwMDAwMDAwMDAwMDAzAxQyMDI3LTAxLTEwVDEyOjAwOjAwWgQF"
        "MzAuMDAFBDMuOTE="
    )


@pytest.mark.parametrize(
    ("total", "rate", "expected"),
    [
        ("30.00", "0.15", "3.91"),
        ("15.00", "0.15", "1.96"),
        ("0.01", "0.15", "0.00"),
        ("30.00", "0.05", "1.43"),
        ("30.00", "0", "0.00"),
    ],
)
def test_vat_is_included_in_the_total(total, rate, expected):
    assert calculate_included_vat(Decimal(total), Decimal(rate)) == Decimal(expected)
