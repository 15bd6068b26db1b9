"""The base class of the console's forms."""

from collections.abc import Container

from starlette.datastructures import FormData
from wtforms import FileField, Form, HiddenField

from garita.core.errors import DomainError


def split_error_messages(
    error: DomainError, field_names: Container[str]
) -> tuple[list[str], dict[str, str]]:
    """Return the messages to show above a form, and the ones to show beside its field_names."""
    field_errors = {name: text for name, text in error.fields.items() if name in field_names}
    if field_errors:
        return [], field_errors
    return list(error.fields.values()) or [error.message], {}


class ConsoleForm(Form):
    class Meta:
        locales = ["es"]

        def wrap_formdata(self, form: Form, formdata: FormData | None) -> FormData | None:
            """Drop a file sent for a field that takes text, since its parser expects a str."""
            if formdata is None:
                return None
            file_names = {field.name for field in form if isinstance(field, FileField)}
            items = formdata.multi_items()
            return FormData(
                [
                    (name, item)
                    for name, item in items
                    if isinstance(item, str) or name in file_names
                ]
            )

    record_version = HiddenField()

    def add_error(self, error: DomainError) -> None:
        """Show error beside the fields that it names, or above the form."""
        form_errors, field_errors = split_error_messages(error, self.data)
        self.form_errors.extend(form_errors)
        for name, text in field_errors.items():
            self[name].errors = [*self[name].errors, text]
