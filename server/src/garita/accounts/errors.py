"""Refusals of the account forms. None is a 401, which would sign the app out."""

from garita.core.errors import InvalidInputError


class InvalidCredentialsError(InvalidInputError):
    code = "invalid_credentials"
    message = "El correo o la contraseña no coinciden."


class InvalidFieldError(InvalidInputError):
    """A refusal that a form shows beside one field."""

    def __init__(self, detail: str, *, code: str, field_name: str, message: str) -> None:
        super().__init__(detail, code=code, message=message, fields={field_name: message})
