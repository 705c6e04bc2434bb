from mithaq.core.errors import ConflictError


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
    message = "The caller has already reviewed this contract."


class ReviewWindowClosedError(ConflictError):
    code = "review_window_closed"
    message = "A contract can be reviewed for {days} days after its completion."
