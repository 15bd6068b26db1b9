"""The interface between the assistant and a language model."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    content: str


class ChatModelError(Exception):
    """The model did not produce a complete answer."""


class ChatModelOverloadedError(ChatModelError):
    """The model server rejected the request because it is at capacity."""


class ChatModel(Protocol):
    def stream_answer(self, prompt: Sequence[PromptMessage]) -> AsyncGenerator[str, None]:
        """Yield non-empty chunks of the answer. Closing the generator cancels the call.

        Raises:
            ChatModelError: The answer could not be completed.
        """

    async def close(self) -> None:
        """Release the model's connections."""
