"""Parsers for account details as people type or paste them."""

import re

import phonenumbers
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from mithaq.accounts import errors
from mithaq.core.parsing import DIGIT_TRANSLATION, compact_typed_text, normalize_typed_text

MOBILE_NUMBER_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
PASSWORD_ERRORS_BY_CODE = {
    error.code: error
    for error in (
        errors.PasswordTooShortError,
        errors.PasswordTooCommonError,
        errors.PasswordEntirelyNumericError,
    )
}


def parse_email(text: str) -> str:
    email = normalize_typed_text(text).lower()
    try:
        validate_email(email)
    except ValidationError as error:
        raise errors.InvalidEmailError from error
    return email


def parse_phone(text: str, *, country: str) -> str:
    """Return a mobile number in E.164 format. An international prefix overrides `country`."""
    number_text = re.sub(r"^00", "+", compact_typed_text(text))
    # Typed in a right-to-left field, the plus sign often ends up after the digits.
    number_text = re.sub(r"^([0-9]+)\+$", r"+\1", number_text)
    try:
        number = phonenumbers.parse(number_text, country)
    except phonenumbers.NumberParseException as error:
        raise errors.InvalidPhoneError(country=country) from error
    if phonenumbers.number_type(number) not in MOBILE_NUMBER_TYPES:
        raise errors.InvalidPhoneError(country=country)
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def parse_country(text: str) -> str:
    country = normalize_typed_text(text).upper()
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise errors.InvalidCountryError
    return country


def parse_name(text: str) -> str:
    name = normalize_typed_text(text)
    if sum(char.isalpha() for char in name) < 2:
        raise errors.InvalidNameError
    return name


def parse_code(text: str) -> str:
    code = compact_typed_text(text)
    if not re.fullmatch(r"[0-9]{6}", code):
        raise errors.MalformedCodeError
    return code


def normalize_password(text: str) -> str:
    """The digit keys give Arabic or ASCII digits by keyboard, and a masked field hides which."""
    return text.translate(DIGIT_TRANSLATION)


def parse_new_password(text: str) -> str:
    password = normalize_password(text)
    try:
        validate_password(password)
    except ValidationError as error:
        raise PASSWORD_ERRORS_BY_CODE[str(error.error_list[0].code)] from error
    return password
