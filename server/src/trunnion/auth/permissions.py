"""Role checks and site scoping."""

from uuid import UUID

from trunnion.errors import ForbiddenError, NotFoundError
from trunnion.users.models import User
from trunnion.users.schemas import Role

ROLE_RANKS = {Role.TECHNICIAN: 0, Role.ANALYST: 1, Role.ADMIN: 2}


def require_role(user: User, minimum_role: Role, operation: str) -> None:
    if ROLE_RANKS[user.role] < ROLE_RANKS[minimum_role]:
        raise ForbiddenError(f"{operation} requires the {minimum_role} role, not {user.role}")


def require_site_member(user: User, site_id: UUID) -> None:
    if site_id not in user.site_ids:
        raise NotFoundError(f"site {site_id} was not found", "siteId")
