"""An API client that repeats a request, with the same Idempotency-Key, until it is answered."""

import asyncio
import random
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import uuid4

import aiohttp

from faults.journal import record_fault

REQUEST_TIMEOUT = aiohttp.ClientTimeout(total=30)
RETRY_DELAY_SECONDS = 1
MAX_ATTEMPT_COUNT = 120
DUPLICATE_RATE = 0.02


class RefusedRequestError(Exception):
    def __init__(self, path: str, body: dict[str, Any]) -> None:
        super().__init__(f"path={path} was refused with body={body}.")


@dataclass(frozen=True)
class ApiClient:
    session: aiohttp.ClientSession
    token: str

    async def send_request(
        self, method: str, path: str, body: dict[str, Any] | None = None, key: str = ""
    ) -> dict[str, Any]:
        headers = {"Authorization": f"Bearer {self.token}", "Idempotency-Key": key}
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                async with self.session.request(method, path, json=body, headers=headers) as reply:
                    if reply.status == HTTPStatus.NO_CONTENT:
                        return {}
                    if reply.status < HTTPStatus.INTERNAL_SERVER_ERROR:
                        content: dict[str, Any] = await reply.json()
                        if not reply.ok:
                            raise RefusedRequestError(path, content)
                        return content
                    record_fault("Client retry after a 5xx reply")
            except aiohttp.ClientError:
                record_fault("Client retry after a failed connection")
            except TimeoutError:
                record_fault("Client retry after a timeout")
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"path={path} had no answer in {MAX_ATTEMPT_COUNT} attempts.")

    async def post_with_key(self, path: str, body: dict[str, Any] | None = None) -> dict[str, Any]:
        key = str(uuid4())
        if random.random() >= DUPLICATE_RATE:
            return await self.send_request("POST", path, body, key)
        record_fault("Request sent twice at once")
        first_reply, second_reply = await asyncio.gather(
            self.send_request("POST", path, body, key), self.send_request("POST", path, body, key)
        )
        if first_reply.get("id") != second_reply.get("id"):
            raise AssertionError(f"key={key} produced two objects at path={path}.")
        return first_reply
