from mithaq.core.errors import ConflictError, DomainError


class BudgetRangeReversedError(DomainError):
    code = "budget_range_reversed"
    message = "Field budget_max must not be less than budget_min."
    field = "budget_max"


class BudgetCurrencyRequiredError(DomainError):
    code = "budget_currency_required"
    message = "Parameters budget_min and budget_max need parameter currency."
    field = "currency"


class JobDeadlinePassedError(DomainError):
    code = "job_deadline_passed"
    message = "Field deadline must not be in the past."
    field = "deadline"


class JobPricingLockedError(ConflictError):
    code = "job_pricing_locked"
    message = "Fields currency and budget_type cannot change after publication."


class DailyJobLimitError(DomainError):
    status_code = 429
    code = "daily_job_limit"
    message = "A user can post at most {limit} jobs a day."


class RemovedJobRepostError(DomainError):
    code = "removed_job_repost"
    message = "Fields title and description equal those of a job that was taken down."
    field = "description"
