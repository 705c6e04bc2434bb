from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

PAYOUT_METHOD_ADDED = register_notification_type(
    code="payout_method_added",
    title=_("A payout method was added"),
    body=_(
        "An account ending in {last_digits} was added for your withdrawals. "
        "If this was not you, remove it and change your password now."
    ),
    link="/wallet/payout-methods",
    is_security_alert=True,
)

PAYOUT_METHOD_VERIFIED = register_notification_type(
    code="payout_method_verified",
    title=_("Your payout method is approved"),
    body=_("You can now withdraw to the account ending in {last_digits}."),
    link="/wallet/payout-methods",
)

PAYOUT_METHOD_REJECTED = register_notification_type(
    code="payout_method_rejected",
    title=_("Your payout method was not approved"),
    body=_("We could not approve the account ending in {last_digits}. Reason: {reason}"),
    link="/wallet/payout-methods",
)

WITHDRAWAL_REQUESTED = register_notification_type(
    code="withdrawal_requested",
    title=_("We received your withdrawal request"),
    body=_("{amount} is on its way to the account ending in {last_digits}."),
    link="/wallet/withdrawals/{withdrawal_id}",
    is_security_alert=True,
)

WITHDRAWAL_PAID = register_notification_type(
    code="withdrawal_paid",
    title=_("Your withdrawal was transferred"),
    body=_("We transferred {amount} to the account ending in {last_digits}."),
    link="/wallet/withdrawals/{withdrawal_id}",
)

WITHDRAWAL_FAILED = register_notification_type(
    code="withdrawal_failed",
    title=_("Your withdrawal failed"),
    body=_("The transfer did not go through, so {amount} is back in your available balance."),
    link="/wallet/withdrawals/{withdrawal_id}",
)
