from mithaq.core.errors import DomainError


class EmptySubmissionError(DomainError):
    code = "empty_submission"
    message = "A submission requires at least one of note, links and file_ids."
    field = "note"


class AmendmentDateInPastError(DomainError):
    code = "amendment_date_in_past"
    message = "Parameter due_date is before today."
    field = "due_date"


class AmendmentDateUnchangedError(DomainError):
    code = "amendment_date_unchanged"
    message = "Parameter due_date equals the milestone's current due date."
    field = "due_date"


class ContractMilestoneLimitError(DomainError):
    code = "contract_milestone_limit"
    message = "A contract holds at most {limit} milestones."
