"""One-time codes. The worker generates each, so neither PostgreSQL nor Redis holds its digits."""

import secrets
from dataclasses import dataclass
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from mithaq.accounts.errors import CodeAttemptsExceededError, CodeExpiredError, WrongCodeError
from mithaq.accounts.messages import send_code_message
from mithaq.accounts.models import CodePurpose, OneTimeCode, User
from mithaq.accounts.rate_limits import consume_rate_limit
from mithaq.core.background import enqueue_on_commit


@dataclass(frozen=True)
class CodeRequest:
    address: str
    resend_after_seconds: int


def hash_code(code: str, *, code_id: UUID) -> str:
    """Keyed with SECRET_KEY: a million candidates are too few for an unkeyed hash."""
    return salted_hmac("one_time_code", f"{code_id}:{code}", algorithm="sha256").hexdigest()


@transaction.atomic
def issue_code(*, purpose: CodePurpose, address: str, user: User | None, locale: str) -> None:
    """Replace the address's code for `purpose`. The caller applies a rate limit."""
    OneTimeCode.objects.filter(purpose=purpose, address=address).delete()
    record = OneTimeCode.objects.create(
        purpose=purpose,
        address=address,
        user=user,
        locale=locale,
        # A reset for an unknown address keeps an unsent record, so that every reply is the same.
        is_delivery_pending=user is not None or purpose == CodePurpose.SIGN_IN,
        expires_at=timezone.now() + settings.ONE_TIME_CODE_LIFETIME,
    )
    enqueue_on_commit(deliver_code, record.id)


@transaction.atomic
def request_code(
    *, purpose: CodePurpose, address: str, user: User | None, locale: str, client_ip: str
) -> CodeRequest:
    consume_rate_limit(key=f"code_ip:{client_ip}", limits=settings.CODE_LIMITS_PER_IP)
    consume_rate_limit(key=f"code:{address}", limits=settings.CODE_LIMITS_PER_ADDRESS)
    issue_code(purpose=purpose, address=address, user=user, locale=locale)
    resend_interval = min(settings.CODE_LIMITS_PER_ADDRESS)
    return CodeRequest(address=address, resend_after_seconds=int(resend_interval.total_seconds()))


@shared_task
@transaction.atomic
def deliver_code(code_id: UUID) -> None:
    pending_records = OneTimeCode.objects.filter(is_delivery_pending=True)
    record = pending_records.select_for_update(skip_locked=True).filter(id=code_id).first()
    if record is None or record.expires_at <= timezone.now():
        return
    code = f"{secrets.randbelow(1_000_000):06d}"
    record.digest = hash_code(code, code_id=record.id)
    record.is_delivery_pending = False
    record.save()
    send_code_message(record, code=code)


def consume_code(*, purpose: CodePurpose, address: str, user: User | None, code: str) -> None:
    """Call it outside a transaction: a rollback would also undo the attempt count."""
    attempt_limit = settings.MAX_ONE_TIME_CODE_ATTEMPTS
    with transaction.atomic():
        records = OneTimeCode.objects.filter(purpose=purpose, address=address, user=user)
        record = records.select_for_update().filter(expires_at__gt=timezone.now()).first()
        if record is None:
            raise CodeExpiredError
        if record.attempt_count >= attempt_limit:
            raise CodeAttemptsExceededError(limit=attempt_limit)
        if constant_time_compare(record.digest, hash_code(code, code_id=record.id)):
            record.delete()
            return
        record.attempt_count += 1
        record.save(update_fields=["attempt_count"])
    if record.attempt_count == attempt_limit:
        raise CodeAttemptsExceededError(limit=attempt_limit)
    raise WrongCodeError(remaining_count=attempt_limit - record.attempt_count)
