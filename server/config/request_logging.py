"""One JSON object a line, with the request's id and without anything that a user sent."""

import json
import logging
import re
import time
import traceback
from collections.abc import Callable
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")
OWN_LOGGER_PREFIXES = ("config.", "mithaq.")

logger = logging.getLogger(__name__)
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Leave the message out: a database or gateway error quotes the values that it refused."""
    frames = traceback.extract_tb(error.__traceback__)
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        "cause": error.__cause__ and describe_exception(error.__cause__),
        "members": [describe_exception(member) for member in members],
    }


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        # A library puts the exception's text in the arguments, so only its template is logged.
        has_unsafe_arguments = error is not None and not record.name.startswith(OWN_LOGGER_PREFIXES)
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": str(record.msg) if has_unsafe_arguments else record.getMessage(),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if error is not None:
            entry["exception"] = describe_exception(error)
        return json.dumps(entry, ensure_ascii=False)


def get_request_id(request: HttpRequest) -> str:
    """Keep the reverse proxy's id, so that its log and this one can be joined."""
    request_id = request.headers.get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex


def log_requests(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        request_id = get_request_id(request)
        context_token = current_request_id.set(request_id)
        response = get_response(request)
        response[REQUEST_ID_HEADER] = request_id
        fields = {
            "method": request.method,
            # The query string can hold search text.
            "path": request.path,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("request", extra={"fields": fields})
        current_request_id.reset(context_token)
        return response

    return handle_request
