from datetime import timedelta

import pytest
from django.db import IntegrityError

from dev.fake_gateway.cards import FakeCard
from mithaq.accounts.services.users import update_user
from mithaq.accounts.tests.factories import UserFactory
from mithaq.accounts.tests.support import create_session_client
from mithaq.contracts.models import Contract, ContractStatus
from mithaq.contracts.services.settlement import end_contract
from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tests.builders import pay_hire
from mithaq.jobs.models import JobStatus
from mithaq.proposals.models import ProposalStatus
from mithaq.proposals.tests.factories import ProposalFactory
from mithaq.reviews.errors import ReviewWindowClosedError
from mithaq.reviews.selectors import list_unrated_contracts
from mithaq.reviews.tests.builders import create_completed_contract, rate_freelancer


def test_open_job_closes_and_its_proposals_are_declined(user, run_deletion):
    proposal = ProposalFactory(job__employer=user)

    run_deletion(user)

    proposal.refresh_from_db()
    assert (proposal.job.status, proposal.status) == (JobStatus.CLOSED, ProposalStatus.DECLINED)


def test_shared_link_of_an_erased_job_is_unavailable(user, run_deletion, client):
    path = f"/share/jobs/{ProposalFactory(job__employer=user).job_id}"
    assert client.get(path).status_code == 200

    run_deletion(user)

    assert client.get(path).status_code == 404


def test_submitted_proposal_is_withdrawn(user, run_deletion):
    proposal = ProposalFactory(freelancer=user)

    run_deletion(user)

    proposal.refresh_from_db()
    assert (proposal.status, proposal.job.proposal_count) == (ProposalStatus.WITHDRAWN, 0)


@pytest.mark.parametrize(("locale", "expected"), [("ar", "حساب محذوف"), ("en", "Deleted account")])
def test_notification_names_a_deleted_user_in_the_readers_language(
    user, run_deletion, create_client, locale, expected
):
    employer = UserFactory(locale=locale)
    ProposalFactory(freelancer=user, job__employer=employer)
    run_deletion(user)

    [notification] = create_client(employer).get("/notifications").json()["results"]

    assert expected in notification["title"] + notification["body"]


def test_unpaid_contract_is_cancelled(user, run_deletion):
    pay_hire(ProposalFactory(job__employer=user), FakeCard.MADA_DECLINED)

    run_deletion(user)

    assert Contract.objects.get().status == ContractStatus.CANCELLED


def test_outstanding_receipt_is_issued_in_the_users_name(user, run_deletion):
    name = user.name
    milestone = create_submitted_milestone(job__employer=user)
    approve_milestone(user=user, milestone_id=milestone.id)
    end_contract(user=user, contract_id=milestone.contract_id)

    run_deletion(user)

    assert user.documents.get().customer_name == name


def test_deleted_user_cannot_be_reviewed(user, run_deletion):
    contract = create_completed_contract(proposal__freelancer=user)
    run_deletion(user)

    with pytest.raises(ReviewWindowClosedError):
        rate_freelancer(contract)


def test_tokens_stop_working(user, run_deletion, settings):
    settings.DELETION_GRACE_PERIOD = timedelta(0)
    client = create_session_client(user)

    run_deletion(user)

    assert client.get("/me").status_code == 401


def test_former_address_is_notified(user, run_deletion, mailoutbox):
    email = user.email

    run_deletion(user)

    assert (mailoutbox[-1].to, mailoutbox[-1].subject) == ([email], "حُذف حسابك في ميثاق")


def test_database_refuses_a_name_for_a_deleted_user(user, run_deletion):
    run_deletion(user)

    with pytest.raises(IntegrityError, match="deleted_user_is_anonymous"):
        update_user(user=user, name="سلمى عادل")


def test_other_party_is_not_asked_to_rate_a_deleted_user(user, run_deletion):
    employer = create_completed_contract(proposal__freelancer=user).employer
    assert list_unrated_contracts(user=employer, role="employer").exists()

    run_deletion(user)

    assert not list_unrated_contracts(user=employer, role="employer").exists()
