"""The one thing that a party of a contract should do, or is waiting for."""

from dataclasses import dataclass
from uuid import UUID

from django.db import models

from mithaq.contracts.models import (
    ONGOING_CONTRACT_STATUSES,
    Contract,
    ContractStatus,
    MilestoneStatus,
)
from mithaq.contracts.rules import get_escrow_shortfall
from mithaq.contracts.summaries import (
    get_escrow_amount,
    get_milestone_rows,
    get_open_amendment_rows,
)
from mithaq.jobs.models import BudgetType


class NextStepKind(models.TextChoices):
    """Declared in priority order."""

    ANSWER_AMENDMENT = "answer_amendment"
    REVIEW_SUBMISSION = "review_submission"
    REVISE_WORK = "revise_work"
    SUBMIT_WORK = "submit_work"
    AWAIT_RULING = "await_ruling"
    AWAIT_REVIEW = "await_review"
    AWAIT_DELIVERY = "await_delivery"
    FUND_MILESTONE = "fund_milestone"
    AWAIT_FUNDING = "await_funding"
    REVIEW_WEEK = "review_week"
    ANSWER_QUERY = "answer_query"
    TOP_UP_ESCROW = "top_up_escrow"
    AWAIT_WEEK_RULING = "await_week_ruling"
    AWAIT_QUERY_ANSWER = "await_query_answer"
    AWAIT_WEEK_REVIEW = "await_week_review"
    AWAIT_LAST_PAYOUT = "await_last_payout"
    AWAIT_TOP_UP = "await_top_up"


STEPS_BY_PRIORITY = list(NextStepKind)
EMPLOYER_STEPS: dict[str, NextStepKind] = {
    MilestoneStatus.PENDING: NextStepKind.FUND_MILESTONE,
    MilestoneStatus.FUNDED: NextStepKind.AWAIT_DELIVERY,
    MilestoneStatus.SUBMITTED: NextStepKind.REVIEW_SUBMISSION,
    MilestoneStatus.CHANGES_REQUESTED: NextStepKind.AWAIT_DELIVERY,
}
FREELANCER_STEPS: dict[str, NextStepKind] = {
    MilestoneStatus.PENDING: NextStepKind.AWAIT_FUNDING,
    MilestoneStatus.FUNDED: NextStepKind.SUBMIT_WORK,
    MilestoneStatus.SUBMITTED: NextStepKind.AWAIT_REVIEW,
    MilestoneStatus.CHANGES_REQUESTED: NextStepKind.REVISE_WORK,
}
WAITING_STEPS = (
    NextStepKind.AWAIT_RULING,
    NextStepKind.AWAIT_REVIEW,
    NextStepKind.AWAIT_DELIVERY,
    NextStepKind.AWAIT_FUNDING,
    NextStepKind.AWAIT_WEEK_RULING,
    NextStepKind.AWAIT_QUERY_ANSWER,
    NextStepKind.AWAIT_WEEK_REVIEW,
    NextStepKind.AWAIT_LAST_PAYOUT,
    NextStepKind.AWAIT_TOP_UP,
)


@dataclass(frozen=True)
class NextStep:
    kind: NextStepKind
    milestone_id: str | None
    milestone_title: str

    @property
    def is_action_required(self) -> bool:
        return self.kind not in WAITING_STEPS


def get_hourly_step(contract: Contract, user_id: UUID) -> NextStep | None:
    is_employer = user_id == contract.employer_id
    is_underfunded = (
        contract.ended_at is None
        and contract.paused_by_id is None
        and get_escrow_shortfall(contract, get_escrow_amount(contract)) > 0
    )
    conditions = {
        NextStepKind.REVIEW_WEEK: is_employer and contract.has_week_to_review,
        NextStepKind.ANSWER_QUERY: not is_employer and contract.has_queried_week,
        NextStepKind.TOP_UP_ESCROW: is_employer and is_underfunded,
        NextStepKind.AWAIT_WEEK_RULING: contract.status == ContractStatus.DISPUTED,
        NextStepKind.AWAIT_QUERY_ANSWER: contract.has_queried_week,
        NextStepKind.AWAIT_WEEK_REVIEW: contract.has_week_to_review,
        NextStepKind.AWAIT_LAST_PAYOUT: contract.ended_at is not None,
        NextStepKind.AWAIT_TOP_UP: is_underfunded,
    }
    return next((NextStep(kind, None, "") for kind, applies in conditions.items() if applies), None)


def get_next_step(contract: Contract, user_id: UUID) -> NextStep | None:
    """`contract` comes from NEXT_STEP_CONTRACTS or `select_summaries`."""
    if contract.status not in ONGOING_CONTRACT_STATUSES:
        return None
    if contract.type == BudgetType.HOURLY:
        return get_hourly_step(contract, user_id)
    kind_by_status = EMPLOYER_STEPS if user_id == contract.employer_id else FREELANCER_STEPS
    amendment_steps = [
        NextStep(NextStepKind.ANSWER_AMENDMENT, row["milestone_id"], row["title"])
        for row in get_open_amendment_rows(contract)
        if row["proposer_id"] != str(user_id)
    ]
    milestone_steps = [
        NextStep(
            NextStepKind.AWAIT_RULING if row["dispute_id"] else kind_by_status[row["status"]],
            row["id"],
            row["title"],
        )
        for row in get_milestone_rows(contract)
        if row["status"] in kind_by_status
    ]
    return min(
        [*amendment_steps, *milestone_steps],
        key=lambda step: STEPS_BY_PRIORITY.index(step.kind),
        default=None,
    )
