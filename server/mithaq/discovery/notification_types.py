from django.utils.translation import gettext_lazy as _

from mithaq.notifications.registry import register_notification_type

SAVED_SEARCH_MATCHED = register_notification_type(
    code="saved_search_matched",
    title=_("A new job matches your search"),
    body=_("“{job_title}” was just posted. Be among the first to propose."),
    link="/jobs/{job_id}",
    is_bulk=True,
)
