from datetime import timedelta

from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.escrow.models import Payment, Refund
from mithaq.escrow.services.refunds import send_refund
from mithaq.escrow.services.status_checks import check_payment_status


@schedule_task(interval=timedelta(seconds=15))
def check_due_payments() -> None:
    due_payments = Payment.objects.filter(next_check_at__lte=timezone.now())
    process_each(
        due_payments.order_by("next_check_at").values_list("id", flat=True),
        lambda payment_id: check_payment_status(payment_id=payment_id, should_notify_failure=True),
    )


@schedule_task(interval=timedelta(seconds=15))
def send_due_refunds() -> None:
    due_refunds = Refund.objects.filter(next_attempt_at__lte=timezone.now())
    process_each(due_refunds.order_by("next_attempt_at").values_list("id", flat=True), send_refund)
