"""What a freelancer offers, and the rules that the offer must meet."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.conf import settings

from mithaq.core.business_time import get_business_date
from mithaq.core.errors import AmountTooLargeError
from mithaq.core.money import ZERO
from mithaq.jobs.models import BudgetType
from mithaq.proposals.errors import (
    DueDateInPastError,
    DueDateOrderError,
    HourlyTermsRequiredError,
    MilestonesRequiredError,
    TooManyMilestonesError,
)


@dataclass(frozen=True, kw_only=True)
class MilestoneTerms:
    title: str
    amount: Decimal
    due_date: date


@dataclass(frozen=True, kw_only=True)
class ProposalTerms:
    """Holds `milestones` for a fixed-price job, or the two hourly fields for an hourly one."""

    cover_letter: str
    milestones: Sequence[MilestoneTerms] = ()
    hourly_rate: Decimal | None = None
    weekly_limit_hours: int | None = None

    @property
    def amount(self) -> Decimal | None:
        if not self.milestones:
            return None
        return sum((milestone.amount for milestone in self.milestones), ZERO)


def validate_terms(terms: ProposalTerms, *, budget_type: str) -> None:
    if budget_type == BudgetType.FIXED:
        if terms.amount is None or terms.hourly_rate or terms.weekly_limit_hours:
            raise MilestonesRequiredError
        validate_milestones(terms.milestones)
        total = terms.amount
    else:
        if terms.milestones or not terms.hourly_rate or not terms.weekly_limit_hours:
            raise HourlyTermsRequiredError
        total = terms.hourly_rate * terms.weekly_limit_hours
    if total > settings.MAX_AMOUNT:
        raise AmountTooLargeError(limit=settings.MAX_AMOUNT)


def check_milestone_count(milestone_count: int) -> None:
    if milestone_count > settings.MAX_MILESTONES_PER_CONTRACT:
        raise TooManyMilestonesError(limit=settings.MAX_MILESTONES_PER_CONTRACT)


def validate_milestones(milestones: Sequence[MilestoneTerms]) -> None:
    check_milestone_count(len(milestones))
    today = get_business_date()
    previous_due_date = today
    for seq, milestone in enumerate(milestones, start=1):
        if milestone.due_date < today:
            raise DueDateInPastError(seq=seq)
        if milestone.due_date < previous_due_date:
            raise DueDateOrderError(seq=seq)
        previous_due_date = milestone.due_date
