from decimal import Decimal
from uuid import UUID

from django.conf import settings
from django.db import IntegrityError, transaction
from django.db.models import F, Value
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.text import Truncator

from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import require_no_block
from mithaq.accounts.services.standing import require_good_standing
from mithaq.chat.errors import ChatClosedError, EmptyMessageError
from mithaq.chat.models import Chat, ChatMember, ContractEventKind, Message
from mithaq.chat.notification_types import UNREAD_MESSAGE
from mithaq.chat.selectors import CAN_SEND, get_reachable_peer_id
from mithaq.chat.serializers import serialize_message
from mithaq.core.errors import DomainError
from mithaq.files.attachments import get_owned_files
from mithaq.notifications.events import publish_change, publish_event
from mithaq.notifications.services import send_push_only
from mithaq.proposals.models import Proposal

ENDING_EVENT_KINDS = (ContractEventKind.COMPLETED, ContractEventKind.CANCELLED)
PREVIEW_LENGTH = 120

# Takes the lock of `lock_chat`. Built once, since resolving CAN_SEND costs more than its SQL.
LOCKED_SENDERS = (
    ChatMember.objects.filter(CAN_SEND)
    .select_related("chat")
    .select_for_update(of=["chat"], no_key=True)
    .only("peer_id", "chat__last_seq")
)
# Takes the lock of `lock_chat`, and reads what a contract event needs of the proposal and job.
LOCKED_EVENT_CHATS = (
    Chat.objects.select_related("proposal__job")
    .select_for_update(of=["self"], no_key=True)
    .only(
        "contract_id",
        "is_contract_running",
        "last_seq",
        "proposal__freelancer_id",
        "proposal__job__employer_id",
        "proposal__job__currency",
    )
)


def open_chat(*, user: User, proposal: Proposal) -> Chat:
    """Return the proposal's chat. Starting one needs good standing and no block."""
    if chat := Chat.objects.filter(proposal=proposal).first():
        return chat
    require_good_standing(user)
    require_no_block(proposal.job.employer_id, proposal.freelancer_id)
    return get_or_create_chat(proposal=proposal)


@transaction.atomic(savepoint=False)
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


def lock_chat(*, chat_id: UUID, user_id: UUID) -> Chat:
    """Lock a chat of this user. It is the last lock in the order: job, contract, wallet, chat."""
    chats = Chat.objects.select_for_update(of=["self"], no_key=True)
    return get_object_or_404(chats, id=chat_id, members__user_id=user_id)


def append_message(*, chat: Chat, message: Message, user_ids: list[UUID]) -> None:
    """Number, save and publish `message`. The caller holds the lock of `chat`."""
    chat.last_seq += 1
    chat.save(update_fields=["last_seq"])
    message.chat = chat
    message.seq = chat.last_seq
    message.save()
    chat.members.update(last_message=message, last_message_at=message.created_at)
    publish_event(user_ids=user_ids, event="message.new", data=serialize_message(message))


def send_message(
    *, sender_id: UUID, chat_id: UUID, client_id: UUID, text: str, file_id: UUID | None = None
) -> Message:
    """Store a message once per `client_id`. A repeated call returns the stored message."""
    message = Message(chat_id=chat_id, sender_id=sender_id, client_id=client_id, text=text)
    try:
        store_member_message(message=message, sender_id=sender_id, file_id=file_id)
    except (IntegrityError, DomainError):
        # A duplicate violates message_sent_once, or is refused if the chat has closed since.
        duplicates = Message.objects.filter(chat=chat_id, sender=sender_id, client_id=client_id)
        if duplicate := duplicates.first():
            return duplicate
        raise
    return message


@transaction.atomic
def store_member_message(*, message: Message, sender_id: UUID, file_id: UUID | None) -> None:
    sender = LOCKED_SENDERS.filter(chat_id=message.chat_id, user_id=sender_id).first()
    if sender is None:
        # Raises Http404 for a non-member.
        lock_chat(chat_id=message.chat_id, user_id=sender_id)
        raise ChatClosedError
    if not message.text and file_id is None:
        raise EmptyMessageError
    if file_id:
        message.file = get_owned_files(owner_id=sender_id, file_ids=[file_id])[0]

    append_message(chat=sender.chat, message=message, user_ids=[sender.peer_id, sender_id])
    push_due_at = message.created_at + settings.UNREAD_MESSAGE_PUSH_DELAY
    ChatMember.objects.filter(chat_id=message.chat_id, user_id=sender.peer_id).update(
        unread_count=F("unread_count") + 1, push_due_at=Coalesce("push_due_at", Value(push_due_at))
    )


