from typing import Any

from sqladmin.filters import StaticValuesFilter
from sqlalchemy import Select, func
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import SelectField, TextAreaField
from wtforms.validators import DataRequired, Length

from garita.console.fields import TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.console.sections import ConsoleSection
from garita.glossary.models import GlossaryCategory, GlossaryTerm
from garita.glossary.service import delete_term, save_term

LABELS_BY_CATEGORY = {
    GlossaryCategory.MACRO: "Macro",
    GlossaryCategory.TRADING: "Mercados y órdenes",
    GlossaryCategory.RISK: "Riesgo",
    GlossaryCategory.MARKET_STRUCTURE: "Análisis técnico",
    GlossaryCategory.SMART_MONEY: "Smart money",
    GlossaryCategory.CRYPTO: "Cripto",
    GlossaryCategory.PUERTO_RICO: "Puerto Rico",
}
CATEGORY_CHOICES = [(category.value, label) for category, label in LABELS_BY_CATEGORY.items()]


class GlossaryTermForm(ConsoleForm):
    name = TrimmedTextField("Término", validators=[DataRequired(), Length(max=60)])
    category = SelectField("Categoría", choices=CATEGORY_CHOICES)
    definition = TextAreaField(
        "Definición",
        validators=[DataRequired(), Length(max=400)],
        description="Una o dos frases en lenguaje sencillo, sin formato.",
        render_kw={"rows": 4},
    )
    aliases = TrimmedTextField(
        "Otras formas",
        validators=[Length(max=400)],
        description="Plurales, siglas y sinónimos, separados por comas. También se subrayan.",
    )


def _parse_values(values: dict[str, Any]) -> dict[str, Any]:
    aliases = (values["aliases"] or "").replace(";", ",").split(",")
    return {
        "name": values["name"],
        "category": GlossaryCategory(values["category"]),
        "definition": " ".join(values["definition"].split()),
        "aliases": [alias.strip() for alias in aliases if alias.strip()],
    }


class GlossaryTermView(ServiceModelView, model=GlossaryTerm):
    name = "Término"
    name_plural = "Glosario"
    description = "Términos que la app subraya en los artículos y que consulta el asistente."
    category = "Contenido"
    icon = "ti ti-book"

    column_list = [GlossaryTerm.name, GlossaryTerm.category, GlossaryTerm.definition]
    column_labels = {
        GlossaryTerm.name: "Término",
        GlossaryTerm.category: "Categoría",
        GlossaryTerm.definition: "Definición",
    }
    column_formatters = {
        GlossaryTerm.category: lambda term, _column: LABELS_BY_CATEGORY[term.category]
    }
    column_searchable_list = [GlossaryTerm.name, GlossaryTerm.aliases, GlossaryTerm.definition]
    column_filters = [StaticValuesFilter(GlossaryTerm.category, CATEGORY_CHOICES, "Categoría")]

    form = GlossaryTermForm
    create_label = "Nuevo término"
    remove_label = "Eliminar"

    def sort_query(self, stmt: Select[GlossaryTerm], request: Request) -> Select[GlossaryTerm]:
        return stmt.order_by(func.lower(GlossaryTerm.name))

    def get_form_values(self, record: GlossaryTerm) -> dict[str, Any]:
        return {**super().get_form_values(record), "aliases": ", ".join(record.aliases)}

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> GlossaryTerm:
        return await save_term(session, GlossaryTerm(), **_parse_values(values))

    async def update_record(
        self, request: Request, session: AsyncSession, record: GlossaryTerm, values: dict[str, Any]
    ) -> None:
        await save_term(session, record, **_parse_values(values))

    async def remove_record(
        self, request: Request, session: AsyncSession, record: GlossaryTerm
    ) -> None:
        await delete_term(session, record)


VIEWS: list[type[ConsoleSection]] = [GlossaryTermView]
