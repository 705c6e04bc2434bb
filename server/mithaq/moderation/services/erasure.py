from uuid import UUID

from django.db import transaction

from mithaq.accounts.locks import lock_user
from mithaq.audit.models import CaseQueue
from mithaq.audit.services import cancel_case
from mithaq.moderation.models import Report, ReportedItem


@transaction.atomic
def erase_moderation_data(*, user_id: UUID) -> None:
    """Delete the copies of a deleted account's content. Its own reports stay, without notes."""
    lock_user(user_id)
    items = ReportedItem.objects.filter(owner_id=user_id)
    for item in items.filter(outcome=""):
        cancel_case(queue=CaseQueue.REPORT, subject_id=item.id)
    items.delete()
    Report.objects.filter(reporter_id=user_id).update(note="")
