from uuid import UUID

from pydantic import Field

from garita.core.schemas import ApiModel
from garita.glossary.models import GlossaryCategory


class GlossaryEntry(ApiModel):
    id: UUID
    name: str
    aliases: list[str] = Field(description="Plurals, abbreviations and synonyms of the name.")
    category: GlossaryCategory
    definition: str = Field(description="Plain text.")


class Glossary(ApiModel):
    items: list[GlossaryEntry] = Field(description="Every term, in alphabetical order.")
