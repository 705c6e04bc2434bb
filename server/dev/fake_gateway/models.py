"""The fake gateway's own records, which stand for a provider's database."""

from django.db import models

from mithaq.core.models import BaseModel
from mithaq.core.money import create_amount_column


class FakeCharge(BaseModel):
    idempotency_key = models.CharField(max_length=100, unique=True)
    amount = create_amount_column()
    currency = models.CharField(max_length=3)
    method = models.CharField(max_length=10)
    # The name of a GatewayStatus; blank until the payment is confirmed.
    status = models.CharField(max_length=20, blank=True)
    failure_reason = models.CharField(max_length=30, default="declined")
    # The payment is reported as pending until this time.
    visible_at = models.DateTimeField(null=True)
    refuses_refunds = models.BooleanField(default=False)


class FakeRefund(BaseModel):
    charge = models.ForeignKey(FakeCharge, on_delete=models.CASCADE, related_name="refunds")
    idempotency_key = models.CharField(max_length=100, unique=True)
    amount = create_amount_column()
    is_accepted = models.BooleanField()
