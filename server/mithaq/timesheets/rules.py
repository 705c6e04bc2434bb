"""Who may do what, and when. Replies list these actions and the services enforce them."""

from uuid import UUID

from django.db import models

from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.core.errors import ActionNotAllowedError
from mithaq.timesheets.models import UNDER_QUERY_STATUSES, Week, WeekStatus


class TimesheetAction(models.TextChoices):
    START_TIMER = "start_timer"
    STOP_TIMER = "stop_timer"
    ADD_ENTRY = "add_entry"


class WeekAction(models.TextChoices):
    APPROVE = "approve"
    QUERY = "query"
    REPLY = "reply"
    EDIT_ENTRIES = "edit_entries"
    DISPUTE = "dispute"


def can_log_time(contract: Contract, user_id: UUID) -> bool:
    return (
        user_id == contract.freelancer_id
        and contract.status in ONGOING_CONTRACT_STATUSES
        and contract.paused_by_id is None
        and contract.ended_at is None
    )


def require_time_logging(contract: Contract, user_id: UUID, action: TimesheetAction) -> None:
    if not can_log_time(contract, user_id):
        raise ActionNotAllowedError(action=action, status=contract.status)


def get_timesheet_actions(
    *, current_week: Week, user_id: UUID, remaining_minutes: int, is_timer_running: bool
) -> list[TimesheetAction]:
    has_time = (
        can_log_time(current_week.contract, user_id)
        and not current_week.is_locked
        and remaining_minutes > 0
    )
    is_freelancer = user_id == current_week.contract.freelancer_id
    conditions = {
        TimesheetAction.START_TIMER: has_time and not is_timer_running,
        TimesheetAction.STOP_TIMER: is_freelancer and is_timer_running,
        TimesheetAction.ADD_ENTRY: has_time,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def get_week_actions(week: Week, user_id: UUID) -> list[WeekAction]:
    if user_id not in week.contract.party_ids or week.is_locked or week.minutes == 0:
        return []
    is_employer = user_id == week.contract.employer_id
    conditions = {
        WeekAction.APPROVE: is_employer and week.status != WeekStatus.APPROVED,
        WeekAction.QUERY: is_employer and week.status in (WeekStatus.LOGGED, WeekStatus.ANSWERED),
        WeekAction.REPLY: not is_employer and week.status in UNDER_QUERY_STATUSES,
        WeekAction.EDIT_ENTRIES: not is_employer,
        WeekAction.DISPUTE: True,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def require_week_action(week: Week, user_id: UUID, action: WeekAction) -> None:
    if action not in get_week_actions(week, user_id):
        raise ActionNotAllowedError(action=action, status=week.status)
