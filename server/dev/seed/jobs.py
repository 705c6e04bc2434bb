"""The sample jobs of jobs.toml. Other seed modules find one by its key."""

from datetime import timedelta
from decimal import Decimal
from typing import Any

import time_machine
from django.utils import timezone

from dev.seed.people import get_person
from dev.seed.samples import load_samples
from mithaq.core.business_time import get_business_date
from mithaq.jobs.models import Category, Job, JobStatus
from mithaq.jobs.services import JobContent, close_job, create_job

SAMPLE_JOBS = load_samples("jobs.toml")


def get_job(key: str) -> Job:
    return Job.objects.get(title=SAMPLE_JOBS[key]["title"])


def build_job_content(sample: dict[str, Any]) -> JobContent:
    budget = sample["budget"]
    deadline_days = sample.get("deadline_days")
    return JobContent(
        title=sample["title"],
        category=Category.objects.get(slug=sample["category"]),
        skills=sample["skills"],
        description=sample["description"],
        budget_type=budget["type"],
        budget_min=Decimal(budget["min"]),
        budget_max=Decimal(budget["max"]),
        currency=budget["currency"],
        deadline=get_business_date() + timedelta(days=deadline_days) if deadline_days else None,
    )


def seed_jobs() -> None:
    for sample in SAMPLE_JOBS.values():
        employer = get_person(sample["employer"])
        content = build_job_content(sample)
        status = sample.get("status", JobStatus.OPEN)
        initial_status = JobStatus.DRAFT if status == JobStatus.DRAFT else JobStatus.OPEN
        with time_machine.travel(timezone.now() - timedelta(hours=sample["age_hours"])):
            job = create_job(employer=employer, content=content, status=initial_status)
        if status == JobStatus.CLOSED:
            close_job(job_id=job.id, employer=employer)
