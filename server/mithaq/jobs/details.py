"""A job as its own screen shows it: the card and the remaining fields."""

from typing import Any
from uuid import UUID

from django.http import Http404
from rest_framework import serializers

from mithaq.accounts.models import User
from mithaq.files.attachments import AttachmentSerializer, serialize_attachments
from mithaq.files.models import StoredFile
from mithaq.jobs.cards import JobCardSerializer, select_card_rows, serialize_card
from mithaq.jobs.models import JobAction
from mithaq.jobs.selectors import get_allowed_actions, get_visible_jobs


class JobSerializer(JobCardSerializer):
    description = serializers.CharField()
    deadline = serializers.DateField(allow_null=True)
    attachments = AttachmentSerializer(many=True)
    is_owner = serializers.BooleanField()
    is_removed = serializers.BooleanField()
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(JobAction.choices))


def get_job_detail(*, job_id: UUID, viewer: User | None) -> dict[str, Any]:
    """Return the reply that JobSerializer declares, or raise Http404."""
    jobs = get_visible_jobs(viewer).filter(id=job_id)
    rows = list(select_card_rows(jobs, "employer_id", "description", "deadline", "removed_at"))
    if not rows:
        raise Http404
    [row] = rows
    card = serialize_card(row["card"])
    files = StoredFile.objects.filter(jobs=job_id)
    is_owner = viewer is not None and viewer.id == row["employer_id"]
    is_removed = row["removed_at"] is not None
    return {
        **card,
        "description": row["description"],
        "deadline": row["deadline"],
        "attachments": serialize_attachments(files, base_path=f"/jobs/{job_id}/attachments"),
        "is_owner": is_owner,
        "is_removed": is_removed,
        "allowed_actions": get_allowed_actions(
            status=card["status"], is_owner=is_owner, is_removed=is_removed
        ),
    }
