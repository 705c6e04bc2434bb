import asyncio
import json
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Any, TypeVar

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import DatabaseError
from django.utils import timezone

from mithaq.accounts.authentication import AccessGrant, authenticate_access_token
from mithaq.chat.client_events import handle_chat_event
from mithaq.chat.frame_rate import reserve_frame_slot
from mithaq.chat.frames import describe_error, parse_frame
from mithaq.chat.outage_monitor import outage_monitor
from mithaq.core.sockets import get_user_group

logger = logging.getLogger(__name__)

UNAUTHENTICATED_CLOSE_CODE = 4401
TRY_AGAIN_LATER_CLOSE_CODE = 1013
AUTHENTICATION_TIMEOUT_SECONDS = 10
# Bounds a revoked socket's life if Redis dropped the verify.session message.
VERIFICATION_INTERVAL_SECONDS = 60

Result = TypeVar("Result")


async def run_in_thread(function: Callable[..., Result], *args: Any) -> Result:
    """Channels' default runs all sockets' queries in one thread, so one lock wait stalls all."""
    return await database_sync_to_async(function, thread_sensitive=False)(*args)


class DeviceConsumer(AsyncWebsocketConsumer):
    """One device's socket: it takes chat frames and forwards every event of its user."""

    token = ""
    grant: AccessGrant | None = None
    verification_timer: asyncio.Task[None] | None = None
    outage_task: asyncio.Task[None] | None = None
    is_closed = False

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Skip Channels' connection cleanup, a thread switch per message: run_in_thread does it."""
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        await self.accept()
        self.schedule_verification(AUTHENTICATION_TIMEOUT_SECONDS)

    async def disconnect(self, code: int) -> None:
        if self.verification_timer:
            self.verification_timer.cancel()
        if self.outage_task:
            self.outage_task.cancel()
        if self.grant:
            group = get_user_group(self.grant.user.id)
            await self.channel_layer.group_discard(group, self.channel_name)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.grant and (delay_seconds := reserve_frame_slot(self.grant.user.id)):
            await asyncio.sleep(delay_seconds)
        if self.is_closed:
            return
        data: dict[str, Any] = {}
        try:
            event, data = parse_frame(text_data)
            await self.handle_frame(event, data)
        except Exception as error:
            description = describe_error(error, data)
            if description["is_retryable"]:
                logger.exception("A frame failed on channel_name=%s", self.channel_name)
            await self.send_frame("error", description)

    async def handle_frame(self, event: str, data: dict[str, Any]) -> None:
        if self.grant is None:
            await self.start_session(str(data.get("token")) if event == "session.start" else "")
        elif event == "ping":
            await self.send_frame("pong", {})
        elif ack := await run_in_thread(handle_chat_event, self.grant.user.id, event, data):
            await self.send_frame("message.ack", ack)

    async def start_session(self, token: str) -> None:
        self.token = token
        self.grant = await run_in_thread(authenticate_access_token, token)
        if self.grant is None:
            await self.close_socket(UNAUTHENTICATED_CLOSE_CODE)
            return
        await self.channel_layer.group_add(get_user_group(self.grant.user.id), self.channel_name)
        self.schedule_next_verification(self.grant)
        self.outage_task = asyncio.create_task(self.close_after_outage())
        await self.send_frame("session.ready", {})

    async def close_after_outage(self) -> None:
        """The app reconnects and refetches. During the outage the socket still stores messages."""
        await outage_monitor.wait_for_recovery()
        await self.close_socket(TRY_AGAIN_LATER_CLOSE_CODE)

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_frame(message["event"], message["data"])

    async def verify_session(self, message: object = None) -> None:
        """Close the socket if its token is now refused or its user's suspension has changed."""
        try:
            grant = await run_in_thread(authenticate_access_token, self.token)
        except DatabaseError:
            logger.exception("Token verification failed on channel_name=%s", self.channel_name)
            await self.close_socket(TRY_AGAIN_LATER_CLOSE_CODE)
            return
        if grant and self.grant and grant.user.suspended_at == self.grant.user.suspended_at:
            self.schedule_next_verification(grant)
        else:
            await self.close_socket(UNAUTHENTICATED_CLOSE_CODE)

    def schedule_next_verification(self, grant: AccessGrant) -> None:
        lifetime_seconds = (grant.expires_at - timezone.now()).total_seconds()
        self.schedule_verification(min(lifetime_seconds, VERIFICATION_INTERVAL_SECONDS))

    def schedule_verification(self, delay_seconds: float) -> None:
        async def verify_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.verify_session()

        if self.verification_timer:
            self.verification_timer.cancel()
        self.verification_timer = asyncio.create_task(verify_after_delay())

    async def send_frame(self, event: str, data: dict[str, Any]) -> None:
        if self.is_closed:
            return
        # ASGI servers raise OSError once the client has left; its disconnect event follows.
        with suppress(OSError):
            await self.send(json.dumps({"event": event, "data": data}))

    async def close_socket(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            with suppress(OSError):
                await self.close(code)
