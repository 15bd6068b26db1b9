from datetime import datetime

from sqlalchemy import SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from garita.core.models import Base


class SentimentReading(Base):
    __tablename__ = "sentiment_readings"

    as_of: Mapped[datetime] = mapped_column(primary_key=True)
    value: Mapped[int] = mapped_column(SmallInteger)
