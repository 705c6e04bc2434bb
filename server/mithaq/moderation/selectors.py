from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.accounts.selectors import list_blocks
from mithaq.audit.models import Case, CaseQueue
from mithaq.audit.selectors import list_visible_cases
from mithaq.chat.models import ChatMember
from mithaq.files.models import StoredFile
from mithaq.moderation.models import ReportedItem, Sanction, SanctionReversal
from mithaq.tickets.models import Ticket


def list_sanctions(*, user_id: UUID) -> QuerySet[Sanction]:
    appeals = Ticket.objects.filter(user_id=user_id, appealed_case__subject_id=OuterRef("item_id"))
    sanctions = (
        Sanction.objects.filter(item__owner_id=user_id)
        .annotate(appeal_ticket_id=Subquery(appeals.order_by("-created_at").values("id")[:1]))
        .order_by("-created_at", "-id")
    )
    return sanctions.select_related("item").prefetch_related("item__reports")


def list_appealable_sanctions(*, agent: User, case: Case) -> QuerySet[Sanction]:
    """The sanctions against the user of a ticket's `case`, unless `agent` was a party to them."""
    item_ids = list_visible_cases(agent).filter(queue=CaseQueue.REPORT).values("subject_id")
    return list_sanctions(user_id=case.requester_id).filter(item_id__in=item_ids)


def get_allowed_reversals(sanction: Sanction) -> list[SanctionReversal]:
    reversals = []
    if sanction.includes_suspension and sanction.suspension_lifted_at is None:
        reversals.append(SanctionReversal.LIFT_SUSPENSION)
    if sanction.content_restored_at is None:
        reversals.append(SanctionReversal.RESTORE_CONTENT)
    return reversals


def get_reported_item(case: Case) -> ReportedItem:
    """The subject of a report's `case`, or the item whose decision a ticket's `case` appeals."""
    if case.queue == CaseQueue.REPORT:
        return get_object_or_404(ReportedItem, id=case.subject_id)
    item_ids = Ticket.objects.filter(id=case.subject_id).values("appealed_case__subject_id")
    return get_object_or_404(ReportedItem, id__in=item_ids)


def get_reported_file(*, item: ReportedItem, file_id: UUID) -> StoredFile:
    files = StoredFile.objects.filter(reports__item=item)
    return get_object_or_404(files.distinct(), id=file_id)


def get_block_state(*, user: User, other_user_id: UUID) -> dict[str, bool]:
    """Only the caller's own block counts: nobody is told that they are blocked."""
    chats = ChatMember.objects.filter(user=user, peer_id=other_user_id)
    return {
        "is_blocked": list_blocks(blocker=user).filter(blocked_id=other_user_id).exists(),
        "has_running_contract": chats.filter(chat__is_contract_running=True).exists(),
    }
