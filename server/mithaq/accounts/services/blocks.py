from uuid import UUID

from mithaq.accounts.errors import SelfBlockError, UserBlockedError
from mithaq.accounts.models import Block, User
from mithaq.accounts.selectors import is_blocked_between


def block_user(*, blocker: User, blocked: User) -> Block:
    if blocker.id == blocked.id:
        raise SelfBlockError
    block, _ = Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    return block


def unblock_user(*, blocker: User, blocked: User) -> None:
    Block.objects.filter(blocker=blocker, blocked=blocked).delete()


def require_no_block(user_id: UUID, other_user_id: UUID) -> None:
    if is_blocked_between(user_id, other_user_id):
        raise UserBlockedError
