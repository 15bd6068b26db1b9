"""Process configuration, read from environment variables."""

from pathlib import Path
from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


class EnvironmentSettings(BaseSettings):
    """Base of every settings class: variables start with GARITA_, and an empty one is unset."""

    model_config = SettingsConfigDict(
        env_prefix="GARITA_", env_ignore_empty=True, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(validate_by_name=True)

    database_url: str = Field(
        validation_alias="DATABASE_URL", pattern=r"^postgres(ql)?://", repr=False
    )


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+/?$")
    upload_directory: Path
    database_pool_size: int = Field(default=10, ge=2)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.removesuffix("/")


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment, or raise one line that names each bad variable."""
    try:
        return settings_class()
    except ValidationError as error:
        causes = [
            f"{_get_variable_name(settings_class, issue['loc'])}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise ConfigurationError(f"invalid configuration: {'; '.join(causes)}") from None


def _get_variable_name(
    settings_class: type[EnvironmentSettings], location: tuple[int | str, ...]
) -> str:
    if not location:
        return settings_class.__name__
    name = str(location[0])
    return name if name.isupper() else f"{settings_class.model_config['env_prefix']}{name}".upper()
