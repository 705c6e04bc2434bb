from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts import serializers
from mithaq.accounts.authentication import AUTHENTICATE_HEADER
from mithaq.accounts.rate_limits import get_client_ip
from mithaq.accounts.request_user import get_user
from mithaq.accounts.serializers import SentCodeSerializer, SessionSerializer
from mithaq.accounts.services import email_sign_in, phone_sign_in, sessions
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input


class PublicView(APIView):
    """Ignores the Authorization header, which can hold an expired token."""

    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header DRF turns a 401 into a 403.
        return AUTHENTICATE_HEADER


class RegisterView(PublicView):
    @extend_schema(
        request=serializers.EmailRegistrationSerializer, responses={201: SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EmailRegistrationSerializer, request.data)
        tokens = email_sign_in.register_by_email(client_ip=get_client_ip(request), **data)
        return Response(serialize_object(SessionSerializer, tokens), status.HTTP_201_CREATED)


class LoginView(PublicView):
    @extend_schema(request=serializers.EmailSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EmailSignInSerializer, request.data)
        tokens = email_sign_in.sign_in_by_email(client_ip=get_client_ip(request), **data)
        return Response(serialize_object(SessionSerializer, tokens))


class SignInCodeView(PublicView):
    @extend_schema(request=serializers.SignInCodeSerializer, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.SignInCodeSerializer, request.data)
        sent_code = phone_sign_in.request_sign_in_code(client_ip=get_client_ip(request), **data)
        return Response(serialize_object(SentCodeSerializer, sent_code))


class PhoneSignInView(PublicView):
    @extend_schema(
        request=serializers.PhoneVerificationSerializer,
        responses={200: SessionSerializer, 202: serializers.PendingRegistrationSerializer},
    )
    def post(self, request: Request) -> Response:
        """A number without an account gets 202, and continues at /auth/otp/register."""
        data = validate_input(serializers.PhoneVerificationSerializer, request.data)
        result = phone_sign_in.sign_in_by_phone(**data)
        if isinstance(result, phone_sign_in.PendingRegistration):
            reply = serialize_object(serializers.PendingRegistrationSerializer, result)
            return Response(reply, status.HTTP_202_ACCEPTED)
        return Response(serialize_object(SessionSerializer, result))


class PhoneRegisterView(PublicView):
    @extend_schema(
        request=serializers.PhoneRegistrationSerializer, responses={201: SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PhoneRegistrationSerializer, request.data)
        tokens = phone_sign_in.register_by_phone(**data)
        return Response(serialize_object(SessionSerializer, tokens), status.HTTP_201_CREATED)


class PasswordResetCodeView(PublicView):
    @extend_schema(request=serializers.EmailSerializer, responses=SentCodeSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.EmailSerializer, request.data)
        sent_code = email_sign_in.request_password_reset(client_ip=get_client_ip(request), **data)
        return Response(serialize_object(SentCodeSerializer, sent_code))


class PasswordResetView(PublicView):
    @extend_schema(request=serializers.PasswordResetSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.PasswordResetSerializer, request.data)
        return Response(serialize_object(SessionSerializer, email_sign_in.reset_password(**data)))


class RefreshView(PublicView):
    @extend_schema(
        request=serializers.RefreshTokenSerializer, responses=serializers.TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        data = validate_input(serializers.RefreshTokenSerializer, request.data)
        return Response(
            serialize_object(serializers.TokenPairSerializer, sessions.refresh_session(**data))
        )


class LogoutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_session(**validate_input(serializers.RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class LogoutAllView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.end_all_sessions(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
