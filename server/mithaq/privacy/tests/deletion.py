from django.conf import settings
from django.test import TestCase
from django.utils import timezone

from mithaq.privacy.services import request_deletion
from mithaq.privacy.tasks import delete_due_accounts


def delete_user(user, clock):
    """Request the deletion, let the grace period pass, and run the periodic task."""
    request_deletion(user_id=user.id)
    clock.move_to(timezone.now() + settings.DELETION_GRACE_PERIOD)
    with TestCase.captureOnCommitCallbacks(execute=True):
        delete_due_accounts()
    user.refresh_from_db()
