"""Keeps the purchases of the app's FakeBilling, so that they outlive a reinstall of the app."""

import json
from pathlib import Path
from typing import Any

from fastapi import APIRouter

from garita.core.dependencies import AppSettings
from garita.core.settings import Settings

router = APIRouter(prefix="/dev/store-account", include_in_schema=False)


@router.get("")
async def read_store_account(settings: AppSettings) -> Any:
    path = _get_account_path(settings)
    return json.loads(path.read_text()) if path.exists() else []


@router.put("", status_code=204)
async def write_store_account(subscriptions: list[dict[str, Any]], settings: AppSettings) -> None:
    path = _get_account_path(settings)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(json.dumps(subscriptions))


def _get_account_path(settings: Settings) -> Path:
    return settings.upload_directory / "fake-store-account.json"
