from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response
from fastapi.responses import HTMLResponse

from garita.accounts.access import CurrentUser, OptionalUser
from garita.articles import bookmarks, service
from garita.articles.covers import COVER_ID_PATTERN, CoverSize, CoverStore
from garita.articles.labels import CATEGORY_LABELS
from garita.articles.models import SHARE_PATH_PREFIX, ArticleCategory, ArticleKind
from garita.articles.schemas import ArticleDetail, ArticlePreview
from garita.articles.search import MAX_QUERY_LENGTH
from garita.billing.entitlements import has_premium_access
from garita.core.access import Public
from garita.core.cached_routes import cache_response
from garita.core.deferrable_routes import Deferrable
from garita.core.dependencies import AppSettings, DatabaseSession
from garita.core.errors import NotFoundError
from garita.core.pages import render_error_page, render_page
from garita.core.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from garita.core.schemas import Page

router = APIRouter(tags=["articles"])


@router.get("/articles", dependencies=[Public])
@cache_response(service.ARTICLES_TOPIC)
async def list_articles(
    session: DatabaseSession,
    category: ArticleCategory | None = None,
    kind: ArticleKind | None = None,
    query: Annotated[str | None, Query(max_length=MAX_QUERY_LENGTH)] = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ArticlePreview]:
    articles, next_cursor = await service.list_articles(
        session,
        service.ArticleList.FEED,
        category=category,
        kind=kind,
        query=query,
        cursor=cursor,
        limit=limit,
    )
    items = [ArticlePreview.model_validate(article) for article in articles]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/articles/{id}")
@cache_response(service.ARTICLES_TOPIC)
async def get_article(
    article_id: Annotated[UUID, Path(alias="id")],
    session: DatabaseSession,
    settings: AppSettings,
    user: OptionalUser,
    response: Response,
) -> ArticleDetail:
    article = await service.get_published_article(session, article_id)
    has_premium = await has_premium_access(session, user)
    if article.is_premium:
        response.headers["Vary"] = "Authorization"
    return service.serialize_article(
        article, has_premium=has_premium, public_url=settings.public_url
    )


@router.get("/me/bookmarks", dependencies=[Deferrable])
async def list_bookmarks(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ArticlePreview]:
    articles, next_cursor = await bookmarks.list_bookmarked_articles(
        session, user.id, cursor=cursor, limit=limit
    )
    items = [ArticlePreview.model_validate(article) for article in articles]
    return Page(items=items, next_cursor=next_cursor)


@router.put("/me/bookmarks/{articleId}", status_code=204)
async def add_bookmark(
    article_id: Annotated[UUID, Path(alias="articleId")],
    session: DatabaseSession,
    user: CurrentUser,
) -> None:
    await bookmarks.add_bookmark(session, user.id, article_id)


@router.delete("/me/bookmarks/{articleId}", status_code=204)
async def remove_bookmark(
    article_id: Annotated[UUID, Path(alias="articleId")],
    session: DatabaseSession,
    user: CurrentUser,
) -> None:
    await bookmarks.remove_bookmark(session, user.id, article_id)


@router.get("/covers/{cover_id}/{size}.jpg", dependencies=[Public], include_in_schema=False)
@cache_response()
def get_cover(
    cover_id: Annotated[str, Path(pattern=COVER_ID_PATTERN)], size: CoverSize, settings: AppSettings
) -> Response:
    cover_store = CoverStore(settings.upload_directory)
    if not cover_store.has_cover(cover_id):
        raise NotFoundError(f"no cover has id {cover_id}")
    return Response(
        cover_store.get_path(cover_id, size).read_bytes(),
        media_type="image/jpeg",
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )


@router.get(f"{SHARE_PATH_PREFIX}/{{slug}}", dependencies=[Public], include_in_schema=False)
async def render_share_page(
    slug: str, session: DatabaseSession, settings: AppSettings
) -> HTMLResponse:
    try:
        article = await service.get_published_article_by_slug(session, slug)
    except service.ArticleNotFoundError as error:
        return render_error_page(error)
    return render_page(
        "articles/share.html",
        {
            "article": ArticlePreview.model_validate(article),
            "category_label": CATEGORY_LABELS[article.category],
            "public_url": settings.public_url,
            "share_path": article.share_path,
        },
    )
