import logging
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.utils import timezone

from mithaq.core.background import process_each, schedule_task
from mithaq.escrow.models import Payment, Refund
from mithaq.escrow.reconciliation import find_discrepancies
from mithaq.escrow.services.refunds import send_refund
from mithaq.escrow.services.status_checks import check_payment_status

logger = logging.getLogger(__name__)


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


@schedule_task(interval=timedelta(days=1))
def reconcile_ledger() -> None:
    if discrepancies := find_discrepancies():
        subject = f"Ledger reconciliation failed: discrepancy_count={len(discrepancies)}"
        report = "\n".join(discrepancies)
        logger.error("%s\n%s", subject, report)
        send_mail(subject, report, from_email=None, recipient_list=[settings.OPERATOR_EMAIL])
