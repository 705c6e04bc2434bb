from datetime import timedelta

from django.utils import timezone

from mithaq.accounts.models import OneTimeCode, SecurityNotice
from mithaq.accounts.rate_limits import delete_expired_hits
from mithaq.accounts.services.codes import deliver_code
from mithaq.accounts.services.notices import deliver_notice
from mithaq.accounts.services.sessions import delete_expired_sessions
from mithaq.core.background import process_each, schedule_task


@schedule_task(interval=timedelta(seconds=30))
def deliver_pending_codes() -> None:
    pending_codes = OneTimeCode.objects.filter(is_delivery_pending=True)
    process_each(pending_codes.values_list("id", flat=True), deliver_code)


@schedule_task(interval=timedelta(minutes=1))
def deliver_pending_notices() -> None:
    process_each(SecurityNotice.objects.values_list("id", flat=True), deliver_notice)


@schedule_task(interval=timedelta(minutes=10))
def delete_expired_records() -> None:
    # An expired code stays for a while, since it lets its owner ask for a resend.
    OneTimeCode.objects.filter(expires_at__lt=timezone.now() - timedelta(minutes=10)).delete()
    delete_expired_hits()
    delete_expired_sessions()
