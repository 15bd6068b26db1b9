from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from garita.core.models import Base, PrimaryKey, UpdatedAt


class GlossaryCategory(StrEnum):
    MACRO = "macro"
    TRADING = "trading"
    RISK = "risk"
    MARKET_STRUCTURE = "market_structure"
    SMART_MONEY = "smart_money"
    CRYPTO = "crypto"
    PUERTO_RICO = "puerto_rico"


class GlossaryTerm(Base):
    __tablename__ = "glossary_terms"

    id: Mapped[PrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    aliases: Mapped[list[str]]
    category: Mapped[GlossaryCategory]
    definition: Mapped[str]
    updated_at: Mapped[UpdatedAt]

    @property
    def phrases(self) -> list[str]:
        return [self.name, *self.aliases]
