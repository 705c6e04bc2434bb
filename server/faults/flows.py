"""The requests of one contract, from the hire to the last withdrawal."""

import asyncio
import random
from abc import ABC, abstractmethod
from contextlib import suppress
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import Any
from uuid import UUID

import aiohttp
from django.conf import settings

from dev.fake_gateway.cards import FakeCard
from faults.client import ApiClient, RefusedRequestError
from faults.clock import WeeklyClock
from faults.parties import COMMISSION_RATE, WEEKLY_LIMIT_HOURS, Engagement
from faults.record import ClientRecord, ReportedPayment
from mithaq.core.business_time import get_day_start
from mithaq.timesheets.periods import get_week_start

CARD_WEIGHTS = {FakeCard.VISA_APPROVED: 94, FakeCard.REFUND_REFUSED: 4, FakeCard.MADA_DECLINED: 2}
REFUND_RATE = 0.5
WITHDRAWAL_AMOUNT = Decimal("50.00")
PAYMENT_POLL_SECONDS = 3
PAYOUT_POLL_SECONDS = 15
PAYOUT_TIMEOUT_SECONDS = 600
# At the lowest rate, an hour earns more than WITHDRAWAL_AMOUNT.
MIN_ENTRY_MINUTES = 60
# A freelancer's entries must not overlap, so each takes the next slot of the week's six past days.
ENTRY_SLOT_COUNT = 6 * 24 // WEEKLY_LIMIT_HOURS


def round_half_up(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)


class ContractFlow(ABC):
    def __init__(
        self,
        *,
        session: aiohttp.ClientSession,
        engagement: Engagement,
        record: ClientRecord,
        clock: WeeklyClock,
    ) -> None:
        self.engagement = engagement
        self.record = record
        self.clock = clock
        self.employer = ApiClient(session, engagement.pair.employer_token)
        self.freelancer = ApiClient(session, engagement.pair.freelancer_token)
        self.wallet_key = (engagement.pair.freelancer.id, engagement.currency)

    @abstractmethod
    async def run(self) -> None: ...

    async def hire_freelancer(self, amount: Decimal) -> dict[str, Any]:
        path = f"/proposals/{self.engagement.proposal_id}/hire"
        return await self.pay_until_success(path, {"proposal_version": 1}, amount)

    async def pay_until_success(
        self, path: str, target: dict[str, Any], amount: Decimal
    ) -> dict[str, Any]:
        total = amount + round_half_up(amount * settings.GATEWAY_FEE_RATE)
        while True:
            [number] = random.choices(list(CARD_WEIGHTS), list(CARD_WEIGHTS.values()))
            card = {"number": number, "expiry": "12/39", "security_code": "123", "holder_name": "A"}
            body = {**target, "method": "card", "expected_total": str(total), "card": card}
            payment = await self.employer.post_with_key(path, body)
            while payment["status"] == "initiated":
                await asyncio.sleep(PAYMENT_POLL_SECONDS)
                payment = await self.employer.send_request(
                    "POST", f"/payments/{payment['id']}/check"
                )
            self.record_payment(payment, total)
            if payment["status"] == "succeeded":
                return payment

    def record_payment(self, payment: dict[str, Any], total: Decimal) -> None:
        self.record.payments[UUID(payment["id"])] = ReportedPayment(
            contract_id=UUID(payment["contract_id"]),
            employer_id=self.engagement.pair.employer.id,
            total=total,
            currency=self.engagement.currency,
            has_succeeded=payment["status"] == "succeeded",
        )
        self.record.count_operation(f"Payments: {payment['purpose']}")

    def record_earnings(self, gross: Decimal) -> None:
        self.record.net_earnings[self.wallet_key] += round_half_up(gross * (1 - COMMISSION_RATE))

    async def withdraw_earnings(self) -> None:
        body = {
            "payout_method_id": str(self.engagement.pair.payout_method_id),
            "amount": str(WITHDRAWAL_AMOUNT),
            "currency": self.engagement.currency,
        }
        withdrawal = await self.freelancer.post_with_key("/withdrawals", body)
        self.record.withdrawals[UUID(withdrawal["id"])] = self.wallet_key
        self.record.count_operation("Withdrawals")


