# PENDING(markets)
from garita.console.views import ConsoleSection

VIEWS: list[type[ConsoleSection]] = []
