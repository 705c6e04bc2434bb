from decimal import Decimal
from uuid import UUID

from django.db import transaction

from mithaq.chat.models import Chat, ChatMember, ContractEventKind, Message
from mithaq.chat.serializers import MessageSerializer
from mithaq.notifications.events import publish_change, publish_event
from mithaq.proposals.models import Proposal

ENDING_EVENT_KINDS = (ContractEventKind.COMPLETED, ContractEventKind.CANCELLED)


@transaction.atomic
def get_or_create_chat(*, proposal: Proposal) -> Chat:
    chat, is_created = Chat.objects.get_or_create(proposal=proposal)
    if is_created:
        employer_id, freelancer_id = proposal.job.employer_id, proposal.freelancer_id
        ChatMember.objects.bulk_create(
            [
                ChatMember(chat=chat, user_id=employer_id, peer_id=freelancer_id),
                ChatMember(chat=chat, user_id=freelancer_id, peer_id=employer_id),
            ]
        )
    return chat


@transaction.atomic
def post_contract_event(
    *,
    proposal_id: UUID,
    contract_id: UUID,
    kind: ContractEventKind,
    title: str = "",
    amount: Decimal | None = None,
) -> None:
    """Add an event to the proposal's chat. `title` names the milestone, if there is one."""
    proposal = Proposal.objects.select_related("job").get(id=proposal_id)
    chat = Chat.objects.select_for_update().get(id=get_or_create_chat(proposal=proposal).id)
    if chat.contract_id != contract_id:
        chat.contract_id = contract_id
        chat.is_contract_running = True
    if kind in ENDING_EVENT_KINDS:
        chat.is_contract_running = False
    chat.last_seq += 1
    chat.save()

    event = {
        "kind": kind.value,
        "title": title,
        "amount": None if amount is None else f"{amount:.2f}",
        "currency": proposal.job.currency,
    }
    message = Message.objects.create(chat=chat, seq=chat.last_seq, event=event)
    chat.members.update(last_message=message, last_message_at=message.created_at)
    user_ids = [proposal.job.employer_id, proposal.freelancer_id]
    publish_event(user_ids=user_ids, event="message.new", data=MessageSerializer(message).data)
    publish_change(user_ids=user_ids, resources=["chats"])
