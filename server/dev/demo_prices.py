"""Where each simulated price sits, and how much it moves."""

import math
from datetime import timedelta
from decimal import Decimal

from garita.markets.instruments import AssetClass, Instrument

USD_VALUES = {
    "USD": 1.0,
    "EUR": 1.0342,
    "GBP": 1.25,
    "JPY": 1 / 157,
    "CHF": 1 / 0.911,
    "CAD": 1 / 1.436,
    "AUD": 0.6215,
    "NZD": 0.561,
    "MXN": 1 / 18.5,
    "XAU": 2684.3,
    "BTC": 94210.0,
    "ETH": 3286.4,
}
OTHER_PRICES = {"USOIL": 74.0, "DXY": 108.9}
DAILY_VOLATILITIES = {
    AssetClass.METAL: 0.007,
    AssetClass.FOREX: 0.0045,
    AssetClass.CRYPTO: 0.022,
    AssetClass.ENERGY: 0.016,
    AssetClass.INDEX: 0.0035,
}


def get_anchor_price(instrument: Instrument) -> float:
    if instrument.base_currency is None:
        return OTHER_PRICES[instrument.symbol]
    return USD_VALUES[instrument.base_currency] / USD_VALUES[instrument.quote_currency]


def get_volatility(instrument: Instrument, duration: timedelta) -> float:
    """Return the standard deviation of the relative move over duration."""
    return DAILY_VOLATILITIES[instrument.asset_class] * math.sqrt(duration / timedelta(days=1))


def round_price(instrument: Instrument, price: float) -> Decimal:
    """Round as brokers do: forex to a tenth of a pip, the rest to a cent."""
    decimals = instrument.price_decimals + 1 if instrument.asset_class is AssetClass.FOREX else 2
    return Decimal(f"{price:.{decimals}f}")
