"""Two users who used every feature with each other, in both roles, and owe each other nothing."""

from dataclasses import dataclass
from io import BytesIO

from django.conf import settings
from django.utils import timezone

from dev.backends.payout import TRANSFER_DURATION
from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import block_user
from mithaq.accounts.services.phone_sign_in import request_sign_in_code
from mithaq.accounts.services.sessions import start_session
from mithaq.accounts.services.standing import suspend_user
from mithaq.accounts.services.users import update_user
from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.models import ApprovalOutcome
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.discovery.services import save_freelancer, save_job, save_search
from mithaq.files.tests.images import create_image_bytes
from mithaq.invoices.billing import save_billing_details
from mithaq.invoices.tasks import issue_due_documents
from mithaq.jobs.filters import JobFilters
from mithaq.legal.acceptance import accept_terms
from mithaq.moderation.services.reports import decide_report, submit_report
from mithaq.notifications.devices import register_device
from mithaq.notifications.services import update_notification_settings
from mithaq.privacy.tests.markers import get_marker, mark_text, upload_file, upload_image
from mithaq.privacy.tests.work_history import add_work_history
from mithaq.profiles.services.avatars import set_avatar
from mithaq.profiles.services.portfolio import PortfolioContent, create_portfolio_item
from mithaq.profiles.services.profile import update_profile
from mithaq.tickets.services import open_ticket
from mithaq.verification.services import (
    decide_verification,
    store_identity_image,
    submit_verification,
)
from mithaq.wallet.services.payout_methods import add_payout_method, decide_payout_method
from mithaq.wallet.tasks import process_unsettled_withdrawals
from mithaq.wallet.tests.factories import withdraw_amount


@dataclass(frozen=True)
class History:
    user: User
    other_user: User
    # What identifies `user` and cannot hold the marker.
    identifiers: list[str]


def create_marked_user(phone):
    user = UserFactory(phone=phone)
    return update_user(
        user=user, name=mark_text(user, "name"), email=f"{get_marker(user)}@example.com"
    )


def add_sign_in_history(user):
    start_session(user=user)
    update_user(user=user, terms_version="2026-01", terms_accepted_at=timezone.now())
    accept_terms(user=user, version=settings.TERMS_VERSION)
    request_sign_in_code(phone=user.phone, locale="ar", client_ip="127.0.0.1")
    register_device(user_id=user.id, session_id=None, token=get_marker(user), platform="ios")
    update_notification_settings(user_id=user.id, changes={"email": False})


def add_profile(user):
    update_profile(
        user=user,
        headline=mark_text(user, "headline"),
        bio=mark_text(user, "bio"),
        skills=[mark_text(user, "skill")],
    )
    set_avatar(user=user, file_id=upload_image(user))
    content = PortfolioContent(
        title=mark_text(user, "portfolio"),
        description=mark_text(user, "portfolio description"),
        link=f"https://example.com/{get_marker(user)}",
        image_ids=[upload_image(user)],
    )
    create_portfolio_item(user=user, content=content)


def add_saved_items(user, other_user):
    save_job(user=user, job_id=other_user.jobs.get(status="open").id)
    save_freelancer(user=user, freelancer_id=other_user.id)
    save_search(user=user, filters=JobFilters(search=mark_text(user, "search")))


def add_reports(reporter, owner, agent):
    """The message is taken down, the other two reports are dismissed, and the job's stays open."""
    message = owner.messages.filter(chat__proposal__job__employer=reporter).earliest("created_at")
    subjects = [
        ("message", message, "taken_down"),
        ("review", owner.written_reviews.get(target_role="employer"), "dismissed"),
        ("profile", owner, "dismissed"),
        ("job", owner.jobs.get(status="open"), None),
    ]
    for kind, subject, outcome in subjects:
        note = mark_text(reporter, "report")
        submit_report(reporter=reporter, kind=kind, object_id=subject.id, reason="spam", note=note)
        if outcome:
            case = claim_subject_case(agent, owner.reported_items.get(object_id=subject.id))
            reason = mark_text(owner, "decision")
            decide_report(agent=agent, case_id=case.id, outcome=outcome, reason=reason)


def add_identity_image(user):
    store_identity_image(user_id=user.id, side="front", source=BytesIO(create_image_bytes()))


def add_verification(user, agent, outcome):
    add_identity_image(user)
    verification = submit_verification(
        user_id=user.id, document_type="passport", legal_name=mark_text(user, "legal name")
    )
    case_id = claim_subject_case(agent, verification).id
    reason = mark_text(user, "rejection")
    decide_verification(agent=agent, case_id=case_id, outcome=outcome, reason=reason)


def withdraw_balance(user, agent, iban):
    holder_name = mark_text(user, "holder")
    method = add_payout_method(user_id=user.id, kind="iban", number=iban, holder_name=holder_name)
    case_id = claim_subject_case(agent, method).id
    decide_payout_method(agent=agent, case_id=case_id, outcome=ApprovalOutcome.APPROVED)
    withdraw_amount(method, user.wallets.get().balance)


def create_history(clock):
    agent = UserFactory(is_agent=True)
    user, other_user = create_marked_user("+966501234567"), create_marked_user("+966507654321")
    ibans = {user: "SA0380000000608010167519", other_user: "SA4420000001234567891234"}

    for party in ibans:
        add_sign_in_history(party)
        add_profile(party)
        save_billing_details(user=party, company_name=mark_text(party, "company"), vat_number="")
        add_verification(party, agent, ApprovalOutcome.REJECTED)
        add_verification(party, agent, ApprovalOutcome.APPROVED)
        subject, body = mark_text(party, "subject"), mark_text(party, "ticket")
        open_ticket(user_id=party.id, subject=subject, body=body, file_ids=[upload_file(party)])
    add_work_history(employer=user, freelancer=other_user, agent=agent, clock=clock)
    add_work_history(employer=other_user, freelancer=user, agent=agent, clock=clock)

    clock.move_to(timezone.now() + settings.HOLDING_PERIOD)
    for party, iban in ibans.items():
        withdraw_balance(party, agent, iban)
    clock.move_to(timezone.now() + TRANSFER_DURATION)
    process_unsettled_withdrawals()
    issue_due_documents()
    add_saved_items(user, other_user)
    add_saved_items(other_user, user)
    add_reports(user, other_user, agent)
    add_reports(other_user, user, agent)

    update_user(user=user, verify_status="rejected")
    add_identity_image(user)
    block_user(blocker=user, blocked=agent)
    block_user(blocker=agent, blocked=user)
    suspend_user(user=user, reason=mark_text(user, "suspension"))
    return History(user, other_user, identifiers=[user.phone, ibans[user]])
