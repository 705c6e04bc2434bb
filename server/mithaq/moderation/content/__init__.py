from mithaq.moderation.content.base import ContentHandler
from mithaq.moderation.content.jobs import JobHandler
from mithaq.moderation.content.messages import MessageHandler
from mithaq.moderation.content.profiles import ProfileHandler
from mithaq.moderation.content.reviews import ReviewHandler
from mithaq.moderation.models import ReportedKind

CONTENT_HANDLERS: dict[str, ContentHandler] = {
    ReportedKind.JOB: JobHandler(),
    ReportedKind.PROFILE: ProfileHandler(),
    ReportedKind.REVIEW: ReviewHandler(),
    ReportedKind.MESSAGE: MessageHandler(),
}
