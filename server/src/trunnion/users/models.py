from uuid import UUID, uuid4

from sqlalchemy import Text, false
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import Base
from trunnion.users.schemas import Role


class User(Base):
    __tablename__ = "user_account"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    site_ids: Mapped[list[UUID]] = mapped_column(default=list)
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    # True from the invitation to the first sign-in.
    is_pending: Mapped[bool] = mapped_column(default=False, server_default=false())
