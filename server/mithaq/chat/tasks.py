from datetime import timedelta

from django.utils import timezone

from mithaq.chat.models import ChatMember
from mithaq.chat.services import notify_unread_message
from mithaq.core.background import process_each, schedule_task


@schedule_task(interval=timedelta(seconds=15))
def notify_unread_messages() -> None:
    due_members = ChatMember.objects.filter(push_due_at__lte=timezone.now())
    process_each(due_members.values_list("id", flat=True), notify_unread_message)
