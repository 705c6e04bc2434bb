from uuid import UUID

from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_user
from mithaq.proposals.models import Proposal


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
        payload={
            "proposal_id": proposal.id,
            "job_id": proposal.job_id,
            "job_title": proposal.job.title,
            "freelancer_name": proposal.freelancer.name,
        },
        deduplication_key=deduplication_key,
    )


def publish_proposal_change(proposal: Proposal) -> None:
    publish_change(
        user_ids=[proposal.job.employer_id, proposal.freelancer_id],
        resources=["proposals", "jobs", "invitations", "dashboard"],
    )
