from django.contrib import admin

from console.admin.base import ReadOnlyAdmin
from mithaq.audit.models import AuditRecord
from mithaq.escrow.models import Payment, Refund
from mithaq.ledger.models import LedgerEntry, Wallet
from mithaq.wallet.models import Withdrawal


@admin.register(Payment)
class PaymentAdmin(ReadOnlyAdmin):
    list_display = [
        "id",
        "created_at",
        "contract_id",
        "amount",
        "gateway_fee",
        "currency",
        "method",
        "status",
    ]
    list_filter = ["status", "currency"]


@admin.register(Refund)
class RefundAdmin(ReadOnlyAdmin):
    list_display = ["id", "created_at", "payment_id", "amount", "gateway_fee", "status"]
    list_filter = ["status"]


@admin.register(Withdrawal)
class WithdrawalAdmin(ReadOnlyAdmin):
    list_display = ["id", "created_at", "user_id", "amount", "currency", "status", "failure_reason"]
    list_filter = ["status", "currency"]


@admin.register(Wallet)
class WalletAdmin(ReadOnlyAdmin):
    list_display = ["id", "user_id", "currency", "balance", "withdrawn_total"]
    list_filter = ["currency"]


@admin.register(LedgerEntry)
class LedgerEntryAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "get_event_key", "account", "amount", "get_currency"]
    list_filter = ["account", "transaction__currency"]
    list_select_related = ["transaction"]

    @admin.display(description="Event")
    def get_event_key(self, entry: LedgerEntry) -> str:
        return entry.transaction.event_key

    @admin.display(description="Currency")
    def get_currency(self, entry: LedgerEntry) -> str:
        return entry.transaction.currency


@admin.register(AuditRecord)
class AuditRecordAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "actor", "action", "subject_id", "details"]
    list_filter = ["action"]
    list_select_related = ["actor"]
