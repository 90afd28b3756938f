from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trunnion.database import Base
from trunnion.users.models import User


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its refresh and access tokens."""

    __tablename__ = "auth_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # Until then, the password can be replaced without the current one.
    password_reset_deadline: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
