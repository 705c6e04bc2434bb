from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from mithaq.core.money import ZERO, split_commission
from mithaq.proposals.details import get_milestone_terms
from mithaq.proposals.models import Proposal


@dataclass(frozen=True)
class Earnings:
    gross: Decimal
    commission: Decimal
    net: Decimal
    commission_rate: Decimal


def compute_earnings(
    *,
    milestone_amounts: Sequence[Decimal],
    hourly_rate: Decimal | None,
    weekly_limit_hours: int | None,
    commission_rate: Decimal,
) -> Earnings:
    """Sum the net of each release: every milestone, or one full week of hourly work."""
    releases = milestone_amounts
    if hourly_rate and weekly_limit_hours:
        releases = [hourly_rate * weekly_limit_hours]
    gross = sum(releases, ZERO)
    net = sum((split_commission(amount, commission_rate).net for amount in releases), ZERO)
    return Earnings(gross=gross, commission=gross - net, net=net, commission_rate=commission_rate)


def compute_proposal_earnings(proposal: Proposal) -> Earnings:
    return compute_earnings(
        milestone_amounts=[milestone.amount for milestone in get_milestone_terms(proposal)],
        hourly_rate=proposal.hourly_rate,
        weekly_limit_hours=proposal.weekly_limit_hours,
        commission_rate=proposal.commission_rate,
    )
