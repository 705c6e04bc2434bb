from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.accounts.services.standing import suspend_user, unsuspend_user
from mithaq.accounts.services.users import update_user
from mithaq.audit.models import AuditAction, CaseQueue
from mithaq.audit.selectors import get_claimed_case
from mithaq.audit.services import record_case_action
from mithaq.chat.models import ChatMember
from mithaq.core.errors import ActionNotAllowedError
from mithaq.moderation.content import CONTENT_HANDLERS
from mithaq.moderation.models import ReportedItem, ReportOutcome, Sanction, SanctionReversal
from mithaq.moderation.notification_types import (
    ACCOUNT_SUSPENDED,
    CONTENT_RESTORED,
    CONTENT_TAKEN_DOWN,
    SUSPENSION_LIFTED,
)
from mithaq.moderation.selectors import (
    get_allowed_reversals,
    list_appealable_sanctions,
    list_sanctions,
)
from mithaq.notifications.events import publish_change
from mithaq.notifications.registry import NotificationType
from mithaq.notifications.services import notify_user

OWNER_RESOURCES = ["me", "sanctions", "freelancers", "employers", "jobs", "chats", "dashboard"]


def impose_sanction(*, item: ReportedItem, reason: str) -> None:
    """The caller holds the lock of the item's owner."""
    backup = CONTENT_HANDLERS[item.kind].take_down(item.object_id)
    sanction = Sanction.objects.create(item=item, reason=reason, backup=backup.data)
    sanction.backup_files.add(*backup.files)
    if sanction.includes_suspension:
        suspend_user(user=item.owner, reason=reason)
        _refresh_peer_chats(item.owner_id)
    _notify_owner(
        sanction, ACCOUNT_SUSPENDED if sanction.includes_suspension else CONTENT_TAKEN_DOWN
    )


def access_appealable_sanctions(*, agent: User, case_id: UUID) -> list[Sanction]:
    """A sanction can quote a private message, so reading any is audited."""
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.TICKET)
    sanctions = list(list_appealable_sanctions(agent=agent, case=case))
    if sanctions:
        record_case_action(case, agent, AuditAction.VIEWED)
    return sanctions


@transaction.atomic
def reverse_sanction(
    *, agent: User, case_id: UUID, sanction_id: UUID, action: SanctionReversal
) -> Sanction:
    """`case_id` is the case of the owner's appeal ticket, which stays open for the reply."""
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.TICKET)
    lock_user(case.requester_id)
    # The claim may have ended while this transaction waited for the lock.
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.TICKET)
    sanction = get_object_or_404(list_appealable_sanctions(agent=agent, case=case), id=sanction_id)
    if action not in get_allowed_reversals(sanction):
        raise ActionNotAllowedError(action=action, status=sanction.item.outcome)

    if action == SanctionReversal.RESTORE_CONTENT:
        _restore_content(sanction)
        record_case_action(case, agent, AuditAction.RESTORED, sanction_id=str(sanction.id))
    else:
        _lift_suspension(sanction)
        record_case_action(case, agent, AuditAction.UNSUSPENDED, sanction_id=str(sanction.id))
    return sanction


def _restore_content(sanction: Sanction) -> None:
    CONTENT_HANDLERS[sanction.item.kind].restore(sanction.item.object_id, sanction.backup)
    sanction.content_restored_at = timezone.now()
    sanction.backup = {}
    sanction.save(update_fields=["content_restored_at", "backup"])
    sanction.backup_files.clear()
    _notify_owner(sanction, CONTENT_RESTORED)


def _lift_suspension(sanction: Sanction) -> None:
    """The account stays suspended while another sanction suspends it."""
    sanction.suspension_lifted_at = timezone.now()
    sanction.save(update_fields=["suspension_lifted_at"])
    owner = sanction.item.owner
    suspensions = list_sanctions(user_id=owner.id).filter(item__outcome=ReportOutcome.SUSPENDED)
    if remaining := suspensions.filter(suspension_lifted_at=None).first():
        update_user(user=owner, suspension_reason=remaining.reason)
        publish_change(user_ids=[owner.id], resources=OWNER_RESOURCES)
        return
    unsuspend_user(user=owner)
    _refresh_peer_chats(owner.id)
    _notify_owner(sanction, SUSPENSION_LIFTED)


def _refresh_peer_chats(user_id: UUID) -> None:
    peer_ids = ChatMember.objects.filter(user_id=user_id).values_list("peer_id", flat=True)
    publish_change(user_ids=set(peer_ids), resources=["chats"])


def _notify_owner(sanction: Sanction, notification_type: NotificationType) -> None:
    owner_id = sanction.item.owner_id
    notify_user(
        user_id=owner_id,
        notification_type=notification_type,
        payload={"sanction_id": sanction.id, "reason": sanction.reason},
    )
    publish_change(user_ids=[owner_id], resources=OWNER_RESOURCES)
