from django.utils import translation
from django.utils.translation import gettext as _

from mithaq.core.email import EmailAction, send_branded_email
from mithaq.notifications.app_links import build_app_link
from mithaq.notifications.rendering import RenderedNotification


def send_notification_email(*, address: str, locale: str, content: RenderedNotification) -> None:
    with translation.override(locale):
        action = EmailAction(label=_("View in Mithaq"), url=build_app_link(content.link))
    send_branded_email(
        recipient=address,
        locale=locale,
        subject=content.title,
        paragraphs=[content.body],
        action=action,
    )
