"""Spanish names of the article enums, for server-rendered pages."""

from garita.articles.models import ArticleCategory, ArticleKind, ArticleStatus, LevelKind

CATEGORY_LABELS = {
    ArticleCategory.MARKETS: "Mercados",
    ArticleCategory.FED: "Fed",
    ArticleCategory.PUERTO_RICO: "Puerto Rico",
    ArticleCategory.CRYPTO: "Cripto",
    ArticleCategory.GOLD_FOREX: "Oro/Forex",
    ArticleCategory.POLITICS: "Política",
}

KIND_LABELS = {
    ArticleKind.NEWS: "Noticia",
    ArticleKind.PREMARKET: "Pre-Market",
    ArticleKind.CLOSE: "Cierre",
    ArticleKind.TECHNICAL: "Técnico",
}

STATUS_LABELS = {
    ArticleStatus.DRAFT: "Borrador",
    ArticleStatus.SCHEDULED: "Programado",
    ArticleStatus.PUBLISHED: "Publicado",
}

LEVEL_KIND_LABELS = {
    LevelKind.SUPPORT: "Soporte",
    LevelKind.RESISTANCE: "Resistencia",
    LevelKind.NEUTRAL: "Neutral",
}
