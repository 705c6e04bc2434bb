from uuid import UUID

from django.db.models import Q, QuerySet, prefetch_related_objects
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import Role, User
from mithaq.chat.models import Message
from mithaq.disputes.models import Dispute
from mithaq.files.models import StoredFile


def list_party_disputes(user: User) -> QuerySet[Dispute]:
    return Dispute.objects.filter(Q(opened_by=user) | Q(respondent=user))


def get_party_dispute(*, user: User, dispute_id: UUID) -> Dispute:
    return get_object_or_404(list_party_disputes(user), id=dispute_id)


def select_dispute_details(disputes: QuerySet[Dispute]) -> QuerySet[Dispute]:
    """Load what DisputeSerializer reads."""
    return disputes.select_related(
        "contract__job", "contract__employer", "contract__freelancer", "milestone", "week"
    ).prefetch_related("messages__files")


def get_party_dispute_detail(*, user: User, dispute_id: UUID) -> Dispute:
    return get_object_or_404(select_dispute_details(list_party_disputes(user)), id=dispute_id)


def get_case_file(dispute_id: UUID) -> Dispute:
    """Load what CaseFileSerializer reads. The caller has authorized the agent."""
    disputes = select_dispute_details(Dispute.objects.select_related("contract__proposal"))
    dispute = disputes.get(id=dispute_id)
    prefetch_related_objects([dispute.contract], "milestones__submissions__files", "amendments")
    prefetch_related_objects([dispute], "week__entries", "week__comments__author")
    return dispute


def list_unanswered_disputes() -> QuerySet[Dispute]:
    return Dispute.objects.filter(replied_at=None, resolved_at=None).order_by("reply_due_at")


def list_disputes_to_answer(*, user: User, role: str) -> QuerySet[Dispute]:
    disputes = list_unanswered_disputes().filter(respondent=user)
    if role == Role.EMPLOYER:
        return disputes.filter(contract__employer=user)
    return disputes.filter(contract__freelancer=user)


def get_evidence_file(*, dispute: Dispute, file_id: UUID) -> StoredFile:
    files = StoredFile.objects.filter(dispute_messages__dispute=dispute)
    return get_object_or_404(files.distinct(), id=file_id)


def list_contract_messages(dispute: Dispute) -> QuerySet[Message]:
    messages = Message.objects.filter(chat__proposal_id=dispute.contract.proposal_id)
    return messages.select_related("file").order_by("-seq")


def get_case_attachment(*, dispute: Dispute, file_id: UUID) -> StoredFile:
    """A file of the dispute's evidence, or of its contract's deliveries or chat."""
    is_in_case = (
        Q(dispute_messages__dispute=dispute)
        | Q(submissions__milestone__contract_id=dispute.contract_id)
        | Q(messages__chat__proposal_id=dispute.contract.proposal_id)
    )
    return get_object_or_404(StoredFile.objects.filter(is_in_case).distinct(), id=file_id)
