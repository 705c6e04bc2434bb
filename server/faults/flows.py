"""What the clients do, and their own record of what the API told them."""

import asyncio
import random
from collections import Counter, defaultdict
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any
from uuid import UUID

import aiohttp
from django.conf import settings

from dev.fake_gateway.cards import FakeCard
from faults.client import REQUEST_TIMEOUT, ApiClient, RefusedRequestError
from faults.parties import Engagement
from mithaq.core.money import round_amount

CARD_WEIGHTS = {FakeCard.VISA_APPROVED: 94, FakeCard.REFUND_REFUSED: 4, FakeCard.MADA_DECLINED: 2}
REFUND_RATE = 0.5
WITHDRAWAL_AMOUNT = Decimal("50.00")
POLL_INTERVAL_SECONDS = 3
PROGRESS_INTERVAL = 500


@dataclass
class ClientRecord:
    operation_counts: Counter[str] = field(default_factory=Counter)
    succeeded_payment_ids: set[UUID] = field(default_factory=set)
    failed_payment_ids: set[UUID] = field(default_factory=set)
    refunded_payment_ids: set[UUID] = field(default_factory=set)
    withdrawal_ids: set[UUID] = field(default_factory=set)
    net_earnings: dict[UUID, Decimal] = field(default_factory=lambda: defaultdict(Decimal))

    def count_operation(self, kind: str) -> None:
        self.operation_counts[kind] += 1
        if self.operation_counts.total() % PROGRESS_INTERVAL == 0:
            print(f"{self.operation_counts.total():,} operations", flush=True)


class ContractFlow:
    """Hires on one proposal, then pays each milestone and releases or refunds it."""

    def __init__(
        self, session: aiohttp.ClientSession, engagement: Engagement, record: ClientRecord
    ) -> None:
        self.engagement = engagement
        self.record = record
        self.employer = ApiClient(session, engagement.pair.employer_token)
        self.freelancer = ApiClient(session, engagement.pair.freelancer_token)

    async def run(self) -> None:
        path = f"/proposals/{self.engagement.proposal_id}/hire"
        target: dict[str, Any] = {"proposal_version": 1}
        for amount in self.engagement.amounts:
            payment = await self.pay_until_success(path, target, amount)
            if random.random() < REFUND_RATE:
                contract = await self.refund_milestone(payment)
            else:
                contract = await self.release_milestone(payment)
                await self.withdraw_earnings()
            pending_ids = [
                row["id"] for row in contract["milestones"] if row["status"] == "pending"
            ]
            if contract["status"] != "active" or not pending_ids:
                return
            path = f"/contracts/{contract['id']}/payments"
            target = {"milestone_id": pending_ids[0]}

    async def pay_until_success(
        self, path: str, target: dict[str, Any], amount: Decimal
    ) -> dict[str, Any]:
        total = amount + round_amount(amount * settings.GATEWAY_FEE_RATE)
        while True:
            [number] = random.choices(list(CARD_WEIGHTS), list(CARD_WEIGHTS.values()))
            card = {"number": number, "expiry": "12/39", "security_code": "123", "holder_name": "A"}
            body = {**target, "method": "card", "expected_total": str(total), "card": card}
            payment = await self.employer.move_money(path, body)
            while payment["status"] == "initiated":
                await asyncio.sleep(POLL_INTERVAL_SECONDS)
                payment = await self.employer.send_request(
                    "POST", f"/payments/{payment['id']}/check"
                )
            self.record.count_operation("Payments")
            if payment["status"] == "succeeded":
                self.record.succeeded_payment_ids.add(UUID(payment["id"]))
                return payment
            self.record.failed_payment_ids.add(UUID(payment["id"]))

    async def refund_milestone(self, payment: dict[str, Any]) -> dict[str, Any]:
        contract = await self.freelancer.move_money(f"/milestones/{payment['milestone_id']}/refund")
        self.record.refunded_payment_ids.add(UUID(payment["id"]))
        self.record.count_operation("Refunds")
        return contract

    async def release_milestone(self, payment: dict[str, Any]) -> dict[str, Any]:
        path = f"/milestones/{payment['milestone_id']}"
        # A submission takes no key, so its retry can be refused. The approval proves that it held.
        with suppress(RefusedRequestError):
            await self.freelancer.send_request("POST", f"{path}/submit", {"note": "تم"})
        contract = await self.employer.move_money(f"{path}/approve")
        [milestone] = [
            row for row in contract["milestones"] if row["id"] == payment["milestone_id"]
        ]
        freelancer_id = self.engagement.pair.freelancer.id
        self.record.net_earnings[freelancer_id] += Decimal(milestone["earnings"]["net"])
        self.record.count_operation("Releases")
        return contract

    async def withdraw_earnings(self) -> None:
        body = {
            "payout_method_id": str(self.engagement.pair.payout_method_id),
            "amount": str(WITHDRAWAL_AMOUNT),
            "currency": "SAR",
        }
        withdrawal = await self.freelancer.move_money("/withdrawals", body)
        self.record.withdrawal_ids.add(UUID(withdrawal["id"]))
        self.record.count_operation("Withdrawals")


async def run_clients(
    *, api_url: str, engagements: Iterator[Engagement], client_count: int, operation_count: int
) -> ClientRecord:
    """Start contracts until `operation_count` is reached, and finish those that were started."""
    record = ClientRecord()

    async def run_client(session: aiohttp.ClientSession) -> None:
        while record.operation_counts.total() < operation_count:
            await ContractFlow(session, next(engagements), record).run()

    async with aiohttp.ClientSession(api_url, timeout=REQUEST_TIMEOUT) as session:
        await asyncio.gather(*(run_client(session) for _ in range(client_count)))
    return record
