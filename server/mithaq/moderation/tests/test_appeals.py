import pytest

from mithaq.audit.models import Case
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.contracts.tests.builders import get_notified_users
from mithaq.core.tests.support import create_idempotency_header
from mithaq.files.tests.factories import StoredFileFactory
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
from mithaq.tickets.models import Ticket
from mithaq.tickets.services import answer_ticket, reply_to_ticket

pytestmark = pytest.mark.django_db

REPORT_NOTE = "هذه الأعمال منسوخة من معرضي"


@pytest.fixture
def case(agent, user):
    return claim_appeal(agent, user)


@pytest.fixture
def report(user):
    report = create_report("profile", user, note=REPORT_NOTE)
    report.files.add(StoredFileFactory(owner=user))
    return report


@pytest.fixture
def appeal_case(agent, user_client, report):
    decide_item(report.item, "taken_down")
    post_appeal(user_client, report.item.sanction)
    return claim_subject_case(agent, Ticket.objects.get())


def post_reversal(client, case, sanction, action="restore_content"):
    path = f"/agent/cases/{case.id}/sanctions/{sanction.id}/reverse"
    return client.post(path, {"action": action})


def post_appeal(client, sanction):
    body = {"subject": "اعتراض", "body": "أعترض", "appealed_item_id": sanction.item_id}
    return client.post("/tickets", body, headers=create_idempotency_header())


def get_deciding_agent(sanction):
    return Case.objects.get(subject_id=sanction.item_id).agent


def post_ticket_claim(client):
    case = Case.objects.get(queue="ticket", closed_at=None)
    return client.post(f"/agent/cases/{case.id}/claim")


def test_deciding_agent_cannot_claim_the_appeal(user_client, create_client, user):
    sanction = create_sanction("profile", user)

    post_appeal(user_client, sanction)

    assert post_ticket_claim(create_client(get_deciding_agent(sanction))).status_code == 404


def test_reporting_agent_cannot_claim_the_appeal(user_client, agent_client, agent, user):
    post_appeal(user_client, create_sanction("profile", user, reporter=agent))

    assert post_ticket_claim(agent_client).status_code == 404


def test_deciding_agent_cannot_claim_a_reopened_appeal(user_client, create_client, agent, user):
    sanction = create_sanction("profile", user)
    ticket = Ticket.objects.get(id=post_appeal(user_client, sanction).json()["id"])
    case = claim_subject_case(agent, ticket)
    answer_ticket(agent=agent, case_id=case.id, outcome="closed", message_count=1)

    reply_to_ticket(ticket_id=ticket.id, body="أرجو إعادة النظر")

    assert post_ticket_claim(create_client(get_deciding_agent(sanction))).status_code == 404


def test_another_users_sanction_cannot_be_appealed(user_client, stranger):
    assert post_appeal(user_client, create_sanction("profile", stranger)).status_code == 404


def test_sanction_names_only_its_own_appeal(user_client, user):
    appealed_sanction = create_sanction("profile", user)
    other_sanction = create_sanction("job", JobFactory(employer=user))
    ticket_id = post_appeal(user_client, appealed_sanction).json()["id"]

    sanctions = user_client.get("/sanctions").json()["results"]

    assert {sanction["id"]: sanction["appeal_ticket_id"] for sanction in sanctions} == {
        str(appealed_sanction.id): ticket_id,
        str(other_sanction.id): None,
    }


def test_appeal_shows_the_reports_behind_the_decision(agent_client, appeal_case):
    reply = agent_client.get(f"/agent/cases/{appeal_case.id}/report").json()

    assert [report["note"] for report in reply["reports"]] == [REPORT_NOTE]


def test_appeal_serves_the_reported_files(agent_client, appeal_case):
    reply = agent_client.get(f"/agent/cases/{appeal_case.id}/report").json()

    assert agent_client.get(reply["reports"][0]["attachments"][0]["url"]).status_code == 200


def test_reported_file_download_is_audited(agent_client, agent, report):
    case = claim_subject_case(agent, report.item)

    agent_client.get(f"/agent/cases/{case.id}/report/files/{report.files.get().id}")

    assert case.records.filter(action="viewed").count() == 1


def test_reports_of_an_appeal_need_the_claim(agent_client, appeal_case):
    agent_client.post(f"/agent/cases/{appeal_case.id}/unclaim")

    assert agent_client.get(f"/agent/cases/{appeal_case.id}/report").status_code == 403


def test_appeal_cannot_decide_the_report_again(agent_client, appeal_case):
    response = agent_client.post(f"/agent/cases/{appeal_case.id}/report", {"outcome": "dismissed"})

    assert response.status_code == 404


def test_ticket_that_appeals_nothing_shows_no_reports(agent_client, case, user):
    suspend_account(user)

    assert agent_client.get(f"/agent/cases/{case.id}/report").status_code == 404


def test_ticket_lists_its_users_sanctions(agent_client, case, user):
    sanction = suspend_account(user)
    create_sanction("job", JobFactory())

    reply = agent_client.get(f"/agent/cases/{case.id}/sanctions").json()

    assert [(item["id"], item["reversals"]) for item in reply] == [
        (str(sanction.id), ["lift_suspension", "restore_content"])
    ]


def test_lifting_ends_suspension(agent_client, case, user):
    post_reversal(agent_client, case, suspend_account(user), "lift_suspension")

    user.refresh_from_db()
    assert user.suspended_at is None


def test_lifting_notifies_the_user(agent_client, case, user):
    post_reversal(agent_client, case, suspend_account(user), "lift_suspension")

    assert get_notified_users(SUSPENSION_LIFTED) == [user]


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


def test_reporting_agent_cannot_reverse_the_sanction(agent_client, agent, case, user):
    sanction = create_sanction("profile", user, reporter=agent)

    assert post_reversal(agent_client, case, sanction).status_code == 404
