from typing import Any

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms.validators import DataRequired, Length

from garita.accounts.emails import normalize_email
from garita.accounts.legal_pages import update_legal_page
from garita.accounts.models import LegalPage, User
from garita.console.fields import RichTextField, TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.console.sections import ConsoleSection


class UserView(ServiceModelView, model=User):
    name = "Cuenta"
    name_plural = "Cuentas"
    description = "Personas registradas. Busca por cualquier parte del correo."
    category = "Miembros"
    icon = "ti ti-users"

    column_list = [User.email, User.display_name, User.is_editor, User.created_at]
    column_labels = {
        User.email: "Correo",
        User.display_name: "Nombre",
        User.is_editor: "Editor",
        User.created_at: "Registro",
    }
    column_default_sort = (User.created_at, True)
    column_searchable_list = [User.email]

    can_create = False
    can_edit = False

    def search_expression(self, field: Any, term: str) -> ColumnElement[bool]:
        """Unlike SQLAdmin's own search, this uses the trigram index and takes "_" literally."""
        return User.email.contains(normalize_email(term), autoescape=True)


class LegalPageForm(ConsoleForm):
    title = TrimmedTextField("Título", validators=[DataRequired(), Length(max=80)])
    body = RichTextField("Texto", description="Se publica al guardar, con la fecha de hoy.")


class LegalPageView(ServiceModelView, model=LegalPage):
    name = "Página legal"
    name_plural = "Páginas legales"
    description = "Los términos y la política de privacidad que abre la aplicación."
    category = "Ajustes"
    icon = "ti ti-scale"

    column_list = [LegalPage.title, LegalPage.slug, LegalPage.updated_at]
    column_labels = {
        LegalPage.title: "Título",
        LegalPage.slug: "Dirección",
        LegalPage.updated_at: "Actualizada",
    }
    column_formatters = {LegalPage.slug: lambda page, _name: f"/legal/{page.slug}"}
    column_default_sort = (LegalPage.slug, True)

    form = LegalPageForm
    can_create = False

    async def update_record(
        self, request: Request, session: AsyncSession, record: LegalPage, values: dict[str, Any]
    ) -> None:
        update_legal_page(record, title=values["title"], body=values["body"])


VIEWS: list[type[ConsoleSection]] = [UserView, LegalPageView]
