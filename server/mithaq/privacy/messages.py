from django.utils import translation
from django.utils.translation import gettext

from mithaq.accounts.services.notices import queue_notice


def queue_deletion_notice(address: str | None, locale: str) -> None:
    """Takes the address itself, since the account no longer holds it."""
    with translation.override(locale):
        subject = gettext("Your Mithaq account has been deleted")
        advice = gettext("We erased your personal data and kept only the financial records.")
    queue_notice(address=address, locale=locale, subject=subject, advice=advice)
