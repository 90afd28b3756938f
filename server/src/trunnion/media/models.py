from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base
from trunnion.media.schemas import MediaKind


class Media(Base):
    """An immutable file. Its key is the uuid that the client sent with the upload."""

    __tablename__ = "media"

    key: Mapped[UUID] = mapped_column(primary_key=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("site.id"))
    kind: Mapped[MediaKind] = mapped_column(Text)
    size_bytes: Mapped[int]
