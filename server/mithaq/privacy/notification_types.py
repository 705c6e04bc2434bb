from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

DELETION_REQUESTED = register_notification_type(
    code="deletion_requested",
    title=_("We received a request to delete your account"),
    body=_(
        "We will delete it on {due_date}, or later if a contract or money is still open. "
        "Until then you can cancel the request in the app."
    ),
    link="/settings/delete-account",
    is_security_alert=True,
)
