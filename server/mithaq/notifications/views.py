from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from mithaq.accounts.request_user import get_session_id, get_user
from mithaq.core.serialization import serialize_object
from mithaq.core.validation import validate_input
from mithaq.notifications import devices, selectors, services
from mithaq.notifications.models import Notification
from mithaq.notifications.serializers import (
    DeviceSerializer,
    DeviceTokenSerializer,
    NotificationSerializer,
    NotificationSettingsSerializer,
    UnreadNotificationCountSerializer,
)


class NotificationListView(ListAPIView):
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return selectors.list_notifications(user_id=get_user(self.request).id)


class UnreadCountView(APIView):
    @extend_schema(responses=UnreadNotificationCountSerializer)
    def get(self, request: Request) -> Response:
        unread = selectors.list_unread_notifications(user_id=get_user(request).id)
        return Response({"count": unread.count()})


class MarkReadView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, notification_id: UUID) -> Response:
        notification = get_object_or_404(Notification, id=notification_id, user=get_user(request))
        services.mark_notification_read(
            user_id=notification.user_id, notification_id=notification.id
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class MarkAllReadView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        services.mark_all_notifications_read(user_id=get_user(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationSettingsView(APIView):
    serializer_class = NotificationSettingsSerializer

    def get(self, request: Request) -> Response:
        channels = selectors.get_notification_settings(user_id=get_user(request).id)
        return Response(serialize_object(NotificationSettingsSerializer, channels))

    def patch(self, request: Request) -> Response:
        changes = validate_input(NotificationSettingsSerializer, request.data, partial=True)
        channels = services.update_notification_settings(
            user_id=get_user(request).id, changes=changes
        )
        return Response(serialize_object(NotificationSettingsSerializer, channels))


class RegisterDeviceView(APIView):
    @extend_schema(request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        device = validate_input(DeviceSerializer, request.data)
        devices.register_device(
            user_id=get_user(request).id, session_id=get_session_id(request), **device
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class UnregisterDeviceView(APIView):
    """The push token is the credential, so this works after the session has ended."""

    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=DeviceTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        devices.unregister_device(**validate_input(DeviceTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
