from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.chat.models import Message
from mithaq.chat.services import replace_message_content
from mithaq.moderation.content.base import Backup, Snapshot


class MessageHandler:
    def capture_snapshot(self, object_id: UUID, viewer: User) -> Snapshot:
        # Contract events and removed messages have neither a text nor a file.
        messages = Message.objects.filter(chat__members__user=viewer).exclude(text="", file=None)
        message = get_object_or_404(
            messages.select_related("chat__proposal__job", "file"), id=object_id
        )
        sender = message.chat.members.get(user__messages=message)
        return Snapshot(
            owner_id=sender.user_id,
            recipient_id=sender.peer_id,
            title=message.chat.proposal.job.title,
            text=message.text,
            files=[message.file] if message.file else [],
        )

    def take_down(self, object_id: UUID) -> Backup:
        message = Message.objects.select_related("file").get(id=object_id)
        replace_message_content(message_id=object_id, text="", file_id=None)
        if message.file is None:
            return Backup({"text": message.text, "file_id": None})
        return Backup({"text": message.text, "file_id": str(message.file.id)}, [message.file])

    def restore(self, object_id: UUID, backup_data: dict[str, Any]) -> None:
        file_id = UUID(backup_data["file_id"]) if backup_data["file_id"] else None
        replace_message_content(message_id=object_id, text=backup_data["text"], file_id=file_id)
