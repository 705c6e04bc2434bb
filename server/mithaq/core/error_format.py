"""The one shape of every error reply: `{type, errors: [{code, detail, attr, params}]}`."""

from typing import Any

from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import ErrorResponse
from rest_framework.exceptions import Throttled

from mithaq.core.errors import DomainError


class ErrorFormatter(ExceptionFormatter):
    def format_error_response(self, error_response: ErrorResponse) -> dict[str, Any]:
        field = self.exc.field if isinstance(self.exc, DomainError) else None
        errors = [
            {
                "code": str(error.code),
                "detail": str(error.detail),
                "attr": error.attr or field,
                "params": self.get_params(),
            }
            for error in error_response.errors
        ]
        return {"type": error_response.type, "errors": errors}

    def get_params(self) -> dict[str, Any]:
        if isinstance(self.exc, DomainError):
            return self.exc.params
        if isinstance(self.exc, Throttled):
            return {"seconds": getattr(self.exc, "wait", None) or 0}
        return {}
