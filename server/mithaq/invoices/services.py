"""Issues documents after the money has moved, so that no payment waits for a counter's lock."""

from dataclasses import asdict
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from mithaq.accounts.models import User
from mithaq.contracts.models import Contract
from mithaq.core.erased_texts import translate_erased_text
from mithaq.escrow.models import Payment, Refund, RefundStatus
from mithaq.invoices import selectors
from mithaq.invoices.billing import get_billing_details
from mithaq.invoices.models import Document, DocumentCounter, DocumentKind
from mithaq.invoices.zatca import calculate_included_vat, encode_qr_payload, select_qr_mask
from mithaq.ledger.models import LedgerEntry, TransactionLabel
from mithaq.legal.operator_details import get_operator_details
from mithaq.notifications.events import publish_change


def issue_payment_receipt(payment_id: UUID) -> Document:
    payment = Payment.objects.get(id=payment_id)
    return _issue_document(
        id=payment.id,
        kind=DocumentKind.PAYMENT_RECEIPT,
        transacted_at=payment.settled_at,
        subtotal=payment.amount,
        gateway_fee=payment.gateway_fee,
        **_get_receipt_fields(payment),
    )


def issue_refund_receipt(refund_id: UUID) -> Document:
    refund = Refund.objects.get(id=refund_id)
    return _issue_document(
        id=refund.id,
        kind=DocumentKind.REFUND_RECEIPT,
        transacted_at=refund.settled_at,
        subtotal=refund.amount,
        gateway_fee=refund.gateway_fee,
        is_wallet_refund=refund.status == RefundStatus.SENT_TO_WALLET,
        payment_receipt_number=issue_payment_receipt(refund.payment_id).number,
        **_get_receipt_fields(refund.payment),
    )


def issue_tax_invoice(entry_id: UUID) -> Document:
    entry = LedgerEntry.objects.select_related("transaction").get(id=entry_id)
    contract = Contract.objects.get(id=str(entry.transaction.contract_id))
    label = TransactionLabel.objects.filter(transaction=entry.transaction).first()
    commission = -entry.amount
    vat_amount = calculate_included_vat(commission, settings.VAT_RATE)
    return _issue_document(
        id=entry.id,
        kind=DocumentKind.TAX_INVOICE,
        owner=contract.freelancer,
        contract_id=contract.id,
        transacted_at=entry.created_at,
        job_title=contract.job.title,
        milestone_title=label.milestone_title if label else "",
        week_start=label.week_start if label else None,
        currency=entry.transaction.currency,
        subtotal=commission - vat_amount,
        vat_rate=settings.VAT_RATE,
        vat_amount=vat_amount,
    )


def get_or_issue_document(*, owner: User, document_id: UUID) -> Document:
    """Issue the document now if its owner opens it before the periodic task has."""
    if document := Document.objects.filter(id=document_id, owner=owner).first():
        return document
    if selectors.list_due_payments().filter(id=document_id, contract__employer=owner).exists():
        return issue_payment_receipt(document_id)
    refunds = selectors.list_due_refunds()
    if refunds.filter(id=document_id, payment__contract__employer=owner).exists():
        return issue_refund_receipt(document_id)
    if selectors.list_due_commissions().filter(id=document_id, wallet__user=owner).exists():
        return issue_tax_invoice(document_id)
    # The task can have issued it since the first query.
    return get_object_or_404(Document, id=document_id, owner=owner)


def _get_receipt_fields(payment: Payment) -> dict[str, Any]:
    billing_details = get_billing_details(payment.contract.employer)
    return {
        "owner": payment.contract.employer,
        "company_name": billing_details.company_name,
        "customer_vat_number": billing_details.vat_number,
        "contract_id": payment.contract_id,
        "job_title": payment.job.title,
        "milestone_title": payment.milestone_title,
        "currency": payment.currency,
        "method": payment.method,
        "card_last_four": payment.card_last_four,
    }


@transaction.atomic
def _issue_document(**fields: Any) -> Document:
    """Save the document under the next number of its kind, unless it exists already."""
    document = Document(**fields)
    counter, _ = DocumentCounter.objects.select_for_update().get_or_create(kind=document.kind)
    if issued_document := Document.objects.filter(id=document.id).first():
        return issued_document
    counter.last_sequence += 1
    counter.save()

    operator = get_operator_details()
    document.sequence = counter.last_sequence
    # Read under the lock, so that issue times rise with the numbers.
    document.created_at = timezone.now()
    document.seller = asdict(operator)
    locale = document.owner.locale
    document.customer_name = translate_erased_text(document.owner.name, locale)
    document.job_title = translate_erased_text(document.job_title, locale)
    document.milestone_title = translate_erased_text(document.milestone_title, locale)
    if document.kind == DocumentKind.TAX_INVOICE:
        document.qr_payload = encode_qr_payload(
            seller_name=operator.name_ar,
            vat_number=operator.vat_number,
            issued_at=document.created_at,
            total=document.total,
            vat_amount=document.vat_amount,
        )
        document.qr_mask = select_qr_mask(document.qr_payload)
    document.save(force_insert=True)
    publish_change(user_ids=[document.owner_id], resources=["documents"])
    return document
