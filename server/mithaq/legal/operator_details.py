"""The company that runs the marketplace, as the legal pages and documents name it."""

import re
from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.core import checks

SAUDI_VAT_NUMBER = re.compile(r"3[0-9]{13}3")
# An invoice's QR code gives each field's length in one byte.
MAX_NAME_BYTES = 255


@dataclass(frozen=True)
class OperatorDetails:
    name_ar: str
    name_en: str
    address_ar: str
    address_en: str
    registration_number: str
    vat_number: str
    contact_email: str


def get_operator_details() -> OperatorDetails:
    return OperatorDetails(**settings.OPERATOR_DETAILS)


def check_operator_details(**kwargs: Any) -> list[checks.Error]:
    """An issued invoice cannot be corrected, so a malformed value must stop the deployment."""
    operator = get_operator_details()
    errors = []
    if not SAUDI_VAT_NUMBER.fullmatch(operator.vat_number):
        message = "OPERATOR_VAT_NUMBER must hold 15 digits that start and end with 3."
        errors.append(checks.Error(message, id="legal.E001"))
    if not 0 < len(operator.name_ar.encode()) <= MAX_NAME_BYTES:
        message = f"OPERATOR_NAME_AR must hold 1 to {MAX_NAME_BYTES} bytes of UTF-8."
        errors.append(checks.Error(message, id="legal.E002"))
    return errors
