from datetime import timedelta
from uuid import UUID

from celery import shared_task

from mithaq.core.background import process_each, schedule_task
from mithaq.wallet.selectors import list_unsettled_withdrawals
from mithaq.wallet.services.payouts import process_withdrawal

RETRY_INTERVAL = timedelta(minutes=1)


@shared_task
def send_withdrawal(withdrawal_id: UUID) -> None:
    process_withdrawal(withdrawal_id)


@schedule_task(interval=RETRY_INTERVAL)
def process_unsettled_withdrawals() -> None:
    """Enqueue a task for each, so that a slow call or a killed process delays only that one."""

    def enqueue_withdrawal(withdrawal_id: UUID) -> None:
        # The next run enqueues it again, so without an expiry duplicates would accumulate.
        send_withdrawal.apply_async((withdrawal_id,), expires=RETRY_INTERVAL.total_seconds())

    process_each(list_unsettled_withdrawals().values_list("id", flat=True), enqueue_withdrawal)
