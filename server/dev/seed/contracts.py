"""The sample contracts of contracts.toml and past_contracts.toml, each found by its key."""

from collections.abc import Callable, Iterable, Iterator
from datetime import timedelta
from decimal import Decimal
from functools import partial
from io import BytesIO
from typing import Any, NamedTuple

import time_machine
from django.utils import timezone
from PIL import Image

from dev.seed.jobs import SAMPLE_JOBS, build_job_content, get_job
from dev.seed.payments import fund_milestone, pay_for_hire, send_refunds
from dev.seed.people import get_person
from dev.seed.samples import load_samples
from mithaq.contracts.models import Contract
from mithaq.contracts.services import amendments, delivery, settlement
from mithaq.core.business_time import get_business_date
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.release import approve_milestone, auto_release_milestone
from mithaq.files.services import store_file
from mithaq.jobs.models import Job, JobStatus
from mithaq.jobs.services import create_job
from mithaq.proposals.services.submission import submit_proposal
from mithaq.proposals.terms import MilestoneTerms, ProposalTerms

SAMPLE_CONTRACTS = load_samples("contracts.toml") | load_samples("past_contracts.toml")


class SeedStep(NamedTuple):
    age_days: float
    run: Callable[[], None]


def get_contract(key: str) -> Contract:
    job_sample = SAMPLE_CONTRACTS[key].get("job") or SAMPLE_JOBS[key]
    return Contract.objects.get(job__title=job_sample["title"], started_at__isnull=False)


def get_or_create_job(key: str) -> Job:
    job_sample = SAMPLE_CONTRACTS[key].get("job")
    if job_sample is None:
        return get_job(key)
    with time_machine.travel(timezone.now() - timedelta(days=3)):
        return create_job(
            employer=get_person(job_sample["employer"]),
            content=build_job_content(job_sample),
            status=JobStatus.OPEN,
        )


def start_contract(key: str) -> None:
    sample = SAMPLE_CONTRACTS[key]
    milestones = [
        MilestoneTerms(
            title=item["title"],
            amount=Decimal(item["amount"]),
            due_date=get_business_date() + timedelta(days=item["due_day"]),
        )
        for item in sample["milestones"]
    ]
    proposal = submit_proposal(
        job_id=get_or_create_job(key).id,
        freelancer=get_person(sample["freelancer"]),
        terms=ProposalTerms(cover_letter=sample["cover_letter"], milestones=milestones),
    )
    pay_for_hire(proposal)


def create_blank_pdf() -> BytesIO:
    content = BytesIO()
    Image.new("RGB", (1240, 1754), "white").save(content, format="PDF")
    content.seek(0)
    return content


def apply_event(key: str, seq: int, event: dict[str, Any]) -> None:
    contract = get_contract(key)
    milestone = contract.milestones.get(seq=seq)
    employer, freelancer = contract.employer, contract.freelancer
    text = event.get("text", "")
    match event["action"]:
        case "fund":
            fund_milestone(milestone)
        case "submit":
            files = [
                store_file(owner_id=freelancer.id, name=name, source=create_blank_pdf())
                for name in event.get("files", [])
            ]
            delivery.submit_work(
                user=freelancer,
                milestone_id=milestone.id,
                note=text,
                links=event.get("links", []),
                file_ids=[file.id for file in files],
            )
        case "request_changes":
            delivery.request_changes(user=employer, milestone_id=milestone.id, reason=text)
        case "approve":
            approve_milestone(user=employer, milestone_id=milestone.id)
        case "auto_release":
            auto_release_milestone(milestone.id)
        case "move_due_date":
            due_date = milestone.due_date + timedelta(days=7)
            amendments.propose_due_date(
                user=freelancer, milestone_id=milestone.id, due_date=due_date, reason=text
            )
        case "refund":
            refund_milestone(user=freelancer, milestone_id=milestone.id)
            send_refunds()
        case "drop":
            settlement.drop_milestone(user=employer, milestone_id=milestone.id)
        case action:
            raise ValueError(f"Unknown action={action} in contract key={key}.")


def list_steps() -> Iterator[SeedStep]:
    for key, sample in SAMPLE_CONTRACTS.items():
        yield SeedStep(sample["age_days"], partial(start_contract, key))
        for seq, milestone in enumerate(sample["milestones"], start=1):
            for event in milestone.get("events", []):
                age_days = sample["age_days"] - event["day"]
                yield SeedStep(age_days, partial(apply_event, key, seq, event))


def seed_contracts(other_steps: Iterable[SeedStep]) -> None:
    """Steps of all contracts run oldest first, because a wallet lists entries as posted."""
    now = timezone.now()
    for step in sorted([*list_steps(), *other_steps], key=lambda step: -step.age_days):
        with time_machine.travel(now - timedelta(days=step.age_days)):
            step.run()
