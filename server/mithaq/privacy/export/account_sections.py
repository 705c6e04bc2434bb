from mithaq.accounts.models import Block, Session, User
from mithaq.discovery.models import SavedFreelancer, SavedJob, SavedSearch
from mithaq.files.models import StoredFile
from mithaq.legal.models import EarlierAcceptance
from mithaq.moderation.models import Report, Sanction
from mithaq.notifications.models import Device, Notification, NotificationSettings
from mithaq.privacy.export.section import ExportSection
from mithaq.profiles.models import Avatar, EmployerProfile, FreelancerProfile, PortfolioItem
from mithaq.tickets.models import Ticket, TicketMessage
from mithaq.verification.models import IdentityImage, Verification

ACCOUNT_SECTIONS = [
    ExportSection(
        "account",
        User,
        ["id"],
        "id created_at name email phone country locale active_role verify_status suspended_at "
        "suspension_reason deletion_requested_at terms_version terms_accepted_at is_email_verified",
    ),
    ExportSection("sessions", Session, ["user"], "created_at rotated_at"),
    ExportSection("devices", Device, ["user"], "platform registered_at"),
    ExportSection("blocks", Block, ["blocker"], "created_at blocked_id"),
    ExportSection(
        "verifications",
        Verification,
        ["user"],
        "created_at document_type legal_name status rejection_reason",
    ),
    ExportSection("identity_images", IdentityImage, ["user"], "created_at side"),
    ExportSection(
        "freelancer_profile",
        FreelancerProfile,
        ["user"],
        "headline bio skills hourly_rate currency rating_avg rating_count",
    ),
    ExportSection(
        "employer_profile",
        EmployerProfile,
        ["user"],
        "posted_job_count filled_job_count closed_job_count rating_avg rating_count",
    ),
    ExportSection("avatar", Avatar, ["user"], "created_at file_id"),
    ExportSection(
        "portfolio_items", PortfolioItem, ["user"], "id created_at title description link"
    ),
    ExportSection("files", StoredFile, ["owner"], "id created_at name content_type size"),
    ExportSection("tickets", Ticket, ["user"], "id created_at subject status"),
    ExportSection(
        "ticket_messages",
        TicketMessage,
        ["ticket__user"],
        "created_at ticket_id is_from_agent body",
    ),
    ExportSection("notifications", Notification, ["user"], "created_at type read_at"),
    ExportSection("notification_settings", NotificationSettings, ["user"], "push email in_app"),
    ExportSection("earlier_terms", EarlierAcceptance, ["user"], "version accepted_at"),
    ExportSection("saved_jobs", SavedJob, ["user"], "created_at job_id"),
    ExportSection("saved_freelancers", SavedFreelancer, ["user"], "created_at freelancer_id"),
    ExportSection(
        "saved_searches",
        SavedSearch,
        ["user"],
        "created_at search category_id employer_id budget_type currency budget_min budget_max "
        "posted_within_days sends_alerts",
    ),
    ExportSection("sent_reports", Report, ["reporter"], "created_at item__kind reason note"),
    ExportSection(
        "sanctions",
        Sanction,
        ["item__owner"],
        "created_at item__kind item__outcome reason content_restored_at suspension_lifted_at",
    ),
]
