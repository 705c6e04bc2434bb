from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

IDENTITY_VERIFIED = register_notification_type(
    code="identity_verified",
    title=_("Your identity is verified"),
    body=_("The verified badge now shows on your profile. We have erased your document's images."),
    link="/settings/verification",
)

IDENTITY_REJECTED = register_notification_type(
    code="identity_rejected",
    title=_("We could not verify your identity"),
    body=_("Reason: {reason}\nYou can send your document again."),
    link="/settings/verification",
)
