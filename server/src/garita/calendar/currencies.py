"""The currencies that the calendar accepts, and where each is issued."""

from typing import NamedTuple
from zoneinfo import ZoneInfo


class Issuer(NamedTuple):
    country: str
    time_zone: ZoneInfo


ISSUERS_BY_CURRENCY = {
    "USD": Issuer("US", ZoneInfo("America/New_York")),
    "EUR": Issuer("EU", ZoneInfo("Europe/Berlin")),
    "GBP": Issuer("GB", ZoneInfo("Europe/London")),
    "JPY": Issuer("JP", ZoneInfo("Asia/Tokyo")),
    "MXN": Issuer("MX", ZoneInfo("America/Mexico_City")),
    "BRL": Issuer("BR", ZoneInfo("America/Sao_Paulo")),
    "CAD": Issuer("CA", ZoneInfo("America/Toronto")),
    "CHF": Issuer("CH", ZoneInfo("Europe/Zurich")),
    "CNY": Issuer("CN", ZoneInfo("Asia/Shanghai")),
    "AUD": Issuer("AU", ZoneInfo("Australia/Sydney")),
    "NZD": Issuer("NZ", ZoneInfo("Pacific/Auckland")),
    # Exports mark a worldwide event, such as an OPEC meeting, with "All".
    "ALL": Issuer("UN", ZoneInfo("UTC")),
}

# Countries that use another issuer's currency.
MEMBER_COUNTRIES = ["PR", "DE", "FR", "IT", "ES"]
COUNTRIES = [issuer.country for issuer in ISSUERS_BY_CURRENCY.values()] + MEMBER_COUNTRIES
