from uuid import UUID

from django.db.models import QuerySet
from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.core.idempotency import IDEMPOTENCY_KEY_HEADER, IdempotencyKey, read_idempotency_key
from mithaq.core.list_views import SharedSerializerListView
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.escrow.checkout import get_funding_checkout, get_hire_checkout
from mithaq.escrow.models import Payment
from mithaq.escrow.selectors import (
    get_employer_contract,
    get_employer_payment,
    get_employer_proposal,
    get_optional_milestone,
    list_payments,
)
from mithaq.escrow.serializers import (
    CheckoutSerializer,
    FundingSerializer,
    FundingTargetSerializer,
    HireSerializer,
    HireTargetSerializer,
    PaymentSerializer,
)
from mithaq.escrow.services.payments import PaymentOrder, fund_contract, hire_freelancer
from mithaq.escrow.services.status_checks import cancel_payment, check_payment_status


def read_payment_key(request: Request, order: PaymentOrder) -> IdempotencyKey:
    """The stored digest covers only the card's last four digits."""
    last_four = order.card.last_four if order.card else None
    return read_idempotency_key(request, redacted_body=dict(request.data, card=last_four))


class HireCheckoutView(APIView):
    @extend_schema(parameters=[HireTargetSerializer], responses=CheckoutSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        proposal = get_employer_proposal(user=get_user(request), proposal_id=id)
        target = validate_input(HireTargetSerializer, request.query_params)
        return Response(
            serialize_object(CheckoutSerializer, get_hire_checkout(proposal=proposal, **target))
        )


class HireView(APIView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=HireSerializer,
        responses={201: PaymentSerializer},
    )
    @sensitive_variables()
    def post(self, request: Request, id: UUID) -> Response:
        """A declined payment is recorded too: the reply's status holds the outcome."""
        proposal = get_employer_proposal(user=get_user(request), proposal_id=id)
        data = validate_input(HireSerializer, request.data)
        payment = hire_freelancer(
            proposal=proposal, key=read_payment_key(request, data["order"]), **data
        )
        return Response(
            serialize_object(PaymentSerializer, payment), status=status.HTTP_201_CREATED
        )


class FundingCheckoutView(APIView):
    @extend_schema(parameters=[FundingTargetSerializer], responses=CheckoutSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        contract = get_employer_contract(user=get_user(request), contract_id=id)
        milestone_id = validate_input(FundingTargetSerializer, request.query_params).get(
            "milestone_id"
        )
        milestone = get_optional_milestone(contract=contract, milestone_id=milestone_id)
        checkout = get_funding_checkout(contract=contract, milestone=milestone)
        return Response(serialize_object(CheckoutSerializer, checkout))


class ContractPaymentsView(SharedSerializerListView):
    serializer_class = PaymentSerializer

    def get_queryset(self) -> QuerySet[Payment]:
        return list_payments(
            get_employer_contract(user=get_user(self.request), contract_id=self.kwargs["id"])
        )

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=FundingSerializer,
        responses={201: PaymentSerializer},
    )
    @sensitive_variables()
    def post(self, request: Request, id: UUID) -> Response:
        """A declined payment is recorded too: the reply's status holds the outcome."""
        contract = get_employer_contract(user=get_user(request), contract_id=id)
        data = validate_input(FundingSerializer, request.data)
        payment = fund_contract(
            contract=contract,
            milestone=get_optional_milestone(
                contract=contract, milestone_id=data.get("milestone_id")
            ),
            order=data["order"],
            key=read_payment_key(request, data["order"]),
        )
        return Response(
            serialize_object(PaymentSerializer, payment), status=status.HTTP_201_CREATED
        )


class PaymentCheckView(APIView):
    @extend_schema(request=None, responses=PaymentSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        payment = get_employer_payment(user=get_user(request), payment_id=id)
        return Response(
            serialize_object(PaymentSerializer, check_payment_status(payment_id=payment.id))
        )


class PaymentCancelView(APIView):
    @extend_schema(request=None, responses=PaymentSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        payment = get_employer_payment(user=get_user(request), payment_id=id)
        return Response(serialize_object(PaymentSerializer, cancel_payment(payment_id=payment.id)))
