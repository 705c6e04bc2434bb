"""The company name and VAT number that an employer's next receipts show."""

import re
from uuid import UUID

from mithaq.accounts.models import User
from mithaq.core.parsing import compact_typed_text
from mithaq.invoices.errors import InvalidSaudiVatNumberError, InvalidVatNumberError
from mithaq.invoices.models import BillingDetails
from mithaq.legal.operator_details import SAUDI_VAT_NUMBER

VAT_NUMBER = re.compile(r"([A-Z]{2})?[0-9]{7,15}")


def parse_vat_number(text: str, *, country: str) -> str:
    vat_number = compact_typed_text(text).upper()
    if not vat_number:
        return ""
    if country == "SA" and not SAUDI_VAT_NUMBER.fullmatch(vat_number):
        raise InvalidSaudiVatNumberError
    if not VAT_NUMBER.fullmatch(vat_number):
        raise InvalidVatNumberError
    return vat_number


def get_billing_details(user: User) -> BillingDetails:
    return BillingDetails.objects.filter(user=user).first() or BillingDetails(user=user)


def save_billing_details(*, user: User, company_name: str, vat_number: str) -> BillingDetails:
    values = {
        "company_name": company_name,
        "vat_number": parse_vat_number(vat_number, country=user.country),
    }
    details, _ = BillingDetails.objects.update_or_create(user=user, defaults=values)
    return details


def erase_billing_details(*, user_id: UUID) -> None:
    """Issued documents keep their copy, since they are financial records."""
    BillingDetails.objects.filter(user_id=user_id).delete()
