"""Optimistic locking: a form carries a hash of the values that it was loaded with."""

import hashlib
import json
from typing import Any

from garita.core.errors import ConflictError

VERSION_FIELD = "record_version"


def compute_version(values: dict[str, Any]) -> str:
    serialized_values = json.dumps(values, default=str, sort_keys=True)
    return hashlib.sha256(serialized_values.encode()).hexdigest()


def check_version(loaded_version: str | None, stored_values: dict[str, Any]) -> None:
    """Raise ConflictError when stored_values changed after the form was loaded."""
    if loaded_version != compute_version(stored_values):
        raise ConflictError(
            f"{VERSION_FIELD} does not match the stored values",
            message=(
                "Alguien guardó una versión más reciente mientras editabas. "
                "Copia tus cambios, abre de nuevo el registro y aplícalos allí."
            ),
        )
