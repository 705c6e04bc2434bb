from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

DISPUTE_LINK = "/disputes/{dispute_id}"

DISPUTE_OPENED = register_notification_type(
    code="dispute_opened",
    title=_("A dispute awaits your reply"),
    body=_("{amount} of “{job_title}” is frozen. Send your reply and evidence by {reply_date}."),
    link=DISPUTE_LINK,
)
DISPUTE_ESCALATED = register_notification_type(
    code="dispute_escalated",
    title=_("Your query became a dispute"),
    body=_("The queried week of “{job_title}” was not resolved, so support will rule on {amount}."),
    link=DISPUTE_LINK,
)
DISPUTE_REPLY_REMINDER = register_notification_type(
    code="dispute_reply_reminder",
    title=_("Your time to reply ends soon"),
    body=_(
        "Reply to the dispute in “{job_title}” by {reply_date}, or it may be decided without you."
    ),
    link=DISPUTE_LINK,
)
DISPUTE_STATEMENT_ADDED = register_notification_type(
    code="dispute_statement_added",
    title=_("A new statement in the dispute"),
    body=_("The other side added a statement to the dispute in “{job_title}”."),
    link=DISPUTE_LINK,
)
DISPUTE_AGENT_MESSAGE = register_notification_type(
    code="dispute_agent_message",
    title=_("Support wrote about the dispute"),
    body=_("A new message awaits you in the dispute in “{job_title}”."),
    link=DISPUTE_LINK,
)
DISPUTE_RESOLVED = register_notification_type(
    code="dispute_resolved",
    title=_("The dispute was decided"),
    body=_(
        "In “{job_title}”, the freelancer receives {net_amount} after commission and "
        "{refunded_amount} returns to the employer."
    ),
    link=DISPUTE_LINK,
)
