from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts import serializers
from mithaq.accounts.rate_limits import get_client_ip
from mithaq.accounts.request_user import get_session_id, get_user
from mithaq.accounts.serializers import SentCodeSerializer, UserSerializer
from mithaq.accounts.services import credentials
from mithaq.accounts.services.email_verification import request_email_verification, verify_email
from mithaq.accounts.services.identity import request_confirmation_code
from mithaq.accounts.services.users import update_user
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input


class MeView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_object(UserSerializer, get_user(request)))

    @extend_schema(request=serializers.UserUpdateSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.UserUpdateSerializer, request.data)
        return Response(
            serialize_object(UserSerializer, update_user(user=get_user(request), **changes))
        )


class ConfirmationCodeView(APIView):
    @extend_schema(request=None, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        sent_code = request_confirmation_code(
            user=get_user(request), client_ip=get_client_ip(request)
        )
        return Response(serialize_object(SentCodeSerializer, sent_code))


class PasswordView(APIView):
    @extend_schema(request=serializers.PasswordChangeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PasswordChangeSerializer, request.data)
        user = credentials.change_password(
            user=get_user(request), current_session_id=get_session_id(request), **data
        )
        return Response(serialize_object(UserSerializer, user))


class EmailVerificationCodeView(APIView):
    @extend_schema(request=None, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        sent_code = request_email_verification(
            user=get_user(request), client_ip=get_client_ip(request)
        )
        return Response(serialize_object(SentCodeSerializer, sent_code))


class EmailVerificationView(APIView):
    @extend_schema(request=serializers.CodeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.CodeSerializer, request.data)
        return Response(
            serialize_object(UserSerializer, verify_email(user=get_user(request), **data))
        )


class EmailCodeView(APIView):
    @extend_schema(request=serializers.EmailChangeSerializer, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EmailChangeSerializer, request.data)
        sent_code = credentials.request_address_change(
            user=get_user(request),
            address=data.pop("email"),
            client_ip=get_client_ip(request),
            **data,
        )
        return Response(serialize_object(SentCodeSerializer, sent_code))


class EmailView(APIView):
    @extend_schema(request=serializers.EmailVerificationSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EmailVerificationSerializer, request.data)
        user = credentials.change_address(
            user=get_user(request), address=data["email"], code=data["code"]
        )
        return Response(serialize_object(UserSerializer, user))


class PhoneCodeView(APIView):
    @extend_schema(request=serializers.PhoneChangeSerializer, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PhoneChangeSerializer, request.data)
        sent_code = credentials.request_address_change(
            user=get_user(request),
            address=data.pop("phone"),
            client_ip=get_client_ip(request),
            **data,
        )
        return Response(serialize_object(SentCodeSerializer, sent_code))


class PhoneView(APIView):
    @extend_schema(request=serializers.PhoneVerificationSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PhoneVerificationSerializer, request.data)
        user = credentials.change_address(
            user=get_user(request), address=data["phone"], code=data["code"]
        )
        return Response(serialize_object(UserSerializer, user))
