from rest_framework import status

from mithaq.core.errors import ConflictError, DomainError


class DailyTicketLimitError(DomainError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "daily_ticket_limit"
    message = "A user can open at most {limit} tickets a day."


class TicketMessageLimitError(ConflictError):
    code = "ticket_message_limit"
    message = "A ticket with {limit} messages takes no more replies from its user."


class TicketChangedError(ConflictError):
    code = "ticket_changed"
    message = "The ticket has more messages than message_count."
