"""The email address, which identifies an account."""

from email_validator import EmailNotValidError, validate_email

from garita.accounts.errors import InvalidFieldError

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    return email.strip().lower()


def parse_email(text: str) -> str:
    """Return the normalized address in text, which any SMTP server must be able to deliver to."""
    email = normalize_email(text)
    if not email.isascii():
        raise _create_error("email must be ASCII", "Escribe el correo sin tildes ni eñes.")
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError as error:
        raise _create_error(f"email is invalid: {error}", "Escribe un correo válido.") from None
    return email


def _create_error(detail: str, message: str) -> InvalidFieldError:
    return InvalidFieldError(detail, code="invalid_email", field_name="email", message=message)
