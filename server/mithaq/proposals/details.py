"""A proposal as replies show it, read in one query."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, Exists, OuterRef, QuerySet, TextField, Value, When
from django.db.models.functions import Cast, JSONObject

from mithaq.accounts.summaries import get_user_summary_columns
from mithaq.core.models import get_column_names
from mithaq.proposals.models import Invitation, Proposal, ProposalMilestone, ProposalStatus
from mithaq.proposals.terms import MilestoneTerms

# What ProposalJobSerializer reads of a job.
JOB_COLUMNS = [
    "title",
    "status",
    "budget_type",
    "budget_min",
    "budget_max",
    "currency",
    *get_user_summary_columns("employer"),
    "employer__employer_profile__rating_avg",
    "employer__employer_profile__rating_count",
]
# A prefetch would cost as much as the proposals themselves. A JSON number would become a float.
MILESTONE_ROWS = ProposalMilestone.objects.filter(proposal=OuterRef("id")).values(
    row=JSONObject(title="title", amount=Cast("amount", TextField()), due_date="due_date")
)
# What ProposalSerializer reads. Built once, since resolving it costs more than its SQL.
PROPOSAL_DETAILS = (
    Proposal.objects.select_related(
        "job__employer__employer_profile", "freelancer__freelancer_profile"
    )
    .only(
        *get_column_names(Proposal),
        *(f"job__{name}" for name in JOB_COLUMNS),
        *get_user_summary_columns("freelancer"),
        "freelancer__freelancer_profile__headline",
        "freelancer__freelancer_profile__rating_avg",
        "freelancer__freelancer_profile__rating_count",
    )
    .annotate(
        milestone_rows=ArraySubquery(MILESTONE_ROWS.order_by("seq")),
        is_invited=Exists(
            Invitation.objects.filter(job=OuterRef("job"), freelancer=OuterRef("freelancer"))
        ),
        hired_contract_id=Case(When(status=ProposalStatus.HIRED, then="contract__id")),
    )
)


def select_proposal_details(viewer_id: UUID) -> QuerySet[Proposal]:
    """Each row carries its viewer, so that the serializer needs no context and can be shared."""
    return PROPOSAL_DETAILS.annotate(viewer_id=Value(viewer_id))


def get_proposal_viewer_id(proposal: Proposal) -> UUID:
    """`proposal` comes from `select_proposal_details`."""
    viewer_id: UUID = vars(proposal)["viewer_id"]
    return viewer_id


def get_milestone_terms(proposal: Proposal) -> list[MilestoneTerms]:
    """`proposal` comes from `select_proposal_details`."""
    return [
        MilestoneTerms(
            title=row["title"],
            amount=Decimal(row["amount"]),
            due_date=date.fromisoformat(row["due_date"]),
        )
        for row in vars(proposal)["milestone_rows"]
    ]
