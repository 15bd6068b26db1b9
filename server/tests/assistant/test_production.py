import pytest

from garita.assistant.production import create_chat_model
from garita.core.settings import ConfigurationError
from tests.assistant.assistant_client import join_deltas
from tests.assistant.mock_model_server import DONE_EVENT, encode_delta, run_mock_model_server
from tests.helpers.server import wait_until


@pytest.fixture(autouse=True)
def _clear_model_variables(monkeypatch):
    monkeypatch.delenv("GARITA_CHAT_MODEL_URL", raising=False)
    monkeypatch.delenv("GARITA_CHAT_MODEL_NAME", raising=False)


def test_there_is_no_default_model():
    assert create_chat_model() is None


def test_model_name_without_a_url_is_a_configuration_error(monkeypatch):
    monkeypatch.setenv("GARITA_CHAT_MODEL_NAME", "test-model")

    with pytest.raises(ConfigurationError, match="GARITA_CHAT_MODEL_URL"):
        create_chat_model()


async def test_configured_model_answers_through_the_api(assistant, services, monkeypatch):
    async with run_mock_model_server() as model_server:
        model_server.body_chunks = [encode_delta("Hola", "stop"), DONE_EVENT]
        monkeypatch.setenv("GARITA_CHAT_MODEL_URL", model_server.base_url)
        monkeypatch.setenv("GARITA_CHAT_MODEL_NAME", "test-model")
        services.chat_model = create_chat_model()

        events = await assistant.ask_question()

    assert (join_deltas(events), events[-1]["type"]) == ("Hola", "done")


async def test_client_disconnect_reaches_the_model_server(live_assistant, services, monkeypatch):
    async with run_mock_model_server() as model_server:
        model_server.body_chunks = [encode_delta("Hola")]
        model_server.hangs_after_body = True
        monkeypatch.setenv("GARITA_CHAT_MODEL_URL", model_server.base_url)
        monkeypatch.setenv("GARITA_CHAT_MODEL_NAME", "test-model")
        services.chat_model = create_chat_model()

        async with live_assistant.open_stream():
            assert not model_server.client_disconnected.is_set()

        await wait_until(model_server.client_disconnected.is_set, timeout_seconds=20)
