from garita.console.markets.imports import CandleImportPage
from garita.console.markets.prices import CandlePage, CandleRemovalPage, QuotesPage
from garita.console.sections import ConsoleSection

VIEWS: list[type[ConsoleSection]] = [QuotesPage, CandlePage, CandleImportPage, CandleRemovalPage]