@transaction.atomic
def replace_message_content(*, message_id: UUID, text: str, file_id: UUID | None) -> None:
    """With no `text` and no `file_id`, the message shows as removed."""
    message = Message.objects.get(id=message_id)
    message.text, message.file_id = text, file_id
    message.save(update_fields=["text", "file"])
    Chat.objects.filter(id=message.chat_id).update(revision=F("revision") + 1)
    user_ids = message.chat.members.values_list("user_id", flat=True)
    publish_change(user_ids=list(user_ids), resources=["chats"])


@transaction.atomic
def mark_messages_read(*, user_id: UUID, chat_id: UUID, seq: int) -> None:
    """Move the user's read mark forward to `seq`, at most to the chat's last message."""
    chat = lock_chat(chat_id=chat_id, user_id=user_id)
    member = chat.members.get(user_id=user_id)
    read_seq = min(seq, chat.last_seq)
    if read_seq <= member.read_seq:
        return
    member.read_seq = read_seq
    member.unread_count = chat.messages.filter(seq__gt=read_seq, sender=member.peer_id).count()
    if member.unread_count == 0:
        member.push_due_at = None
    member.save(update_fields=["read_seq", "unread_count", "push_due_at"])
    publish_event(
        user_ids=[member.peer_id, user_id],
        event="message.read",
        data={"chat_id": str(chat_id), "user_id": str(user_id), "seq": read_seq},
    )


def publish_typing(*, user_id: UUID, chat_id: UUID, event: str) -> None:
    peer_id = get_reachable_peer_id(user_id=user_id, chat_id=chat_id)
    if peer_id is not None:
        publish_event(user_ids=[peer_id], event=event, data={"chat_id": str(chat_id)})


def lock_proposal_chat(proposal_id: UUID) -> Chat:
    """Create the proposal's chat if the parties have not opened it."""
    chats = LOCKED_EVENT_CHATS.filter(proposal_id=proposal_id)
    if chat := chats.first():
        return chat
    get_or_create_chat(proposal=Proposal.objects.select_related("job").get(id=proposal_id))
    return chats.get()


@transaction.atomic(savepoint=False)
def post_contract_event(
    *,
    proposal_id: UUID,
    contract_id: UUID,
    kind: ContractEventKind,
    title: str = "",
    amount: Decimal | None = None,
) -> None:
    """Add an event to the proposal's chat. `title` names the milestone, if there is one."""
    chat = lock_proposal_chat(proposal_id)
    is_ending = kind in ENDING_EVENT_KINDS
    if chat.contract_id != contract_id or is_ending:
        chat.contract_id = contract_id
        chat.is_contract_running = not is_ending
        chat.save(update_fields=["contract_id", "is_contract_running"])

    proposal = chat.proposal
    event = {
        "kind": kind.value,
        "title": title,
        "amount": None if amount is None else f"{amount:.2f}",
        "currency": proposal.job.currency,
    }
    user_ids = [proposal.job.employer_id, proposal.freelancer_id]
    append_message(chat=chat, message=Message(event=event), user_ids=user_ids)
    publish_change(user_ids=user_ids, resources=["chats"])


@transaction.atomic
def notify_unread_message(member_id: UUID) -> None:
    """Notify the member of the peer's newest message, if the push is still due."""
    due_members = ChatMember.objects.filter(id=member_id, push_due_at__lte=timezone.now())
    member = due_members.select_for_update(of=["self"]).select_related("peer").first()
    if member is None:
        return
    due_members.update(push_due_at=None)
    # An open thread misses `message.new` if the sender's process exited right after its commit.
    publish_change(user_ids=[member.user_id], resources=["chats"])
    message = Message.objects.filter(chat=member.chat_id, sender=member.peer).latest("seq")
    preview = message.text or (message.file.name if message.file else "")
    send_push_only(
        user_id=member.user_id,
        notification_type=UNREAD_MESSAGE,
        payload={
            "chat_id": member.chat_id,
            "sender_name": member.peer.name,
            "preview": Truncator(preview).chars(PREVIEW_LENGTH),
        },
    )
