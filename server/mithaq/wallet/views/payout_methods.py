from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.accounts.services.identity import confirm_identity
from mithaq.audit.serializers import ApprovalDecisionSerializer, CaseDetailSerializer
from mithaq.audit.views import AgentView, render_case
from mithaq.core.serialization import serialize_object, serialize_objects
from mithaq.core.validation import validate_input
from mithaq.wallet.destinations import get_provider_currency
from mithaq.wallet.models import EwalletProvider
from mithaq.wallet.selectors import list_payout_methods
from mithaq.wallet.serializers.payout_methods import (
    EwalletSerializer,
    NewPayoutMethodSerializer,
    PayoutAccountSerializer,
    PayoutMethodCaseSerializer,
    PayoutMethodSerializer,
)
from mithaq.wallet.services.payout_methods import (
    access_payout_method,
    add_payout_method,
    decide_payout_method,
    remove_payout_method,
)


class PayoutMethodListView(APIView):
    @extend_schema(responses=PayoutMethodSerializer(many=True))
    def get(self, request: Request) -> Response:
        methods = list_payout_methods(get_user(request))
        return Response(serialize_objects(PayoutMethodSerializer, methods))

    @extend_schema(request=NewPayoutMethodSerializer, responses={201: PayoutMethodSerializer})
    def post(self, request: Request) -> Response:
        user = get_user(request)
        data = validate_input(NewPayoutMethodSerializer, request.data)
        confirm_identity(
            user=user, password=data.pop("password", None), code=data.pop("code", None)
        )
        method = add_payout_method(user_id=user.id, **data)
        return Response(
            serialize_object(PayoutMethodSerializer, method), status=status.HTTP_201_CREATED
        )


class PayoutAccountCheckView(APIView):
    @extend_schema(request=PayoutAccountSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Validate an account's details, so that a typing error does not use up a one-time code."""
        validate_input(PayoutAccountSerializer, request.data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PayoutMethodView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, method_id: UUID) -> Response:
        remove_payout_method(user_id=get_user(request).id, method_id=method_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EwalletListView(APIView):
    @extend_schema(responses=EwalletSerializer(many=True))
    def get(self, request: Request) -> Response:
        ewallets = [
            {"provider": provider, "currency": get_provider_currency(provider)}
            for provider in EwalletProvider
        ]
        return Response(serialize_objects(EwalletSerializer, ewallets))


class PayoutMethodCaseView(AgentView):
    @extend_schema(responses=PayoutMethodCaseSerializer)
    def get(self, request: Request, case_id: UUID) -> Response:
        method = access_payout_method(agent=get_user(request), case_id=case_id)
        return Response(serialize_object(PayoutMethodCaseSerializer, method))

    @extend_schema(request=ApprovalDecisionSerializer, responses=CaseDetailSerializer)
    def post(self, request: Request, case_id: UUID) -> Response:
        decision = validate_input(ApprovalDecisionSerializer, request.data)
        decide_payout_method(agent=get_user(request), case_id=case_id, **decision)
        return render_case(request, case_id)
