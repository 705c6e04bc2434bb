from datetime import timedelta

from mithaq.core.background import process_each, schedule_task
from mithaq.privacy.selectors import select_users_past_grace_period
from mithaq.privacy.services import delete_account_if_due


@schedule_task(interval=timedelta(minutes=10))
def delete_due_accounts() -> None:
    user_ids = select_users_past_grace_period().values_list("id", flat=True)
    process_each(user_ids, delete_account_if_due)
