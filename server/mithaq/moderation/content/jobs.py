from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404

from mithaq.accounts.models import User
from mithaq.jobs.selectors import get_visible_jobs
from mithaq.jobs.services import restore_job, take_down_job
from mithaq.moderation.content.base import Backup, Snapshot, join_paragraphs


class JobHandler:
    def capture_snapshot(self, object_id: UUID, viewer: User) -> Snapshot:
        job = get_object_or_404(get_visible_jobs(viewer), id=object_id)
        return Snapshot(
            owner_id=job.employer_id,
            title=job.title,
            text=join_paragraphs(job.description, " · ".join(job.skills)),
            files=list(job.attachments.all()),
        )

    def take_down(self, object_id: UUID) -> Backup:
        take_down_job(job_id=object_id)
        return Backup()

    def restore(self, object_id: UUID, backup_data: dict[str, Any]) -> None:
        restore_job(job_id=object_id)
