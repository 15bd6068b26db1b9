from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from wtforms import DateField
from wtforms.validators import DataRequired, InputRequired, Length

from garita.billing.grants import create_grant, revoke_grant
from garita.billing.models import ComplimentaryGrant, Subscription
from garita.billing.products import Plan, Store
from garita.console.fields import TrimmedTextField
from garita.console.forms import ConsoleForm
from garita.console.model_view import ServiceModelView
from garita.console.sections import ConsoleSection
from garita.core.clock import get_current_time

STORE_NAMES = {Store.APP_STORE: "App Store", Store.PLAY_STORE: "Google Play"}
PLAN_NAMES = {Plan.MONTHLY: "Mensual", Plan.YEARLY: "Anual"}


def describe_subscription_status(subscription: Subscription) -> str:
    now = get_current_time()
    if subscription.is_revoked:
        return "Reembolsada o suspendida"
    if subscription.access_expires_at <= now:
        return "Vencida"
    if subscription.expires_at <= now:
        return "En periodo de gracia"
    return "Activa" if subscription.will_renew else "Activa, no se renueva"


class GrantForm(ConsoleForm):
    email = TrimmedTextField(
        "Correo de la cuenta",
        validators=[DataRequired(), Length(max=254)],
        description="La persona debe tener ya una cuenta en la app.",
        render_kw={"inputmode": "email", "autocomplete": "off"},
    )
    last_day = DateField(
        "Último día",
        validators=[InputRequired()],
        description="El acceso termina al final de ese día en Puerto Rico.",
    )
    reason = TrimmedTextField(
        "Motivo",
        validators=[DataRequired(), Length(max=200)],
        description="Solo lo ve la redacción.",
    )


class GrantView(ServiceModelView, model=ComplimentaryGrant):
    name = "Cortesía"
    name_plural = "Cortesías"
    description = "Acceso Premium sin cargo, hasta una fecha."
    category = "Miembros"
    icon = "ti ti-gift"

    column_list = ["user.email", "reason", "expires_at", "created_at"]
    column_labels = {
        "user.email": "Cuenta",
        "reason": "Motivo",
        "expires_at": "Vence",
        "created_at": "Concedida",
    }
    column_searchable_list = ["user.email"]
    column_default_sort = ("created_at", True)

    form = GrantForm
    can_edit = False
    create_label = "Conceder Premium"
    remove_label = "Revocar"
    removal_warning = "La cortesía termina ahora. Una suscripción de la tienda no cambia."
    empty_message = "Todavía no hay cortesías."

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> ComplimentaryGrant:
        return await create_grant(session, **values)

    async def remove_record(
        self, request: Request, session: AsyncSession, record: ComplimentaryGrant
    ) -> None:
        await revoke_grant(session, record)


class SubscriptionView(ServiceModelView, model=Subscription):
    name = "Suscripción"
    name_plural = "Suscripciones"
    description = "Lo que informan las tiendas. Los cambios y reembolsos se hacen en la tienda."
    category = "Miembros"
    icon = "ti ti-credit-card"

    column_list = ["user.email", "store", "plan", "will_renew", "expires_at", "observed_at"]
    column_labels = {
        "user.email": "Cuenta",
        "store": "Tienda",
        "plan": "Plan",
        "will_renew": "Estado",
        "expires_at": "Fin del periodo",
        "observed_at": "Actualizada",
    }
    column_formatters = {
        "store": lambda record, _: STORE_NAMES[record.store],
        "plan": lambda record, _: PLAN_NAMES[record.plan],
        "will_renew": lambda record, _: describe_subscription_status(record),
    }
    column_searchable_list = ["user.email"]
    column_default_sort = ("observed_at", True)
    empty_message = "Las tiendas todavía no han informado de ninguna suscripción."

    can_create = False
    can_edit = False


VIEWS: list[type[ConsoleSection]] = [SubscriptionView, GrantView]
