from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.db import models

MINOR_UNIT = Decimal("0.01")
ZERO = Decimal("0.00")


class Currency(models.TextChoices):
    SAR = "SAR"
    AED = "AED"
    EGP = "EGP"
    USD = "USD"


CURRENCY_BY_COUNTRY = {"SA": Currency.SAR, "AE": Currency.AED, "EG": Currency.EGP}


def get_default_currency(country: str) -> Currency:
    return CURRENCY_BY_COUNTRY.get(country, Currency.USD)


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(MINOR_UNIT, rounding=ROUND_HALF_UP)


def format_percent(rate: Decimal) -> str:
    """Format a rate such as 0.1500 as "15%"."""
    return f"{(rate * 100).normalize():f}%"


@dataclass(frozen=True)
class CommissionSplit:
    net: Decimal
    commission: Decimal


def split_commission(gross: Decimal, rate: Decimal) -> CommissionSplit:
    """Round the net once; the commission is the remainder, so the two always sum to `gross`."""
    net = round_amount(gross * (1 - rate))
    return CommissionSplit(net=net, commission=gross - net)


def create_amount_column(**options: Any) -> models.DecimalField:
    return models.DecimalField(max_digits=16, decimal_places=2, **options)


def create_optional_amount_column() -> "models.DecimalField[Decimal | None, Decimal | None]":
    return models.DecimalField(max_digits=16, decimal_places=2, null=True)


def create_rate_column() -> models.DecimalField:
    return models.DecimalField(max_digits=5, decimal_places=4)
