from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.errors import ConflictError, InvalidInputError
from garita.core.response_cache import invalidate_responses
from garita.glossary.matching import normalize_phrase
from garita.glossary.models import GlossaryCategory, GlossaryTerm

CACHE_TOPIC = "glossary"


async def list_terms(session: AsyncSession) -> list[GlossaryTerm]:
    """Return every term in alphabetical order, whatever the database's collation."""
    terms = await session.scalars(select(GlossaryTerm))
    return sorted(terms, key=lambda term: normalize_phrase(term.name))


async def find_mentioned_terms(session: AsyncSession, text: str, limit: int) -> list[GlossaryTerm]:
    """Return the terms whose name or alias is in text, in order of first occurrence."""
    padded_text = f" {normalize_phrase(text)} "
    indexes_by_term = {}
    for term in await list_terms(session):
        indexes = [padded_text.find(f" {normalize_phrase(phrase)} ") for phrase in term.phrases]
        if max(indexes) >= 0:
            indexes_by_term[term] = min(index for index in indexes if index >= 0)
    return sorted(indexes_by_term, key=lambda term: indexes_by_term[term])[:limit]


async def save_term(
    session: AsyncSession,
    term: GlossaryTerm,
    *,
    name: str,
    aliases: Sequence[str],
    category: GlossaryCategory,
    definition: str,
) -> GlossaryTerm:
    """Write the values to term, which may be new. A phrase may belong to one term only."""
    owner_names_by_phrase = {
        normalize_phrase(phrase): other_term.name
        for other_term in await list_terms(session)
        if other_term.id != term.id
        for phrase in other_term.phrases
    }
    _check_phrase("name", name, owner_names_by_phrase)
    for alias in aliases:
        _check_phrase("aliases", alias, owner_names_by_phrase)

    term.name = name
    term.aliases = list(dict.fromkeys(aliases))
    term.category = category
    term.definition = definition
    session.add(term)
    await session.flush()
    await invalidate_responses(session, CACHE_TOPIC)
    return term


async def delete_term(session: AsyncSession, term: GlossaryTerm) -> None:
    await session.delete(term)
    await invalidate_responses(session, CACHE_TOPIC)


def _check_phrase(field_name: str, phrase: str, owner_names_by_phrase: dict[str, str]) -> None:
    normalized_phrase = normalize_phrase(phrase)
    if not normalized_phrase:
        raise InvalidInputError(
            f"{field_name} value {phrase!r} has no letter or digit",
            fields={field_name: f"«{phrase}» debe tener alguna letra o número."},
        )
    if owner_name := owner_names_by_phrase.get(normalized_phrase):
        raise ConflictError(
            f"{field_name} value {phrase!r} already belongs to term {owner_name!r}",
            fields={field_name: f"«{phrase}» ya pertenece al término «{owner_name}»."},
        )
