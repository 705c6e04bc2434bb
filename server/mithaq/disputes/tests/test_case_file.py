import pytest

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.chat.tests.factories import create_message
from mithaq.contracts.tests.builders import (
    create_funded_milestone,
    get_notified_users,
    submit_milestone,
)
from mithaq.core.tests.support import count_queries, get_error
from mithaq.disputes.notification_types import DISPUTE_AGENT_MESSAGE
from mithaq.disputes.services import resolve_dispute
from mithaq.disputes.tests.builders import RULING, create_dispute, reply_to_dispute, upload_file

READ_SUFFIXES = ["", "/chat", "/files/{file_id}"]


def send_chat_message(contract, file_id):
    create_message(contract.proposal.chat, contract.freelancer, file_id=file_id)


@pytest.fixture
def chat_file(dispute):
    file = upload_file(dispute.contract.freelancer)
    send_chat_message(dispute.contract, file.id)
    return file


def test_agent_downloads_evidence_deliveries_and_chat_files(agent, agent_client):
    milestone = create_funded_milestone()
    contract = milestone.contract
    submit_milestone(milestone, file_ids=[upload_file(contract.freelancer).id])
    dispute = create_dispute(milestone, file_ids=[upload_file(contract.employer).id])
    send_chat_message(contract, upload_file(contract.freelancer).id)
    case_path = f"/agent/cases/{claim_subject_case(agent, dispute).id}/dispute"

    case_file = agent_client.get(case_path).json()
    attachments = [
        case_file["messages"][0]["files"][0],
        case_file["contract"]["milestones"][0]["submissions"][0]["files"][0],
        agent_client.get(f"{case_path}/chat").json()["results"][0]["attachment"],
    ]

    assert [agent_client.get(item["url"]).getvalue() for item in attachments] == [b"evidence"] * 3


def test_file_outside_the_case_is_not_found(dispute, case_path, agent_client):
    file = upload_file(dispute.opened_by)

    assert agent_client.get(f"{case_path}/files/{file.id}").status_code == 404


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_each_read_is_audited(case, case_path, chat_file, agent_client, suffix):
    agent_client.get(case_path + suffix.format(file_id=chat_file.id)).getvalue()

    assert case.records.filter(action="viewed").count() == 1


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_agent_without_the_claim_reads_nothing(case_path, chat_file, create_client, suffix):
    client = create_client(UserFactory(is_agent=True))

    response = client.get(case_path + suffix.format(file_id=chat_file.id))

    assert get_error(response)["code"] == "case_not_claimed"


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_ruling_ends_access(agent, dispute, case, case_path, chat_file, agent_client, suffix):
    reply_to_dispute(dispute)
    resolve_dispute(agent=agent, case_id=case.id, percent_to_freelancer=50, ruling=RULING)

    response = agent_client.get(case_path + suffix.format(file_id=chat_file.id))

    assert get_error(response)["code"] == "case_closed"


def test_chat_query_count_does_not_grow_with_page_size(dispute, case_path, agent_client):
    for _ in range(4):
        send_chat_message(dispute.contract, upload_file(dispute.contract.freelancer).id)

    counts = {
        count_queries(lambda size=size: agent_client.get(f"{case_path}/chat?page_size={size}"))
        for size in (1, 6)
    }

    assert len(counts) == 1


def test_parties_read_the_agent_message(dispute, case_path, agent_client, employer_client):
    agent_client.post(f"{case_path}/messages", {"text": "أرفقا الملفات المصدرية."})

    message = employer_client.get(f"/disputes/{dispute.id}").json()["messages"][-1]

    assert (message["author_role"], message["text"]) == ("agent", "أرفقا الملفات المصدرية.")


def test_agent_message_notifies_both_parties(dispute, case_path, agent_client):
    agent_client.post(f"{case_path}/messages", {"text": "أرفقا الملفات المصدرية."})

    assert set(get_notified_users(DISPUTE_AGENT_MESSAGE)) == {dispute.opened_by, dispute.respondent}


def test_agent_without_the_claim_sends_no_message(case_path, create_client):
    client = create_client(UserFactory(is_agent=True))

    assert client.post(f"{case_path}/messages", {"text": "مرحبًا"}).status_code == 403
