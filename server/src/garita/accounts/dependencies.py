from typing import Annotated

from fastapi import Depends, Request

from garita.core.mail import Mailer


async def find_mailer(request: Request) -> Mailer | None:
    mailer: Mailer | None = request.app.state.services.mailer
    return mailer


OptionalMailer = Annotated[Mailer | None, Depends(find_mailer)]
