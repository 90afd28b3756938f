"""Columns that every synced record has."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from trunnion.database import Base


class Record(Base):
    """A row of one site. `version` is the site's version at its last write."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("site.id"), sort_order=-1)
    version: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> Any:
        return (Index(None, "site_id", "version", "id"),)


class AuthoredRecord(Record):
    __abstract__ = True

    created_by: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    created_at: Mapped[datetime]


class Mutation(Base):
    """An applied update. Creates and deletes need no row: the record id makes them idempotent."""

    __tablename__ = "mutation"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), primary_key=True)
