from uuid import UUID

from django.db.models import Case, Expression, Q, QuerySet, When

from mithaq.accounts.models import Block, User


def list_blocks(*, blocker: User) -> QuerySet[Block]:
    return Block.objects.filter(blocker=blocker).select_related("blocked")


def is_blocked_between(user_id: UUID, other_user_id: UUID) -> bool:
    pair = (user_id, other_user_id)
    return Block.objects.filter(blocker_id__in=pair, blocked_id__in=pair).exists()


def select_blocked_user_ids(user_id: UUID | Expression) -> QuerySet[Block, UUID]:
    """A subquery of the users who block, or are blocked by, `user_id`."""
    other_user_id = Case(When(blocker_id=user_id, then="blocked_id"), default="blocker_id")
    blocks = Block.objects.filter(Q(blocker_id=user_id) | Q(blocked_id=user_id))
    return blocks.values_list(other_user_id, flat=True)
