from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from console.admin.base import ExistingRowsAdmin, get_operator
from mithaq.audit.models import AuditAction
from mithaq.audit.services import record_staff_action
from mithaq.wallet.manual_provider import record_bank_transfer, record_transfer_failure
from mithaq.wallet.models import ManualTransfer, PayoutFailureReason


class TransferOutcomeForm(forms.ModelForm):
    reference = forms.CharField(label="Bank reference", max_length=100, required=False)
    failure_reason = forms.ChoiceField(
        choices=[("", "---"), *PayoutFailureReason.choices],
        required=False,
        help_text="A failure returns the amount to the user's wallet.",
    )

    def clean(self) -> dict[str, Any]:
        if bool(self.cleaned_data.get("reference")) == bool(
            self.cleaned_data.get("failure_reason")
        ):
            raise forms.ValidationError("Give either a bank reference or a failure reason.")
        return self.cleaned_data


@admin.register(ManualTransfer)
class ManualTransferAdmin(ExistingRowsAdmin):
    """The transfers still to send, oldest first. An operator never sees their own."""

    form = TransferOutcomeForm
    ordering = ["created_at"]
    list_display = ["withdrawal_id", "created_at", "get_amount"]
    readonly_fields = ["get_amount", "get_holder_name", "get_destination"]
    fields = [*readonly_fields, "reference", "failure_reason"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[ManualTransfer]:
        return (
            ManualTransfer.objects.filter(recorded_by=None)
            .exclude(withdrawal__user=get_operator(request))
            .select_related("withdrawal__payout_method")
            .order_by(*self.ordering)
        )

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        transfer = super().get_object(request, object_id, from_field)
        if transfer is not None:
            record_staff_action(
                actor=get_operator(request),
                action=AuditAction.VIEWED,
                subject_id=transfer.withdrawal_id,
            )
        return transfer

    def save_model(
        self, request: HttpRequest, obj: ManualTransfer, form: forms.ModelForm, change: bool
    ) -> None:
        operator = get_operator(request)
        if reference := form.cleaned_data["reference"]:
            record_bank_transfer(
                staff_member=operator, withdrawal_id=obj.withdrawal_id, reference=reference
            )
        else:
            reason = PayoutFailureReason(form.cleaned_data["failure_reason"])
            record_transfer_failure(
                staff_member=operator, withdrawal_id=obj.withdrawal_id, reason=reason
            )

    @admin.display(description="Amount")
    def get_amount(self, transfer: ManualTransfer) -> str:
        return f"{transfer.withdrawal.amount} {transfer.withdrawal.currency}"

    @admin.display(description="Account holder")
    def get_holder_name(self, transfer: ManualTransfer) -> str:
        return str(transfer.withdrawal.payout_method.holder_name)

    @admin.display(description="Destination")
    def get_destination(self, transfer: ManualTransfer) -> str:
        method = transfer.withdrawal.payout_method
        return f"{method.provider or method.kind} {method.number}"
