"""The public chart page that the app shows in a WebView."""

from enum import StrEnum
from typing import NamedTuple

from fastapi.responses import HTMLResponse

from garita.core.pages import CONTENT_SECURITY_POLICY, PAGE_HEADERS, render_page
from garita.markets.instruments import get_instrument
from garita.markets.timeframes import Timeframe

# The page holds no session and no private data, so any site may frame it.
CHART_PAGE_HEADERS = {**PAGE_HEADERS, "Content-Security-Policy": CONTENT_SECURITY_POLICY}


class ChartTheme(StrEnum):
    LIGHT = "light"
    DARK = "dark"


class ChartLayout(StrEnum):
    FULL = "full"
    COMPACT = "compact"


class HourCycle(StrEnum):
    H12 = "h12"
    H23 = "h23"


class TimeframeLabel(NamedTuple):
    text: str
    description: str


TIMEFRAME_LABELS = {
    Timeframe.M1: TimeframeLabel("1m", "1 minuto"),
    Timeframe.M5: TimeframeLabel("5m", "5 minutos"),
    Timeframe.M15: TimeframeLabel("15m", "15 minutos"),
    Timeframe.H1: TimeframeLabel("1h", "1 hora"),
    Timeframe.H4: TimeframeLabel("4h", "4 horas"),
    Timeframe.D1: TimeframeLabel("1D", "1 día"),
    Timeframe.W1: TimeframeLabel("1S", "1 semana"),
}


def render_chart_page(
    symbol: str,
    timeframe: Timeframe,
    *,
    theme: ChartTheme,
    layout: ChartLayout,
    hour_cycle: HourCycle,
    font_scale: float,
) -> HTMLResponse:
    context = {
        "instrument": get_instrument(symbol),
        "timeframe": timeframe,
        "timeframe_labels": TIMEFRAME_LABELS,
        "theme": theme,
        "layout": layout,
        "hour_cycle": hour_cycle,
        "font_scale": font_scale,
    }
    return render_page("chart.html", context, headers=CHART_PAGE_HEADERS)
