from mithaq.core.errors import ConflictError, DomainError, ForbiddenError


class InvalidCardNumberError(DomainError):
    code = "invalid_card_number"
    message = "The card number must have 13 to 19 digits and a valid Luhn checksum."


class InvalidCardExpiryError(DomainError):
    code = "invalid_card_expiry"
    message = "The card expiry must have the format MM/YY."


class CardExpiredError(DomainError):
    code = "card_expired"
    message = "The card expiry is before the current month."


class InvalidCardSecurityCodeError(DomainError):
    code = "invalid_card_security_code"
    message = "The card security code must have 3 digits."


class UnsupportedCardBrandError(DomainError):
    code = "unsupported_card_brand"
    message = "The card number is outside the Visa and Mastercard ranges."
    field = "card.number"


class PaymentMethodUnavailableError(DomainError):
    code = "payment_method_unavailable"
    message = "Method {method} cannot pay in {currency}."
    field = "method"


class SelfHireError(ForbiddenError):
    code = "self_hire"
    message = "The employer and the freelancer must be different users."


class ProposalChangedError(ConflictError):
    code = "proposal_changed"
    message = "Parameter proposal_version is not the proposal's current version."


class ProposalNotHireableError(ConflictError):
    code = "proposal_not_hireable"
    message = "A proposal in status {status} cannot be hired."


class JobNotHiringError(ConflictError):
    code = "job_not_hiring"
    message = "A job in status {status} accepts no hire."


class FreelancerNotHireableError(ConflictError):
    code = "freelancer_not_hireable"
    message = "The freelancer cannot start a contract with this employer."


class NothingToFundError(ConflictError):
    code = "nothing_to_fund"
    message = "The contract accepts no payment for this milestone or week."


class PaymentInFlightError(ConflictError):
    code = "payment_in_flight"
    message = "Payment {payment_id} of this job is still initiated."


class CheckoutTotalChangedError(ConflictError):
    code = "checkout_total_changed"
    message = "Parameter expected_total differs from the current total of {total}."
