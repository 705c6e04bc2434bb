from mithaq.escrow.models import Payment, Refund
from mithaq.invoices.models import BillingDetails, Document
from mithaq.ledger.models import LedgerEntry, Wallet
from mithaq.privacy.export.section import ExportSection
from mithaq.wallet.models import PayoutMethod, Withdrawal

MONEY_SECTIONS = [
    ExportSection(
        "payments",
        Payment,
        ["contract__employer"],
        "id created_at contract_id milestone_id purpose currency amount gateway_fee "
        "refunded_amount method card_last_four status",
    ),
    ExportSection(
        "refunds",
        Refund,
        ["payment__contract__employer"],
        "id created_at payment_id amount gateway_fee status settled_at",
    ),
    ExportSection("wallets", Wallet, ["user"], "id currency balance withdrawn_total"),
    ExportSection(
        "wallet_entries",
        LedgerEntry,
        ["wallet__user"],
        "created_at wallet_id sequence type amount balance_after available_at "
        "transaction__contract_id",
    ),
    ExportSection(
        "payout_methods",
        PayoutMethod,
        ["user"],
        "id created_at kind provider last_digits holder_name status rejection_reason removed_at",
    ),
    ExportSection(
        "withdrawals",
        Withdrawal,
        ["user"],
        "id created_at payout_method_id amount currency status failure_reason settled_at",
    ),
    ExportSection("billing_details", BillingDetails, ["user"], "company_name vat_number"),
    ExportSection(
        "documents",
        Document,
        ["owner"],
        "id created_at kind sequence contract_id transacted_at customer_name company_name "
        "customer_vat_number job_title milestone_title currency subtotal gateway_fee vat_rate "
        "vat_amount",
    ),
]
