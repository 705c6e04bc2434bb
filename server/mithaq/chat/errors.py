from rest_framework import status

from mithaq.core.errors import DomainError, ForbiddenError


class ChatClosedError(ForbiddenError):
    code = "chat_closed"
    message = "A block or a suspension has closed this chat."


class EmptyMessageError(DomainError):
    code = "empty_message"
    message = "A message needs text or a file_id."
    field = "text"


class MalformedFrameError(DomainError):
    code = "malformed_frame"
    message = "A frame must be JSON text with a known event and a data object."


class FrameTooLargeError(DomainError):
    code = "frame_too_large"
    message = "The frame exceeds the limit of {limit_kb} KB."


class UpgradeRequiredError(DomainError):
    status_code = status.HTTP_426_UPGRADE_REQUIRED
    code = "upgrade_required"
    message = "This path accepts only WebSocket connections."
