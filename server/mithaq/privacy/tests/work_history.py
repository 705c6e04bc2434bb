"""Jobs, proposals and finished contracts, in which each text holds its author's marker."""

from decimal import Decimal
from uuid import uuid4

from django.conf import settings
from django.utils import timezone

from mithaq.audit.tests.factories import claim_subject_case
from mithaq.chat.services import notify_unread_message, open_chat, send_message
from mithaq.contracts.services.amendments import (
    accept_amendment,
    propose_due_date,
    propose_milestone,
)
from mithaq.contracts.services.delivery import request_changes, submit_work
from mithaq.contracts.services.settlement import end_contract
from mithaq.contracts.tests.builders import get_future_date
from mithaq.disputes.services import (
    add_agent_message,
    add_statement,
    open_milestone_dispute,
    resolve_dispute,
)
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.release import approve_milestone
from mithaq.escrow.tasks.payments import send_due_refunds
from mithaq.escrow.tests.builders import fund_milestone, hire_and_fund
from mithaq.jobs.services import JobContent, create_job
from mithaq.jobs.tests.factories import CategoryFactory
from mithaq.privacy.tests.markers import get_marker, mark_text, upload_file
from mithaq.proposals.services.invitations import invite_freelancer
from mithaq.proposals.services.submission import submit_proposal
from mithaq.proposals.terms import MilestoneTerms, ProposalTerms
from mithaq.reviews.services import submit_review
from mithaq.timesheets.services.lifecycle import end_hourly_contract
from mithaq.timesheets.services.review import approve_week, query_week, reply_to_query
from mithaq.timesheets.services.weeks import record_entry
from mithaq.timesheets.tasks import advance_timesheets

MILESTONE_AMOUNT = Decimal(300)


def post_job(employer, status="open", budget_type="fixed"):
    content = JobContent(
        title=mark_text(employer, "job"),
        description=mark_text(employer, "job description"),
        skills=[mark_text(employer, "skill")],
        category=CategoryFactory(),
        budget_type=budget_type,
        budget_min=Decimal(500),
        budget_max=Decimal(800),
        attachment_ids=[upload_file(employer)],
    )
    return create_job(employer=employer, content=content, status=status)


def send_proposal(employer, freelancer):
    job = post_job(employer)
    invite_freelancer(job_id=job.id, freelancer=freelancer, message=mark_text(employer, "invite"))
    milestone = MilestoneTerms(
        title=mark_text(freelancer, "milestone"),
        amount=MILESTONE_AMOUNT,
        due_date=get_future_date(10),
    )
    terms = ProposalTerms(cover_letter=mark_text(freelancer, "letter"), milestones=[milestone] * 3)
    return submit_proposal(job_id=job.id, freelancer=freelancer, terms=terms)


def add_chat(proposal, clock):
    chat = open_chat(user=proposal.freelancer, proposal=proposal)
    for sender in (proposal.freelancer, proposal.job.employer):
        send_message(
            sender_id=sender.id,
            chat_id=chat.id,
            client_id=uuid4(),
            text=mark_text(sender, "message"),
            file_id=upload_file(sender),
        )
    clock.move_to(timezone.now() + settings.UNREAD_MESSAGE_PUSH_DELAY)
    for member in chat.members.all():
        notify_unread_message(member.id)


def add_amendments(contract, milestone):
    employer, freelancer = contract.employer, contract.freelancer
    addition = propose_milestone(
        user=employer,
        contract_id=contract.id,
        title=mark_text(employer, "added milestone"),
        amount=MILESTONE_AMOUNT,
        due_date=get_future_date(20),
    )
    accept_amendment(user=freelancer, amendment_id=addition.id)
    propose_due_date(
        user=freelancer,
        milestone_id=milestone.id,
        due_date=get_future_date(15),
        reason=mark_text(freelancer, "delay"),
    )


def deliver_milestone(milestone):
    employer, freelancer = milestone.contract.employer, milestone.contract.freelancer
    submit_work(
        user=freelancer,
        milestone_id=milestone.id,
        note=mark_text(freelancer, "note"),
        links=[f"https://example.com/{get_marker(freelancer)}"],
        file_ids=[upload_file(freelancer)],
    )
    request_changes(user=employer, milestone_id=milestone.id, reason=mark_text(employer, "changes"))
    submit_work(user=freelancer, milestone_id=milestone.id, note=mark_text(freelancer, "revision"))
    approve_milestone(user=employer, milestone_id=milestone.id)


def add_dispute(milestone, agent):
    employer, freelancer = milestone.contract.employer, milestone.contract.freelancer
    dispute = open_milestone_dispute(
        user=employer,
        milestone_id=milestone.id,
        reason="quality",
        description=mark_text(employer, "complaint"),
        file_ids=[upload_file(employer)],
    )
    reply, file_ids = mark_text(freelancer, "statement"), [upload_file(freelancer)]
    add_statement(user=freelancer, dispute_id=dispute.id, text=reply, file_ids=file_ids)
    case_id = claim_subject_case(agent, dispute).id
    agent_text = f"{employer.name} and {freelancer.name}"
    add_agent_message(agent=agent, case_id=case_id, text=agent_text)
    resolve_dispute(agent=agent, case_id=case_id, percent_to_freelancer=50, ruling=agent_text)


def add_hourly_contract(employer, freelancer, clock):
    terms = ProposalTerms(
        cover_letter=mark_text(freelancer, "letter"), hourly_rate=Decimal(100), weekly_limit_hours=5
    )
    job = post_job(employer, budget_type="hourly")
    contract = hire_and_fund(submit_proposal(job_id=job.id, freelancer=freelancer, terms=terms))
    note = mark_text(freelancer, "time entry")
    week = record_entry(
        contract=contract, start=timezone.now(), minutes=60, note=note, is_manual=True
    ).week
    query_week(user=employer, week_id=week.id, text=mark_text(employer, "query"))
    reply_to_query(user=freelancer, week_id=week.id, text=mark_text(freelancer, "reply"))
    end_hourly_contract(user=employer, contract_id=contract.id)
    approve_week(user=employer, week_id=week.id, expected_minutes=60)
    clock.move_to(week.pays_at)
    advance_timesheets()


def add_work_history(*, employer, freelancer, agent, clock):
    post_job(employer, status="draft")
    add_hourly_contract(employer, freelancer, clock)
    send_proposal(employer, freelancer)

    proposal = send_proposal(employer, freelancer)
    add_chat(proposal, clock)
    contract = hire_and_fund(proposal)
    paid_milestone, refunded_milestone, disputed_milestone = contract.milestones.all()
    add_amendments(contract, paid_milestone)
    deliver_milestone(paid_milestone)
    fund_milestone(refunded_milestone)
    refund_milestone(user=freelancer, milestone_id=refunded_milestone.id)
    fund_milestone(disputed_milestone)
    add_dispute(disputed_milestone, agent)
    end_contract(user=employer, contract_id=contract.id)
    for author in (employer, freelancer):
        comment = mark_text(author, "review")
        submit_review(author=author, contract_id=contract.id, stars=4, comment=comment)
    send_due_refunds()
