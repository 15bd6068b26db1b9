"""The test accounts of dev/logins.json."""

import json

from sqlalchemy.ext.asyncio import AsyncSession

from dev.settings import SERVER_DIRECTORY
from garita.accounts.models import User
from garita.accounts.passwords import hash_password
from garita.accounts.service import find_user_by_email
from garita.core.settings import Settings

LOGINS: dict[str, dict[str, str]] = json.loads(
    (SERVER_DIRECTORY.parent / "dev" / "logins.json").read_text()
)

DISPLAY_NAMES = {"reader": "Lector de prueba", "premium": "Miembro de prueba"}


async def seed_accounts(session: AsyncSession, _settings: Settings) -> None:
    for role, login in LOGINS.items():
        if await find_user_by_email(session, login["email"]) is None:
            user = User(
                email=login["email"],
                password_hash=await hash_password(login["password"]),
                display_name=DISPLAY_NAMES.get(role),
                is_editor=role == "editor",
            )
            session.add(user)
