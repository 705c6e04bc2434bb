import logging
from typing import Any

from dev.models import SentMessage

logger = logging.getLogger(__name__)


def record_message(*, channel: str, recipient: str, body: str, **fields: Any) -> None:
    message = SentMessage.objects.create(channel=channel, recipient=recipient, body=body, **fields)
    logger.info("%s to %s: %s", channel, recipient, message.subject or body)
