from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base, ValidatedJson
from trunnion.jobs.schemas import JobFile, JobKind, JobStatus
from trunnion.register.schemas import ImportSummary


class Job(Base):
    """An import, export or report. Only the user who started it can read it."""

    __tablename__ = "job"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("site.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"))
    kind: Mapped[JobKind] = mapped_column(Text)
    status: Mapped[JobStatus] = mapped_column(Text, default=JobStatus.QUEUED)
    progress: Mapped[float] = mapped_column(default=0)
    request: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    summary: Mapped[ImportSummary | None] = mapped_column(ValidatedJson(ImportSummary))
    file: Mapped[JobFile | None] = mapped_column(ValidatedJson(JobFile))
    updated_at: Mapped[datetime] = mapped_column(default=func.now(), onupdate=func.now())
