"""A ChatModel that streams canned Spanish built from the prompt's reference sections."""

import asyncio
import re
from collections.abc import AsyncGenerator, Sequence

from garita.assistant.chat_model import ChatModelError, PromptMessage
from garita.assistant.prompt import ARTICLE_HEADING, EVENT_HEADING, GLOSSARY_HEADING

FAILURE_TRIGGER = "simula un fallo"
"""A question that contains this text fails midway on every other attempt."""
HANG_TRIGGER = "simula una espera"
"""A question that contains this text gets no chunk until it times out."""

GENERAL_ANSWER = (
    "Los precios se mueven cuando cambia lo que el mercado espera. Para leer una noticia, "
    "fíjate en tres cosas:\n\n"
    "- **El consenso**: qué se esperaba\n"
    "- **El resultado**: qué pasó en realidad\n"
    "- **La tasa de interés**: cómo cambia lo que hará la Fed"
)
CLOSING_TEXT = "Recuerda que el mercado reacciona a la **diferencia con lo esperado**."


def _read_section(system_text: str, heading: str) -> list[str]:
    section = system_text.partition(f"## {heading}\n")[2]
    return section.partition("\n\n")[0].splitlines()


def _compose_answer(system_text: str) -> str:
    summaries = _read_section(system_text, ARTICLE_HEADING)[1:2]
    figures = _read_section(system_text, EVENT_HEADING)[:1]
    definitions = [
        "**{}**. {}".format(*line.split(": ", 1))
        for line in _read_section(system_text, GLOSSARY_HEADING)[:2]
    ]
    paragraphs = [*summaries, *figures, *definitions]
    if summaries or figures:
        paragraphs.append(CLOSING_TEXT)
    return "\n\n".join(paragraphs) or GENERAL_ANSWER


class FakeChatModel:
    def __init__(self, chunk_interval_seconds: float = 0.03) -> None:
        self._chunk_interval_seconds = chunk_interval_seconds
        self._failed_questions: set[str] = set()

    async def stream_answer(self, prompt: Sequence[PromptMessage]) -> AsyncGenerator[str, None]:
        question = prompt[-1].content.lower()
        if HANG_TRIGGER in question:
            await asyncio.Future()
        if FAILURE_TRIGGER in question and question not in self._failed_questions:
            self._failed_questions.add(question)
            yield "Los precios se mueven "
            raise ChatModelError(f"question contains {FAILURE_TRIGGER!r}")
        self._failed_questions.discard(question)
        for chunk in re.findall(r"\S+\s*", _compose_answer(prompt[0].content)):
            await asyncio.sleep(self._chunk_interval_seconds)
            yield chunk

    async def close(self) -> None:
        pass
