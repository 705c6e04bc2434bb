from datetime import timedelta
from functools import partial
from itertools import combinations
from uuid import uuid4

import pytest
from django.utils import timezone

from mithaq.contracts.models import MilestoneStatus
from mithaq.contracts.services.delivery import request_changes
from mithaq.contracts.services.settlement import freeze_milestone
from mithaq.contracts.tests.builders import create_submitted_milestone, get_notified_users
from mithaq.core.errors import ActionNotAllowedError
from mithaq.core.tests.support import run_concurrently
from mithaq.escrow.notification_types import MILESTONE_RELEASED
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.release import approve_milestone, auto_release_milestone
from mithaq.ledger.models import Account
from mithaq.ledger.selectors import get_account_totals

pytestmark = pytest.mark.django_db(transaction=True)

# The wallet, refund and escrow totals after each action alone.
TOTALS_BY_ACTION = {"approve": (270, 0, 0), "refund": (0, 300, 0), "dispute": (0, 0, 300)}


def bind_action(action, milestone):
    employer, freelancer = milestone.contract.employer, milestone.contract.freelancer
    operations = {
        "approve": partial(approve_milestone, user=employer),
        "refund": partial(refund_milestone, user=freelancer),
        "dispute": partial(freeze_milestone, user=employer, dispute_id=uuid4()),
        "request_changes": partial(request_changes, user=employer, reason="كبّر الخط"),
        "auto_release": auto_release_milestone,
    }
    return partial(operations[action], milestone_id=milestone.id)


def run_actions(actions, milestone):
    return run_concurrently(*(bind_action(action, milestone) for action in actions))


def get_totals():
    totals = get_account_totals("SAR")
    return totals[Account.WALLET], totals[Account.CARD_REFUNDS], totals[Account.ESCROW]


@pytest.mark.parametrize("actions", [*combinations(TOTALS_BY_ACTION, 2), ("approve", "approve")])
def test_first_action_commits_and_the_other_gets_a_conflict(actions):
    results = run_actions(actions, create_submitted_milestone())

    [committed_action] = [
        action
        for action, result in zip(actions, results, strict=True)
        if not isinstance(result, ActionNotAllowedError)
    ]
    assert get_totals() == TOTALS_BY_ACTION[committed_action]


def test_approval_and_auto_release_credit_270_once(time_machine):
    milestone = create_submitted_milestone()
    time_machine.move_to(timezone.now() + timedelta(days=15))

    run_actions(["approve", "auto_release", "auto_release"], milestone)

    assert get_totals() == (270, 0, 0)
    assert len(get_notified_users(MILESTONE_RELEASED)) == 1


@pytest.mark.parametrize("action", ["refund", "dispute", "request_changes"])
def test_action_gets_a_conflict_exactly_when_auto_release_commits(time_machine, action):
    milestone = create_submitted_milestone()
    time_machine.move_to(timezone.now() + timedelta(days=15))

    result, _ = run_actions([action, "auto_release"], milestone)

    milestone.refresh_from_db()
    is_released = milestone.status == MilestoneStatus.RELEASED
    assert isinstance(result, ActionNotAllowedError) == is_released
