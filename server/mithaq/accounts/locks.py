from uuid import UUID

from mithaq.accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Serialize the writes of one user. This lock comes before the wallet's."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)
