# PENDING(course)
from garita.console.views import ConsoleSection

VIEWS: list[type[ConsoleSection]] = []
