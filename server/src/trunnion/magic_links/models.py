from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base
from trunnion.i18n import Language


class MagicLink(Base):
    """A requested sign-in mail. The worker creates its code, so the broker never holds one."""

    __tablename__ = "magic_link"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Not a foreign key: a request does the same work whether or not the account exists.
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(Text)
    # Set for an invitation.
    inviter_name: Mapped[str | None]
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    attempted_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
