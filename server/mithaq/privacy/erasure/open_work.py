"""Ends the work that holds no money, and so did not delay the deletion."""

from mithaq.accounts.models import User
from mithaq.contracts.services.activation import discard_unpaid_contract
from mithaq.jobs.models import JobStatus
from mithaq.jobs.services import close_job
from mithaq.notifications.events import publish_change
from mithaq.privacy.ownership import select_party_contracts
from mithaq.proposals.models import ProposalStatus
from mithaq.proposals.services.decisions import decline_proposals_of_closed_job
from mithaq.proposals.services.submission import withdraw_proposal


def end_open_work(user: User) -> None:
    """The caller holds the locks of the user's jobs and contracts."""
    for contract in select_party_contracts(user).filter(started_at=None):
        discard_unpaid_contract(contract=contract)

    user.jobs.filter(status=JobStatus.DRAFT).delete()
    for job in user.jobs.filter(status=JobStatus.OPEN):
        close_job(job_id=job.id, employer=user)
        decline_proposals_of_closed_job(job.id)

    for proposal in user.proposals.filter(status=ProposalStatus.SUBMITTED).select_related("job"):
        if proposal.job.status == JobStatus.OPEN:
            withdraw_proposal(proposal_id=proposal.id, user=user)
        else:
            decline_proposals_of_closed_job(proposal.job_id)


def publish_erasure(user: User) -> None:
    publish_change(
        user_ids=set(user.chat_memberships.values_list("peer_id", flat=True)),
        resources=["chats", "contracts", "proposals", "notifications", "dashboard", "wallet"],
    )
