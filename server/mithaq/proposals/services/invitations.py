from uuid import UUID

from django.conf import settings
from django.db import transaction

from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import require_no_block
from mithaq.accounts.services.standing import require_good_standing
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.core.errors import ActionNotAllowedError
from mithaq.jobs.locks import lock_job
from mithaq.jobs.models import Job, JobStatus
from mithaq.notifications.events import publish_change
from mithaq.notifications.services import notify_user, notify_users
from mithaq.profiles.job_counts import lock_employer_profile
from mithaq.proposals import notification_types
from mithaq.proposals.errors import (
    DuplicateInvitationError,
    InvitationLimitError,
    InviteeAlreadyProposedError,
    InviteeUnavailableError,
    JobNotAcceptingProposalsError,
    SelfInvitationError,
)
from mithaq.proposals.models import Invitation, InvitationStatus


@transaction.atomic
def invite_freelancer(*, job_id: UUID, freelancer: User, message: str = "") -> None:
    job = lock_job(job_id)
    # The daily limit spans jobs, so the job's lock alone does not cover it.
    lock_employer_profile(job.employer_id)
    check_can_invite(job=job, freelancer=freelancer)
    is_open = job.status == JobStatus.OPEN
    status = InvitationStatus.PENDING if is_open else InvitationStatus.QUEUED
    job.invitations.create(freelancer=freelancer, message=message, status=status)
    if is_open:
        notify_invitees(job, [freelancer.id])


@transaction.atomic
def send_queued_invitations(job_id: UUID) -> None:
    job = lock_job(job_id)
    if job.status != JobStatus.OPEN:
        return
    queued = job.invitations.filter(status=InvitationStatus.QUEUED)
    freelancer_ids = list(queued.values_list("freelancer_id", flat=True))
    queued.update(status=InvitationStatus.PENDING)
    notify_invitees(job, freelancer_ids)


def notify_invitees(job: Job, freelancer_ids: list[UUID]) -> None:
    notify_users(
        user_ids=freelancer_ids,
        notification_type=notification_types.INVITATION_RECEIVED,
        payload={"job_id": job.id, "job_title": job.title, "employer_name": job.employer.name},
    )
    publish_change(user_ids=[job.employer_id, *freelancer_ids], resources=["invitations"])


@transaction.atomic
def decline_invitation(*, invitation: Invitation) -> None:
    job = lock_job(invitation.job_id)
    invitation.refresh_from_db(fields=["status"])
    if invitation.status != InvitationStatus.PENDING:
        raise ActionNotAllowedError(action="decline", status=invitation.status)
    invitation.status = InvitationStatus.DECLINED
    invitation.save(update_fields=["status"])
    freelancer = invitation.freelancer
    notify_user(
        user_id=job.employer_id,
        notification_type=notification_types.INVITATION_DECLINED,
        payload={"job_id": job.id, "job_title": job.title, "freelancer_name": freelancer.name},
    )
    publish_change(user_ids=[job.employer_id, freelancer.id], resources=["invitations"])


def check_can_invite(*, job: Job, freelancer: User) -> None:
    if job.employer_id == freelancer.id:
        raise SelfInvitationError
    if job.status not in (JobStatus.DRAFT, JobStatus.OPEN):
        raise JobNotAcceptingProposalsError(status=job.status)
    require_good_standing(job.employer)
    require_no_block(job.employer_id, freelancer.id)
    if freelancer.suspended_at or freelancer.deletion_requested_at:
        raise InviteeUnavailableError
    if job.proposals.filter(freelancer=freelancer).exists():
        raise InviteeAlreadyProposedError
    if job.invitations.filter(freelancer=freelancer).exists():
        raise DuplicateInvitationError
    sent_today = Invitation.objects.filter(
        job__employer_id=job.employer_id, created_at__gte=get_day_start(get_business_date())
    )
    if sent_today.count() >= settings.MAX_INVITATIONS_PER_DAY:
        raise InvitationLimitError(limit=settings.MAX_INVITATIONS_PER_DAY)
