"""The amounts of a ruling. Previews and recorded rulings share this computation."""

from dataclasses import dataclass
from decimal import Decimal

from mithaq.core.money import split_commission
from mithaq.disputes.models import Dispute, DisputeOutcome
from mithaq.escrow.services.endings import split_escrow

OUTCOME_BY_PERCENT = {0: DisputeOutcome.REFUND, 100: DisputeOutcome.RELEASE}


@dataclass(frozen=True)
class Settlement:
    outcome: DisputeOutcome
    percent_to_freelancer: int
    released_amount: Decimal
    commission: Decimal
    net_amount: Decimal
    refunded_amount: Decimal


def compute_settlement(dispute: Dispute, percent_to_freelancer: int) -> Settlement:
    split = split_escrow(amount=dispute.amount, percent_to_freelancer=percent_to_freelancer)
    earnings = split_commission(split.released_amount, dispute.contract.commission_rate)
    return Settlement(
        outcome=OUTCOME_BY_PERCENT.get(percent_to_freelancer, DisputeOutcome.SPLIT),
        percent_to_freelancer=percent_to_freelancer,
        released_amount=split.released_amount,
        commission=earnings.commission,
        net_amount=earnings.net,
        refunded_amount=split.refunded_amount,
    )
