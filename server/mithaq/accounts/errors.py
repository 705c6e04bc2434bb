from mithaq.core.errors import ConflictError, DomainError, ForbiddenError


class InvalidEmailError(DomainError):
    code = "invalid_email"
    message = "The email address must have the form name@example.com."


class InvalidPhoneError(DomainError):
    code = "invalid_phone"
    message = "Field phone is not a valid mobile number in country {country}."
    field = "phone"


class InvalidCountryError(DomainError):
    code = "invalid_country"
    message = "The country must be an ISO 3166-1 alpha-2 code."


class InvalidNameError(DomainError):
    code = "invalid_name"
    message = "The name must hold at least two letters."


class TermsNotAcceptedError(DomainError):
    code = "terms_not_accepted"
    message = "Field accepts_terms must be true."
    field = "accepts_terms"


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = "Another account has this email address."
    field = "email"


class PhoneTakenError(ConflictError):
    code = "phone_taken"
    message = "Another account has this phone number."
    field = "phone"


class EmailRequiredError(ConflictError):
    code = "email_required"
    message = "A password signs in with an email address, and the account has none."


class NoUnverifiedEmailError(ConflictError):
    code = "no_unverified_email"
    message = "The account has no email address, or is_email_verified is already true."


class PasswordTooShortError(DomainError):
    code = "password_too_short"
    message = "The password must hold at least 8 characters."


class PasswordTooCommonError(DomainError):
    code = "password_too_common"
    message = "The password is in the list of common passwords."


class PasswordEntirelyNumericError(DomainError):
    code = "password_entirely_numeric"
    message = "The password must hold a character that is not a digit."


class InvalidCredentialsError(DomainError):
    code = "invalid_credentials"
    message = "Fields email and password match no account."


class WrongPasswordError(DomainError):
    code = "wrong_password"
    message = "Field password is not the account's password."
    field = "password"


class ConfirmationRequiredError(DomainError):
    code = "confirmation_required"
    message = "The action needs field password or field code."


class MalformedCodeError(DomainError):
    code = "malformed_code"
    message = "The code must hold six digits."


class WrongCodeError(DomainError):
    code = "wrong_code"
    message = "Field code does not match; {remaining_count} attempts remain."
    field = "code"


class CodeExpiredError(DomainError):
    code = "code_expired"
    message = "The code has expired, was used or was never requested."
    field = "code"


class CodeAttemptsExceededError(DomainError):
    code = "code_attempts_exceeded"
    message = "The code's limit of {limit} attempts is reached."
    field = "code"


class RegistrationExpiredError(DomainError):
    code = "registration_expired"
    message = "Field registration_token is invalid or has expired."


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
    message = "A suspended account cannot start new work."


class DeletionRequestedError(ForbiddenError):
    code = "deletion_requested"
    message = "An account with deletion_requested_at set cannot start new work."


class UserBlockedError(ForbiddenError):
    code = "user_blocked"
    message = "One of the two users blocks the other."


class SelfBlockError(DomainError):
    code = "cannot_block_self"
    message = "Parameters blocker and blocked must be different users."
