from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.escrow.models import Payment
from mithaq.files.models import StoredFile
from mithaq.tickets.models import Ticket, TicketAction, TicketStatus
from mithaq.wallet.models import Withdrawal

RECENT_TRANSACTION_COUNT = 5


def list_tickets(user: User) -> QuerySet[Ticket]:
    return user.tickets.order_by("-updated_at", "-id")


def list_recently_answered_tickets(user: User) -> QuerySet[Ticket]:
    earliest_answer_time = timezone.now() - settings.TICKET_ANSWER_DISPLAY_PERIOD
    return list_tickets(user).filter(
        status=TicketStatus.ANSWERED, updated_at__gt=earliest_answer_time
    )


def get_own_ticket(*, user: User, ticket_id: UUID) -> Ticket:
    return get_object_or_404(Ticket, user=user, id=ticket_id)


def select_ticket_threads() -> QuerySet[Ticket]:
    """Load what TicketThreadSerializer reads."""
    return Ticket.objects.prefetch_related("messages__files")


def get_own_ticket_thread(*, user: User, ticket_id: UUID) -> Ticket:
    return get_object_or_404(select_ticket_threads(), user=user, id=ticket_id)


def get_ticket_file(*, ticket_id: UUID, file_id: UUID) -> StoredFile:
    files = StoredFile.objects.filter(ticket_messages__ticket_id=ticket_id).distinct()
    return get_object_or_404(files, id=file_id)


def list_recent_withdrawals(user_id: UUID) -> QuerySet[Withdrawal]:
    withdrawals = Withdrawal.objects.filter(user_id=user_id)
    return withdrawals.order_by("-created_at")[:RECENT_TRANSACTION_COUNT]


def list_recent_payments(user_id: UUID) -> QuerySet[Payment]:
    payments = Payment.objects.filter(contract__employer_id=user_id)
    return payments.order_by("-created_at")[:RECENT_TRANSACTION_COUNT]


def accepts_reply(message_count: int) -> bool:
    return message_count < settings.MAX_MESSAGES_PER_TICKET


def get_allowed_actions(ticket: Ticket) -> list[TicketAction]:
    actions = []
    if accepts_reply(ticket.messages.count()):
        actions.append(TicketAction.REPLY)
    if ticket.status != TicketStatus.CLOSED:
        actions.append(TicketAction.CLOSE)
    return actions
