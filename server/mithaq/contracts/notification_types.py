from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

CONTRACT_LINK = "/contracts/{contract_id}"

WORK_SUBMITTED = register_notification_type(
    code="work_submitted",
    title=_("Work is ready for your review"),
    body=_(
        "“{milestone_title}” of “{job_title}” was submitted. Unless you reply, {amount} "
        "is paid automatically on {release_date}."
    ),
    link=CONTRACT_LINK,
)
CHANGES_REQUESTED = register_notification_type(
    code="changes_requested",
    title=_("Changes were requested"),
    body=_("The employer asked for changes to “{milestone_title}” of “{job_title}”."),
    link=CONTRACT_LINK,
)
AUTO_RELEASE_REMINDER = register_notification_type(
    code="auto_release_reminder",
    title=_("A submission still awaits your review"),
    body=_(
        "Review “{milestone_title}” before {release_date}, when {amount} is paid automatically."
    ),
    link=CONTRACT_LINK,
)
MILESTONE_OVERDUE = register_notification_type(
    code="milestone_overdue",
    title=_("A milestone is overdue"),
    body=_(
        "“{milestone_title}” of “{job_title}” was due on {due_date}. You can agree on a "
        "new date in the contract."
    ),
    link=CONTRACT_LINK,
)
MILESTONE_PROPOSED = register_notification_type(
    code="milestone_proposed",
    title=_("A new milestone was proposed"),
    body=_(
        "“{milestone_title}” for {amount}, due on {due_date}, awaits your answer in “{job_title}”."
    ),
    link=CONTRACT_LINK,
)
DUE_DATE_PROPOSED = register_notification_type(
    code="due_date_proposed",
    title=_("A new due date was proposed"),
    body=_("Moving “{milestone_title}” to {due_date} awaits your answer."),
    link=CONTRACT_LINK,
)
CANCELLATION_REQUESTED = register_notification_type(
    code="cancellation_requested",
    title=_("The employer asks to cancel a milestone"),
    body=_("If you agree, “{milestone_title}” is cancelled and {amount} returns to the employer."),
    link=CONTRACT_LINK,
)
AMENDMENT_ACCEPTED = register_notification_type(
    code="amendment_accepted",
    title=_("Your contract change was accepted"),
    body=_("“{milestone_title}” is agreed at {amount}, due on {due_date}."),
    link=CONTRACT_LINK,
)
AMENDMENT_DECLINED = register_notification_type(
    code="amendment_declined",
    title=_("Your contract change was declined"),
    body=_(
        "Your request about “{milestone_title}” was declined. The terms of “{job_title}” "
        "stay as they were."
    ),
    link=CONTRACT_LINK,
)
AMENDMENT_RETRACTED = register_notification_type(
    code="amendment_retracted",
    title=_("A contract change was retracted"),
    body=_("The request about “{milestone_title}” no longer needs your answer."),
    link=CONTRACT_LINK,
)
MILESTONE_DROPPED = register_notification_type(
    code="milestone_dropped",
    title=_("An unfunded milestone was removed"),
    body=_("“{milestone_title}” is no longer part of “{job_title}”."),
    link=CONTRACT_LINK,
)
CONTRACT_COMPLETED = register_notification_type(
    code="contract_completed",
    title=_("The contract is complete"),
    body=_("All work and payments of “{job_title}” are settled. You can now rate each other."),
    link=CONTRACT_LINK,
)
CONTRACT_CANCELLED = register_notification_type(
    code="contract_cancelled",
    title=_("The contract was cancelled"),
    body=_("“{job_title}” ended with no payment to the freelancer."),
    link=CONTRACT_LINK,
)
