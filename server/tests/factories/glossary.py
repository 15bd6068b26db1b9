from garita.glossary.models import GlossaryCategory, GlossaryTerm
from garita.glossary.service import save_term


async def create_term(session, name="Pip", **fields):
    defaults = {
        "aliases": [],
        "category": GlossaryCategory.TRADING,
        "definition": f"Definición de {name}.",
    }
    term = await save_term(session, GlossaryTerm(), name=name, **defaults | fields)
    await session.commit()
    return term
