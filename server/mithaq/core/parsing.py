"""Parsers for values as people type or paste them."""

import re
import unicodedata
from decimal import Decimal

from django.conf import settings
from django.core.exceptions import ValidationError
from django.core.validators import URLValidator

from mithaq.core.errors import (
    AmbiguousAmountError,
    AmountTooLargeError,
    InvalidAmountError,
    InvalidLinkError,
)

DIGIT_TRANSLATION = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "01234567890123456789")
SEPARATOR_TRANSLATION = str.maketrans("٫٬،", ". ,")

DECIMAL_POINT_AMOUNT = re.compile(r"([0-9]*|[1-9][0-9]{0,2}(?:[ ,][0-9]{3})+)(?:\.([0-9]{0,2}))?")
DECIMAL_COMMA_AMOUNT = re.compile(r"([0-9]+|[1-9][0-9]{0,2}(?:[ .][0-9]{3})+),([0-9]{1,2})")
AMBIGUOUS_AMOUNT = re.compile(r"[0-9]{1,3}\.[0-9]{3}")
# A link copied from right-to-left text often carries these at either end.
DIRECTION_MARKS = "\u061c\u200e\u200f\u202a\u202b\u202c\u2066\u2067\u2068\u2069"


def normalize_typed_text(text: str) -> str:
    """Map Arabic digits to ASCII, drop invisible format characters and collapse whitespace."""
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    return " ".join(visible_text.translate(DIGIT_TRANSLATION).split())


def compact_typed_text(text: str) -> str:
    """Normalize a code, card number or IBAN, whose spaces and hyphens carry no meaning."""
    return re.sub(r"[ -]", "", normalize_typed_text(text))


def parse_amount(text: str) -> Decimal:
    normalized_text = normalize_typed_text(text).translate(SEPARATOR_TRANSLATION)
    if AMBIGUOUS_AMOUNT.fullmatch(normalized_text):
        raise AmbiguousAmountError
    match = DECIMAL_POINT_AMOUNT.fullmatch(normalized_text) or DECIMAL_COMMA_AMOUNT.fullmatch(
        normalized_text
    )
    if match is None:
        raise InvalidAmountError
    whole_digits = re.sub(r"[ ,.]", "", match[1])
    amount = Decimal(f"0{whole_digits}.{match[2] or '':0<2}")
    if amount == 0:
        raise InvalidAmountError
    if amount > settings.MAX_AMOUNT:
        raise AmountTooLargeError(limit=settings.MAX_AMOUNT)
    return amount


def parse_link(text: str) -> str:
    """Read a link as people paste it, with HTTPS as the default scheme."""
    link = text.strip(f"{DIRECTION_MARKS} ")
    scheme, separator, address = link.partition("://")
    url = f"{scheme.lower()}://{address}" if separator else f"https://{link}"
    try:
        URLValidator(schemes=["http", "https"])(url)
    except ValidationError as error:
        raise InvalidLinkError from error
    return url
