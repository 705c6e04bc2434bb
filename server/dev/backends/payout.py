from datetime import timedelta

from django.utils import timezone

from mithaq.wallet.models import PayoutFailureReason
from mithaq.wallet.provider import PayoutFailed, PayoutOrder, PayoutOutcome, PayoutPaid

TRANSFER_DURATION = timedelta(minutes=1)
DELAYED_TRANSFER_DURATION = timedelta(days=1)
FAILING_SUFFIX = "0000"
DELAYED_SUFFIX = "9999"


class FakePayoutProvider:
    """The outcome follows from the account's last digits and the clock, so no state is kept."""

    def send_payout(self, order: PayoutOrder) -> PayoutOutcome | None:
        is_delayed = order.number.endswith(DELAYED_SUFFIX)
        duration = DELAYED_TRANSFER_DURATION if is_delayed else TRANSFER_DURATION
        if timezone.now() < order.requested_at + duration:
            return None
        if order.number.endswith(FAILING_SUFFIX):
            return PayoutFailed(PayoutFailureReason.ACCOUNT_UNAVAILABLE)
        return PayoutPaid(f"TRF-{order.withdrawal_id.hex[:10].upper()}")
