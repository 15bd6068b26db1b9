from typing import Self

from pydantic import Field, HttpUrl, SecretStr, model_validator

from garita.assistant.chat_completions import ChatCompletionsModel
from garita.assistant.chat_model import ChatModel
from garita.core.settings import EnvironmentSettings, load_settings


class ChatModelSettings(EnvironmentSettings):
    chat_model_url: HttpUrl | None = None
    chat_model_name: str | None = None
    chat_model_api_key: SecretStr | None = None
    chat_model_max_tokens: int = Field(default=700, ge=1)

    @model_validator(mode="after")
    def check_url_and_name(self) -> Self:
        if (self.chat_model_url is None) != (self.chat_model_name is None):
            raise ValueError(
                "set both GARITA_CHAT_MODEL_URL and GARITA_CHAT_MODEL_NAME, or neither"
            )
        return self


def create_chat_model() -> ChatModel | None:
    settings = load_settings(ChatModelSettings)
    if settings.chat_model_url is None or settings.chat_model_name is None:
        return None
    api_key = settings.chat_model_api_key
    return ChatCompletionsModel(
        base_url=str(settings.chat_model_url),
        model_name=settings.chat_model_name,
        api_key=api_key.get_secret_value() if api_key else None,
        max_tokens=settings.chat_model_max_tokens,
    )
