from mithaq.core.errors import ConflictError, DomainError


class WeeklyCapExceededError(ConflictError):
    code = "weekly_cap_exceeded"
    message = "The time exceeds the week's cap: remaining_minutes={remaining_minutes}."


class TimeEntryOverlapError(ConflictError):
    code = "time_entry_overlap"
    message = "The interval overlaps another entry or the running timer."


class TimeEntryInFutureError(DomainError):
    code = "time_entry_in_future"
    message = "Parameters start and minutes give an end after the current time."


class TimeEntryBeforeContractError(DomainError):
    code = "time_entry_before_contract"
    message = "Parameter start is before the contract's started_at."


class WeekClosedError(ConflictError):
    code = "week_closed"
    message = "The week that holds the time no longer accepts entries."


class TimeEntryIncreasedError(DomainError):
    code = "time_entry_increased"
    message = "Parameter minutes exceeds the entry's current value of {minutes}."


class TimerAlreadyRunningError(ConflictError):
    code = "timer_already_running"
    message = "The freelancer's timer is running on another contract."


class WeekChangedError(ConflictError):
    code = "week_changed"
    message = "Parameter expected_minutes differs from the week's minutes={minutes}."
