from enum import StrEnum


class EventType(StrEnum):
    """The category of an economic event, by which readers choose their alerts."""

    CPI = "CPI"
    NFP = "NFP"
    FED = "FED"
    GDP = "GDP"
    FOMC = "FOMC"
    ECB = "ECB"
    OTHER = "other"
