from uuid import UUID

from mithaq.accounts.errors import InvalidCredentialsError
from mithaq.accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Serialize the writes of one user. This lock comes before the wallet's."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def lock_credentials(user: User) -> None:
    """Refuse a request whose proof predates a password change or reset since `user` was loaded."""
    if lock_user(user.id).password != user.password:
        raise InvalidCredentialsError
