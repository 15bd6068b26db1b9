import json
from contextlib import asynccontextmanager


def parse_events(response):
    assert response.status_code == 200, response.text
    lines = response.text.split("\r\n")
    return [json.loads(line.removeprefix("data: ")) for line in lines if line.startswith("data: ")]


def join_deltas(events):
    return "".join(event["text"] for event in events if event["type"] == "delta")


class AssistantClient:
    """Calls the assistant's routes as one signed-in user."""

    def __init__(self, client, headers):
        self.client = client
        self.headers = headers

    async def request(self, method, path, **options):
        return await self.client.request(
            method, f"/assistant{path}", headers=self.headers, **options
        )

    async def post_question(self, text="¿Qué es un pip?", **fields):
        return await self.request("POST", "/messages", json={"text": text, **fields})

    async def ask_question(self, text="¿Qué es un pip?", **fields):
        return parse_events(await self.post_question(text, **fields))

    @asynccontextmanager
    async def open_stream(self, text="¿Qué es un pip?", **fields):
        """Yield the start event once a delta has arrived. Leaving the block disconnects."""
        async with self.client.stream(
            "POST", "/assistant/messages", headers=self.headers, json={"text": text, **fields}
        ) as response:
            response.raise_for_status()
            lines = (line async for line in response.aiter_lines() if line.startswith("data: "))
            start_line = await anext(lines)
            await anext(lines)
            yield json.loads(start_line.removeprefix("data: "))

    async def get_quota(self):
        return (await self.request("GET", "/usage")).json()

    async def list_conversations(self):
        return (await self.request("GET", "/conversations")).json()["items"]

    async def get_conversation(self, conversation_id):
        return (await self.request("GET", f"/conversations/{conversation_id}")).json()

    async def list_statuses(self, conversation_id):
        conversation = await self.get_conversation(conversation_id)
        return [message["status"] for message in conversation["messages"]]
