"""The marketplace's jobs, proposals and contracts. Each function returns objects by name."""

from datetime import timedelta

import time_machine
from django.utils import timezone

from dev.fake_gateway.cards import FakeCard
from mithaq.chat.services import get_or_create_chat
from mithaq.chat.tests.factories import create_message
from mithaq.contracts.services.amendments import propose_due_date
from mithaq.contracts.tests.builders import create_funded_milestone, submit_milestone
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tests.builders import create_funded_hourly_contract, pay_hire
from mithaq.jobs.services import JobContent, create_job
from mithaq.jobs.tests.factories import CategoryFactory, JobFactory
from mithaq.ledger.models import LedgerEntry, WalletEntryType
from mithaq.profiles.models import Avatar
from mithaq.profiles.services.avatars import set_avatar
from mithaq.profiles.services.profile import update_profile
from mithaq.profiles.tests.factories import add_portfolio_item, upload_image
from mithaq.proposals.tests.factories import InvitationFactory, ProposalFactory
from mithaq.reviews.tests.builders import create_completed_contract, rate_employer, rate_freelancer
from mithaq.timesheets.services.lifecycle import pause_contract
from mithaq.timesheets.services.review import query_week
from mithaq.timesheets.services.weeks import record_entry
from system_tests.access.private_data import HIDDEN_REVIEW_TEXT, PRIVATE_TEXT, create_private_file


def build_proposal_fields(employer, freelancer):
    return {"job__employer": employer, "freelancer": freelancer, "cover_letter": PRIVATE_TEXT}


def create_public_objects(employer, freelancer):
    update_profile(user=freelancer, headline="مصممة هويات بصرية", skills=["Figma"])
    set_avatar(user=freelancer, file_id=upload_image(freelancer).id)
    portfolio_item = add_portfolio_item(freelancer)
    job_file = upload_image(employer)
    content = JobContent(
        title=JobFactory.title,
        description=JobFactory.description,
        skills=["Figma"],
        category=CategoryFactory(),
        budget_type=JobFactory.budget_type,
        budget_min=JobFactory.budget_min,
        budget_max=JobFactory.budget_max,
        attachment_ids=[job_file.id],
    )
    return {
        "category": content.category,
        "open_job": create_job(employer=employer, content=content, status="open"),
        "job_file": job_file,
        "avatar": Avatar.objects.get(user=freelancer),
        "portfolio_item": portfolio_item,
        "portfolio_image": portfolio_item.images.get(),
    }


def create_offers(employer, freelancer):
    fields = build_proposal_fields(employer, freelancer)
    draft_file, chat_file = create_private_file(employer), create_private_file(freelancer)
    draft = JobContent(title=PRIVATE_TEXT, attachment_ids=[draft_file.id])
    proposal = ProposalFactory(**fields)
    chat = get_or_create_chat(proposal=proposal)
    return {
        "draft_job": create_job(employer=employer, content=draft, status="draft"),
        "draft_file": draft_file,
        "proposal": proposal,
        "proposal_job": proposal.job,
        "shortlisted_proposal": ProposalFactory(is_shortlisted=True, **fields),
        "invitation": InvitationFactory(
            job__employer=employer, freelancer=freelancer, message=PRIVATE_TEXT
        ),
        "chat": chat,
        "chat_file": chat_file,
        "freelancer_message": create_message(chat, freelancer, PRIVATE_TEXT, file_id=chat_file.id),
        "initiated_payment": pay_hire(ProposalFactory(**fields), FakeCard.REQUIRES_3D_SECURE),
    }


def create_fixed_contracts(employer, freelancer):
    fields = build_proposal_fields(employer, freelancer)
    funded, submitted, released = (create_funded_milestone(**fields) for _ in range(3))
    submission_file = create_private_file(freelancer)
    submit_milestone(submitted, note=PRIVATE_TEXT, file_ids=[submission_file.id])
    approve_milestone(user=employer, milestone_id=submit_milestone(released).id)
    entries = LedgerEntry.objects.filter(transaction__ref_id=released.id)
    return {
        "funded_contract": funded.contract,
        "funded_milestone": funded,
        "pending_milestone": funded.contract.milestones.get(seq=2),
        "receipt": funded.contract.payments.get(),
        "submitted_milestone": submitted,
        "submission": submitted.submissions.get(),
        "submission_file": submission_file,
        "amendment": propose_due_date(
            user=freelancer,
            milestone_id=submitted.contract.milestones.get(seq=2).id,
            due_date=submitted.due_date + timedelta(days=5),
            reason=PRIVATE_TEXT,
        ),
        "released_contract": released.contract,
        "wallet_entry": entries.get(type=WalletEntryType.ESCROW_RELEASE),
        "commission_invoice": entries.get(type=WalletEntryType.COMMISSION),
    }


def log_hour(contract, *, hours_ago):
    return record_entry(
        contract=contract,
        is_manual=True,
        start=timezone.now() - timedelta(hours=hours_ago),
        minutes=60,
        note=PRIVATE_TEXT,
    )


def create_hourly_contracts(employer, freelancer):
    fields = build_proposal_fields(employer, freelancer)
    with time_machine.travel(timezone.now() - timedelta(days=5)):
        active, paused = (create_funded_hourly_contract(**fields) for _ in range(2))
        log_hour(active, hours_ago=0)
    entry, queried_week = log_hour(active, hours_ago=2), log_hour(paused, hours_ago=4).week
    query_week(user=employer, week_id=queried_week.id, text=PRIVATE_TEXT)
    pause_contract(user=employer, contract_id=paused.id)
    return {
        "hourly_contract": active,
        "paused_contract": paused,
        "time_entry": entry,
        "logged_week": entry.week,
        "queried_week": queried_week,
    }


def create_completed_contracts(employer, freelancer):
    parties = {"proposal__job__employer": employer, "proposal__freelancer": freelancer}
    unrated, half_rated, rated = (create_completed_contract(**parties) for _ in range(3))
    rate_freelancer(half_rated, comment=HIDDEN_REVIEW_TEXT)
    rate_freelancer(rated)
    rate_employer(rated)
    return {
        "completed_contract": unrated,
        "half_reviewed_contract": half_rated,
        "reviewed_contract": rated,
    }
