from typing import Any

from dateutil.relativedelta import relativedelta
from sqlalchemy.ext.asyncio import AsyncSession
from wtforms import DateField, Field, FieldList, IntegerField
from wtforms.validators import InputRequired, NumberRange, Optional, ValidationError

from garita.console.fields import NumberField
from garita.console.form_page import FormPage
from garita.console.forms import ConsoleForm
from garita.markets.fed.schemas import (
    MAX_FUTURES_PRICE,
    MAX_RATE,
    MIN_FUTURES_PRICE,
    EnteredProbability,
    FedInput,
    FuturesMonth,
)
from garita.markets.fed.service import get_fed_snapshot, record_fed_readings

MONTH_LABELS_BY_OFFSET = {
    -1: "Mes anterior",
    0: "Mes de la reunión",
    1: "Mes siguiente",
    2: "Dos meses después",
}
CHANGE_LABELS = {
    -75: "Recorte de 0.75",
    -50: "Recorte de 0.50",
    -25: "Recorte de 0.25",
    0: "Mantener",
    25: "Subida de 0.25",
    50: "Subida de 0.50",
    75: "Subida de 0.75",
    100: "Subida de 1.00",
}


def _create_rate_field(label: str) -> NumberField:
    validators = [InputRequired(), NumberRange(0, MAX_RATE)]
    return NumberField(label, max_decimal_places=2, validators=validators)


def _create_field_list(field: Field, entry_count: int) -> "FieldList[Any]":
    return FieldList(field, min_entries=entry_count, max_entries=entry_count)


class FedForm(ConsoleForm):
    target_low = _create_rate_field("Límite inferior (%)")
    target_high = _create_rate_field("Límite superior (%)")
    next_meeting = DateField("Día de la próxima decisión", validators=[InputRequired()])
    prices = _create_field_list(
        NumberField(
            "Precio",
            max_decimal_places=4,
            max_value=MAX_FUTURES_PRICE,
            validators=[Optional(), NumberRange(MIN_FUTURES_PRICE, MAX_FUTURES_PRICE)],
        ),
        len(MONTH_LABELS_BY_OFFSET),
    )
    decision_days = _create_field_list(
        IntegerField("Día de la decisión", validators=[Optional(), NumberRange(1, 31)]),
        len(MONTH_LABELS_BY_OFFSET),
    )
    probabilities = _create_field_list(
        NumberField(
            "Probabilidad", max_decimal_places=2, validators=[Optional(), NumberRange(0, 100)]
        ),
        len(CHANGE_LABELS),
    )

    def validate_next_meeting(self, field: DateField) -> None:
        if field.data is not None and not 2001 <= field.data.year < 2199:
            raise ValidationError("Revisa el año.")

    def create_input(self) -> FedInput:
        values = self.data
        meeting = values["next_meeting"]
        months = zip(MONTH_LABELS_BY_OFFSET, values["prices"], values["decision_days"], strict=True)
        return FedInput(
            target_low=values["target_low"],
            target_high=values["target_high"],
            next_meeting=meeting,
            futures=[
                FuturesMonth(
                    month=f"{meeting + relativedelta(months=offset):%Y-%m}",
                    price=price,
                    decision_day=meeting.day if offset == 0 else decision_day,
                )
                for offset, price, decision_day in months
                if price is not None
            ],
            probabilities=[
                EnteredProbability(change_basis_points=change, probability=probability)
                for change, probability in zip(CHANGE_LABELS, values["probabilities"], strict=True)
                if probability is not None
            ],
        )


class FedPage(FormPage[FedForm]):
    identity = "fed"
    name = "Monitor de la Fed"
    description = "Rango actual y probabilidades de la próxima decisión."
    category = "Mercados"
    icon = "ti ti-building-bank"

    form_class = FedForm
    template_name = "snapshots/fed.html"

    async def load_context(self, session: AsyncSession) -> dict[str, Any]:
        return {
            "snapshot": await get_fed_snapshot(session),
            "month_labels": MONTH_LABELS_BY_OFFSET,
            "change_labels": CHANGE_LABELS,
        }

    def create_initial_form(self, context: dict[str, Any]) -> FedForm:
        return FedForm(obj=context["snapshot"])

    async def save_form(self, session: AsyncSession, form: FedForm) -> None:
        await record_fed_readings(session, [form.create_input()])
