"""Defaults that only the development entry has."""

from pathlib import Path

from pydantic import Field, SecretStr

from garita.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    database_url: str = Field(
        default="postgresql://127.0.0.1/garita_dev", validation_alias="DATABASE_URL"
    )
    secret_key: SecretStr = SecretStr("development-only-key-development-only-key")
    public_url: str = "http://localhost:8000"
    upload_directory: Path = SERVER_DIRECTORY / "var" / "uploads"
