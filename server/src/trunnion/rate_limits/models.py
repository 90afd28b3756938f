from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base


class AttemptCounter(Base):
    """The attempts of one subject in a fixed window. It is a row so that API workers share it."""

    __tablename__ = "attempt_counter"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
