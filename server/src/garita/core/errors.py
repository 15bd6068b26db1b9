"""Errors that services raise and that the API, the console and the command line report."""

from collections.abc import Mapping


class DomainError(Exception):
    """A refusal with a known cause.

    detail is technical English. message is the Spanish sentence that a form shows, and fields
    maps a snake_case field name to the Spanish sentence shown beside that field.
    """

    status_code = 400
    code = "bad_request"
    message = "No pudimos procesar la solicitud."

    def __init__(
        self,
        detail: str,
        *,
        code: str | None = None,
        message: str | None = None,
        fields: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.code
        self.message = message or self.message
        self.fields = dict(fields or {})
        self.headers = dict(headers or {})


class UnauthorizedError(DomainError):
    """The app signs the user out on this error, so a wrong password in a form must not use it."""

    status_code = 401
    code = "unauthorized"
    message = "Tu sesión terminó. Inicia sesión de nuevo."


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    message = "No tienes acceso a este contenido."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = "No encontramos lo que buscas."


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    message = "Estos datos chocan con otros ya guardados."


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"
    message = "El contenido enviado es demasiado grande."


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"
    message = "Revisa los datos e intenta de nuevo."


class RateLimitError(DomainError):
    status_code = 429
    code = "rate_limited"
    message = "Demasiados intentos. Espera unos minutos e intenta de nuevo."


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    message = "Algo falló de nuestro lado. Intenta de nuevo."


class UnavailableError(DomainError):
    status_code = 503
    code = "unavailable"
    message = "El servicio no está disponible ahora. Intenta de nuevo en un momento."
