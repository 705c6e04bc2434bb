from collections.abc import Callable
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.contracts.models import Milestone
from mithaq.contracts.selectors import get_party_milestone
from mithaq.contracts.serializers import ContractDetailSerializer
from mithaq.contracts.views import create_contract_response
from mithaq.core.idempotency import IDEMPOTENCY_KEY_HEADER, read_idempotency_key, run_once
from mithaq.escrow.services.endings import refund_milestone
from mithaq.escrow.services.release import approve_milestone

document_settlement = extend_schema(
    request=None, parameters=[IDEMPOTENCY_KEY_HEADER], responses=ContractDetailSerializer
)


def run_settlement(
    request: Request, milestone_id: UUID, settle_milestone: Callable[..., Milestone]
) -> Response:
    user = get_user(request)
    milestone = get_party_milestone(user=user, milestone_id=milestone_id)
    run_once(
        read_idempotency_key(request),
        lambda: settle_milestone(user=user, milestone_id=milestone.id).id,
    )
    return create_contract_response(request, milestone.contract_id)


class ApproveMilestoneView(APIView):
    @document_settlement
    def post(self, request: Request, milestone_id: UUID) -> Response:
        return run_settlement(request, milestone_id, approve_milestone)


class RefundMilestoneView(APIView):
    @document_settlement
    def post(self, request: Request, milestone_id: UUID) -> Response:
        return run_settlement(request, milestone_id, refund_milestone)
