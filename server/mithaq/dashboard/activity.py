"""The counts and flags of one role of an account, in one query.

The querysets are built once, since building them costs more than PostgreSQL takes to run them.
"""

from dataclasses import dataclass

from django.db.models import Exists, Func, IntegerField, OuterRef

from mithaq.accounts.models import Role, User
from mithaq.contracts.models import ONGOING_CONTRACT_STATUSES, Contract
from mithaq.jobs.models import IS_OPEN, Job, JobStatus
from mithaq.ledger.models import Wallet
from mithaq.profiles.models import HAS_HEADLINE, FreelancerProfile
from mithaq.proposals.models import Invitation, InvitationStatus, Proposal, ProposalStatus
from mithaq.tickets.models import Ticket, TicketStatus
from mithaq.wallet.models import PayoutMethod, PayoutMethodStatus

USER_ID = OuterRef("id")
# Unlike Count, it adds no GROUP BY to the subquery.
ROW_COUNT = Func(template="COUNT(*)", output_field=IntegerField())

ONGOING_CONTRACTS = Contract.objects.filter(status__in=ONGOING_CONTRACT_STATUSES)
JOBS = Job.objects.filter(employer=USER_ID)
PROPOSALS = Proposal.objects.filter(freelancer=USER_ID)
HAS_ANSWERED_TICKET = Exists(Ticket.objects.filter(user=USER_ID, status=TicketStatus.ANSWERED))
PAYOUT_METHODS = PayoutMethod.objects.filter(user=USER_ID, removed_at=None)
HAS_ONLY_REJECTED_PAYOUT_METHODS = Exists(PAYOUT_METHODS) & ~Exists(
    PAYOUT_METHODS.exclude(status=PayoutMethodStatus.REJECTED)
)

EMPLOYER_ACTIVITY = User.objects.values(
    has_history=Exists(JOBS.exclude(status=JobStatus.DRAFT)),
    has_ongoing_contract=Exists(ONGOING_CONTRACTS.filter(employer=USER_ID)),
    has_answered_ticket=HAS_ANSWERED_TICKET,
    has_only_rejected_payout_methods=HAS_ONLY_REJECTED_PAYOUT_METHODS,
    open_job_count=JOBS.filter(IS_OPEN).values(row_count=ROW_COUNT),
)
FREELANCER_ACTIVITY = User.objects.values(
    has_history=Exists(PROPOSALS),
    has_ongoing_contract=Exists(ONGOING_CONTRACTS.filter(freelancer=USER_ID)),
    has_answered_ticket=HAS_ANSWERED_TICKET,
    has_only_rejected_payout_methods=HAS_ONLY_REJECTED_PAYOUT_METHODS,
    sent_proposal_count=PROPOSALS.filter(status=ProposalStatus.SUBMITTED).values(
        row_count=ROW_COUNT
    ),
    has_pending_invitation=Exists(
        Invitation.objects.filter(freelancer=USER_ID, status=InvitationStatus.PENDING)
    ),
    has_balance=Exists(Wallet.objects.filter(user=USER_ID, balance__gt=0)),
    has_headline=Exists(FreelancerProfile.objects.filter(HAS_HEADLINE, user=USER_ID)),
)


@dataclass(frozen=True)
class Activity:
    has_history: bool
    has_ongoing_contract: bool
    has_answered_ticket: bool
    has_only_rejected_payout_methods: bool

    # Employers only.
    open_job_count: int = 0

    # Freelancers only.
    sent_proposal_count: int = 0
    has_pending_invitation: bool = False
    has_balance: bool = False
    has_headline: bool = False


def get_activity(*, user: User, role: str) -> Activity:
    if role == Role.EMPLOYER:
        return Activity(**EMPLOYER_ACTIVITY.get(id=user.id))
    return Activity(**FREELANCER_ACTIVITY.get(id=user.id))
