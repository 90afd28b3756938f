from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints, with_config
from typing_extensions import TypedDict

from trunnion.i18n import Language
from trunnion.schemas import SCHEMA_CONFIG, Name, NoNul, Schema

MAX_SITE_COUNT = 1000

Email = Annotated[EmailStr, AfterValidator(str.lower)]
# An address to look up. A malformed one matches no account, like any other unknown one.
EmailInput = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=254), NoNul
]
PasswordInput = Annotated[str, StringConstraints(max_length=128), NoNul]
NewPassword = Annotated[str, StringConstraints(min_length=10, max_length=128), NoNul]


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


class ManagedUser(UserRead):
    """A user as an admin sees them. `site_ids` holds only their common sites."""

    is_active: bool
    is_pending: bool
    has_other_sites: bool


class AdminCreate(Schema):
    email: Email
    display_name: Name
    password: NewPassword


class Invitation(Schema):
    """`id` becomes the id of the account, unless `email` already has one."""

    id: UUID
    email: Email
    display_name: Name
    role: Role
    site_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_SITE_COUNT)]
    language: Language


class InvitationResend(Schema):
    language: Language


@with_config(SCHEMA_CONFIG)
class UserUpdate(TypedDict, total=False):
    """`site_ids` replaces the user's membership of the caller's sites and keeps all others."""

    display_name: Name
    role: Role
    site_ids: Annotated[list[UUID], Field(max_length=MAX_SITE_COUNT)]
    is_active: bool
