"""The fields that console forms share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from markupsafe import Markup
from wtforms import DateTimeLocalField, Field, FileField, StringField
from wtforms.widgets import HiddenInput, TextInput

from garita.console.formats import format_decimal
from garita.core.clock import PUERTO_RICO_TIME_ZONE
from garita.core.errors import DomainError
from garita.core.numbers import parse_decimal_text
from garita.markets.instruments import INSTRUMENTS

MAX_PRICE_DECIMALS = 5
INSTRUMENT_CHOICES = [(symbol, f"{symbol} · {item.name}") for symbol, item in INSTRUMENTS.items()]


class TrimmedTextField(StringField):
    """One line, without surrounding spaces. An empty one is None."""

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = (str(valuelist[0]).strip() or None) if valuelist else None


class InstantField(DateTimeLocalField):
    """Typed in Puerto Rico's zone. Its data is a UTC datetime."""

    def __init__(self, label: str, **options: Any) -> None:
        options.setdefault("description", "Hora de Puerto Rico.")
        super().__init__(label, format=["%Y-%m-%dT%H:%M", "%Y-%m-%dT%H:%M:%S"], **options)

    def process_data(self, value: datetime | None) -> None:
        self.data = value.astimezone(PUERTO_RICO_TIME_ZONE) if value else None

    def process_formdata(self, valuelist: list[Any]) -> None:
        super().process_formdata(valuelist)
        if valuelist and self.data is not None:
            # The end of 2199 in Puerto Rico is past the range of an Instant.
            if not 1900 <= self.data.year < 2199:
                raise ValueError("Revisa el año.")
            self.data = self.data.replace(tzinfo=PUERTO_RICO_TIME_ZONE).astimezone(UTC)


class NumberField(Field):
    """A Decimal as people type it, with a decimal comma or point. An empty one is None."""

    widget = TextInput()
    data: Decimal | None

    def __init__(
        self,
        label: str,
        *,
        max_decimal_places: int,
        max_value: Decimal | int | None = None,
        **options: Any,
    ) -> None:
        options["render_kw"] = {"inputmode": "decimal", **options.get("render_kw", {})}
        super().__init__(label, **options)
        self._max_decimal_places = max_decimal_places
        self._max_value = max_value

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if valuelist and (text := str(valuelist[0]).strip()):
            try:
                self.data = parse_decimal_text(text, self._max_decimal_places, self._max_value)
            except DomainError as error:
                raise ValueError(error.message) from None

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        text = "" if self.data is None else format_decimal(self.data)
        # A stored 157.125 must read back, and exactly three decimals look like a digit group.
        return f"{text}0" if len(text.partition(".")[2]) == 3 else text


class _RichTextWidget:
    def __call__(self, field: Field, **_attributes: object) -> Markup:
        editor = Markup('<trix-editor input="{}" aria-label="{}"></trix-editor>')
        return HiddenInput()(field) + editor.format(field.id, field.label.text)


class RichTextField(StringField):
    """HTML edited with Trix. The service that stores it must sanitize it."""

    widget = _RichTextWidget()

    def __init__(self, label: str, **options: Any) -> None:
        super().__init__(label, default="", **options)


class UploadField(FileField):
    """Its data is an UploadFile, or None when no file was chosen.

    The browser refuses a file over max_size before sending it, so that nothing typed is lost.
    """

    def __init__(self, label: str, *, max_size: int, accept: str, **options: Any) -> None:
        super().__init__(label, render_kw={"data-max-size": max_size, "accept": accept}, **options)

    def process_formdata(self, valuelist: list[Any]) -> None:
        has_file = bool(valuelist) and bool(getattr(valuelist[0], "filename", None))
        self.data = valuelist[0] if has_file else None
