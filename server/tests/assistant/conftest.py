import asyncio

import pytest

from tests.assistant.assistant_client import AssistantClient
from tests.factories.accounts import create_auth_headers, create_user


class ScriptedChatModel:
    """Yields chunks, waits for can_finish, then raises error if there is one."""

    def __init__(self):
        self.chunks = ["Un pip ", "es 0.0001."]
        self.error = None
        self.can_finish = asyncio.Event()
        self.can_finish.set()
        self.prompts = []
        self.open_call_count = 0

    async def stream_answer(self, prompt):
        self.prompts.append(prompt)
        self.open_call_count += 1
        try:
            for chunk in self.chunks:
                yield chunk
            await self.can_finish.wait()
            if self.error:
                raise self.error
        finally:
            self.open_call_count -= 1

    async def close(self):
        pass


@pytest.fixture
def model(services):
    services.chat_model = ScriptedChatModel()
    return services.chat_model


@pytest.fixture
async def user(session):
    return await create_user(session, email="lectora@example.com", display_name="Marisol")


@pytest.fixture
def sign_in(client, session, settings, model):
    async def create_assistant_client(user):
        return AssistantClient(client, await create_auth_headers(session, settings, user))

    return create_assistant_client


@pytest.fixture
async def assistant(sign_in, user):
    return await sign_in(user)


@pytest.fixture
def live_assistant(assistant, live_client):
    return AssistantClient(live_client, assistant.headers)
