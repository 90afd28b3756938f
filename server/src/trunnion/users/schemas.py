from enum import StrEnum
from uuid import UUID

from trunnion.schemas import Schema


class Role(StrEnum):
    TECHNICIAN = "technician"
    ANALYST = "analyst"
    ADMIN = "admin"


class UserRead(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    site_ids: list[UUID]


class MemberRead(Schema):
    """What a user may know about a colleague. `site_ids` holds only their common sites."""

    id: UUID
    display_name: str
    is_active: bool
    site_ids: list[UUID]
