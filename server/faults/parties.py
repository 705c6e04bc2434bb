"""The users and proposals that exist before the first request."""

import itertools
import random
from collections.abc import Iterator
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User, VerifyStatus
from mithaq.accounts.services.sessions import start_session
from mithaq.core.money import ZERO, Currency
from mithaq.jobs.models import BudgetType, Category, Job, JobStatus
from mithaq.proposals.models import ProposalMilestone
from mithaq.wallet.models import PayoutMethodKind, PayoutMethodStatus

CURRENCIES = [Currency.SAR, Currency.EGP]
COMMISSION_RATE = Decimal("0.10")
MILESTONE_COUNT = 3
WEEKLY_LIMIT_HOURS = 3
# Several clients work for one freelancer at a time, so they contend for the wallet.
PAIR_COUNT = 10
IBAN = "SA0380000000608010167519"


@dataclass(frozen=True, kw_only=True)
class Pair:
    employer: User
    freelancer: User
    employer_token: str
    freelancer_token: str
    payout_method_id: UUID
    entry_counter: Iterator[int] = field(default_factory=itertools.count)


@dataclass(frozen=True)
class Engagement:
    pair: Pair
    proposal_id: UUID
    currency: str
    milestone_amounts: list[Decimal] = field(default_factory=list)
    hourly_rate: Decimal = ZERO


def create_pair(index: int) -> Pair:
    employer, freelancer = (
        User.objects.create(
            email=f"{role}{index}@faults.test",
            name=f"{role} {index}",
            country="SA",
            verify_status=VerifyStatus.VERIFIED,
        )
        for role in ("employer", "freelancer")
    )
    payout_method = freelancer.payout_methods.create(
        kind=PayoutMethodKind.IBAN,
        number=IBAN,
        last_digits=IBAN[-4:],
        holder_name=freelancer.name,
        status=PayoutMethodStatus.VERIFIED,
    )
    return Pair(
        employer=employer,
        freelancer=freelancer,
        employer_token=start_session(user=employer).access,
        freelancer_token=start_session(user=freelancer).access,
        payout_method_id=payout_method.id,
    )


def draw_amount() -> Decimal:
    return Decimal(random.randint(10_000, 99_999)).scaleb(-2)


def create_job(*, employer: User, category: Category, budget_type: BudgetType) -> Job:
    return Job.objects.create(
        employer=employer,
        category=category,
        title="تصميم هوية بصرية",
        description="شعار ودليل ألوان",
        budget_type=budget_type,
        budget_min=Decimal(100),
        budget_max=Decimal(3000),
        currency=random.choice(CURRENCIES),
        status=JobStatus.OPEN,
        published_at=timezone.now(),
        proposal_count=1,
    )


def create_fixed_engagement(pair: Pair, job: Job) -> Engagement:
    amounts = [draw_amount() for _ in range(MILESTONE_COUNT)]
    proposal = job.proposals.create(
        freelancer=pair.freelancer, amount=sum(amounts, ZERO), commission_rate=COMMISSION_RATE
    )
    ProposalMilestone.objects.bulk_create(
        ProposalMilestone(
            proposal=proposal,
            seq=seq,
            title=f"المرحلة {seq}",
            amount=amount,
            due_date=timezone.localdate(),
        )
        for seq, amount in enumerate(amounts, start=1)
    )
    return Engagement(pair, proposal.id, job.currency, milestone_amounts=amounts)


def create_hourly_engagement(pair: Pair, job: Job) -> Engagement:
    hourly_rate = draw_amount()
    proposal = job.proposals.create(
        freelancer=pair.freelancer,
        hourly_rate=hourly_rate,
        weekly_limit_hours=WEEKLY_LIMIT_HOURS,
        commission_rate=COMMISSION_RATE,
    )
    return Engagement(pair, proposal.id, job.currency, hourly_rate=hourly_rate)


@transaction.atomic
def create_engagements(
    *, pairs: list[Pair], budget_type: BudgetType, count: int
) -> list[Engagement]:
    category = Category.objects.get(slug="design")
    is_fixed = budget_type == BudgetType.FIXED
    create_engagement = create_fixed_engagement if is_fixed else create_hourly_engagement
    return [
        create_engagement(
            pair, create_job(employer=pair.employer, category=category, budget_type=budget_type)
        )
        for pair in itertools.islice(itertools.cycle(pairs), count)
    ]
