from mithaq.core.errors import DomainError


class RateRangeReversedError(DomainError):
    code = "rate_range_reversed"
    message = "Parameter rate_max must not be less than rate_min."
    field = "rate_max"


class RateCurrencyRequiredError(DomainError):
    code = "rate_currency_required"
    message = "Parameters rate_min and rate_max need parameter currency."
    field = "currency"


class PortfolioFullError(DomainError):
    code = "portfolio_full"
    message = "A portfolio holds at most {limit} items."
