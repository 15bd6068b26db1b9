"""Spanish names of ISO 3166 countries, with EU for the euro area and UN for global events."""

from babel import Locale

_SPANISH = Locale("es", "PR")
_NAMES = {**_SPANISH.territories, "EU": "Zona euro", "UN": "Internacional"}
_SHORT_NAMES = {"US": "EE. UU.", "EU": "la zona euro"}


def get_country_name(country_code: str) -> str:
    """Return the name that stands alone, such as "Estados Unidos"."""
    return str(_NAMES.get(country_code, country_code))


def get_short_country_name(country_code: str) -> str:
    """Return the name that follows "de" in a headline, such as "EE. UU."."""
    return _SHORT_NAMES.get(country_code) or get_country_name(country_code)
