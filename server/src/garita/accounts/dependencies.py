from typing import Annotated

from fastapi import Depends, Request

from garita.core.mail import Mailer


async def get_mailer(request: Request) -> Mailer | None:
    mailer: Mailer | None = request.app.state.services.mailer
    return mailer


ConfiguredMailer = Annotated[Mailer | None, Depends(get_mailer)]
