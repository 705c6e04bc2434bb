from celery import shared_task
from django.utils import translation
from django.utils.translation import gettext

from mithaq.accounts.messages import send_notice


@shared_task(autoretry_for=(OSError,), retry_backoff=True)
def send_deletion_notice(address: str, locale: str) -> None:
    """Takes the address itself, since the account no longer holds it."""
    with translation.override(locale):
        subject = gettext("Your Mithaq account has been deleted")
        advice = gettext("We erased your personal data and kept only the financial records.")
    send_notice(address=address, locale=locale, subject=subject, advice=advice)
