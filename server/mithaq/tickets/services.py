"""No guard checks the user's standing: a suspended user appeals through a ticket."""

from collections.abc import Sequence
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.audit.models import CaseQueue
from mithaq.audit.selectors import get_claimed_case, get_decided_case
from mithaq.audit.services import (
    access_case,
    cancel_case,
    decide_case,
    open_case,
    recuse_participants,
)
from mithaq.core.business_time import get_business_date, get_day_start
from mithaq.files.attachments import get_owned_files
from mithaq.files.models import StoredFile
from mithaq.files.services import delete_files
from mithaq.notifications.events import publish_change
from mithaq.notifications.services import notify_user
from mithaq.tickets.errors import DailyTicketLimitError, TicketChangedError, TicketMessageLimitError
from mithaq.tickets.models import Ticket, TicketOutcome, TicketStatus
from mithaq.tickets.notification_types import TICKET_ANSWERED, TICKET_CLOSED
from mithaq.tickets.selectors import accepts_reply, select_ticket_threads


@transaction.atomic
def open_ticket(
    *,
    user_id: UUID,
    subject: str,
    body: str,
    file_ids: Sequence[UUID] = (),
    appealed_item_id: UUID | None = None,
) -> Ticket:
    user = lock_user(user_id)
    todays_tickets = user.tickets.filter(created_at__gte=get_day_start(get_business_date()))
    if todays_tickets.count() >= settings.MAX_TICKETS_PER_DAY:
        raise DailyTicketLimitError(limit=settings.MAX_TICKETS_PER_DAY)
    ticket = Ticket(user=user, subject=subject)
    if appealed_item_id:
        ticket.appealed_case = get_decided_case(
            queue=CaseQueue.REPORT, subject_id=appealed_item_id, requester_id=user_id
        )
    ticket.save()
    _add_message(ticket, seq=1, author_id=user_id, body=body, file_ids=file_ids)
    _queue_ticket(ticket)
    _publish_ticket_change(ticket)
    return ticket


@transaction.atomic
def reply_to_ticket(*, ticket_id: UUID, body: str, file_ids: Sequence[UUID] = ()) -> Ticket:
    """Add a message by the ticket's user, which puts the ticket in the agents' queue."""
    ticket = _lock_ticket(ticket_id)
    message_count = ticket.messages.count()
    if not accepts_reply(message_count):
        raise TicketMessageLimitError(limit=settings.MAX_MESSAGES_PER_TICKET)
    _add_message(
        ticket, seq=message_count + 1, author_id=ticket.user_id, body=body, file_ids=file_ids
    )
    _set_status(ticket, TicketStatus.OPEN)
    _queue_ticket(ticket)
    return ticket


@transaction.atomic
def close_ticket(*, ticket_id: UUID) -> Ticket:
    ticket = _lock_ticket(ticket_id)
    cancel_case(queue=CaseQueue.TICKET, subject_id=ticket.id)
    _set_status(ticket, TicketStatus.CLOSED)
    return ticket


def access_ticket_thread(*, agent: User, case_id: UUID) -> Ticket:
    case = access_case(agent=agent, case_id=case_id, queue=CaseQueue.TICKET)
    return select_ticket_threads().get(id=case.subject_id)


@transaction.atomic
def answer_ticket(
    *,
    agent: User,
    case_id: UUID,
    outcome: TicketOutcome,
    message_count: int,
    body: str = "",
    file_ids: Sequence[UUID] = (),
) -> None:
    """`message_count` is how many messages the agent has read: none leaves the queue unread."""
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.TICKET)
    ticket = _lock_ticket(case.subject_id)
    decide_case(agent=agent, case=case, outcome=outcome)
    if ticket.messages.count() != message_count:
        raise TicketChangedError
    if body:
        _add_message(
            ticket, seq=message_count + 1, author_id=agent.id, body=body, file_ids=file_ids
        )
    _set_status(ticket, TicketStatus(outcome))
    notify_user(
        user_id=ticket.user_id,
        notification_type=TICKET_ANSWERED if body else TICKET_CLOSED,
        payload={"ticket_id": ticket.id, "subject": ticket.subject},
    )


@transaction.atomic
def erase_ticket_data(*, user_id: UUID) -> None:
    """Delete an account's tickets with the files that agents sent, and leave the queue."""
    tickets = Ticket.objects.filter(user_id=user_id)
    for ticket in tickets.select_for_update():
        cancel_case(queue=CaseQueue.TICKET, subject_id=ticket.id)
    # The user's own uploads may be linked elsewhere too; the account's deletion handles those.
    agent_files = StoredFile.objects.filter(ticket_messages__ticket__user_id=user_id)
    delete_files(files=agent_files.exclude(owner_id=user_id))
    tickets.delete()


def _lock_ticket(ticket_id: UUID) -> Ticket:
    return Ticket.objects.select_for_update(no_key=True).get(id=ticket_id)


def _queue_ticket(ticket: Ticket) -> None:
    case = open_case(queue=CaseQueue.TICKET, subject_id=ticket.id, requester_id=ticket.user_id)
    if ticket.appealed_case:
        recuse_participants(case=case, appealed_case=ticket.appealed_case)


def _add_message(
    ticket: Ticket, *, seq: int, author_id: UUID, body: str, file_ids: Sequence[UUID]
) -> None:
    message = ticket.messages.create(seq=seq, is_from_agent=author_id != ticket.user_id, body=body)
    message.files.add(*get_owned_files(owner_id=author_id, file_ids=file_ids))


def _set_status(ticket: Ticket, status: TicketStatus) -> None:
    ticket.status = status
    ticket.updated_at = timezone.now()
    ticket.save(update_fields=["status", "updated_at"])
    _publish_ticket_change(ticket)


def _publish_ticket_change(ticket: Ticket) -> None:
    publish_change(user_ids=[ticket.user_id], resources=["tickets"])
