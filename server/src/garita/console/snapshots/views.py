from garita.console.snapshots.fed import FedPage
from garita.console.snapshots.sentiment import SentimentPage
from garita.console.views import ConsoleSection

VIEWS: list[type[ConsoleSection]] = [FedPage, SentimentPage]
