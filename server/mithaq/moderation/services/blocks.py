from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.accounts.services.blocks import block_user, unblock_user
from mithaq.notifications.events import publish_change


@transaction.atomic
def set_block(*, blocker: User, blocked_id: UUID, is_blocked: bool) -> None:
    blocked = get_object_or_404(User, id=blocked_id)
    if is_blocked:
        block_user(blocker=blocker, blocked=blocked)
    else:
        unblock_user(blocker=blocker, blocked=blocked)
    publish_change(user_ids=[blocker.id], resources=["blocks", "chats"])
    publish_change(user_ids=[blocked.id], resources=["chats"])
