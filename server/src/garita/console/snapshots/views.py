from garita.console.sections import ConsoleSection
from garita.console.snapshots.fed import FedPage
from garita.console.snapshots.sentiment import SentimentPage

VIEWS: list[type[ConsoleSection]] = [FedPage, SentimentPage]
