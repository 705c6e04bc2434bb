from datetime import date

import pytest
from django.db import connection

from dev.fake_gateway.cards import FakeCard, create_card
from mithaq.core.models import IdempotencyRecord
from mithaq.core.tests.support import get_error
from mithaq.escrow.cards import parse_card_expiry
from mithaq.escrow.models import Payment
from mithaq.escrow.tests.payment_support import build_card, post_hire


@pytest.mark.parametrize(
    "number",
    [
        "4201 3201 1111 1010",
        "4201-3201-1111-1010",
        "٤٢٠١ ٣٢٠١ ١١١١ ١٠١٠",
        "\u200f۴۲۰۱۳۲۰۱۱۱۱۱۱۰۱۰ ",
    ],
)
def test_typed_card_number_pays_like_clean_one(employer_client, proposal, number):
    card = build_card(number, expiry="١٢/٣٩", security_code="١٢٣")

    reply = post_hire(employer_client, proposal, card=card).json()

    assert (reply["status"], reply["card_last_four"]) == ("succeeded", "1010")


@pytest.mark.parametrize("text", ["03/39", "3/39", "0339", "03 / 2039", "03-39", "٠٣/٣٩"])
def test_expiry_formats_give_same_month(text):
    assert parse_card_expiry(text) == date(2039, 3, 1)


def test_card_is_valid_through_its_expiry_month(time_machine):
    time_machine.move_to("2027-03-31T12:00:00Z")

    assert parse_card_expiry("03/27") == date(2027, 3, 1)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("number", "4201320111111011", "invalid_card_number"),
        ("number", "4201", "invalid_card_number"),
        ("number", "378282246310005", "unsupported_card_brand"),
        ("expiry", "13/39", "invalid_card_expiry"),
        ("expiry", "01/20", "card_expired"),
        ("security_code", "12", "invalid_card_security_code"),
        ("holder_name", " ", "blank"),
    ],
)
def test_invalid_card_field_is_named(employer_client, proposal, field, value, expected_code):
    response = post_hire(
        employer_client, proposal, method="card", card=build_card(**{field: value})
    )

    error = get_error(response)
    assert (error["attr"], error["code"]) == (f"card.{field}", expected_code)
    assert not Payment.objects.exists()


@pytest.mark.parametrize(
    ("number", "expected_method"),
    [(FakeCard.VISA_APPROVED, "visa"), (FakeCard.MASTERCARD_APPROVED, "mastercard")],
)
def test_card_number_decides_brand(employer_client, proposal, number, expected_method):
    reply = post_hire(employer_client, proposal, number, method="card").json()

    assert (reply["status"], reply["method"]) == ("succeeded", expected_method)


def test_database_holds_neither_card_number_nor_gateway_reference(employer_client, proposal):
    post_hire(employer_client, proposal, FakeCard.REQUIRES_3D_SECURE)

    with connection.cursor() as cursor:
        cursor.execute("SELECT payment::text FROM escrow_payment payment")
        (stored_text,) = cursor.fetchone()
    assert FakeCard.REQUIRES_3D_SECURE not in stored_text
    assert Payment.objects.get().gateway_ref not in stored_text


def test_idempotency_digest_does_not_depend_on_security_code(employer_client, proposal):
    for security_code in ("123", "456"):
        card = build_card(FakeCard.MADA_DECLINED, security_code=security_code)
        post_hire(employer_client, proposal, card=card)

    first_digest, second_digest = IdempotencyRecord.objects.values_list("request_digest")
    assert first_digest == second_digest


def test_card_repr_shows_last_four_digits_only():
    assert repr(create_card(FakeCard.MADA_APPROVED)) == "Card(last_four=1010)"
