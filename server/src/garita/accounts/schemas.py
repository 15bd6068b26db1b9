from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from garita.accounts.emails import MAX_EMAIL_LENGTH
from garita.accounts.password_reset import CODE_LENGTH
from garita.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from garita.core.schemas import ApiModel

MAX_DISPLAY_NAME_LENGTH = 60

Email = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH)]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_DISPLAY_NAME_LENGTH)
]
ExistingPassword = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH, repr=False)]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False)
]
Code = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=CODE_LENGTH, max_length=CODE_LENGTH)
]


class UserProfile(ApiModel):
    id: UUID
    email: str
    display_name: str | None
    created_at: datetime
    locale: Literal["es"]


class SessionGrant(ApiModel):
    token: str = Field(description="Bearer token. It expires after 90 days without use.")
    user: UserProfile


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName | None = None


class SignInRequest(ApiModel):
    email: Email
    password: ExistingPassword


class ResetCodeRequest(ApiModel):
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email
    code: Code
    password: NewPassword


class PasswordChangeRequest(ApiModel):
    current_password: ExistingPassword
    new_password: NewPassword


class ProfileUpdateRequest(ApiModel):
    display_name: DisplayName | None = Field(description="Null or blank removes the name.")


class AccountDeletionRequest(ApiModel):
    password: ExistingPassword
