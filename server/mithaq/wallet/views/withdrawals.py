from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_user
from mithaq.accounts.serializers import IdentityConfirmationSerializer
from mithaq.accounts.services.identity import confirm_identity
from mithaq.core.idempotency import IDEMPOTENCY_KEY_HEADER, read_idempotency_key, run_once
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.wallet.selectors import get_withdrawal, get_withdrawal_options
from mithaq.wallet.serializers.history import CurrencyQuerySerializer
from mithaq.wallet.serializers.withdrawals import (
    NewWithdrawalSerializer,
    WithdrawalOptionsSerializer,
    WithdrawalSerializer,
)
from mithaq.wallet.services.withdrawals import request_withdrawal


class WithdrawalOptionsView(APIView):
    @extend_schema(parameters=[CurrencyQuerySerializer], responses=WithdrawalOptionsSerializer)
    def get(self, request: Request) -> Response:
        query = validate_input(CurrencyQuerySerializer, request.query_params)
        options = get_withdrawal_options(user=get_user(request), **query)
        return Response(serialize_object(WithdrawalOptionsSerializer, options))


class WithdrawalConfirmationView(APIView):
    @extend_schema(request=IdentityConfirmationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Check the password or code that replaces the screen lock on a phone without one.

        It is a separate call because a code is single-use, and a withdrawal must be retryable.
        """
        proof = validate_input(IdentityConfirmationSerializer, request.data)
        confirm_identity(user=get_user(request), **proof)
        return Response(status=status.HTTP_204_NO_CONTENT)


class WithdrawalCreateView(APIView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_HEADER],
        request=NewWithdrawalSerializer,
        responses={201: WithdrawalSerializer},
    )
    def post(self, request: Request) -> Response:
        user = get_user(request)
        terms = validate_input(NewWithdrawalSerializer, request.data)
        withdrawal_id = run_once(
            read_idempotency_key(request), lambda: request_withdrawal(user_id=user.id, **terms).id
        )
        withdrawal = get_withdrawal(user=user, withdrawal_id=withdrawal_id)
        return Response(
            serialize_object(WithdrawalSerializer, withdrawal), status=status.HTTP_201_CREATED
        )


class WithdrawalView(APIView):
    @extend_schema(responses=WithdrawalSerializer)
    def get(self, request: Request, withdrawal_id: UUID) -> Response:
        withdrawal = get_withdrawal(user=get_user(request), withdrawal_id=withdrawal_id)
        return Response(serialize_object(WithdrawalSerializer, withdrawal))
