"""The sample hourly contracts of timesheets.toml."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial
from typing import Any

import time_machine
from django.utils import timezone

from dev.seed.contracts import SeedStep
from dev.seed.jobs import SAMPLE_JOBS, build_job_content, get_job
from dev.seed.payments import pay_for_hire, send_refunds, top_up_escrow
from dev.seed.people import get_person
from dev.seed.samples import load_samples
from mithaq.contracts.models import Contract
from mithaq.core.business_time import get_day_start
from mithaq.jobs.models import JobStatus
from mithaq.jobs.services import create_job
from mithaq.proposals.services.submission import submit_proposal
from mithaq.proposals.terms import ProposalTerms
from mithaq.timesheets.periods import get_week_start
from mithaq.timesheets.services import entries, lifecycle, review, timer
from mithaq.timesheets.tasks import advance_timesheets

SAMPLE_HOURLY_CONTRACTS = load_samples("timesheets.toml")
# A step's clock keeps ticking, so this keeps a step on the intended side of a boundary.
CLOCK_MARGIN = timedelta(seconds=10)


def get_hourly_contract(key: str) -> Contract:
    job_sample = SAMPLE_HOURLY_CONTRACTS[key].get("job") or SAMPLE_JOBS[key]
    return Contract.objects.get(job__title=job_sample["title"])


def start_contract(key: str) -> None:
    sample = SAMPLE_HOURLY_CONTRACTS[key]
    if job_sample := sample.get("job"):
        employer = get_person(job_sample["employer"])
        job = create_job(
            employer=employer, content=build_job_content(job_sample), status=JobStatus.OPEN
        )
    else:
        job = get_job(key)
    terms = ProposalTerms(
        cover_letter=sample["cover_letter"],
        hourly_rate=Decimal(sample["hourly_rate"]),
        weekly_limit_hours=sample["weekly_limit_hours"],
    )
    freelancer = get_person(sample["freelancer"])
    pay_for_hire(submit_proposal(job_id=job.id, freelancer=freelancer, terms=terms))


def apply_event(key: str, event: dict[str, Any], start: datetime) -> None:
    contract = get_hourly_contract(key)
    employer, freelancer = contract.employer, contract.freelancer
    text = event.get("text", "")
    match event["action"]:
        case "time":
            with time_machine.travel(start.timestamp()):
                timer.start_timer(user=freelancer, contract_id=contract.id, note=text)
            timer.stop_timer(user=freelancer, contract_id=contract.id)
        case "manual":
            entries.add_manual_entry(
                user=freelancer,
                contract_id=contract.id,
                start=start,
                minutes=event["minutes"],
                note=text,
            )
        case "query":
            review.query_week(user=employer, week_id=contract.weeks.get().id, text=text)
        case "reply":
            review.reply_to_query(user=freelancer, week_id=contract.weeks.get().id, text=text)
        case "top_up":
            top_up_escrow(contract)
        case "pause":
            lifecycle.pause_contract(user=employer, contract_id=contract.id)
        case "end":
            lifecycle.end_hourly_contract(user=employer, contract_id=contract.id)
            send_refunds()
        case action:
            raise ValueError(f"Unknown action={action} in hourly contract key={key}.")


def list_timesheet_steps() -> Iterator[SeedStep]:
    now = timezone.now()

    def get_event_time(week: int, day: int, hour: float) -> datetime:
        return get_day_start(get_week_start(now)) + timedelta(weeks=week, days=day, hours=hour)

    def get_age_days(moment: datetime) -> float:
        return (now - moment - CLOCK_MARGIN) / timedelta(days=1)

    steps = []
    for key, sample in SAMPLE_HOURLY_CONTRACTS.items():
        hired_at = get_event_time(sample["start_week"], 0, 11)
        steps.append(SeedStep(get_age_days(hired_at), partial(start_contract, key)))
        for event in sample["events"]:
            start = get_event_time(*event["at"])
            end = start + timedelta(minutes=event.get("minutes", 0))
            steps.append(SeedStep(get_age_days(end), partial(apply_event, key, event, start)))
    first_week = min(sample["start_week"] for sample in SAMPLE_HOURLY_CONTRACTS.values())
    for week in range(first_week + 1, 1):
        steps += [
            SeedStep(get_age_days(get_event_time(week, day, 0)), advance_timesheets)
            for day in (0, 1)
        ]
    return (step for step in steps if step.age_days > 0)
