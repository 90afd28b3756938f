from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base, ValidatedJson
from trunnion.sites.schemas import AlarmDefault


class Site(Base):
    __tablename__ = "site"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    diagnostics_enabled: Mapped[bool]
    alarm_defaults: Mapped[list[AlarmDefault]] = mapped_column(ValidatedJson(list[AlarmDefault]))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # `version` changes with this row, `latest_version` with any record of the site.
    version: Mapped[int] = mapped_column(BigInteger, default=1)
    latest_version: Mapped[int] = mapped_column(BigInteger, default=1)

    @property
    def site_id(self) -> UUID:
        return self.id
