from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.evidence.schemas import EvidenceKind
from trunnion.records.models import AuthoredRecord


class Evidence(AuthoredRecord):
    __tablename__ = "evidence"

    action_id: Mapped[UUID] = mapped_column(ForeignKey("action.id"), index=True)
    kind: Mapped[EvidenceKind] = mapped_column(Text)
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey("media.key"))
    reading_id: Mapped[UUID | None] = mapped_column(ForeignKey("reading.id"))
    caption: Mapped[str | None]
