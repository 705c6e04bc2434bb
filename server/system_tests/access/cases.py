"""A case in each agent queue, claimed by case_holder."""

from io import BytesIO

from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.models import Case
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.chat.services import get_or_create_chat
from mithaq.chat.tests.factories import create_message
from mithaq.contracts.tests.builders import create_submitted_milestone
from mithaq.disputes.services import add_statement
from mithaq.disputes.tests.builders import create_dispute
from mithaq.files.tests.images import create_image_bytes
from mithaq.moderation.tests.builders import create_report, create_sanction
from mithaq.tickets.services import open_ticket
from mithaq.verification.services import store_identity_image, submit_verification
from mithaq.wallet.services.payout_methods import add_payout_method
from system_tests.access.private_data import IBANS, PRIVATE_TEXT, create_private_file
from system_tests.access.work import build_proposal_fields


def create_verification():
    user_id = UserFactory().id
    store_identity_image(user_id=user_id, side="front", source=BytesIO(create_image_bytes()))
    return submit_verification(user_id=user_id, document_type="passport", legal_name=PRIVATE_TEXT)


def create_cases(users):
    employer, freelancer, agent = users["employer"], users["freelancer"], users["case_holder"]
    dispute_file, reported_file, ticket_file = (create_private_file(freelancer) for _ in range(3))

    milestone = create_submitted_milestone(**build_proposal_fields(employer, freelancer))
    dispute = create_dispute(milestone)
    add_statement(
        user=freelancer, dispute_id=dispute.id, text=PRIVATE_TEXT, file_ids=[dispute_file.id]
    )

    chat = get_or_create_chat(proposal=milestone.contract.proposal)
    removed_message = create_message(chat, freelancer, PRIVATE_TEXT)
    reported_message = create_message(chat, freelancer, PRIVATE_TEXT, file_id=reported_file.id)
    report = create_report("message", reported_message, employer, note=PRIVATE_TEXT)

    ticket = open_ticket(
        user_id=freelancer.id, subject=PRIVATE_TEXT, body=PRIVATE_TEXT, file_ids=[ticket_file.id]
    )
    agent_ticket = open_ticket(user_id=users["other_agent"].id, subject="سؤال", body="سؤال")
    payout_method = add_payout_method(
        user_id=freelancer.id, kind="iban", number=IBANS[1], holder_name=PRIVATE_TEXT
    )
    return {
        "dispute": dispute,
        "dispute_file": dispute_file,
        "dispute_case": claim_subject_case(agent, dispute),
        "sanction": create_sanction("message", removed_message, employer, reason=PRIVATE_TEXT),
        "reported_file": reported_file,
        "report_case": claim_subject_case(agent, report.item),
        "ticket": ticket,
        "ticket_file": ticket_file,
        "ticket_case": claim_subject_case(agent, ticket),
        "agent_case": Case.objects.get(subject_id=agent_ticket.id),
        "unverified_payout_method": payout_method,
        "payout_method_case": claim_subject_case(agent, payout_method),
        "verification_case": claim_subject_case(agent, create_verification()),
    }
