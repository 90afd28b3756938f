from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base


class SyncEpoch(Base):
    """A single row. Rotating it after a restore invalidates every sync cursor."""

    __tablename__ = "sync_epoch"

    value: Mapped[UUID] = mapped_column(primary_key=True)
