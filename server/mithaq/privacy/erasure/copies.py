"""Erases the copies of a user's name and texts that other people's rows hold."""

from django.db.models import F, Q, QuerySet

from mithaq.accounts.models import User
from mithaq.chat.models import Message
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.disputes.models import DisputeMessage
from mithaq.ledger.services import erase_labels
from mithaq.moderation.models import Report, ReportedItem, ReportedKind
from mithaq.notifications.models import Notification
from mithaq.privacy.ownership import select_party_contracts


def select_reported_items_quoting(user: User) -> QuerySet[ReportedItem]:
    """The report of a message or a review is titled with its job, whoever wrote the item."""
    messages = Message.objects.filter(chat__proposal__job__employer=user)
    return ReportedItem.objects.filter(
        Q(owner=user)
        | Q(object_id__in=messages.values("id"))
        | Q(object_id__in=user.received_reviews.values("id"))
    )


def erase_report_snapshots(user: User) -> None:
    reports = Report.objects.filter(item__in=select_reported_items_quoting(user))
    reports.update(title=ERASED_TEXT)
    reports.filter(item__kind=ReportedKind.REVIEW).update(text=ERASED_TEXT)


def delete_notifications_about(user: User) -> None:
    """A payload that quotes a user also holds the id of the object that it links to."""
    ids_by_payload_key: dict[str, QuerySet] = {
        "job_id": user.jobs.values_list("id", flat=True),
        "proposal_id": user.proposals.values_list("id", flat=True),
        "chat_id": user.chat_memberships.values_list("chat_id", flat=True),
        "contract_id": select_party_contracts(user).values_list("id", flat=True),
        "item_id": select_reported_items_quoting(user).values_list("id", flat=True),
    }
    conditions = (
        (f"payload__{key}__in", [str(object_id) for object_id in ids])
        for key, ids in ids_by_payload_key.items()
    )
    Notification.objects.filter(Q(*conditions, _connector=Q.OR)).delete()


def erase_chat_event_titles(user: User) -> None:
    for message in Message.objects.filter(chat__members__user=user, sender=None):
        if message.event and message.event["title"]:
            message.event["title"] = ERASED_TEXT
            message.save(update_fields=["event"])


def erase_agent_dispute_messages(user: User) -> None:
    messages = DisputeMessage.objects.filter(dispute__contract__in=select_party_contracts(user))
    is_by_party = Q(author=F("dispute__opened_by")) | Q(author=F("dispute__respondent"))
    messages.exclude(is_by_party).update(text=ERASED_TEXT)


def erase_wallet_labels(user: User) -> None:
    erase_labels(contract_ids=select_party_contracts(user).values_list("id", flat=True))
