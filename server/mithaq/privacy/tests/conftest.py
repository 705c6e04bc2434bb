import pytest
from django.conf import settings
from django.utils import timezone

from mithaq.privacy.services import request_deletion
from mithaq.privacy.tasks import delete_due_accounts
from mithaq.privacy.tests.history import create_history


@pytest.fixture
def history(db, time_machine):
    return create_history(time_machine)


@pytest.fixture
def run_deletion(time_machine, django_capture_on_commit_callbacks):
    """Request the deletion, let the grace period pass, and run the periodic task."""

    def run(user):
        request_deletion(user_id=user.id)
        time_machine.move_to(timezone.now() + settings.DELETION_GRACE_PERIOD)
        with django_capture_on_commit_callbacks(execute=True):
            delete_due_accounts()
        user.refresh_from_db()

    return run
