from collections import defaultdict
from collections.abc import Callable

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone

from mithaq.accounts.errors import EmailTakenError, PhoneTakenError
from mithaq.accounts.models import Locale, User

# By field name. Apps above this one that depend on a field add a function when Django starts.
CHANGE_HANDLERS: dict[str, list[Callable[[User], None]]] = defaultdict(list)


def register_user(
    *,
    name: str,
    country: str,
    email: str | None = None,
    phone: str | None = None,
    password: str | None = None,
    locale: str = Locale.ARABIC,
) -> User:
    """Create an account whose owner has accepted the current terms."""
    password_hash = make_password(password)
    try:
        with transaction.atomic():
            return User.objects.create(
                name=name,
                country=country,
                email=email,
                phone=phone,
                password=password_hash,
                locale=locale,
                terms_version=settings.TERMS_VERSION,
                terms_accepted_at=timezone.now(),
            )
    except IntegrityError as error:
        raise (EmailTakenError if email else PhoneTakenError) from error


@transaction.atomic
def update_user(*, user: User, **changes: object) -> User:
    """Write only the columns in `changes`, since other apps write the remaining ones."""
    # A form sends the name even when only another field changed.
    if changes.get("name") == user.name:
        del changes["name"]
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=list(changes))
    for field_name in changes:
        for handle_change in CHANGE_HANDLERS[field_name]:
            handle_change(user)
    return user
