"""Spanish names of ISO 3166 countries, with EU for the euro area and UN for global events."""

from babel import Locale

_SPANISH = Locale("es", "PR")
_NAMES = {**_SPANISH.territories, "EU": "Zona euro", "UN": "Internacional"}


def get_country_name(country_code: str) -> str:
    return str(_NAMES.get(country_code, country_code))
