from collections.abc import Sequence
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.chat.models import ContractEventKind
from mithaq.contracts import notification_types
from mithaq.contracts.errors import EmptySubmissionError
from mithaq.contracts.locks import lock_milestone
from mithaq.contracts.models import MilestoneStatus, Submission
from mithaq.contracts.rules import MilestoneAction, require_milestone_action
from mithaq.contracts.services.events import (
    notify_about_milestone,
    post_milestone_event,
    publish_contract_change,
)
from mithaq.core.business_time import get_business_date
from mithaq.files.attachments import get_owned_files


@transaction.atomic
def submit_work(
    *,
    user: User,
    milestone_id: UUID,
    note: str = "",
    links: Sequence[str] = (),
    file_ids: Sequence[UUID] = (),
) -> Submission:
    """Record a submission and start the review period, or restart it after requested changes."""
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.SUBMIT)
    if not (note or links or file_ids):
        raise EmptySubmissionError

    submission = milestone.submissions.create(note=note, links=list(dict.fromkeys(links)))
    if file_ids:
        submission.files.add(*get_owned_files(owner_id=user.id, file_ids=file_ids))
    milestone.status = MilestoneStatus.SUBMITTED
    milestone.submitted_at = submission.created_at
    milestone.reminder_count = 0
    milestone.save(update_fields=["status", "submitted_at", "reminder_count"])

    notify_about_milestone(
        milestone,
        notification_types.WORK_SUBMITTED,
        [milestone.contract.employer_id],
        release_date=get_business_date(milestone.auto_release_at),
    )
    post_milestone_event(milestone, ContractEventKind.SUBMITTED)
    publish_contract_change(milestone.contract)
    return submission


@transaction.atomic
def request_changes(*, user: User, milestone_id: UUID, reason: str) -> None:
    """Return the latest submission to the freelancer, which stops the review period."""
    milestone = lock_milestone(milestone_id)
    require_milestone_action(milestone, user.id, MilestoneAction.REQUEST_CHANGES)

    milestone.submissions.filter(changes_requested_at=None).update(
        change_reason=reason, changes_requested_at=timezone.now()
    )
    milestone.status = MilestoneStatus.CHANGES_REQUESTED
    milestone.save(update_fields=["status"])

    notify_about_milestone(
        milestone, notification_types.CHANGES_REQUESTED, [milestone.contract.freelancer_id]
    )
    post_milestone_event(milestone, ContractEventKind.CHANGES_REQUESTED)
    publish_contract_change(milestone.contract)


@transaction.atomic
def send_review_reminder(milestone_id: UUID) -> None:
    """Send one reminder, however many of AUTO_RELEASE_REMINDER_DELAYS passed since the last."""
    milestone = lock_milestone(milestone_id)
    release_at, now = milestone.auto_release_at, timezone.now()
    if release_at is None or release_at <= now:
        return
    elapsed_time = settings.AUTO_RELEASE_PERIOD - (release_at - now)
    due_count = sum(delay <= elapsed_time for delay in settings.AUTO_RELEASE_REMINDER_DELAYS)
    if due_count <= milestone.reminder_count:
        return

    milestone.reminder_count = due_count
    milestone.save(update_fields=["reminder_count"])
    notify_about_milestone(
        milestone,
        notification_types.AUTO_RELEASE_REMINDER,
        [milestone.contract.employer_id],
        release_date=get_business_date(release_at),
    )


@transaction.atomic
def send_overdue_notice(milestone_id: UUID) -> None:
    milestone = lock_milestone(milestone_id)
    if not milestone.is_overdue or milestone.is_overdue_notified:
        return
    milestone.is_overdue_notified = True
    milestone.save(update_fields=["is_overdue_notified"])
    contract = milestone.contract
    notify_about_milestone(milestone, notification_types.MILESTONE_OVERDUE, contract.party_ids)
    publish_contract_change(contract)
