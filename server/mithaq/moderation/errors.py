from mithaq.core.errors import ForbiddenError


class SelfReportError(ForbiddenError):
    code = "self_report"
    message = "Field object_id names the caller's own content."
