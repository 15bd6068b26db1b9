"""Synchronizer tokens: each form repeats a secret that the session cookie holds."""

import secrets

from starlette.requests import Request

from garita.core.errors import ForbiddenError

FIELD_NAME = "csrf_token"
SAFE_METHODS = ("GET", "HEAD")


def get_csrf_token(request: Request) -> str:
    if FIELD_NAME not in request.session:
        request.session[FIELD_NAME] = secrets.token_urlsafe(32)
    return str(request.session[FIELD_NAME])


async def verify_csrf_token(request: Request) -> None:
    if request.method in SAFE_METHODS:
        return
    submitted_token = str((await request.form()).get(FIELD_NAME, ""))
    if not secrets.compare_digest(submitted_token.encode(), get_csrf_token(request).encode()):
        raise ForbiddenError(
            f"{FIELD_NAME} does not match the session",
            message="La página caducó. Vuelve atrás, recárgala e intenta de nuevo.",
        )
