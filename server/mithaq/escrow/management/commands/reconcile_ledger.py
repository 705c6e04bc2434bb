from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from mithaq.core.money import Currency
from mithaq.escrow.reconciliation import DEFAULT_GATEWAY_PERIOD, find_discrepancies
from mithaq.ledger.models import Account
from mithaq.ledger.selectors import get_account_totals


def format_balance_equation(currency: Currency) -> str:
    totals = get_account_totals(currency)
    charged = 0 - totals.pop(Account.CHARGES)
    terms = " + ".join(f"{account} {total}" for account, total in totals.items())
    return f"{currency}: charged {charged} = {terms}"


class Command(BaseCommand):
    help = "Checks the ledger against its running totals, the payments, refunds and the gateway."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--days",
            type=int,
            default=DEFAULT_GATEWAY_PERIOD.days,
            help="Compare the payments of this many days with the gateway (default %(default)s).",
        )

    def handle(self, *args: Any, days: int, **options: Any) -> None:
        for currency in Currency:
            self.stdout.write(format_balance_equation(currency))
        if discrepancies := find_discrepancies(timedelta(days=days)):
            raise CommandError("\n".join(["Reconciliation failed:", *discrepancies]))
        self.stdout.write("No discrepancies.")
