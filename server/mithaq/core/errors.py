from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException


class DomainError(APIException):
    """A refusal with a stable `code`, which the app maps to Arabic and English text.

    Keyword arguments fill `message` and reach the app as `params`.
    Subclasses live in their app's `errors` module, where the OpenAPI schema finds them.
    """

    status_code: int = status.HTTP_400_BAD_REQUEST
    code: str
    message: str
    field: str | None = None

    def __init__(self, **params: Any) -> None:
        self.params = {
            name: value if isinstance(value, int) else str(value) for name, value in params.items()
        }
        super().__init__(detail=self.message.format(**params), code=self.code)


class ConflictError(DomainError):
    status_code = status.HTTP_409_CONFLICT


class ForbiddenError(DomainError):
    status_code = status.HTTP_403_FORBIDDEN


class ActionNotAllowedError(ConflictError):
    code = "action_not_allowed"
    message = "Action {action} is not allowed in status {status}."


class BodyTooLargeError(DomainError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"
    message = "The request body exceeds the limit of {limit_mb} MB."


class InvalidCursorError(DomainError):
    code = "invalid_cursor"
    message = "Parameter cursor does not come from this list."
    field = "cursor"


class IdempotencyKeyRequiredError(DomainError):
    code = "idempotency_key_required"
    message = "Header Idempotency-Key must hold 1 to {limit} characters."


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"
    message = "Header Idempotency-Key was already used for a different request."


class InvalidAmountError(DomainError):
    code = "invalid_amount"
    message = "The amount must be a positive number with at most two decimal places."


class AmbiguousAmountError(DomainError):
    code = "ambiguous_amount"
    message = "A dot before three digits can be a decimal point or a thousands separator."


class AmountTooLargeError(DomainError):
    code = "amount_too_large"
    message = "The amount exceeds the limit of {limit}."


class InvalidLinkError(DomainError):
    code = "invalid_link"
    message = "The link must be an HTTP or HTTPS URL."
