import pytest

from mithaq.contracts.tests.builders import get_notified_users
from mithaq.jobs.tests.factories import JobFactory
from mithaq.moderation.notification_types import SUSPENSION_LIFTED
from mithaq.moderation.tests.builders import (
    claim_appeal,
    create_report,
    create_sanction,
    decide_item,
    suspend_account,
    uphold_appeal,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def agent_client(create_client, agent):
    return create_client(agent)


@pytest.fixture
def case(agent, user):
    return claim_appeal(agent, user)


def post_reversal(client, case, sanction, action="restore_content"):
    path = f"/agent/cases/{case.id}/sanctions/{sanction.id}/reverse"
    return client.post(path, {"action": action})


def test_ticket_lists_its_users_sanctions(agent_client, case, user):
    sanction = suspend_account(user)
    create_sanction("job", JobFactory())

    reply = agent_client.get(f"/agent/cases/{case.id}/sanctions").json()

    assert [(item["id"], item["reversals"]) for item in reply] == [
        (str(sanction.id), ["lift_suspension", "restore_content"])
    ]


def test_lifting_ends_suspension_and_notifies(agent_client, case, user):
    post_reversal(agent_client, case, suspend_account(user), "lift_suspension")

    user.refresh_from_db()
    assert (user.suspended_at, get_notified_users(SUSPENSION_LIFTED)) == (None, [user])


def test_account_stays_suspended_under_another_sanction(user):
    items = [create_report("job", JobFactory(employer=user)).item for _ in range(2)]
    decide_item(items[0], "suspended", "السبب الأول")
    decide_item(items[1], "suspended", "السبب الثاني")

    uphold_appeal(items[1].sanction, "lift_suspension")

    user.refresh_from_db()
    assert (user.suspended_at is not None, user.suspension_reason) == (True, "السبب الأول")


@pytest.mark.parametrize(
    ("action", "expected_record"),
    [("lift_suspension", "unsuspended"), ("restore_content", "restored")],
)
def test_reversal_is_audited(agent_client, case, user, action, expected_record):
    sanction = suspend_account(user)

    post_reversal(agent_client, case, sanction, action)

    assert case.records.get(action=expected_record).details == {"sanction_id": str(sanction.id)}


def test_content_is_restored_only_once(agent_client, case, user):
    sanction = suspend_account(user)
    post_reversal(agent_client, case, sanction)

    assert post_reversal(agent_client, case, sanction).status_code == 409


def test_reversal_needs_the_claim(agent_client, case, user):
    agent_client.post(f"/agent/cases/{case.id}/unclaim")

    assert post_reversal(agent_client, case, suspend_account(user)).status_code == 403


def test_ticket_does_not_reach_another_users_sanction(agent_client, case, stranger):
    assert post_reversal(agent_client, case, suspend_account(stranger)).status_code == 404


def test_reporting_agent_cannot_handle_the_appeal(agent_client, agent, case, user):
    sanction = create_sanction("profile", user, reporter=agent)

    assert post_reversal(agent_client, case, sanction).status_code == 404
