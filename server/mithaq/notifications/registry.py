"""Each app declares its notification types in its own `notification_types` module."""

from dataclasses import dataclass

from django_stubs_ext import StrOrPromise


@dataclass(frozen=True)
class NotificationType:
    """`title`, `body` and `link` are `str.format` templates over the notification's payload.

    A payload key that ends in `amount` is formatted as money in the payload's `currency`, and one
    that ends in `date` as a date, both in the recipient's language. `link` is a route of the app.
    A security alert goes out on every channel, whatever the recipient's settings.
    A bulk type goes to thousands of users at once: never by email, and through the bulk queue.
    """

    code: str
    title: StrOrPromise
    body: StrOrPromise
    link: str
    is_security_alert: bool = False
    is_bulk: bool = False


NOTIFICATION_TYPES: dict[str, NotificationType] = {}


def register_notification_type(
    *,
    code: str,
    title: StrOrPromise,
    body: StrOrPromise,
    link: str,
    is_security_alert: bool = False,
    is_bulk: bool = False,
) -> NotificationType:
    NOTIFICATION_TYPES[code] = NotificationType(
        code=code,
        title=title,
        body=body,
        link=link,
        is_security_alert=is_security_alert,
        is_bulk=is_bulk,
    )
    return NOTIFICATION_TYPES[code]
