from mithaq.core.errors import ConflictError


class DisputeResolvedError(ConflictError):
    code = "dispute_resolved"
    message = "The dispute is resolved and accepts no further messages."


class DisputeReplyPendingError(ConflictError):
    code = "dispute_reply_pending"
    message = "A ruling requires the respondent's reply or an expired reply_due_at."


class DisputeChangedError(ConflictError):
    code = "dispute_changed"
    message = "The dispute has messages beyond expected_message_count."


class DisputeMessageLimitError(ConflictError):
    code = "dispute_message_limit"
    message = "An author can add at most {limit} messages to a dispute."
