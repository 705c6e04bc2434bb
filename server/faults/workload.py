"""The concurrent clients, each of which runs one contract after another."""

import asyncio
from collections.abc import Iterator
from dataclasses import dataclass

import aiohttp

from faults.client import REQUEST_TIMEOUT
from faults.clock import WeeklyClock
from faults.flows import ContractFlow, FixedContractFlow, HourlyContractFlow
from faults.parties import PAIR_COUNT, Engagement, create_engagements, create_pair
from faults.record import ClientRecord
from mithaq.jobs.models import BudgetType

FIXED_CLIENT_COUNT = 32
# Most of these are idle, waiting for a week to end.
HOURLY_CLIENT_COUNT = 64
MIN_OPERATIONS_PER_CONTRACT = 6


@dataclass(frozen=True)
class ClientGroup:
    flow_class: type[ContractFlow]
    client_count: int
    engagements: Iterator[Engagement]


def create_client_groups(operation_count: int) -> list[ClientGroup]:
    """Either group has enough engagements to reach `operation_count` alone."""
    pairs = [create_pair(index) for index in range(PAIR_COUNT)]

    def create_group(
        flow_class: type[ContractFlow], budget_type: BudgetType, client_count: int
    ) -> ClientGroup:
        count = operation_count // MIN_OPERATIONS_PER_CONTRACT + client_count
        engagements = create_engagements(pairs=pairs, budget_type=budget_type, count=count)
        return ClientGroup(flow_class, client_count, iter(engagements))

    return [
        create_group(FixedContractFlow, BudgetType.FIXED, FIXED_CLIENT_COUNT),
        create_group(HourlyContractFlow, BudgetType.HOURLY, HOURLY_CLIENT_COUNT),
    ]


async def run_clients(
    *, api_url: str, groups: list[ClientGroup], clock: WeeklyClock, operation_count: int
) -> ClientRecord:
    """Start contracts until `operation_count` is reached, and finish those that were started."""
    record = ClientRecord()

    async def run_client(session: aiohttp.ClientSession, group: ClientGroup) -> None:
        while record.operation_counts.total() < operation_count:
            engagement = next(group.engagements)
            await group.flow_class(
                session=session, engagement=engagement, record=record, clock=clock
            ).run()

    async with aiohttp.ClientSession(api_url, timeout=REQUEST_TIMEOUT) as session:
        await asyncio.gather(
            *(run_client(session, group) for group in groups for _ in range(group.client_count))
        )
    return record
