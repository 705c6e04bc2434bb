"""The employer approves or queries a week, and the freelancer answers."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.timesheets import notification_types
from mithaq.timesheets.errors import WeekChangedError
from mithaq.timesheets.locks import lock_week_contract
from mithaq.timesheets.models import Week, WeekStatus
from mithaq.timesheets.rules import WeekAction, require_week_action
from mithaq.timesheets.services.events import notify_about_week
from mithaq.timesheets.services.payouts import complete_ended_contract, pay_week
from mithaq.timesheets.services.timer import advance_timer
from mithaq.timesheets.services.weeks import update_contract_summary


def lock_updated_week(week_id: UUID) -> Week:
    """Like `lock_week`, after logging the time that the contract's timer owes to the week."""
    contract = lock_week_contract(week_id)
    advance_timer(contract)
    return contract.weeks.get(id=week_id)


@transaction.atomic
def approve_week(*, user: User, week_id: UUID, expected_minutes: int) -> Week:
    """A week that a query held past its Monday is paid at once."""
    week = lock_updated_week(week_id)
    require_week_action(week, user.id, WeekAction.APPROVE)
    if week.minutes != expected_minutes:
        raise WeekChangedError(minutes=week.minutes)
    week.status = WeekStatus.APPROVED
    week.approved_at = timezone.now()
    week.queried_at = None
    week.save(update_fields=["status", "approved_at", "queried_at"])
    if week.is_payout_due:
        pay_week(week)
    else:
        notify_about_week(week, notification_types.WEEK_APPROVED, week.contract.freelancer_id)
    update_contract_summary(week.contract)
    complete_ended_contract(week.contract)
    return week


@transaction.atomic
def query_week(*, user: User, week_id: UUID, text: str) -> None:
    week = lock_updated_week(week_id)
    require_week_action(week, user.id, WeekAction.QUERY)
    week.comments.create(author=user, text=text)
    week.status = WeekStatus.QUERIED
    week.queried_at = week.queried_at or timezone.now()
    week.save(update_fields=["status", "queried_at"])
    notify_about_week(week, notification_types.WEEK_QUERIED, week.contract.freelancer_id)
    update_contract_summary(week.contract)


@transaction.atomic
def reply_to_query(*, user: User, week_id: UUID, text: str) -> None:
    week = lock_updated_week(week_id)
    require_week_action(week, user.id, WeekAction.REPLY)
    week.comments.create(author=user, text=text)
    mark_week_answered(week)
    week.save(update_fields=["status"])
    update_contract_summary(week.contract)


def mark_week_answered(week: Week) -> None:
    """The employer is notified once per query, however many entries change."""
    if week.status == WeekStatus.QUERIED:
        week.status = WeekStatus.ANSWERED
        notify_about_week(week, notification_types.WEEK_ANSWERED, week.contract.employer_id)
