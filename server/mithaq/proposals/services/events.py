from collections.abc import Iterable
from typing import Any
from uuid import UUID

from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_user, notify_users_individually
from mithaq.proposals.models import Proposal


def build_payload(proposal: Proposal) -> dict[str, Any]:
    return {
        "proposal_id": proposal.id,
        "job_id": proposal.job_id,
        "job_title": proposal.job.title,
        "freelancer_name": proposal.freelancer.name,
    }


def notify_about_proposal(
    *,
    user_id: UUID,
    proposal: Proposal,
    notification_type: NotificationType,
    deduplication_key: str | None = None,
) -> None:
    notify_user(
        user_id=user_id,
        notification_type=notification_type,
        payload=build_payload(proposal),
        deduplication_key=deduplication_key,
    )


def notify_authors(proposals: Iterable[Proposal], notification_type: NotificationType) -> None:
    notify_users_individually(
        payload_by_user_id={item.freelancer_id: build_payload(item) for item in proposals},
        notification_type=notification_type,
    )


def publish_proposal_change(*proposals: Proposal) -> None:
    employer_ids = {proposal.job.employer_id for proposal in proposals}
    publish_change(
        user_ids=[*employer_ids, *(proposal.freelancer_id for proposal in proposals)],
        resources=["proposals", "jobs", "invitations", "dashboard"],
    )
