"""The account numbers that money can be paid to, and the currencies that each accepts."""

import phonenumbers
from stdnum import iban
from stdnum.exceptions import ValidationError

from mithaq.accounts.parsing import parse_phone
from mithaq.core.money import Currency, get_default_currency
from mithaq.core.parsing import compact_typed_text
from mithaq.wallet.errors import EwalletCountryError, IbanChecksumError, InvalidIbanError
from mithaq.wallet.models import EwalletProvider, PayoutMethod, PayoutMethodKind

COUNTRY_BY_PROVIDER: dict[str, str] = {
    EwalletProvider.STC_PAY: "SA",
    EwalletProvider.URPAY: "SA",
    EwalletProvider.VODAFONE_CASH: "EG",
    EwalletProvider.ORANGE_CASH: "EG",
    EwalletProvider.EAND_CASH: "EG",
    EwalletProvider.EAND_MONEY: "AE",
    EwalletProvider.PAYIT: "AE",
}


def parse_iban(text: str) -> str:
    # Banks print the number after the word IBAN, and people paste both.
    number = compact_typed_text(text).upper().removeprefix("IBAN").removeprefix(":")
    try:
        return str(iban.validate(number))
    except ValidationError as error:
        raise (IbanChecksumError if has_iban_structure(number) else InvalidIbanError) from error


def has_iban_structure(number: str) -> bool:
    """stdnum tests the checksum first, which would also blame it for a missing digit."""
    try:
        return bool(iban.is_valid(number[:2] + iban.calc_check_digits(number) + number[4:]))
    except ValueError:
        return False


def parse_ewallet_number(text: str, *, provider: str) -> str:
    country = COUNTRY_BY_PROVIDER[provider]
    number = parse_phone(text, country=country)
    if phonenumbers.region_code_for_number(phonenumbers.parse(number)) != country:
        raise EwalletCountryError(provider=provider, country=country)
    return number


def get_provider_currency(provider: str) -> Currency:
    return get_default_currency(COUNTRY_BY_PROVIDER[provider])


def accepts_currency(method: PayoutMethod, currency: str) -> bool:
    return (
        method.kind == PayoutMethodKind.IBAN or get_provider_currency(method.provider) == currency
    )
