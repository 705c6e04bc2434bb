from django.utils.translation import gettext_lazy as _

from mithaq.contracts.notification_types import CONTRACT_LINK
from mithaq.notifications.registry import register_notification_type

REVIEW_PUBLISHED = register_notification_type(
    code="review_published",
    title=_("You have a new review"),
    body=_("The review of your work together on “{job_title}” is now on your profile."),
    link=CONTRACT_LINK,
)
REVIEW_REMINDER = register_notification_type(
    code="review_reminder",
    title=_("The time to rate is ending"),
    body=_("You can rate your experience of “{job_title}” until {closing_date}."),
    link=f"{CONTRACT_LINK}/rate",
)