class FixedContractFlow(ContractFlow):
    """Pays each milestone, then releases or refunds it."""

    async def run(self) -> None:
        first_amount, *later_amounts = self.engagement.milestone_amounts
        payment = await self.hire_freelancer(first_amount)
        contract = await self.settle_milestone(payment, first_amount)
        for amount, milestone in zip(later_amounts, contract["milestones"][1:], strict=True):
            if contract["status"] != "active":
                return
            payment = await self.pay_until_success(
                f"/contracts/{contract['id']}/payments", {"milestone_id": milestone["id"]}, amount
            )
            contract = await self.settle_milestone(payment, amount)

    async def settle_milestone(self, payment: dict[str, Any], amount: Decimal) -> dict[str, Any]:
        path = f"/milestones/{payment['milestone_id']}"
        if random.random() < REFUND_RATE:
            contract = await self.freelancer.post_with_key(f"{path}/refund")
            self.record.refunded_amounts[UUID(contract["id"])] += amount
            self.record.count_operation("Refunds of a milestone")
            return contract
        # A submission takes no key, so its retry can be refused. The approval proves that it held.
        with suppress(RefusedRequestError):
            await self.freelancer.send_request("POST", f"{path}/submit", {"note": "تم"})
        contract = await self.employer.post_with_key(f"{path}/approve")
        self.record_earnings(amount)
        self.record.count_operation("Releases of a milestone")
        await self.withdraw_earnings()
        return contract


class HourlyContractFlow(ContractFlow):
    """Logs a week, tops up after its payout, logs another and ends. The worker pays that one."""

    async def run(self) -> None:
        weekly_amount = self.engagement.hourly_rate * WEEKLY_LIMIT_HOURS
        contract_id = (await self.hire_freelancer(weekly_amount))["contract_id"]
        path = f"/contracts/{contract_id}"
        # No entry may precede the hire.
        await self.clock.wait_for_next_week()
        first_week_amount = await self.log_time(path)
        await self.wait_for_payout(path)
        await self.withdraw_earnings()
        await self.pay_until_success(f"{path}/payments", {}, first_week_amount)
        last_week_amount = await self.log_time(path)
        await self.employer.post_with_key(f"{path}/end-hourly")
        self.record.refunded_amounts[UUID(contract_id)] += weekly_amount - last_week_amount
        self.record.count_operation("Refunds of unused hours")

    async def log_time(self, contract_path: str) -> Decimal:
        """Add the only entry of the current week, and return the gross amount that it earns."""
        minutes = random.randrange(MIN_ENTRY_MINUTES, WEEKLY_LIMIT_HOURS * 60)
        slot_index = next(self.engagement.pair.entry_counter) % ENTRY_SLOT_COUNT
        # A retry in the following week would be refused.
        with self.clock.pause():
            offset = timedelta(hours=slot_index * WEEKLY_LIMIT_HOURS)
            start = get_day_start(get_week_start()) + offset
            body = {"start": start.isoformat(), "minutes": minutes, "note": "تصميم"}
            await self.freelancer.post_with_key(f"{contract_path}/time-entries", body)
        gross = round_half_up(self.engagement.hourly_rate * minutes / 60)
        self.record_earnings(gross)
        self.record.count_operation("Weekly payouts")
        return gross

    async def wait_for_payout(self, contract_path: str) -> None:
        await self.clock.wait_for_next_week()
        async with asyncio.timeout(PAYOUT_TIMEOUT_SECONDS):
            while True:
                await asyncio.sleep(PAYOUT_POLL_SECONDS)
                weeks = await self.freelancer.send_request("GET", f"{contract_path}/weeks")
                if any(week["status"] == "settled" for week in weeks["results"]):
                    return
