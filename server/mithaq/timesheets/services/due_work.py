from uuid import UUID

from django.db import transaction

from mithaq.contracts.locks import lock_contract
from mithaq.timesheets.models import Week, WeekStatus
from mithaq.timesheets.notification_types import WEEK_READY_FOR_REVIEW
from mithaq.timesheets.periods import get_week_start
from mithaq.timesheets.services.events import notify_about_week, prompt_top_up
from mithaq.timesheets.services.payouts import complete_ended_contract, pay_week
from mithaq.timesheets.services.timer import advance_timer
from mithaq.timesheets.services.weeks import update_contract_summary


@transaction.atomic
def advance_timesheet(contract_id: UUID) -> None:
    """Do all that is due on a contract. The timer comes first, so no week is paid without it."""
    contract = lock_contract(contract_id)
    advance_timer(contract)
    ended_weeks = contract.weeks.filter(settled_at=None, start_date__lt=get_week_start())
    due_weeks = [
        week
        for week in ended_weeks.order_by("start_date")
        if week.is_payout_due or not week.is_review_requested
    ]
    if not due_weeks:
        return
    for week in due_weeks:
        if week.is_payout_due:
            pay_week(week)
        else:
            _request_review(week)
    update_contract_summary(contract)
    if any(week.minutes for week in due_weeks):
        prompt_top_up(contract)
    complete_ended_contract(contract)


def _request_review(week: Week) -> None:
    week.is_review_requested = True
    week.save(update_fields=["is_review_requested"])
    if week.status == WeekStatus.LOGGED and week.minutes:
        notify_about_week(week, WEEK_READY_FOR_REVIEW, week.contract.employer_id)
