from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from mithaq.chat.models import ContractEventKind, Message
from mithaq.contracts.models import ContractStatus, MilestoneStatus
from mithaq.contracts.notification_types import CONTRACT_COMPLETED
from mithaq.contracts.services.delivery import request_changes
from mithaq.contracts.tests.builders import (
    create_funded_milestone,
    create_submitted_milestone,
    dispute_milestone,
    get_notified_users,
    submit_milestone,
)
from mithaq.core.tests.support import create_idempotency_header, get_error
from mithaq.escrow.notification_types import MILESTONE_AUTO_RELEASED, MILESTONE_RELEASED
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tasks.release import release_unreviewed_milestones
from mithaq.escrow.tests.builders import fund_milestone
from mithaq.ledger.tests.support import get_available_balance, get_pending_balance

pytestmark = pytest.mark.django_db


def approve_as_employer(milestone):
    return approve_milestone(user=milestone.contract.employer, milestone_id=milestone.id)


def post_approval(client, milestone):
    return client.post(f"/milestones/{milestone.id}/approve", headers=create_idempotency_header())


def get_wallet(milestone):
    return milestone.contract.freelancer.wallets.get()


def run_auto_release(milestone):
    """Run the periodic task and return the milestone's status afterwards."""
    release_unreviewed_milestones()
    milestone.refresh_from_db()
    return milestone.status


def test_release_credits_net_amount_as_pending():
    milestone = create_submitted_milestone()

    approve_as_employer(milestone)

    wallet = get_wallet(milestone)
    assert (get_pending_balance(wallet), get_available_balance(wallet)) == (270, 0)


def test_released_amount_is_available_after_three_days(time_machine):
    milestone = approve_as_employer(create_submitted_milestone())

    time_machine.move_to(timezone.now() + timedelta(days=3))

    assert get_available_balance(get_wallet(milestone)) == 270


@pytest.mark.parametrize(
    ("amount", "expected_rows"), [("300.00", ["300.00", "-30.00"]), ("33.35", ["33.35", "-3.33"])]
)
def test_release_posts_gross_and_commission_rows(amount, expected_rows):
    milestone = create_submitted_milestone(first_milestone__amount=Decimal(amount))

    approve_as_employer(milestone)

    entries = get_wallet(milestone).entries.order_by("sequence")
    assert [str(entry.amount) for entry in entries] == expected_rows


def test_later_commission_change_does_not_affect_contract(settings):
    first_milestone = create_submitted_milestone()
    second_milestone = first_milestone.contract.milestones.get(seq=2)
    fund_milestone(second_milestone)
    settings.COMMISSION_RATE = Decimal("0.12")

    approve_as_employer(first_milestone)
    approve_as_employer(submit_milestone(second_milestone))

    assert get_wallet(first_milestone).balance == 540


def test_release_notifies_freelancer():
    milestone = approve_as_employer(create_submitted_milestone())

    assert get_notified_users(MILESTONE_RELEASED) == [milestone.contract.freelancer]


def test_contract_stays_active_while_a_milestone_is_pending():
    milestone = approve_as_employer(create_submitted_milestone())

    assert milestone.contract.status == ContractStatus.ACTIVE


def test_last_release_completes_contract():
    milestone = approve_as_employer(create_submitted_milestone(second_milestone=None))

    assert milestone.contract.status == ContractStatus.COMPLETED


def test_completion_notifies_both_parties():
    milestone = approve_as_employer(create_submitted_milestone(second_milestone=None))

    notified_ids = [user.id for user in get_notified_users(CONTRACT_COMPLETED)]
    assert sorted(notified_ids) == sorted(milestone.contract.party_ids)


def test_chat_shows_delivery_release_and_completion_in_order():
    approve_as_employer(create_submitted_milestone(second_milestone=None))

    kinds = [message.event["kind"] for message in Message.objects.order_by("seq")]

    assert kinds[-3:] == [
        ContractEventKind.SUBMITTED,
        ContractEventKind.RELEASED,
        ContractEventKind.COMPLETED,
    ]


def test_approval_retried_with_same_key_credits_once(create_client):
    milestone = create_submitted_milestone()
    client, headers = create_client(milestone.contract.employer), create_idempotency_header()

    responses = [
        client.post(f"/milestones/{milestone.id}/approve", headers=headers) for _ in range(2)
    ]

    assert [response.status_code for response in responses] == [200, 200]
    assert get_wallet(milestone).balance == 270


def test_approval_requires_idempotency_key(create_client):
    milestone = create_submitted_milestone()

    response = create_client(milestone.contract.employer).post(
        f"/milestones/{milestone.id}/approve"
    )

    assert get_error(response)["code"] == "idempotency_key_required"


def test_freelancer_cannot_approve(create_client):
    milestone = create_submitted_milestone()

    response = post_approval(create_client(milestone.contract.freelancer), milestone)

    assert response.status_code == 409


def test_unsubmitted_milestone_cannot_be_approved(create_client):
    milestone = create_funded_milestone()

    response = post_approval(create_client(milestone.contract.employer), milestone)

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"),
    [
        (timedelta(days=14, minutes=-1), MilestoneStatus.SUBMITTED),
        (timedelta(days=14, seconds=1), MilestoneStatus.RELEASED),
        (timedelta(days=17), MilestoneStatus.RELEASED),
    ],
)
def test_unreviewed_milestone_is_released_after_14_days(
    time_machine, elapsed_time, expected_status
):
    milestone = create_submitted_milestone()

    time_machine.move_to(milestone.submitted_at + elapsed_time)

    assert run_auto_release(milestone) == expected_status


def test_auto_release_run_twice_credits_and_notifies_once(time_machine):
    milestone = create_submitted_milestone()
    time_machine.move_to(timezone.now() + timedelta(days=15))

    release_unreviewed_milestones()
    release_unreviewed_milestones()

    assert get_wallet(milestone).balance == 270
    assert get_notified_users(MILESTONE_AUTO_RELEASED) == [milestone.contract.employer]


def test_change_request_stops_review_period(time_machine):
    milestone = create_submitted_milestone()
    request_changes(user=milestone.contract.employer, milestone_id=milestone.id, reason="كبّر الخط")

    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert run_auto_release(milestone) == MilestoneStatus.CHANGES_REQUESTED


@pytest.mark.parametrize(
    ("day", "expected_status"), [(23, MilestoneStatus.SUBMITTED), (24, MilestoneStatus.RELEASED)]
)
def test_work_resubmitted_on_day_10_is_released_on_day_24(time_machine, day, expected_status):
    milestone = create_submitted_milestone()
    first_submitted_at = milestone.submitted_at
    request_changes(user=milestone.contract.employer, milestone_id=milestone.id, reason="كبّر الخط")
    time_machine.move_to(first_submitted_at + timedelta(days=10))
    submit_milestone(milestone)

    time_machine.move_to(first_submitted_at + timedelta(days=day, minutes=1))

    assert run_auto_release(milestone) == expected_status


def test_auto_release_skips_frozen_milestone(time_machine):
    milestone = dispute_milestone(create_submitted_milestone())

    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert run_auto_release(milestone) == MilestoneStatus.SUBMITTED
