from typing import Any
from uuid import UUID

from mithaq.chat import services
from mithaq.chat.errors import MalformedFrameError
from mithaq.chat.frames import MessageSendSerializer, ReadMarkSerializer, TypingSerializer
from mithaq.chat.serializers import serialize_message
from mithaq.core.validation import validate_input


def handle_chat_event(user_id: UUID, event: str, data: dict[str, Any]) -> dict[str, Any] | None:
    """Run a client's event. Return the acknowledgement's data, if the event has one."""
    match event:
        case "message.send":
            fields = validate_input(MessageSendSerializer, data)
            return serialize_message(services.send_message(sender_id=user_id, **fields))
        case "message.read":
            services.mark_messages_read(user_id=user_id, **validate_input(ReadMarkSerializer, data))
        case "typing.start" | "typing.stop":
            fields = validate_input(TypingSerializer, data)
            services.publish_typing(user_id=user_id, event=event, **fields)
        case _:
            raise MalformedFrameError
    return None
