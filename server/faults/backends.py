"""The fake gateway and a payout provider, with random faults around each call."""

import os
import random
import signal
from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from dev.backends.gateway import FakePaymentGateway
from dev.fake_gateway.models import FakeCharge
from faults.journal import record_fault
from mithaq.escrow.cards import Card
from mithaq.escrow.gateway import GatewayResult, GatewayUnavailableError, RefundOutcome
from mithaq.notifications.push import PushSender
from mithaq.wallet.models import PayoutFailureReason
from mithaq.wallet.provider import PayoutFailed, PayoutOrder, PayoutOutcome, PayoutPaid

Result = TypeVar("Result")

TIMEOUT_RATE = 0.01
REPEAT_RATE = 0.02
LATE_RESULT_RATE = 0.01
KILL_RATE = 0.005
# The rarer calls need a higher rate to be interrupted several times in a run.
WORKER_KILL_RATE = 0.01
STATUS_KILL_RATE = 0.03
FAILED_PAYOUT_DIVISOR = 20


def should_inject(description: str, rate: float) -> bool:
    """Only the supervised processes have FAULT_PROCESS, so the final checks see no fault."""
    process_name = os.environ.get("FAULT_PROCESS")
    if process_name is None or random.random() >= rate:
        return False
    record_fault(description.format(process=process_name))
    return True


def call_with_faults(name: str, call: Callable[[], Result], kill_rate: float) -> Result:
    if should_inject("Timeout before the provider acts", TIMEOUT_RATE):
        raise GatewayUnavailableError(f"{name} timed out.")
    if should_inject("Call delivered twice", REPEAT_RATE):
        call()
    result = call()
    if should_inject(f"SIGKILL of {{process}} between {name} and its commit", kill_rate):
        os.kill(os.getpid(), signal.SIGKILL)
    if should_inject("Timeout after the provider acts", TIMEOUT_RATE):
        raise GatewayUnavailableError(f"{name} timed out.")
    return result


class FaultyPaymentGateway(FakePaymentGateway):
    def create_payment(self, **arguments: Any) -> str:
        call = partial(super().create_payment, **arguments)
        return call_with_faults("create_payment", call, KILL_RATE)

    def confirm_payment(self, *, reference: str, card: Card | None) -> GatewayResult:
        # The fake reads the status to build its reply, which must not inject a second fault.
        call = partial(FakePaymentGateway().confirm_payment, reference=reference, card=card)
        if should_inject("Late result, before or after the payment expires", LATE_RESULT_RATE):
            is_unconfirmed = FakeCharge.objects.filter(id=reference, status="").exists()
            call()
            if is_unconfirmed:
                delay: timedelta = settings.PAYMENT_EXPIRY * random.uniform(0, 2)
                FakeCharge.objects.filter(id=reference).update(visible_at=timezone.now() + delay)
            raise GatewayUnavailableError("confirm_payment timed out.")
        return call_with_faults("confirm_payment", call, KILL_RATE)

    def get_payment_status(self, *, reference: str) -> GatewayResult:
        call = partial(super().get_payment_status, reference=reference)
        return call_with_faults("get_payment_status", call, STATUS_KILL_RATE)

    def refund_payment(self, **arguments: Any) -> RefundOutcome:
        call = partial(super().refund_payment, **arguments)
        return call_with_faults("refund_payment", call, WORKER_KILL_RATE)


def get_payout_outcome(withdrawal_id: UUID) -> PayoutOutcome:
    if withdrawal_id.int % FAILED_PAYOUT_DIVISOR == 0:
        return PayoutFailed(PayoutFailureReason.ACCOUNT_UNAVAILABLE)
    return PayoutPaid(withdrawal_id.hex)


class FaultyPayoutProvider:
    def send_payout(self, order: PayoutOrder) -> PayoutOutcome | None:
        call = partial(get_payout_outcome, order.withdrawal_id)
        with suppress(GatewayUnavailableError):
            return call_with_faults("send_payout", call, WORKER_KILL_RATE)
        return None


class NullPushSender(PushSender):
    def send_push(self, **arguments: Any) -> None:
        """No user of the run has a device."""
