from datetime import timedelta
from uuid import UUID

from celery import shared_task

from mithaq.core.background import process_each, schedule_task
from mithaq.wallet.selectors import list_unsettled_withdrawals
from mithaq.wallet.services.payouts import process_withdrawal


@shared_task
def send_withdrawal(withdrawal_id: UUID) -> None:
    process_withdrawal(withdrawal_id)


@schedule_task(interval=timedelta(minutes=1))
def process_unsettled_withdrawals() -> None:
    process_each(list_unsettled_withdrawals().values_list("id", flat=True), process_withdrawal)
