from rest_framework import serializers

from mithaq.core.fields import AmountField, CurrencyField
from mithaq.escrow.models import PaymentMethod
from mithaq.invoices.models import DocumentKind


class BillingDetailsSerializer(serializers.Serializer):
    company_name = serializers.CharField(max_length=120, allow_blank=True)
    vat_number = serializers.CharField(max_length=60, allow_blank=True)


class DocumentSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(DocumentKind.choices)
    number = serializers.CharField()
    transacted_at = serializers.DateTimeField()
    job_title = serializers.CharField()
    milestone_title = serializers.CharField(allow_blank=True)
    currency = CurrencyField()
    total = AmountField()


class DocumentSellerSerializer(serializers.Serializer):
    name_ar = serializers.CharField()
    name_en = serializers.CharField()
    vat_number = serializers.CharField()


class DocumentCardSerializer(serializers.Serializer):
    method = serializers.ChoiceField(PaymentMethod.choices)
    card_last_four = serializers.CharField(allow_blank=True)


class DocumentSerializer(DocumentSummarySerializer):
    issued_at = serializers.DateTimeField(source="created_at")
    contract_id = serializers.UUIDField()
    seller = DocumentSellerSerializer()
    customer_name = serializers.CharField()
    company_name = serializers.CharField(allow_blank=True)
    customer_vat_number = serializers.CharField(allow_blank=True)
    week_start = serializers.DateField(allow_null=True)
    subtotal = AmountField()
    gateway_fee = AmountField()
    vat_rate = serializers.DecimalField(max_digits=5, decimal_places=4)
    vat_amount = AmountField()
    card = DocumentCardSerializer(allow_null=True)
    is_wallet_refund = serializers.BooleanField()
    payment_receipt_number = serializers.CharField(allow_blank=True)


class DocumentDetailSerializer(DocumentSerializer):
    qr_svg = serializers.CharField(read_only=True, allow_null=True)


class PrintableDocumentSerializer(serializers.Serializer):
    file_name = serializers.CharField()
    html = serializers.CharField()
