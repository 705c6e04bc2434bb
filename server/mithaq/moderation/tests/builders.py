from mithaq.accounts.tests.factories import UserFactory
from mithaq.audit.tests.factories import claim_subject_case
from mithaq.chat.tests.factories import create_chat, create_message
from mithaq.moderation.services.reports import decide_report, submit_report
from mithaq.moderation.services.sanctions import reverse_sanction
from mithaq.tickets.services import open_ticket

REASON = "طلب الدفع خارج المنصة"


def create_freelancer_message(text="حوّل المبلغ إلى حسابي مباشرة", **proposal_fields):
    """Return a message and its recipient."""
    chat = create_chat(**proposal_fields)
    return create_message(chat, chat.proposal.freelancer, text), chat.proposal.job.employer


def create_report(kind, content, reporter=None, note=""):
    return submit_report(
        reporter=reporter or UserFactory(),
        kind=kind,
        object_id=content.id,
        reason="fraud",
        note=note,
    )


def decide_item(item, outcome, reason=REASON):
    agent = UserFactory(is_agent=True)
    case = claim_subject_case(agent, item)
    decide_report(agent=agent, case_id=case.id, outcome=outcome, reason=reason)
    item.refresh_from_db()


def create_sanction(kind, content, reporter=None, outcome="taken_down", reason=REASON):
    item = create_report(kind, content, reporter).item
    decide_item(item, outcome, reason)
    return item.sanction


def suspend_account(user):
    sanction = create_sanction("profile", user, outcome="suspended")
    user.refresh_from_db()
    return sanction


def claim_appeal(agent, user):
    return claim_subject_case(agent, open_ticket(user_id=user.id, subject="اعتراض", body="أعترض"))


def uphold_appeal(sanction, action="restore_content"):
    agent = UserFactory(is_agent=True)
    case = claim_appeal(agent, sanction.item.owner)
    reverse_sanction(agent=agent, case_id=case.id, sanction_id=sanction.id, action=action)
