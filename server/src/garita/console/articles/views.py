import asyncio
from uuid import UUID

from sqladmin import expose
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.articles import editing, labels, service
from garita.articles.body import calculate_reading_minutes
from garita.articles.content import clean_content
from garita.articles.covers import (
    MAX_COVER_BYTES,
    CoverSize,
    CoverStore,
    InvalidCoverError,
    get_cover_url,
)
from garita.articles.models import Article, ArticleStatus
from garita.articles.search import MAX_QUERY_LENGTH
from garita.console.articles.forms import ArticleForm, create_edit_form
from garita.console.context import begin_session, get_console_settings
from garita.console.sections import ConsolePage, ConsoleSection
from garita.core.body_limit import DEFAULT_MAX_BODY_SIZE
from garita.core.error_handlers import convert_to_domain_error
from garita.core.errors import InvalidInputError

PAGE_SIZE = 25

SAVED_MESSAGES = {
    ArticleStatus.DRAFT: "Borrador guardado. Los lectores no lo ven.",
    ArticleStatus.SCHEDULED: "Artículo programado.",
    ArticleStatus.PUBLISHED: "Artículo publicado.",
}


class ArticlesView(ConsolePage):
    name = "Artículos"
    description = "Noticias, Pre-Market, cierres y análisis técnicos."
    category = "Contenido"
    icon = "ti ti-news"
    max_body_size = MAX_COVER_BYTES + DEFAULT_MAX_BODY_SIZE

    @expose("/articles", identity="articles")
    async def list_articles(self, request: Request) -> Response:
        parameters = request.query_params
        status = next((item for item in ArticleStatus if item == parameters.get("status")), None)
        async with begin_session(request) as session:
            articles, next_cursor = await service.list_articles(
                session,
                service.ArticleList.CONSOLE,
                status=status,
                query=parameters.get("search", "").strip()[:MAX_QUERY_LENGTH],
                cursor=parameters.get("cursor"),
                limit=PAGE_SIZE,
            )
        return await self.render_page(
            request, "articles/list.html", articles=articles, next_cursor=next_cursor, labels=labels
        )

    @expose("/articles/new", identity="article-create", methods=["GET", "POST"])
    async def create_article(self, request: Request) -> Response:
        if request.method == "POST":
            return await self._save_form(request, article=None)
        return await self._render_form(request, ArticleForm(), article=None)

    @expose("/articles/{article_id:uuid}", identity="article-edit", methods=["GET", "POST"])
    async def edit_article(self, request: Request) -> Response:
        try:
            async with begin_session(request) as session:
                article = await editing.get_article(session, request.path_params["article_id"])
        except service.ArticleNotFoundError:
            if request.method != "POST":
                raise
            return await self._render_deleted_article_form(request)
        if request.method == "POST":
            return await self._save_form(request, article)
        return await self._render_form(request, create_edit_form(article), article)

    @expose("/articles/preview", identity="article-preview", methods=["POST"])
    async def preview_article(self, request: Request) -> Response:
        form, is_valid = await _read_form(request)
        if not is_valid:
            raise InvalidInputError(
                f"cannot preview a form with errors in {sorted(map(str, form.errors))}",
                message="Hay un problema en la portada, los niveles o la fecha. Guarda para verlo.",
            )
        content = clean_content(form.get_content())
        return await self.render_page(
            request,
            "articles/preview.html",
            content=content,
            cover_url=get_cover_url(content.cover_id, CoverSize.FULL),
            reading_minutes=calculate_reading_minutes(content.body),
            labels=labels,
        )

    @expose("/articles/{article_id:uuid}/remove", identity="article-remove", methods=["POST"])
    async def remove_article(self, request: Request) -> Response:
        async with begin_session(request) as session:
            await editing.delete_article(session, request.path_params["article_id"])
        Flash.success(request, "Artículo eliminado.")
        return RedirectResponse(request.url_for("admin:view-articles"), 303)

    async def _save_form(self, request: Request, article: Article | None) -> Response:
        form, is_valid = await _read_form(request)
        if not is_valid:
            return await self._render_form(request, form, article, status_code=422)
        article_id = article.id if article else UUID(form.article_id.data)
        try:
            async with begin_session(request) as session:
                await editing.save_article(
                    session,
                    article_id,
                    form.get_content(),
                    expected_version=form.version.data or editing.UNSAVED_VERSION,
                    status=form.status.data,
                    scheduled_at=form.scheduled_at.data,
                )
        except Exception as error:
            # Any failure, an outage included, returns the form with what was typed.
            domain_error = convert_to_domain_error(error)
            form.add_error(domain_error)
            is_stale = isinstance(error, editing.StaleArticleError)
            return await self._render_form(
                request, form, article, status_code=domain_error.status_code, is_stale=is_stale
            )
        Flash.success(request, SAVED_MESSAGES[form.status.data])
        edit_url = request.url_for("admin:view-article-edit", article_id=article_id)
        return RedirectResponse(edit_url, 303)

    async def _render_deleted_article_form(self, request: Request) -> Response:
        form, _is_valid = await _read_form(request)
        form.version.raw_data = [editing.UNSAVED_VERSION]
        form.form_errors.append("Alguien eliminó este artículo. Guárdalo para crearlo de nuevo.")
        return await self._render_form(request, form, article=None, status_code=409)

    async def _render_form(
        self,
        request: Request,
        form: ArticleForm,
        article: Article | None,
        *,
        status_code: int = 200,
        is_stale: bool = False,
    ) -> Response:
        return await self.render_page(
            request,
            "articles/form.html",
            status_code,
            form=form,
            article=article,
            is_stale=is_stale,
            cover_url=get_cover_url(form.cover_id.data or None, CoverSize.FEED),
            labels=labels,
        )


async def _read_form(request: Request) -> tuple[ArticleForm, bool]:
    """Return the posted form and whether it parsed.

    The cover is stored first and its id kept in the form, so that it survives a refused save.
    """
    form = ArticleForm(await request.form())
    is_valid = form.validate()
    if form.remove_cover.data:
        form.cover_id.data = None
        form.remove_cover.data = False
    if form.cover.data is not None:
        cover_store = CoverStore(get_console_settings(request).upload_directory)
        try:
            upload = await form.cover.data.read()
            form.cover_id.data = await asyncio.to_thread(cover_store.save_cover, upload)
        except InvalidCoverError as error:
            form.add_error(error)
            is_valid = False
    return form, is_valid


VIEWS: list[type[ConsoleSection]] = [ArticlesView]
