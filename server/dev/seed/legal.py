from datetime import timedelta

from django.utils import timezone

from dev.seed.people import TEST_PASSWORD, get_email
from mithaq.accounts.services.users import register_user, update_user


def seed_outdated_acceptance() -> None:
    """Add a user who registered under an earlier version of the terms."""
    user = register_user(
        name="ريم الدوسري", country="SA", email=get_email("returning"), password=TEST_PASSWORD
    )
    update_user(
        user=user, terms_version="2026-06", terms_accepted_at=timezone.now() - timedelta(days=200)
    )
