from typing import Any

from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from console.admin.base import ExistingRowsAdmin, get_operator
from mithaq.accounts.models import User
from mithaq.accounts.services.users import update_user
from mithaq.audit.models import AuditAction
from mithaq.audit.services import record_staff_action


@admin.register(User)
class UserAdmin(ExistingRowsAdmin):
    list_display = ["name", "email", "country", "verify_status", "is_agent", "created_at"]
    list_filter = ["is_agent", "verify_status"]
    search_fields = ["=email", "=phone"]
    ordering = ["-created_at"]
    readonly_fields = ["id", "name", "email", "phone", "country", "verify_status", "suspended_at"]
    fields = [*readonly_fields, "is_agent"]

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm, change: bool) -> None:
        update_user(user=obj, is_agent=obj.is_agent)
        record_staff_action(
            actor=get_operator(request),
            action=AuditAction.DECIDED,
            subject_id=obj.id,
            is_agent=str(obj.is_agent),
        )

    def log_change(self, request: HttpRequest, obj: User, message: Any) -> Any:
        """The audit record replaces Django's entry, which would keep a deleted user's email."""
