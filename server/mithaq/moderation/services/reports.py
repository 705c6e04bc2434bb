"""The lock of the content's owner guards an item, its reports and its sanction."""

from uuid import UUID

from django.conf import settings
from django.db import transaction

from mithaq.accounts.locks import lock_user
from mithaq.accounts.models import User
from mithaq.accounts.rate_limits import consume_rate_limit
from mithaq.audit.models import AuditAction, CaseQueue
from mithaq.audit.selectors import check_claim, get_case, get_claimed_case
from mithaq.audit.services import add_case_party, decide_case, open_case, record_case_action
from mithaq.moderation.content import CONTENT_HANDLERS
from mithaq.moderation.errors import SelfReportError
from mithaq.moderation.models import (
    Report,
    ReportedItem,
    ReportedKind,
    ReportOutcome,
    ReportReason,
)
from mithaq.moderation.notification_types import REPORT_DISMISSED, REPORT_UPHELD
from mithaq.moderation.selectors import get_reported_item
from mithaq.moderation.services.sanctions import impose_sanction
from mithaq.notifications.services import notify_user


@transaction.atomic
def submit_report(
    *, reporter: User, kind: ReportedKind, object_id: UUID, reason: ReportReason, note: str = ""
) -> Report:
    """Repeating a report of unchanged content returns the stored one."""
    handler = CONTENT_HANDLERS[kind]
    owner_id = handler.capture_snapshot(object_id, reporter).owner_id
    if owner_id == reporter.id:
        raise SelfReportError
    consume_rate_limit(key=f"report:{reporter.id}", limits=settings.REPORT_LIMITS_PER_USER)
    lock_user(owner_id)
    # A takedown may have committed while this transaction waited for the lock.
    snapshot = handler.capture_snapshot(object_id, reporter)

    item, _ = ReportedItem.objects.get_or_create(
        kind=kind, object_id=object_id, owner_id=owner_id, outcome=""
    )
    report, _ = item.reports.get_or_create(
        reporter=reporter, reason=reason, note=note, title=snapshot.title, text=snapshot.text
    )
    report.files.add(*snapshot.files)
    # The queue lists a case under its requester, so that is the owner and never a reporter.
    case = open_case(
        queue=CaseQueue.REPORT,
        subject_id=item.id,
        requester_id=owner_id,
        counterparty_id=snapshot.recipient_id,
    )
    add_case_party(case=case, user_id=reporter.id)
    return report


def access_reported_item(*, agent: User, case_id: UUID) -> ReportedItem:
    """Authorize and audit one view. `case_id` is the item's case or that of its appeal."""
    case = get_case(agent=agent, case_id=case_id)
    check_claim(case=case, agent=agent)
    item = get_reported_item(case)
    record_case_action(case, agent, AuditAction.VIEWED)
    return item


@transaction.atomic
def decide_report(*, agent: User, case_id: UUID, outcome: ReportOutcome, reason: str = "") -> None:
    case = get_claimed_case(agent=agent, case_id=case_id, queue=CaseQueue.REPORT)
    lock_user(case.requester_id)
    decide_case(agent=agent, case=case, outcome=outcome, reason=reason)
    item = ReportedItem.objects.get(id=case.subject_id)
    item.outcome = outcome
    item.save(update_fields=["outcome"])

    is_dismissed = outcome == ReportOutcome.DISMISSED
    if not is_dismissed:
        impose_sanction(item=item, reason=reason)
    for reporter_id, title in dict(item.reports.values_list("reporter_id", "title")).items():
        notify_user(
            user_id=reporter_id,
            notification_type=REPORT_DISMISSED if is_dismissed else REPORT_UPHELD,
            payload={"item_id": item.id, "title": title},
        )
