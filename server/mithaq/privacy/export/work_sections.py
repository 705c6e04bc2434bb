from django.db.models import Q

from mithaq.chat.models import ChatMember, Message
from mithaq.contracts.models import Amendment, Contract, Milestone, Submission
from mithaq.disputes.models import Dispute, DisputeMessage
from mithaq.jobs.models import Job
from mithaq.privacy.export.section import ExportSection
from mithaq.privacy.ownership import CONTRACT_PARTIES
from mithaq.proposals.models import Invitation, InvitationStatus, Proposal, ProposalMilestone
from mithaq.reviews.models import IS_VISIBLE, Review
from mithaq.timesheets.models import TimeEntry, Week, WeekComment

WORK_SECTIONS = [
    ExportSection(
        "jobs",
        Job,
        ["employer"],
        "id created_at title description category__slug skills budget_type budget_min "
        "budget_max currency deadline status published_at",
    ),
    ExportSection(
        "sent_invitations",
        Invitation,
        ["job__employer"],
        "created_at job_id freelancer_id message status",
    ),
    ExportSection(
        "received_invitations",
        Invitation,
        ["freelancer"],
        "created_at job_id message status",
        ~Q(status=InvitationStatus.QUEUED),
    ),
    ExportSection(
        "proposals",
        Proposal,
        ["freelancer"],
        "id created_at job_id cover_letter amount hourly_rate weekly_limit_hours "
        "commission_rate status",
    ),
    ExportSection(
        "proposal_milestones",
        ProposalMilestone,
        ["proposal__freelancer"],
        "proposal_id seq title amount due_date",
    ),
    ExportSection(
        "contracts",
        Contract,
        ["employer", "freelancer"],
        "id created_at job_id job__title employer_id freelancer_id type currency "
        "commission_rate hourly_rate weekly_limit_hours status started_at ended_at",
        Q(started_at__isnull=False),
    ),
    ExportSection(
        "milestones",
        Milestone,
        CONTRACT_PARTIES,
        "id created_at contract_id seq title amount due_date status funded_at settled_at "
        "released_amount refunded_amount",
        Q(contract__started_at__isnull=False),
    ),
    ExportSection(
        "submissions",
        Submission,
        ["milestone__contract__freelancer"],
        "created_at milestone_id note links",
    ),
    ExportSection(
        "change_requests",
        Submission,
        ["milestone__contract__employer"],
        "milestone_id changes_requested_at change_reason",
        Q(changes_requested_at__isnull=False),
    ),
    ExportSection(
        "amendments",
        Amendment,
        ["proposer"],
        "created_at contract_id milestone_id kind status title amount due_date reason",
    ),
    ExportSection(
        "chats", ChatMember, ["user"], "created_at chat_id chat__proposal_id peer_id read_seq"
    ),
    ExportSection("sent_messages", Message, ["sender"], "created_at chat_id seq text file_id"),
    ExportSection(
        "written_reviews", Review, ["author"], "created_at contract_id target_id stars comment"
    ),
    ExportSection(
        "received_reviews",
        Review,
        ["target"],
        "visible_at contract_id author_id stars comment",
        IS_VISIBLE,
    ),
    ExportSection(
        "weeks",
        Week,
        CONTRACT_PARTIES,
        "id created_at contract_id start_date status minutes settled_at released_amount "
        "refunded_amount",
    ),
    ExportSection(
        "time_entries", TimeEntry, ["freelancer"], "created_at week_id start end note is_manual"
    ),
    ExportSection("week_comments", WeekComment, ["author"], "created_at week_id text"),
    ExportSection(
        "disputes",
        Dispute,
        CONTRACT_PARTIES,
        "id created_at contract_id opened_by_id reason amount resolved_at percent_to_freelancer "
        "ruling",
    ),
    ExportSection("dispute_messages", DisputeMessage, ["author"], "created_at dispute_id text"),
]
