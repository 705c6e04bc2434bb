import pytest

from mithaq.accounts.tests.factories import UserFactory
from mithaq.core.tests.support import get_error
from mithaq.invoices.billing import erase_billing_details, save_billing_details

EMPTY_DETAILS = {"company_name": "", "vat_number": ""}


@pytest.mark.parametrize(
    ("country", "typed_number", "expected"),
    [
        ("SA", "٣١٠١ ٢٢٣٩ ٣٥٠٠ ٠٠٣", "310122393500003"),
        ("SA", "\u200f310122393500003 ", "310122393500003"),
        ("SA", " ", ""),
        ("EG", "123-456-789", "123456789"),
        ("OM", "om1100012345", "OM1100012345"),
    ],
)
def test_vat_number_is_saved_normalized(create_client, country, typed_number, expected):
    client = create_client(UserFactory(country=country))

    client.put("/billing-details", {**EMPTY_DETAILS, "vat_number": typed_number})

    assert client.get("/billing-details").json()["vat_number"] == expected


@pytest.mark.parametrize(
    ("country", "typed_number", "expected_code"),
    [
        ("SA", "31012239350003", "invalid_saudi_vat_number"),
        ("SA", "110122393500003", "invalid_saudi_vat_number"),
        ("EG", "none", "invalid_vat_number"),
    ],
)
def test_malformed_vat_number_is_refused(create_client, country, typed_number, expected_code):
    client = create_client(UserFactory(country=country))

    error = get_error(client.put("/billing-details", {**EMPTY_DETAILS, "vat_number": typed_number}))

    assert (error["code"], error["attr"]) == (expected_code, "vat_number")


def test_erased_details_read_as_empty(create_client, user):
    save_billing_details(user=user, company_name="مؤسسة نجد", vat_number="310122393500003")

    erase_billing_details(user_id=user.id)

    assert create_client(user).get("/billing-details").json() == EMPTY_DETAILS
