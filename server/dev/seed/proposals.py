"""The sample proposals of proposals.toml, and invitations."""

from datetime import timedelta
from decimal import Decimal
from typing import Any

import time_machine
from django.utils import timezone

from dev.fake_gateway.cards import FakeCard
from dev.seed.jobs import get_job
from dev.seed.payments import pay_for_hire
from dev.seed.people import get_person
from dev.seed.samples import load_samples
from mithaq.core.business_time import get_business_date
from mithaq.proposals.models import Proposal
from mithaq.proposals.services.decisions import decline_proposal, set_proposal_shortlisted
from mithaq.proposals.services.invitations import invite_freelancer
from mithaq.proposals.services.submission import submit_proposal, withdraw_proposal
from mithaq.proposals.terms import MilestoneTerms, ProposalTerms

SAMPLE_PROPOSALS = load_samples("proposals.toml")

# Job key, freelancer handle, message.
SAMPLE_INVITATIONS = (
    ("villa-interior", "freelancer", "أعجبنا اختيارك للألوان في أعمالك السابقة، ونودّ رؤية عرضك."),
    ("motion-video", "freelancer", ""),
    ("salla-store", "ahmed", "رشّحك لنا صاحب محمصة جهّزت له متجره."),
)


def get_proposal(job_key: str, handle: str) -> Proposal:
    return Proposal.objects.get(job=get_job(job_key), freelancer=get_person(handle))


def build_terms(sample: dict[str, Any]) -> ProposalTerms:
    return ProposalTerms(
        cover_letter=sample["cover_letter"],
        hourly_rate=Decimal(sample["hourly_rate"]) if "hourly_rate" in sample else None,
        weekly_limit_hours=sample.get("weekly_limit_hours"),
        milestones=[
            MilestoneTerms(
                title=milestone["title"],
                amount=Decimal(milestone["amount"]),
                due_date=get_business_date() + timedelta(days=milestone["due_days"]),
            )
            for milestone in sample.get("milestones", [])
        ],
    )


def apply_outcome(proposal: Proposal, outcome: str | None) -> None:
    employer = proposal.job.employer
    if outcome == "shortlisted":
        set_proposal_shortlisted(proposal_id=proposal.id, user=employer, is_shortlisted=True)
    elif outcome == "declined":
        decline_proposal(proposal_id=proposal.id, user=employer)
    elif outcome == "withdrawn":
        withdraw_proposal(proposal_id=proposal.id, user=proposal.freelancer)
    elif outcome == "payment_declined":
        pay_for_hire(proposal, card=FakeCard.MADA_INSUFFICIENT_FUNDS)


def seed_invitations() -> None:
    for job_key, handle, message in SAMPLE_INVITATIONS:
        job = get_job(job_key)
        with time_machine.travel(job.created_at + timedelta(minutes=5)):
            invite_freelancer(job_id=job.id, freelancer=get_person(handle), message=message)


def seed_proposals() -> None:
    seed_invitations()
    for job_key, samples in SAMPLE_PROPOSALS.items():
        job = get_job(job_key)
        interval = (timezone.now() - job.created_at) / (len(samples) + 1)
        for position, (handle, sample) in enumerate(samples.items(), start=1):
            terms = build_terms(sample)
            with time_machine.travel(job.created_at + position * interval):
                proposal = submit_proposal(
                    job_id=job.id, freelancer=get_person(handle), terms=terms
                )
                apply_outcome(proposal, sample.get("outcome"))
