from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

TICKET_LINK = "/tickets/{ticket_id}"

TICKET_ANSWERED = register_notification_type(
    code="ticket_answered",
    title=_("Support has replied"),
    body=_("There is a new reply to your ticket “{subject}”."),
    link=TICKET_LINK,
)
TICKET_CLOSED = register_notification_type(
    code="ticket_closed",
    title=_("Your ticket was closed"),
    body=_("Support closed “{subject}”. If you still need help, reply to reopen it."),
    link=TICKET_LINK,
)
