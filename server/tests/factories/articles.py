from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from garita.articles.content import ArticleContent
from garita.articles.models import Article, ArticleCategory, ArticleKind, ArticleStatus
from garita.core.clock import get_current_time

DEFAULT_CONTENT = {
    "title": "El oro espera el dato",
    "summary": "La onza se mantiene cerca de su máximo.",
    "body": "<p>El metal cotiza en un rango estrecho.</p>",
    "category": ArticleCategory.GOLD_FOREX,
    "kind": ArticleKind.NEWS,
    "author_role": "Mesa de análisis",
    "is_premium": False,
    "symbols": [],
    "levels": [],
}


def build_content(**fields):
    return ArticleContent(**DEFAULT_CONTENT | fields)


async def create_article(session, *, status=ArticleStatus.PUBLISHED, **fields):
    """Commit an article. By default it is free news that was published an hour ago."""
    published_at = {
        ArticleStatus.DRAFT: None,
        ArticleStatus.SCHEDULED: get_current_time() + timedelta(hours=1),
        ArticleStatus.PUBLISHED: get_current_time() - timedelta(hours=1),
    }[status]
    defaults = DEFAULT_CONTENT | {
        "slug": f"articulo-{uuid4()}",
        "reading_minutes": 1,
        "version": 1,
        "published_at": published_at,
        "first_published_at": published_at if status is ArticleStatus.PUBLISHED else None,
    }
    article = Article(status=status, **defaults | fields)
    session.add(article)
    await session.commit()
    return article


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
