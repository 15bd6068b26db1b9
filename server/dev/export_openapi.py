"""Writes openapi.json, from which the app's types are generated."""

import json

from dev.settings import SERVER_DIRECTORY, DevSettings
from garita.core.settings import load_settings
from garita.main import create_app
from garita.services import Services

app = create_app(load_settings(DevSettings), Services(None, None, None, None))
document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
(SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")
