from rest_framework import status

from mithaq.core.errors import ConflictError, DomainError, ForbiddenError


class DuplicateProposalError(ConflictError):
    code = "duplicate_proposal"
    message = "The freelancer already sent proposal {proposal_id} for this job."


class OwnJobProposalError(ForbiddenError):
    code = "own_job_proposal"
    message = "The employer of a job cannot send a proposal for it."


class JobNotAcceptingProposalsError(ConflictError):
    code = "job_not_accepting_proposals"
    message = "A job in status {status} accepts no proposals or invitations."


class ProposalLimitError(DomainError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "proposal_limit_reached"
    message = "A user can send at most {limit} proposals a day."


class MilestonesRequiredError(DomainError):
    code = "proposal_milestones_required"
    message = "A fixed-price job takes milestones, without hourly_rate or weekly_limit_hours."
    field = "milestones"


class HourlyTermsRequiredError(DomainError):
    code = "proposal_hourly_terms_required"
    message = "An hourly job takes hourly_rate and weekly_limit_hours, without milestones."
    field = "hourly_rate"


class TooManyMilestonesError(DomainError):
    code = "proposal_too_many_milestones"
    message = "A proposal has at most {limit} milestones."
    field = "milestones"


class DueDateInPastError(DomainError):
    code = "proposal_due_date_in_past"
    message = "The due_date of milestone {seq} is in the past."
    field = "milestones"


class DueDateOrderError(DomainError):
    code = "proposal_due_date_order"
    message = "The due_date of milestone {seq} precedes that of the previous milestone."
    field = "milestones"


class SelfInvitationError(ForbiddenError):
    code = "self_invitation"
    message = "Parameter freelancer_id names the employer of the job."


class DuplicateInvitationError(ConflictError):
    code = "duplicate_invitation"
    message = "The freelancer was already invited to this job."


class InviteeAlreadyProposedError(ConflictError):
    code = "invitee_already_proposed"
    message = "The freelancer already sent a proposal for this job."


class InviteeUnavailableError(ConflictError):
    code = "invitee_unavailable"
    message = "The freelancer cannot take new work."


class InvitationLimitError(DomainError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = "invitation_limit_reached"
    message = "A user can send at most {limit} invitations a day."
