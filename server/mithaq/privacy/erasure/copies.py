"""Erases the copies of a user's name and texts that other people's rows hold."""

from django.db.models import Q, QuerySet

from mithaq.accounts.models import User
from mithaq.chat.models import Message
from mithaq.core.erased_texts import ERASED_TEXT
from mithaq.ledger.services import erase_labels
from mithaq.notifications.models import Notification
from mithaq.privacy.blockers import select_party_contracts


def delete_notifications_about(user: User) -> None:
    """A payload that quotes a user also holds the id of the object that it links to."""
    ids_by_payload_key: dict[str, QuerySet] = {
        "job_id": user.jobs.values_list("id", flat=True),
        "proposal_id": user.proposals.values_list("id", flat=True),
        "chat_id": user.chat_memberships.values_list("chat_id", flat=True),
        "contract_id": select_party_contracts(user).values_list("id", flat=True),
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


def erase_wallet_labels(user: User) -> None:
    erase_labels(contract_ids=select_party_contracts(user).values_list("id", flat=True))
