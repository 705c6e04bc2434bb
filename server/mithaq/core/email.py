from collections.abc import Sequence
from dataclasses import dataclass

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import translation


@dataclass(frozen=True)
class EmailAction:
    label: str
    url: str


def send_branded_email(
    *,
    recipient: str,
    locale: str,
    subject: str,
    paragraphs: Sequence[str],
    code: str = "",
    action: EmailAction | None = None,
) -> None:
    """Send an HTML and a text part in the direction of `locale`. Arguments are plain text."""
    # A line break in a header is refused, and a subject can hold a user's text.
    subject_line = " ".join(subject.split())
    context = {"subject": subject_line, "paragraphs": paragraphs, "code": code, "action": action}
    with translation.override(locale):
        text = render_to_string("core/email.txt", context)
        html = render_to_string("core/email.html", context)
    send_mail(subject_line, text, from_email=None, recipient_list=[recipient], html_message=html)
