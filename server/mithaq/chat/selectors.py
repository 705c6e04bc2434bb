from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet, Subquery, Sum
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import Block, User
from mithaq.chat.models import ChatMember, Message
from mithaq.files.models import StoredFile
from mithaq.ledger.models import EscrowAccount

MEMBER_BLOCKS = Block.objects.filter(
    Q(blocker=OuterRef("user"), blocked=OuterRef("peer"))
    | Q(blocker=OuterRef("peer"), blocked=OuterRef("user"))
)
# On ChatMember: a block, a suspension or a deletion closes a chat, unless its contract is running.
CAN_SEND = Q(chat__is_contract_running=True) | Q(
    ~Exists(MEMBER_BLOCKS),
    user__suspended_at=None,
    peer__suspended_at=None,
    peer__deleted_at=None,
)
# Built once, since resolving CAN_SEND costs more than its SQL.
REACHABLE_PEER_IDS = ChatMember.objects.filter(CAN_SEND).values_list("peer_id", flat=True)


def get_memberships(*, user_id: UUID) -> QuerySet[ChatMember]:
    """The user's side of each chat, with everything that ChatSerializer reads."""
    peers = ChatMember.objects.filter(chat=OuterRef("chat"), user=OuterRef("peer"))
    escrows = EscrowAccount.objects.filter(contract_id=OuterRef("chat__contract_id"))
    return (
        ChatMember.objects.filter(user_id=user_id)
        .select_related("chat__proposal__job", "peer", "last_message__file")
        .defer("chat__proposal__cover_letter", "chat__proposal__job__description")
        .annotate(
            can_send=CAN_SEND,
            peer_read_seq=Subquery(peers.values("read_seq")),
            escrow_amount=Subquery(escrows.values("balance")),
        )
    )


def list_chats(*, user: User) -> QuerySet[ChatMember]:
    """Chats that hold a message, newest first."""
    memberships = get_memberships(user_id=user.id).filter(last_message_at__isnull=False)
    return memberships.order_by("-last_message_at", "-id")


def get_chat(*, user: User, chat_id: UUID) -> ChatMember:
    return get_object_or_404(get_memberships(user_id=user.id), chat_id=chat_id)


def get_reachable_peer_id(*, user_id: UUID, chat_id: UUID) -> UUID | None:
    """The other member's id, or None when the chat is closed or the user is not a member."""
    return REACHABLE_PEER_IDS.filter(user_id=user_id, chat_id=chat_id).first()


def list_messages(
    *, user: User, chat_id: UUID, after_seq: int = 0, before_seq: int | None = None
) -> QuerySet[Message]:
    """Messages strictly between the two sequence numbers, newest first."""
    get_object_or_404(ChatMember, user=user, chat_id=chat_id)
    messages = Message.objects.filter(chat_id=chat_id, seq__gt=after_seq)
    if before_seq is not None:
        messages = messages.filter(seq__lt=before_seq)
    return messages.select_related("file").order_by("-seq")


def get_chat_file(*, user: User, chat_id: UUID, file_id: UUID) -> StoredFile:
    files = StoredFile.objects.filter(messages__chat=chat_id, messages__chat__members__user=user)
    return get_object_or_404(files.distinct(), id=file_id)


def count_unread_messages(*, user: User) -> int:
    members = ChatMember.objects.filter(user=user, unread_count__gt=0)
    return int(members.aggregate(total=Sum("unread_count", default=0))["total"])
