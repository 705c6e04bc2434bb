from django.utils.translation import gettext_lazy as _

from mithaq.contracts.notification_types import CONTRACT_LINK
from mithaq.notifications.registry import register_notification_type

WEEK_LINK = "/weeks/{week_id}"

TIMER_REACHED_CAP = register_notification_type(
    code="timer_reached_cap",
    title=_("Your timer stopped at the cap"),
    body=_("You have logged all the time that “{job_title}” allows for now. Your time is saved."),
    link=CONTRACT_LINK,
)
TIMER_REACHED_MAX_DURATION = register_notification_type(
    code="timer_reached_max_duration",
    title=_("Your timer stopped by itself"),
    body=_(
        "The timer on “{job_title}” ran for as long as one session can. Shorten the entry if "
        "you left it on by mistake."
    ),
    link=CONTRACT_LINK,
)
WEEK_READY_FOR_REVIEW = register_notification_type(
    code="week_ready_for_review",
    title=_("Last week's hours await your review"),
    body=_(
        "Review the hours of “{job_title}” today. Unless you query them, {amount} is paid on "
        "{payout_date}."
    ),
    link=WEEK_LINK,
)
WEEK_APPROVED = register_notification_type(
    code="week_approved",
    title=_("Your hours were approved"),
    body=_("Your hours on “{job_title}” are paid on {payout_date}."),
    link=WEEK_LINK,
)
WEEK_QUERIED = register_notification_type(
    code="week_queried",
    title=_("A question about your hours"),
    body=_(
        "The employer queried the week of {start_date} on “{job_title}”. Its pay is held: reply"
        " or reduce the time."
    ),
    link=WEEK_LINK,
)
WEEK_ANSWERED = register_notification_type(
    code="week_answered",
    title=_("Your query was answered"),
    body=_("Review the week of {start_date} on “{job_title}” again. It comes to {amount}."),
    link=WEEK_LINK,
)
WEEK_PAID = register_notification_type(
    code="week_paid",
    title=_("Your week was paid"),
    body=_("You earned {net_amount} on “{job_title}”. You can withdraw it from {available_date}."),
    link=WEEK_LINK,
)
WEEK_CHARGED = register_notification_type(
    code="week_charged",
    title=_("The week's hours were paid"),
    body=_("{amount} was paid from escrow for the week of {start_date} on “{job_title}”."),
    link=WEEK_LINK,
)
TOP_UP_NEEDED = register_notification_type(
    code="top_up_needed",
    title=_("Top up escrow for this week"),
    body=_("Add {amount} so that escrow covers a full week of “{job_title}”."),
    link=CONTRACT_LINK,
)
CONTRACT_PAUSED = register_notification_type(
    code="contract_paused",
    title=_("A contract was paused"),
    body=_("{person_name} paused “{job_title}”. No new time can be logged until it resumes."),
    link=CONTRACT_LINK,
)
CONTRACT_RESUMED = register_notification_type(
    code="contract_resumed",
    title=_("A contract was resumed"),
    body=_("{person_name} resumed “{job_title}”. Time can be logged again."),
    link=CONTRACT_LINK,
)
CONTRACT_ENDING = register_notification_type(
    code="contract_ending",
    title=_("A contract is ending"),
    body=_("{person_name} ended “{job_title}”. It completes once the logged hours are paid."),
    link=CONTRACT_LINK,
)
