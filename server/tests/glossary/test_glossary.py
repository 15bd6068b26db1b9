from collections import Counter

import pytest

from garita.core.errors import ConflictError, InvalidInputError
from garita.glossary.matching import normalize_phrase
from garita.glossary.models import GlossaryCategory
from garita.glossary.service import find_mentioned_terms, list_terms
from tests.factories.glossary import create_term


async def list_names(client):
    return [item["name"] for item in (await client.get("/glossary")).json()["items"]]


@pytest.mark.usefixtures("shipped_content")
async def test_shipped_glossary_has_one_hundred_terms_in_every_category(client):
    items = (await client.get("/glossary")).json()["items"]

    assert len(items) >= 100
    assert {item["category"] for item in items} == set(GlossaryCategory)


@pytest.mark.usefixtures("shipped_content")
async def test_no_shipped_phrase_belongs_to_two_terms(session):
    phrase_counts = Counter(
        normalize_phrase(phrase) for term in await list_terms(session) for phrase in term.phrases
    )

    assert [phrase for phrase, count in phrase_counts.items() if count > 1] == []


async def test_order_ignores_case_and_accents(client, session):
    for name in ("Lote", "Índice", "iVU", "Inflación"):
        await create_term(session, name)

    assert await list_names(client) == ["Índice", "Inflación", "iVU", "Lote"]


async def test_saving_a_term_invalidates_the_cached_response(client, session):
    await list_names(client)

    await create_term(session, "Spread")

    assert await list_names(client) == ["Spread"]


async def test_mentions_are_whole_words_in_order_of_occurrence(session):
    await create_term(session, "IPC", aliases=["CPI"])
    await create_term(session, "Tasa de interés")
    await create_term(session, "Pip")

    terms = await find_mentioned_terms(session, "¿La TASA de interes sigue al cpi? Pipeta", limit=5)

    assert [term.name for term in terms] == ["Tasa de interés", "IPC"]


async def test_alias_of_another_term_is_rejected(session):
    await create_term(session, "Inflación")

    with pytest.raises(ConflictError, match="aliases"):
        await create_term(session, "IPC", aliases=["inflacion"])


async def test_name_without_letters_is_rejected(session):
    with pytest.raises(InvalidInputError):
        await create_term(session, "¿?")
