from fastapi import APIRouter, Depends

from garita.accounts import pages, password_reset, service
from garita.accounts.access import CurrentAuthSession, CurrentUser, forbid_caching
from garita.accounts.auth_sessions import create_session_token, revoke_auth_session
from garita.accounts.dependencies import OptionalMailer
from garita.accounts.models import User
from garita.accounts.schemas import (
    AccountDeletionRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    ProfileUpdateRequest,
    ResetCodeRequest,
    SessionGrant,
    SignInRequest,
    SignUpRequest,
    UserProfile,
)
from garita.core.access import Public
from garita.core.database import Database
from garita.core.deferrable_routes import Deferrable
from garita.core.dependencies import AppDatabase, AppSettings, ClientAddress, DatabaseSession
from garita.core.settings import Settings

router = APIRouter(tags=["accounts"], dependencies=[Depends(forbid_caching)])
router.include_router(pages.router)


@router.post("/auth/sign-up", dependencies=[Public], status_code=201)
async def sign_up(
    body: SignUpRequest, database: AppDatabase, settings: AppSettings, address: ClientAddress
) -> SessionGrant:
    user = await service.register_user(
        database,
        email=body.email,
        password=body.password,
        display_name=body.display_name,
        client_address=address,
    )
    return await _grant_session(database, settings, user)


@router.post("/auth/sign-in", dependencies=[Public])
async def sign_in(
    body: SignInRequest, database: AppDatabase, settings: AppSettings, address: ClientAddress
) -> SessionGrant:
    user = await service.authenticate_user(
        database, email=body.email, password=body.password, client_address=address
    )
    return await _grant_session(database, settings, user)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    await revoke_auth_session(session, auth_session)


@router.post("/auth/reset-code", dependencies=[Public], status_code=204)
async def request_reset_code(
    body: ResetCodeRequest, database: AppDatabase, mailer: OptionalMailer, address: ClientAddress
) -> None:
    """Mail a code when the address has an account. The answer is the same when it has none."""
    await password_reset.request_reset_code(
        database, mailer, email=body.email, client_address=address
    )


@router.post("/auth/reset-password", dependencies=[Public])
async def reset_password(
    body: PasswordResetRequest, database: AppDatabase, settings: AppSettings, address: ClientAddress
) -> SessionGrant:
    """Set the password, revoke every token of the account and sign in."""
    user = await password_reset.reset_password(
        database,
        settings,
        email=body.email,
        code=body.code,
        password=body.password,
        client_address=address,
    )
    return await _grant_session(database, settings, user)


@router.get("/me", dependencies=[Deferrable])
async def get_profile(user: CurrentUser) -> UserProfile:
    return UserProfile.model_validate(user)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdateRequest, user: CurrentUser, session: DatabaseSession
) -> UserProfile:
    await service.update_display_name(session, user, body.display_name)
    return UserProfile.model_validate(user)


@router.put("/me/password")
async def change_password(
    body: PasswordChangeRequest,
    auth_session: CurrentAuthSession,
    database: AppDatabase,
    settings: AppSettings,
) -> SessionGrant:
    """Revoke every token of the account, the caller's included, and return a new one."""
    token = await service.change_password(
        database,
        settings,
        auth_session,
        current_password=body.current_password,
        new_password=body.new_password,
    )
    return SessionGrant(token=token, user=UserProfile.model_validate(auth_session.user))


@router.delete("/me", status_code=204)
async def delete_account(
    body: AccountDeletionRequest, user: CurrentUser, database: AppDatabase, session: DatabaseSession
) -> None:
    await service.confirm_password(database, user, body.password, field_name="password")
    await service.delete_user(session, user)


async def _grant_session(database: Database, settings: Settings, user: User) -> SessionGrant:
    async with database.begin() as session:
        token = await create_session_token(session, settings, user)
    return SessionGrant(token=token, user=UserProfile.model_validate(user))
