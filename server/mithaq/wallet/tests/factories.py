from decimal import Decimal
from uuid import uuid4

import factory
import time_machine
from django.conf import settings
from django.utils import timezone

from mithaq.accounts.models import VerifyStatus
from mithaq.accounts.tests.factories import UserFactory
from mithaq.ledger.models import WalletEntryType
from mithaq.ledger.posting import Label
from mithaq.ledger.services import record_charge, record_release
from mithaq.wallet.models import PayoutMethod, PayoutMethodKind, PayoutMethodStatus
from mithaq.wallet.services.withdrawals import request_withdrawal

IBAN = "SA0380000000608010167519"


class PayoutMethodFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PayoutMethod

    user = factory.SubFactory(UserFactory, verify_status=VerifyStatus.VERIFIED)
    kind = PayoutMethodKind.IBAN
    number = IBAN
    last_digits = factory.LazyAttribute(lambda method: method.number[-4:])
    holder_name = "سلمى عادل"
    status = PayoutMethodStatus.VERIFIED


def add_pending_earning(user, *, gross=300, currency="SAR", job_title="هوية مقهى"):
    terms = {"contract_id": uuid4(), "currency": currency}
    record_charge(payment_id=uuid4(), amount=Decimal(gross), gateway_fee=Decimal(0), **terms)
    record_release(
        ref_id=uuid4(),
        entry_type=WalletEntryType.ESCROW_RELEASE,
        freelancer_id=user.id,
        gross=Decimal(gross),
        commission_rate=Decimal("0.10"),
        label=Label(job_title=job_title, milestone_title="الشعار"),
        **terms,
    )


def add_available_earning(user, **options):
    with time_machine.travel(timezone.now() - settings.HOLDING_PERIOD):
        add_pending_earning(user, **options)


def withdraw_amount(method, amount=100, currency="SAR"):
    return request_withdrawal(
        user_id=method.user_id,
        payout_method_id=method.id,
        amount=Decimal(amount),
        currency=currency,
    )
