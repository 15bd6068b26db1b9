"""The base class of the sections that list and edit a model."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import date, datetime
from decimal import Decimal
from typing import Any, ClassVar
from uuid import UUID

from sqladmin import ModelView, expose
from sqladmin.exceptions import ModelValidationError
from sqladmin.flash import Flash
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from garita.console.context import begin_session
from garita.console.formats import format_boolean, format_date, format_decimal, format_instant
from garita.console.forms import ConsoleForm, split_error_messages
from garita.console.sections import SAVED_MESSAGE, ConsoleSection
from garita.console.versions import VERSION_FIELD, check_version, compute_version
from garita.core.error_handlers import convert_to_domain_error
from garita.core.errors import DomainError, NotFoundError


class ServiceModelView(ConsoleSection, ModelView):
    """A list with forms, whose writes go through service functions and never straight to a model.

    A subclass sets `form` and implements the record methods for what it allows. A DomainError
    that they raise is shown on the form, which keeps what was typed.
    """

    form: ClassVar[type[ConsoleForm]] = ConsoleForm
    create_label: ClassVar[str] = "Crear"
    remove_label: ClassVar[str | None] = None
    """Label of the button that calls remove_record. None hides it."""
    removal_warning: ClassVar[str] = "No se puede deshacer."
    empty_message: ClassVar[str] = "Todavía no hay nada aquí."

    can_delete = False
    can_export = False
    can_view_details = False
    page_size = 25
    max_search_count = 1000
    column_type_formatters = {
        type(None): lambda _value: "–",
        bool: format_boolean,
        date: format_date,
        datetime: format_instant,
        Decimal: format_decimal,
    }

    async def create_record(
        self, request: Request, session: AsyncSession, values: dict[str, Any]
    ) -> Any:
        raise NotImplementedError(f"{type(self).__name__} sets can_create without create_record")

    async def update_record(
        self, request: Request, session: AsyncSession, record: Any, values: dict[str, Any]
    ) -> None:
        raise NotImplementedError(f"{type(self).__name__} sets can_edit without update_record")

    async def remove_record(self, request: Request, session: AsyncSession, record: Any) -> None:
        raise NotImplementedError(f"{type(self).__name__} sets remove_label without remove_record")

    def get_form_values(self, record: Any) -> dict[str, Any]:
        """Return the edit form's initial values: plain data, with no model instance."""
        return {
            field.name: getattr(record, field.name)
            for field in self.form()
            if hasattr(record, field.name)
        }

    def search_query(self, stmt: Select[Any], term: str) -> Select[Any]:
        """The limit bounds SQLAdmin's count. The query for the rows replaces it with its own."""
        return super().search_query(stmt, term).limit(self.max_search_count)

    def get_column_label(self, column_name: str) -> str:
        labels = {getattr(key, "key", key): label for key, label in self.column_labels.items()}
        return labels[column_name]

    async def get_form_data_for_edit(self, obj: Any) -> dict[str, Any]:
        values = self.get_form_values(obj)
        return {**values, VERSION_FIELD: compute_version(values)}

    async def get_object_for_edit(self, request: Request) -> Any:
        async with begin_session(request) as session:
            return await self.get_record(session, request.path_params["pk"])

    async def get_object_for_details(self, request: Request) -> Any:
        """SQLAdmin calls this for its permission check before an edit."""
        return await self.get_object_for_edit(request)

    async def get_record(self, session: AsyncSession, pk: str, *, lock: bool = False) -> Any:
        try:
            key = UUID(pk) if self.pk_columns[0].type.python_type is UUID else pk
        except ValueError:
            raise NotFoundError(f"pk must be a UUID, got {pk!r}") from None
        row_lock = {"of": self.model} if lock else None
        record: object = await session.get(self.model, key, with_for_update=row_lock)
        if record is None:
            raise NotFoundError(f"no {self.model.__name__} has the key {pk!r}")
        return record

    async def insert_model(self, request: Request, data: dict[str, Any]) -> Any:
        del data[VERSION_FIELD]
        async with self._begin_save(request, data) as session:
            return await self.create_record(request, session, data)

    async def update_model(self, request: Request, pk: str, data: dict[str, Any]) -> Any:
        loaded_version = data.pop(VERSION_FIELD)
        async with self._begin_save(request, data) as session:
            record = await self.get_record(session, pk, lock=True)
            check_version(loaded_version, self.get_form_values(record))
            await self.update_record(request, session, record, data)
            return record

    @expose("/remove/{pk}", methods=["POST"])
    async def handle_removal(self, request: Request) -> Response:
        if self.remove_label is None:
            raise NotFoundError(f"{self.identity} does not allow removal")
        try:
            async with begin_session(request) as session:
                record = await self.get_record(session, request.path_params["pk"], lock=True)
                await self.remove_record(request, session, record)
        except DomainError as error:
            Flash.error(request, error.message)
        else:
            Flash.success(request, SAVED_MESSAGE)
        list_url = request.url_for("admin:list", identity=self.identity)
        return RedirectResponse(list_url.replace(query=request.url.query), 303)

    @asynccontextmanager
    async def _begin_save(
        self, request: Request, values: dict[str, Any]
    ) -> AsyncIterator[AsyncSession]:
        try:
            async with begin_session(request) as session:
                yield session
        except Exception as error:
            # SQLAdmin would print any other exception's technical text on the form.
            form_errors, field_errors = split_error_messages(convert_to_domain_error(error), values)
            raise ModelValidationError(*form_errors, **field_errors) from error
        Flash.success(request, SAVED_MESSAGE)
