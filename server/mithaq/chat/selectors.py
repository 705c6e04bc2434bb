from uuid import UUID

from django.db.models import Case, Exists, F, OuterRef, Q, QuerySet, Subquery, Sum, Value, When
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import Block, Role, User
from mithaq.accounts.summaries import get_user_summary_columns
from mithaq.chat.models import ChatMember, Message
from mithaq.core.models import get_column_names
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
# These querysets are built once, since resolving CAN_SEND costs more than its SQL.
REACHABLE_PEER_IDS = ChatMember.objects.filter(CAN_SEND).values_list("peer_id", flat=True)
PEER_READ_SEQ = ChatMember.objects.filter(chat=OuterRef("chat"), user=OuterRef("peer")).values(
    "read_seq"
)
ESCROW_BALANCE = EscrowAccount.objects.filter(contract_id=OuterRef("chat__contract_id")).values(
    "balance"
)
# One user's side of each chat, with everything that ChatSerializer reads.
MEMBERSHIPS = (
    ChatMember.objects.select_related("peer", "last_message__file")
    .only(*get_column_names(ChatMember), *get_user_summary_columns("peer"))
    .annotate(
        proposal_id=F("chat__proposal_id"),
        contract_id=F("chat__contract_id"),
        revision=F("chat__revision"),
        job_id=F("chat__proposal__job_id"),
        job_title=F("chat__proposal__job__title"),
        currency=F("chat__proposal__job__currency"),
        peer_role=Case(
            When(peer=F("chat__proposal__freelancer"), then=Value(Role.FREELANCER)),
            default=Value(Role.EMPLOYER),
        ),
        can_send=CAN_SEND,
        peer_read_seq=Subquery(PEER_READ_SEQ),
        escrow_amount=Subquery(ESCROW_BALANCE),
    )
)


def list_chats(*, user: User) -> QuerySet[ChatMember]:
    """Chats that hold a message, newest first."""
    memberships = MEMBERSHIPS.filter(user=user, last_message_at__isnull=False)
    return memberships.order_by("-last_message_at", "-id")


def get_chat(*, user: User, chat_id: UUID) -> ChatMember:
    return get_object_or_404(MEMBERSHIPS, user=user, chat_id=chat_id)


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
