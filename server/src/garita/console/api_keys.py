from typing import Any

from sqladmin.flash import Flash
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms.validators import DataRequired, Length

from garita.accounts.api_keys import create_api_key, revoke_api_key
from garita.accounts.models import ApiKey
from garita.console.fields import TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView


class ApiKeyForm(ConsoleForm):
    name = TrimmedTextField(
        "Nombre",
        validators=[DataRequired(), Length(max=80)],
        description="Identifica a la fuente de datos que usará la clave.",
    )


class ApiKeyView(ServiceModelView, model=ApiKey):
    name = "Clave de API"
    name_plural = "Claves de API"
    description = "Credenciales de las fuentes que envían precios y resultados."
    category = "Ajustes"
    icon = "ti ti-key"

    column_list = [ApiKey.name, ApiKey.created_at]
    column_labels = {ApiKey.name: "Nombre", ApiKey.created_at: "Creada"}
    column_default_sort = (ApiKey.created_at, True)

    form = ApiKeyForm
    can_edit = False
    create_label = "Nueva clave"
    remove_label = "Revocar"
    removal_warning = "La fuente que la usa ya no podrá enviar datos. No se puede deshacer."
    empty_message = "Todavía no hay claves. Crea una para cada fuente de datos."

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> ApiKey:
        api_key, secret = await create_api_key(session, values["name"])
        Flash.info(request, secret, title="Copia la clave ahora. No se mostrará de nuevo.")
        return api_key

    async def remove_record(self, request: Request, session: AsyncSession, record: ApiKey) -> None:
        await revoke_api_key(session, record)
