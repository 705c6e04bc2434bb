from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

SANCTION_LINK = "/decisions/{sanction_id}"

REPORT_UPHELD = register_notification_type(
    code="report_upheld",
    title=_("We acted on your report"),
    body=_("We removed the content that you reported: {title}. Thank you for telling us."),
    link="/notifications",
)

REPORT_DISMISSED = register_notification_type(
    code="report_dismissed",
    title=_("We reviewed your report"),
    body=_("We found no violation in what you reported: {title}. You can still block the user."),
    link="/notifications",
)

CONTENT_TAKEN_DOWN = register_notification_type(
    code="content_taken_down",
    title=_("We removed content of yours"),
    body=_("Reason: {reason}\nYou can read the decision and appeal it."),
    link=SANCTION_LINK,
)

ACCOUNT_SUSPENDED = register_notification_type(
    code="account_suspended",
    title=_("Your account is suspended"),
    body=_("Reason: {reason}\nYou can finish your contracts, withdraw your money and appeal."),
    link=SANCTION_LINK,
    is_security_alert=True,
)

CONTENT_RESTORED = register_notification_type(
    code="content_restored",
    title=_("We restored your content"),
    body=_("We reviewed the decision and reversed the removal."),
    link=SANCTION_LINK,
)

SUSPENSION_LIFTED = register_notification_type(
    code="suspension_lifted",
    title=_("Your suspension is lifted"),
    body=_("You can post jobs, send proposals and hire again."),
    link=SANCTION_LINK,
)
