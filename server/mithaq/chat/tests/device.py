import json
from uuid import uuid4

from asgiref.testing import ApplicationCommunicator
from channels.testing import WebsocketCommunicator

TIMEOUT_SECONDS = 10


class Device(WebsocketCommunicator):
    # Channels' overrides disable close_old_connections, so each thread would leak its connection.
    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output

    async def send_frame(self, event, **data):
        await self.send_to(json.dumps({"event": event, "data": data}, default=str))

    async def send_message(self, chat, **data):
        defaults = {"chat_id": chat.id, "client_id": uuid4(), "text": "مرحبًا"}
        await self.send_frame("message.send", **defaults | data)

    async def receive_event(self, event):
        """Return the data of the next frame of `event`, skipping other frames."""
        while (frame := await self.receive_json_from(TIMEOUT_SECONDS))["event"] != event:
            continue
        return frame["data"]
