from django.utils.translation import gettext_lazy as _

from mithaq.contracts.notification_types import CONTRACT_LINK
from mithaq.notifications.registry import register_notification_type

HIRE_LINK = "/jobs/{job_id}/proposals"

CONTRACT_STARTED = register_notification_type(
    code="contract_started",
    title=_("You are hired"),
    body=_("{employer_name} hired you for “{job_title}”. {amount} is in escrow, so you can start."),
    link=CONTRACT_LINK,
)
MILESTONE_FUNDED = register_notification_type(
    code="milestone_funded",
    title=_("A milestone is funded"),
    body=_("{amount} is in escrow for “{milestone_title}”. You can start on it."),
    link=CONTRACT_LINK,
)
ESCROW_TOPPED_UP = register_notification_type(
    code="escrow_topped_up",
    title=_("Your hours are funded"),
    body=_("{employer_name} added {amount} to the escrow of “{job_title}”."),
    link=CONTRACT_LINK,
)
PAYMENT_SUCCEEDED = register_notification_type(
    code="payment_succeeded",
    title=_("Payment received"),
    body=_("You paid {total_amount} for “{job_title}”. {amount} of it is held in escrow."),
    link=CONTRACT_LINK,
)
PAYMENT_FAILED = register_notification_type(
    code="payment_failed",
    title=_("Your payment did not go through"),
    body=_("The payment of {total_amount} for “{job_title}” did not go through. Try again."),
    link=CONTRACT_LINK,
)
HIRE_PAYMENT_FAILED = register_notification_type(
    code="hire_payment_failed", title=PAYMENT_FAILED.title, body=PAYMENT_FAILED.body, link=HIRE_LINK
)
LATE_PAYMENT_REFUNDED = register_notification_type(
    code="late_payment_refunded",
    title=_("We are returning your payment"),
    body=_(
        "Your bank approved {total_amount} for “{job_title}” after the payment was no longer "
        "needed. We are returning all of it, including the fee."
    ),
    link=CONTRACT_LINK,
)
REFUND_SENT_TO_CARD = register_notification_type(
    code="refund_sent_to_card",
    title=_("Your refund is on its way"),
    body=_(
        "We returned {amount} from “{job_title}” to your card. Banks take a few days to show it."
    ),
    link=CONTRACT_LINK,
)
REFUND_SENT_TO_WALLET = register_notification_type(
    code="refund_sent_to_wallet",
    title=_("Your refund is in your wallet"),
    body=_("Your bank refused the refund from “{job_title}”, so {amount} is in your wallet."),
    link="/wallet",
)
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
