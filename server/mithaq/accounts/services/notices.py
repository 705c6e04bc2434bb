"""Security notices are stored until delivered, so a broker outage only delays them."""

import logging
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext

from mithaq.accounts.messages import send_notice
from mithaq.accounts.models import SecurityNotice
from mithaq.core.background import enqueue_on_commit

logger = logging.getLogger(__name__)


def queue_notice(*, address: str | None, locale: str, subject: str, advice: str) -> None:
    """Call it in the transaction of the change. `address=None` queues nothing."""
    if address is None:
        return
    notice = SecurityNotice.objects.create(
        address=address, locale=locale, subject=subject, advice=advice
    )
    enqueue_on_commit(deliver_notice, notice.id)


def queue_credentials_notice(address: str | None, locale: str) -> None:
    with translation.override(locale):
        subject = gettext("The sign-in details of your Mithaq account have changed")
        advice = gettext("If this was not you, contact Mithaq support now.")
    queue_notice(address=address, locale=locale, subject=subject, advice=advice)


def queue_email_claim_notice(email: str | None, locale: str) -> None:
    with translation.override(locale):
        subject = gettext("Your email address is confirmed on Mithaq")
        advice = gettext(
            "To protect you, we removed any mobile number, identity verification and payout method "
            "added before that. Your balance is unchanged. Add them again from the Account tab."
        )
    queue_notice(address=email, locale=locale, subject=subject, advice=advice)


@shared_task
@transaction.atomic
def deliver_notice(notice_id: UUID) -> None:
    """Delete the row, and with it the address, after the delivery or the last attempt."""
    notices = SecurityNotice.objects.select_for_update(skip_locked=True)
    notice = notices.filter(id=notice_id).first()
    if notice is None:
        return
    try:
        send_notice(
            address=notice.address,
            locale=notice.locale,
            subject=notice.subject,
            advice=notice.advice,
        )
    except Exception:
        logger.exception("Delivery failed for notice_id=%s", notice_id)
        notice.attempt_count += 1
        if notice.attempt_count < settings.MAX_SECURITY_NOTICE_ATTEMPTS:
            notice.save(update_fields=["attempt_count"])
            return
    notice.delete()
