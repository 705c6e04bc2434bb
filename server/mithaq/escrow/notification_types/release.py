from django.utils.translation import gettext_lazy as _

from mithaq.contracts.notification_types import CONTRACT_LINK
from mithaq.notifications.registry import register_notification_type

MILESTONE_RELEASED = register_notification_type(
    code="milestone_released",
    title=_("A milestone was paid to you"),
    body=_(
        "You earned {net_amount} for “{milestone_title}”. You can withdraw it from "
        "{available_date}."
    ),
    link=CONTRACT_LINK,
)
MILESTONE_AUTO_RELEASED = register_notification_type(
    code="milestone_auto_released",
    title=_("A milestone was paid automatically"),
    body=_(
        "The review period of “{milestone_title}” ended, so {amount} was paid to the freelancer."
    ),
    link=CONTRACT_LINK,
)
MILESTONE_CANCELLED = register_notification_type(
    code="milestone_cancelled",
    title=_("The freelancer cancelled a milestone"),
    body=_("“{milestone_title}” of “{job_title}” was cancelled, and {amount} returns to you."),
    link=CONTRACT_LINK,
)
