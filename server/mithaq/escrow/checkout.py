"""What an employer can pay now, and how much. Checkout and settlement apply the same rules."""

from dataclasses import dataclass
from decimal import Decimal

from django.conf import settings

from mithaq.accounts.services.blocks import require_no_block
from mithaq.accounts.services.standing import require_good_standing
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract, Milestone
from mithaq.contracts.rules import get_escrow_shortfall, get_fundable_milestone, get_weekly_amount
from mithaq.core.errors import AmountTooLargeError
from mithaq.core.money import ZERO, Currency, round_amount
from mithaq.escrow.errors import (
    FreelancerNotHireableError,
    JobNotHiringError,
    NothingToFundError,
    ProposalChangedError,
    ProposalNotHireableError,
    SelfHireError,
)
from mithaq.escrow.models import CheckoutMethod, Payment, PaymentPurpose, PaymentStatus
from mithaq.jobs.models import BudgetType, Job, JobStatus
from mithaq.ledger.selectors import get_escrow_balance
from mithaq.proposals.models import Proposal, ProposalStatus


@dataclass(frozen=True)
class Checkout:
    purpose: PaymentPurpose
    job: Job
    amount: Decimal
    milestone_title: str | None = None
    weekly_limit_hours: int | None = None

    @property
    def gateway_fee(self) -> Decimal:
        return round_amount(self.amount * settings.GATEWAY_FEE_RATE)

    @property
    def total(self) -> Decimal:
        return self.amount + self.gateway_fee

    @property
    def methods(self) -> list[CheckoutMethod]:
        is_mada_accepted = self.job.currency == Currency.SAR
        return [item for item in CheckoutMethod if item != CheckoutMethod.MADA or is_mada_accepted]

    @property
    def auto_release_days(self) -> int:
        return settings.AUTO_RELEASE_PERIOD.days

    @property
    def payment_in_flight(self) -> Payment | None:
        return self.job.payments.filter(status=PaymentStatus.INITIATED).first()


def accepts_top_up(contract: Contract) -> bool:
    return (
        contract.type == BudgetType.HOURLY
        and contract.status in ONGOING_CONTRACT_STATUSES
        and contract.ended_at is None
    )


def get_top_up_amount(contract: Contract) -> Decimal:
    """Return what escrow lacks of the weekly amount, or zero if the contract takes no top-up."""
    if not accepts_top_up(contract):
        return ZERO
    return get_escrow_shortfall(contract, get_escrow_balance(contract.id))


def check_hireable(*, proposal: Proposal, proposal_version: int) -> None:
    job = proposal.job
    if proposal.freelancer_id == job.employer_id:
        raise SelfHireError
    if job.status != JobStatus.OPEN:
        raise JobNotHiringError(status=job.status)
    if proposal.status != ProposalStatus.SUBMITTED:
        raise ProposalNotHireableError(status=proposal.status)
    if proposal.version != proposal_version:
        raise ProposalChangedError
    require_good_standing(job.employer)
    require_no_block(job.employer_id, proposal.freelancer_id)
    if proposal.freelancer.suspended_at or proposal.freelancer.deletion_requested_at:
        raise FreelancerNotHireableError


def get_hire_checkout(*, proposal: Proposal, proposal_version: int) -> Checkout:
    check_hireable(proposal=proposal, proposal_version=proposal_version)
    if proposal.job.budget_type == BudgetType.FIXED:
        milestone = proposal.milestones.earliest("seq")
        return Checkout(
            PaymentPurpose.HIRE, proposal.job, milestone.amount, milestone_title=milestone.title
        )
    weekly_amount = get_weekly_amount(proposal)
    if weekly_amount > settings.MAX_AMOUNT:
        raise AmountTooLargeError(limit=settings.MAX_AMOUNT)
    return Checkout(
        PaymentPurpose.HIRE,
        proposal.job,
        weekly_amount,
        weekly_limit_hours=proposal.weekly_limit_hours,
    )


def get_funding_checkout(*, contract: Contract, milestone: Milestone | None) -> Checkout:
    """Price `milestone` of a started contract or, without one, an hourly contract's top-up."""
    if milestone is None:
        top_up_amount = get_top_up_amount(contract)
        if top_up_amount == 0:
            raise NothingToFundError
        return Checkout(
            PaymentPurpose.TOP_UP,
            contract.job,
            top_up_amount,
            weekly_limit_hours=contract.weekly_limit_hours,
        )
    if contract.started_at is None or milestone != get_fundable_milestone(contract):
        raise NothingToFundError
    return Checkout(
        PaymentPurpose.MILESTONE, contract.job, milestone.amount, milestone_title=milestone.title
    )
