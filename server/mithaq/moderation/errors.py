from mithaq.core.errors import DomainError


class SelfReportError(DomainError):
    code = "self_report"
    message = "Field object_id names the caller's own content."
