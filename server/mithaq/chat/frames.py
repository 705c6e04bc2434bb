"""The socket's frames. Each is JSON text of the form `{event, data}`."""

import json
from typing import Any

from django.conf import settings
from django.http import Http404
from drf_spectacular.utils import inline_serializer
from drf_standardized_errors.formatter import flatten_errors
from rest_framework import serializers
from rest_framework.exceptions import APIException

from mithaq.chat.errors import FrameTooLargeError, MalformedFrameError
from mithaq.chat.serializers import MessageSerializer, SeqField


class SessionStartSerializer(serializers.Serializer):
    token = serializers.CharField()


class MessageSendSerializer(serializers.Serializer):
    chat_id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    text = serializers.CharField(
        allow_blank=True, max_length=settings.MAX_MESSAGE_LENGTH, default=""
    )
    file_id = serializers.UUIDField(allow_null=True, default=None)


class ReadMarkSerializer(serializers.Serializer):
    chat_id = serializers.UUIDField()
    seq = SeqField()


class ReadReceiptSerializer(ReadMarkSerializer):
    user_id = serializers.UUIDField()


class TypingSerializer(serializers.Serializer):
    chat_id = serializers.UUIDField()


class ResourceChangeSerializer(serializers.Serializer):
    resources = serializers.ListField(child=serializers.CharField())


class FrameErrorSerializer(serializers.Serializer):
    code = serializers.CharField(help_text="One of ErrorCode.")
    client_id = serializers.CharField(allow_null=True, help_text="Copied from the refused frame.")
    is_retryable = serializers.BooleanField()


CLIENT_EVENTS: dict[str, serializers.Field] = {
    "session.start": SessionStartSerializer(),
    "message.send": MessageSendSerializer(),
    "message.read": ReadMarkSerializer(),
    "typing.start": TypingSerializer(),
    "typing.stop": TypingSerializer(),
    "ping": serializers.DictField(),
}

SERVER_EVENTS: dict[str, serializers.Field] = {
    "session.ready": serializers.DictField(),
    "message.ack": MessageSerializer(),
    "message.new": MessageSerializer(),
    "message.read": ReadReceiptSerializer(),
    "typing.start": TypingSerializer(),
    "typing.stop": TypingSerializer(),
    "resource.changed": ResourceChangeSerializer(),
    "error": FrameErrorSerializer(),
    "pong": serializers.DictField(),
}

# inline_serializer removes the fields from the dictionary that it receives, so it gets copies.
SOCKET_EVENTS = inline_serializer(
    "SocketEvents",
    {
        "client": inline_serializer("ClientEvents", dict(CLIENT_EVENTS)),
        "server": inline_serializer("ServerEvents", dict(SERVER_EVENTS)),
    },
)


def parse_frame(text: str | None) -> tuple[str, dict[str, Any]]:
    """Return a client frame's event and unvalidated data. `text` is None for a binary frame."""
    if text is None:
        raise MalformedFrameError
    if len(text.encode()) > settings.MAX_SOCKET_FRAME_BYTES:
        raise FrameTooLargeError(limit_kb=settings.MAX_SOCKET_FRAME_BYTES // 1024)
    try:
        frame = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise MalformedFrameError from error
    match frame:
        case {"event": str(event), "data": dict(data)} if event in CLIENT_EVENTS:
            return event, data
    raise MalformedFrameError


def describe_error(error: Exception, data: dict[str, Any]) -> dict[str, Any]:
    """The data of an `error` frame. A refusal is final; an unexpected failure is retryable."""
    if isinstance(error, APIException):
        code = str(flatten_errors(error.detail)[0].code)
    else:
        code = "not_found" if isinstance(error, Http404) else "error"
    client_id = data.get("client_id")
    return {
        "code": code,
        "client_id": client_id if isinstance(client_id, str) else None,
        "is_retryable": code == "error",
    }
