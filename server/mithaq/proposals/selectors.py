from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Avg, Count, Exists, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.core.models import get_column_names
from mithaq.core.money import round_amount
from mithaq.jobs.models import Job, JobStatus
from mithaq.jobs.selectors import get_feed_jobs, get_visible_jobs
from mithaq.proposals.details import JOB_COLUMNS, select_proposal_details
from mithaq.proposals.models import Invitation, InvitationStatus, Proposal, ProposalStatus


class ProposalSort(models.TextChoices):
    NEWEST = "newest"
    PRICE = "price"
    RATING = "rating"


class ProposalGroup(models.TextChoices):
    ACTIVE = "active"
    SHORTLISTED = "shortlisted"
    DECLINED = "declined"


NEWEST_FIRST = ["-created_at", "-id"]
PRICE = Coalesce("amount", "hourly_rate")
IS_ACTIVE = Q(status__in=[ProposalStatus.SUBMITTED, ProposalStatus.HIRED])

ORDERING_BY_SORT = {
    ProposalSort.NEWEST: NEWEST_FIRST,
    ProposalSort.PRICE: ["sort_price", *NEWEST_FIRST],
    ProposalSort.RATING: ["-sort_rating", "-sort_rating_count", *NEWEST_FIRST],
}
FILTER_BY_GROUP = {
    ProposalGroup.ACTIVE: IS_ACTIVE,
    ProposalGroup.SHORTLISTED: IS_ACTIVE & Q(is_shortlisted=True),
    ProposalGroup.DECLINED: Q(status=ProposalStatus.DECLINED),
}


def build_party_filter(user: User) -> Q:
    return Q(freelancer=user) | Q(job__employer=user)


def get_party_proposal(*, user: User, proposal_id: UUID) -> Proposal:
    return get_object_or_404(Proposal, build_party_filter(user), id=proposal_id)


def get_proposal_detail(*, user: User, proposal_id: UUID) -> Proposal:
    return get_object_or_404(
        select_proposal_details(user.id), build_party_filter(user), id=proposal_id
    )


def select_sent_proposals(*, freelancer: User, status: str | None) -> QuerySet[Proposal]:
    proposals = (
        select_proposal_details(freelancer.id).filter(freelancer=freelancer).order_by(*NEWEST_FIRST)
    )
    return proposals.filter(status=status) if status else proposals


def select_job_proposals(
    *, job: Job, group: ProposalGroup, sort: ProposalSort
) -> QuerySet[Proposal]:
    return (
        select_proposal_details(job.employer_id)
        .filter(FILTER_BY_GROUP[group], job=job)
        .annotate(
            sort_price=PRICE,
            sort_rating=Coalesce("freelancer__freelancer_profile__rating_avg", Decimal(0)),
            sort_rating_count=Coalesce("freelancer__freelancer_profile__rating_count", 0),
        )
        .order_by(*ORDERING_BY_SORT[sort])
    )


def summarize_job_proposals(job: Job) -> dict[str, Any]:
    counts = {
        f"{group}_count": Count("id", filter=condition)
        for group, condition in FILTER_BY_GROUP.items()
    }
    summary = job.proposals.aggregate(average_price=Avg(PRICE, filter=IS_ACTIVE), **counts)
    average_price = summary["average_price"]
    return {**summary, "job": job, "average_price": average_price and round_amount(average_price)}


def select_published_jobs(viewer: User) -> QuerySet[Job]:
    return get_visible_jobs(viewer).exclude(status=JobStatus.DRAFT)


def select_job_summaries(viewer: User) -> QuerySet[Job]:
    """Published jobs, with the rows that ProposalJobSerializer reads."""
    return (
        select_published_jobs(viewer)
        .select_related("employer__employer_profile")
        .only(*JOB_COLUMNS)
    )


def select_pending_invitations(freelancer: User) -> QuerySet[Invitation]:
    return (
        freelancer.invitations.filter(
            status=InvitationStatus.PENDING, job__in=get_feed_jobs(freelancer)
        )
        .select_related("job__employer__employer_profile")
        .only(*get_column_names(Invitation), *(f"job__{name}" for name in JOB_COLUMNS))
        .order_by(*NEWEST_FIRST)
    )


def select_invitable_jobs(*, employer: User, freelancer_id: UUID) -> QuerySet[Job]:
    """The employer's open jobs, each marked with what the freelancer already has on it."""
    on_job = {"job": OuterRef("id"), "freelancer_id": freelancer_id}
    return (
        Job.objects.filter(employer=employer, status=JobStatus.OPEN)
        .select_related("employer__employer_profile")
        .only("created_at", *JOB_COLUMNS)
        .annotate(
            is_invited=Exists(Invitation.objects.filter(**on_job)),
            has_proposed=Exists(Proposal.objects.filter(**on_job)),
        )
        .order_by(*NEWEST_FIRST)
    )
