"""The one thing that a party of a fixed contract should do, or is waiting for."""

from dataclasses import dataclass
from uuid import UUID

from django.db import models

from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract, MilestoneStatus
from mithaq.contracts.rules import get_open_amendments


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
)


@dataclass(frozen=True)
class NextStep:
    kind: NextStepKind
    milestone_id: UUID | None
    milestone_title: str

    @property
    def is_action_required(self) -> bool:
        return self.kind not in WAITING_STEPS


def get_next_step(contract: Contract, user_id: UUID) -> NextStep | None:
    if contract.status not in ONGOING_CONTRACT_STATUSES:
        return None
    kind_by_status = EMPLOYER_STEPS if user_id == contract.employer_id else FREELANCER_STEPS
    amendment_steps = [
        NextStep(NextStepKind.ANSWER_AMENDMENT, amendment.milestone_id, amendment.title)
        for amendment in get_open_amendments(contract)
        if amendment.proposer_id != user_id
    ]
    milestone_steps = [
        NextStep(
            NextStepKind.AWAIT_RULING if milestone.is_frozen else kind_by_status[milestone.status],
            milestone.id,
            milestone.title,
        )
        for milestone in contract.milestones.all()
        if milestone.status in kind_by_status
    ]
    return min(
        [*amendment_steps, *milestone_steps],
        key=lambda step: NextStepKind.values.index(step.kind),
        default=None,
    )
