"""The instruments that Garita quotes and charts."""

from dataclasses import dataclass
from enum import StrEnum

from garita.core.errors import InvalidInputError


class AssetClass(StrEnum):
    METAL = "metal"
    FOREX = "forex"
    CRYPTO = "crypto"
    ENERGY = "energy"
    INDEX = "index"


@dataclass(frozen=True)
class Instrument:
    symbol: str
    name: str
    asset_class: AssetClass
    base_currency: str | None
    """None for oil and the dollar index, which are not currency pairs."""
    quote_currency: str
    price_decimals: int
    """Decimal places shown to readers. Prices are stored at the precision received."""

    @property
    def currencies(self) -> list[str]:
        return [code for code in (self.base_currency, self.quote_currency) if code is not None]


def _create_forex_pair(symbol: str, name: str) -> Instrument:
    base_currency, quote_currency = symbol[:3], symbol[3:]
    price_decimals = 2 if quote_currency == "JPY" else 4
    return Instrument(symbol, name, AssetClass.FOREX, base_currency, quote_currency, price_decimals)


GOLD = Instrument("XAUUSD", "Oro", AssetClass.METAL, "XAU", "USD", 2)

INSTRUMENTS: dict[str, Instrument] = {
    instrument.symbol: instrument
    for instrument in [
        GOLD,
        _create_forex_pair("EURUSD", "Euro / dólar"),
        _create_forex_pair("GBPUSD", "Libra / dólar"),
        _create_forex_pair("USDJPY", "Dólar / yen"),
        _create_forex_pair("USDCHF", "Dólar / franco suizo"),
        _create_forex_pair("USDCAD", "Dólar / dólar canadiense"),
        _create_forex_pair("AUDUSD", "Dólar australiano / dólar"),
        _create_forex_pair("NZDUSD", "Dólar neozelandés / dólar"),
        _create_forex_pair("USDMXN", "Dólar / peso mexicano"),
        _create_forex_pair("EURGBP", "Euro / libra"),
        _create_forex_pair("EURJPY", "Euro / yen"),
        _create_forex_pair("EURCHF", "Euro / franco suizo"),
        _create_forex_pair("EURAUD", "Euro / dólar australiano"),
        _create_forex_pair("EURCAD", "Euro / dólar canadiense"),
        _create_forex_pair("GBPJPY", "Libra / yen"),
        _create_forex_pair("GBPCHF", "Libra / franco suizo"),
        _create_forex_pair("GBPAUD", "Libra / dólar australiano"),
        _create_forex_pair("AUDJPY", "Dólar australiano / yen"),
        _create_forex_pair("CADJPY", "Dólar canadiense / yen"),
        _create_forex_pair("CHFJPY", "Franco suizo / yen"),
        Instrument("BTCUSD", "Bitcoin", AssetClass.CRYPTO, "BTC", "USD", 0),
        Instrument("ETHUSD", "Ether", AssetClass.CRYPTO, "ETH", "USD", 2),
        Instrument("USOIL", "Petróleo WTI", AssetClass.ENERGY, None, "USD", 2),
        Instrument("DXY", "Índice del dólar", AssetClass.INDEX, None, "USD", 2),
    ]
}
"""Keyed by symbol, in display order."""


def get_instrument(symbol: str) -> Instrument:
    if symbol not in INSTRUMENTS:
        raise InvalidInputError(
            f"symbol must be one of {', '.join(INSTRUMENTS)}, got {symbol!r}",
            code="unknown_symbol",
            message="No tenemos datos de ese instrumento.",
        )
    return INSTRUMENTS[symbol]
