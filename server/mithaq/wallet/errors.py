from mithaq.core.errors import ConflictError, DomainError, ForbiddenError


class InvalidIbanError(DomainError):
    code = "invalid_iban"
    message = "The number does not have the length and format of its country's IBAN."
    field = "number"


class IbanChecksumError(DomainError):
    code = "iban_checksum"
    message = "The check digits of the IBAN do not match."
    field = "number"


class EwalletCountryError(DomainError):
    code = "ewallet_country"
    message = "Provider {provider} requires a mobile number of country {country}."
    field = "number"


class DuplicatePayoutMethodError(ConflictError):
    code = "duplicate_payout_method"
    message = "The user already has a payout method with this number."
    field = "number"


class PayoutMethodLimitError(DomainError):
    code = "payout_method_limit"
    message = "A user can have at most {limit} payout methods."


class PayoutMethodInUseError(ConflictError):
    code = "payout_method_in_use"
    message = "The payout method has an unsettled withdrawal."


class IdentityUnverifiedError(ForbiddenError):
    code = "identity_unverified"
    message = "A withdrawal requires a verified identity."


class PayoutMethodUnusableError(ConflictError):
    code = "payout_method_unusable"
    message = "payout_method_id does not name a verified method of this user that pays {currency}."
    field = "payout_method_id"


class WithdrawalBelowMinimumError(DomainError):
    code = "withdrawal_below_minimum"
    message = "The amount is below the minimum of {minimum_amount} {currency}."
    field = "amount"


class InsufficientBalanceError(DomainError):
    code = "insufficient_balance"
    message = "The amount exceeds the available balance of {available_amount} {currency}."
    field = "amount"


class WithdrawalLimitError(DomainError):
    code = "withdrawal_limit"
    message = "A user can make at most {limit} withdrawals a day."


class TransferRecordingForbiddenError(ForbiddenError):
    code = "transfer_recording_forbidden"
    message = "Only a staff member other than its recipient can record a transfer."
