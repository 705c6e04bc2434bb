from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

UNREAD_MESSAGE = register_notification_type(
    code="unread_message",
    title=_("New message from {sender_name}"),
    body="{preview}",
    link="/chats/{chat_id}",
)
