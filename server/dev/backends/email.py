from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.outbox import record_message


class OutboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            alternatives = getattr(message, "alternatives", [])
            record_message(
                channel="email",
                recipient=", ".join(message.to),
                subject=message.subject,
                body=str(message.body),
                html=alternatives[0].content if alternatives else "",
            )
        return len(email_messages)
