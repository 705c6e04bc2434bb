"""Updates a week's total and its contract's summary. The caller holds the contract's lock."""

from datetime import datetime

from mithaq.contracts.models import Contract
from mithaq.contracts.services.hourly import record_week_summary
from mithaq.core.money import ZERO
from mithaq.timesheets.models import TimeEntry, WeekStatus
from mithaq.timesheets.periods import MINUTE, get_week_start
from mithaq.timesheets.services.events import publish_timesheet_change


def record_entry(
    *, contract: Contract, start: datetime, minutes: int, note: str, is_manual: bool
) -> TimeEntry:
    week, _ = contract.weeks.get_or_create(start_date=get_week_start(start))
    week.minutes += minutes
    if week.status == WeekStatus.APPROVED:
        # An approval covers only the time that the employer saw.
        week.status = WeekStatus.LOGGED
        week.approved_at = None
    week.save(update_fields=["minutes", "status", "approved_at"])
    return week.entries.create(
        freelancer_id=contract.freelancer_id,
        start=start,
        end=start + minutes * MINUTE,
        note=note,
        is_manual=is_manual,
    )


def update_contract_summary(contract: Contract) -> None:
    """Copy the state of the unpaid weeks to the contract, and publish the change."""
    weeks = list(contract.weeks.filter(settled_at=None, minutes__gt=0))
    statuses = {week.status for week in weeks}
    ended_weeks = [week for week in weeks if week.has_ended]
    record_week_summary(
        contract=contract,
        ended_weeks_amount=sum((week.amount for week in ended_weeks), ZERO),
        has_week_to_review=(
            WeekStatus.ANSWERED in statuses
            or any(week.status == WeekStatus.LOGGED for week in ended_weeks)
        ),
        has_queried_week=WeekStatus.QUERIED in statuses,
        has_disputed_week=WeekStatus.DISPUTED in statuses,
    )
    publish_timesheet_change(contract)
