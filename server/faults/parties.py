"""The users and proposals that exist before the first request."""

import random
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User, VerifyStatus
from mithaq.accounts.services.sessions import start_session
from mithaq.jobs.models import BudgetType, Category, Job, JobStatus
from mithaq.proposals.models import Proposal, ProposalMilestone
from mithaq.wallet.models import PayoutMethodKind, PayoutMethodStatus

MILESTONE_COUNT = 3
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


@dataclass(frozen=True)
class Engagement:
    pair: Pair
    proposal_id: UUID
    amounts: list[Decimal]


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


def create_engagement(pair: Pair, category: Category) -> Engagement:
    amounts = [Decimal(random.randint(10_000, 99_999)).scaleb(-2) for _ in range(MILESTONE_COUNT)]
    job = Job.objects.create(
        employer=pair.employer,
        category=category,
        title="تصميم هوية بصرية",
        description="شعار ودليل ألوان",
        skills=[],
        budget_type=BudgetType.FIXED,
        budget_min=Decimal(300),
        budget_max=Decimal(3000),
        currency="SAR",
        status=JobStatus.OPEN,
        published_at=timezone.now(),
        proposal_count=1,
    )
    proposal = Proposal.objects.create(
        job=job,
        freelancer=pair.freelancer,
        amount=Decimal(sum(amounts)),
        commission_rate=Decimal("0.10"),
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
    return Engagement(pair, proposal.id, amounts)


@transaction.atomic
def create_engagements(count: int) -> list[Engagement]:
    category = Category.objects.get(slug="design")
    pairs = [create_pair(index) for index in range(PAIR_COUNT)]
    return [create_engagement(pairs[index % PAIR_COUNT], category) for index in range(count)]
