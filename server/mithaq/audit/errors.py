from mithaq.core.errors import ConflictError, ForbiddenError


class CaseAlreadyClaimedError(ConflictError):
    code = "case_already_claimed"
    message = "Another agent has claimed this case."


class CaseClosedError(ConflictError):
    code = "case_closed"
    message = "The case is closed."


class CaseNotClaimedError(ForbiddenError):
    code = "case_not_claimed"
    message = "The caller has not claimed this case."
