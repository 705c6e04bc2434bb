"""What a deletion does to each table. A test fails for a table that this module does not name."""

from django.db.models import F, Model

from mithaq.accounts.models import Block, OneTimeCode, Session, User
from mithaq.accounts.services.sessions import end_all_sessions
from mithaq.audit.models import AuditRecord, Case
from mithaq.chat.models import Chat, ChatMember, Message
from mithaq.contracts.models import Amendment, Contract, Milestone, Submission
from mithaq.core.models import IdempotencyRecord
from mithaq.discovery.models import AlertedJob, SavedFreelancer, SavedJob, SavedSearch
from mithaq.discovery.services import erase_discovery_data
from mithaq.disputes.models import Dispute, DisputeMessage
from mithaq.escrow.models import Payment, Refund
from mithaq.files.models import StoredFile
from mithaq.files.services import delete_files
from mithaq.invoices.billing import erase_billing_details
from mithaq.invoices.models import BillingDetails, Document
from mithaq.jobs.models import Job
from mithaq.ledger.models import LedgerEntry, TransactionLabel, Wallet
from mithaq.legal.models import EarlierAcceptance
from mithaq.moderation.models import Report, ReportedItem, Sanction
from mithaq.moderation.services.erasure import erase_moderation_data
from mithaq.notifications.models import Device, Notification, NotificationSettings
from mithaq.notifications.services import erase_notification_data
from mithaq.privacy.erasure import account, copies, documents, open_work
from mithaq.privacy.erasure.steps import ErasureStep, delete_rows, erase_columns
from mithaq.privacy.ownership import CONTRACT_PARTIES
from mithaq.profiles.erasure import erase_profile_data
from mithaq.profiles.models import Avatar, EmployerProfile, FreelancerProfile, PortfolioItem
from mithaq.proposals.models import Invitation, Proposal, ProposalMilestone
from mithaq.reviews.models import Review, ReviewReminder
from mithaq.reviews.services import erase_review_data
from mithaq.tickets.models import Ticket, TicketMessage
from mithaq.tickets.services import erase_ticket_data
from mithaq.timesheets.models import TimeEntry, Timer, Week, WeekComment
from mithaq.verification.models import IdentityImage, Verification
from mithaq.verification.services import erase_verification_data
from mithaq.wallet.models import ManualTransfer, PayoutMethod, Withdrawal

ERASURE_STEPS = [
    ErasureStep([], documents.issue_outstanding_documents),
    # Before the user loses the addresses that the codes are stored under.
    ErasureStep([OneTimeCode], account.delete_one_time_codes),
    ErasureStep([User], account.anonymize_user),
    ErasureStep([Session], lambda user: end_all_sessions(user=user)),
    ErasureStep([Notification], copies.delete_notifications_about),
    ErasureStep([Report], copies.erase_report_snapshots),
    ErasureStep(
        [ReportedItem, Report, Sanction], lambda user: erase_moderation_data(user_id=user.id)
    ),
    delete_rows(Block, owners=["blocker", "blocked"]),
    delete_rows(IdempotencyRecord, owners=["user"]),
    ErasureStep(
        [Verification, IdentityImage], lambda user: erase_verification_data(user_id=user.id)
    ),
    ErasureStep([PayoutMethod], account.erase_payout_methods),
    ErasureStep([BillingDetails], lambda user: erase_billing_details(user_id=user.id)),
    ErasureStep(
        [SavedJob, SavedFreelancer, SavedSearch], lambda user: erase_discovery_data(user_id=user.id)
    ),
    delete_rows(SavedJob, owners=["job__employer"]),
    ErasureStep(
        [FreelancerProfile, EmployerProfile, PortfolioItem, Avatar],
        lambda user: erase_profile_data(user=user),
    ),
    erase_columns(
        Job, owners=["employer"], texts=["title", "description"], skills=[], search_document=""
    ),
    delete_rows(Invitation, owners=["freelancer", "job__employer"]),
    erase_columns(Proposal, owners=["freelancer"], texts=["cover_letter"]),
    erase_columns(ProposalMilestone, owners=["proposal__freelancer"], texts=["title"]),
    # Either party can have written a milestone's title.
    erase_columns(Milestone, owners=CONTRACT_PARTIES, texts=["title"]),
    erase_columns(Amendment, owners=CONTRACT_PARTIES, texts=["title"]),
    erase_columns(Amendment, owners=["proposer"], texts=["reason"]),
    erase_columns(Submission, owners=["milestone__contract__freelancer"], texts=["note"], links=[]),
    erase_columns(Submission, owners=["milestone__contract__employer"], texts=["change_reason"]),
    erase_columns(TimeEntry, owners=["freelancer"], texts=["note"]),
    erase_columns(WeekComment, owners=["author"], texts=["text"]),
    erase_columns(Dispute, owners=CONTRACT_PARTIES, texts=["ruling"]),
    erase_columns(DisputeMessage, owners=["author"], texts=["text"]),
    ErasureStep([DisputeMessage], copies.erase_agent_dispute_messages),
    erase_columns(Message, owners=["sender"], text=""),
    erase_columns(ChatMember, owners=["user", "peer"], push_due_at=None),
    ErasureStep([Message], copies.erase_chat_event_titles),
    # Makes the other member's phone drop its cached history.
    erase_columns(Chat, owners=["members__user"], revision=F("revision") + 1),
    ErasureStep([TransactionLabel], copies.erase_wallet_labels),
    ErasureStep([Review], lambda user: erase_review_data(user_id=user.id)),
    ErasureStep([Ticket, TicketMessage], lambda user: erase_ticket_data(user_id=user.id)),
    erase_columns(Case, owners=["requester", "counterparty"], texts=["reason"]),
    ErasureStep([StoredFile], lambda user: delete_files(files=user.files.all())),
    # After the steps above, so that its notifications quote nothing of the user and are kept.
    ErasureStep([Job, Proposal, Contract], open_work.end_open_work),
    ErasureStep(
        [Notification, NotificationSettings, Device],
        lambda user: erase_notification_data(user_id=user.id),
    ),
]

# Financial and audit records, and rows that hold only ids, numbers and dates.
RETAINED_MODELS: list[type[Model]] = [
    AlertedJob,
    AuditRecord,
    Document,
    EarlierAcceptance,
    LedgerEntry,
    ManualTransfer,
    Payment,
    Refund,
    ReviewReminder,
    # A timer exists only on a running contract, which delays the deletion.
    Timer,
    Wallet,
    Week,
    Withdrawal,
]


def erase_personal_data(user: User) -> None:
    """The caller holds the locks of the user and of their jobs, contracts and wallets."""
    for step in ERASURE_STEPS:
        step.run(user)
    open_work.publish_erasure(user)
