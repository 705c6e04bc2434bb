import json
from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.utils.crypto import salted_hmac
from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from mithaq.core.errors import IdempotencyKeyRequiredError, IdempotencyKeyReusedError
from mithaq.core.models import IdempotencyRecord

MAX_KEY_LENGTH = 100

IDEMPOTENCY_KEY_HEADER = OpenApiParameter(
    "Idempotency-Key", str, OpenApiParameter.HEADER, required=True
)


@dataclass(frozen=True)
class IdempotencyKey:
    user_id: UUID
    value: str
    request_digest: str = ""


def read_idempotency_key(request: Request, *, redacted_body: object = None) -> IdempotencyKey:
    """`redacted_body` replaces a body that must not be stored even as a digest."""
    value = request.headers.get("Idempotency-Key", "")
    if not (0 < len(value) <= MAX_KEY_LENGTH and value.isprintable()):
        raise IdempotencyKeyRequiredError(limit=MAX_KEY_LENGTH)
    content = json.dumps([request.path, redacted_body or request.data], sort_keys=True)
    digest = salted_hmac("idempotency", content, algorithm="sha256").hexdigest()
    return IdempotencyKey(user_id=UUID(str(request.user.pk)), value=value, request_digest=digest)


@transaction.atomic
def run_once(key: IdempotencyKey, operation: Callable[[], UUID]) -> UUID:
    """Run `operation` once per key and return the id of the object that it produced.

    The record commits with the operation's writes. A concurrent duplicate waits on the unique
    index, and a refused operation leaves the key unused.
    """
    record, _ = IdempotencyRecord.objects.get_or_create(
        user_id=key.user_id, key=key.value, defaults={"request_digest": key.request_digest}
    )
    if record.request_digest != key.request_digest:
        raise IdempotencyKeyReusedError
    if record.result_id is None:
        record.result_id = operation()
        record.save(update_fields=["result_id"])
    return record.result_id
