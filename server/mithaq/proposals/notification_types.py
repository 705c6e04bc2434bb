from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

PROPOSAL_RECEIVED = register_notification_type(
    code="proposal_received",
    title=_("New proposal"),
    body=_("{freelancer_name} sent a proposal for “{job_title}”."),
    link="/proposals/{proposal_id}",
)

PROPOSAL_EDITED = register_notification_type(
    code="proposal_edited",
    title=_("Proposal updated"),
    body=_("{freelancer_name} updated their proposal for “{job_title}”."),
    link="/proposals/{proposal_id}",
)

PROPOSAL_WITHDRAWN = register_notification_type(
    code="proposal_withdrawn",
    title=_("Proposal withdrawn"),
    body=_("{freelancer_name} withdrew their proposal for “{job_title}”."),
    link="/jobs/{job_id}/proposals",
)

PROPOSAL_SHORTLISTED = register_notification_type(
    code="proposal_shortlisted",
    title=_("You are on the shortlist"),
    body=_("Your proposal for “{job_title}” was shortlisted."),
    link="/proposals/{proposal_id}",
)

PROPOSAL_DECLINED = register_notification_type(
    code="proposal_declined",
    title=_("Proposal declined"),
    body=_("The employer declined your proposal for “{job_title}”."),
    link="/proposals/{proposal_id}",
)

PROPOSAL_JOB_FILLED = register_notification_type(
    code="proposal_job_filled",
    title=_("Another freelancer was hired"),
    body=_("“{job_title}” went to another freelancer. Thank you for your proposal."),
    link="/proposals/{proposal_id}",
)

PROPOSAL_JOB_CLOSED = register_notification_type(
    code="proposal_job_closed",
    title=_("A job you proposed for was closed"),
    body=_("“{job_title}” was closed without a hire."),
    link="/proposals/{proposal_id}",
)

INVITATION_RECEIVED = register_notification_type(
    code="invitation_received",
    title=_("Invitation to a job"),
    body=_("{employer_name} invited you to send a proposal for “{job_title}”."),
    link="/invitations",
)

INVITATION_DECLINED = register_notification_type(
    code="invitation_declined",
    title=_("Invitation declined"),
    body=_("{freelancer_name} declined your invitation to “{job_title}”."),
    link="/jobs/{job_id}/proposals",
)
