from uuid import UUID

from django.db import models

from mithaq.contracts.models import Contract
from mithaq.disputes.models import Dispute, DisputeReason, DisputeStatus

EMPLOYER_REASONS = [DisputeReason.QUALITY, DisputeReason.NON_DELIVERY, DisputeReason.OTHER]
FREELANCER_REASONS = [DisputeReason.NON_PAYMENT, DisputeReason.OTHER]


class DisputeAction(models.TextChoices):
    # The respondent's first message. It remains possible after the deadline, until the ruling.
    REPLY = "reply"
    ADD_MESSAGE = "add_message"
    RULE = "rule"


def get_suggested_reasons(contract: Contract, user_id: UUID) -> list[DisputeReason]:
    return EMPLOYER_REASONS if user_id == contract.employer_id else FREELANCER_REASONS


def get_dispute_actions(dispute: Dispute, user_id: UUID) -> list[DisputeAction]:
    """`user_id` is a party or the agent who holds the case."""
    if dispute.status == DisputeStatus.RESOLVED:
        return []
    if user_id == dispute.respondent_id and dispute.replied_at is None:
        return [DisputeAction.REPLY]
    if user_id not in dispute.contract.party_ids and dispute.status == DisputeStatus.IN_REVIEW:
        return [DisputeAction.ADD_MESSAGE, DisputeAction.RULE]
    return [DisputeAction.ADD_MESSAGE]
