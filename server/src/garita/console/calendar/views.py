from garita.console.calendar.events import EventView
from garita.console.calendar.imports import CalendarImportPage
from garita.console.calendar.indicators import IndicatorView
from garita.console.calendar.releases import ReleasePage
from garita.console.sections import ConsoleSection

VIEWS: list[type[ConsoleSection]] = [ReleasePage, EventView, CalendarImportPage, IndicatorView]
