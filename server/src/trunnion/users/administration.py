"""What an admin may do to accounts.

An admin sees the users of their own sites and can grant or withdraw only those sites. A role, a
name and the active flag hold on every site of a user, so only an admin of all of them can change
these.
"""

from uuid import UUID

from sqlalchemy import delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.models import AuthSession
from trunnion.auth.permissions import require_role
from trunnion.database import ROW_LOCK
from trunnion.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from trunnion.magic_links.service import revoke_magic_links
from trunnion.records.writer import RecordWriter
from trunnion.users.models import User
from trunnion.users.schemas import Invitation, ManagedUser, Role, UserUpdate

ADMINISTRATION_LOCK_KEY = 1


def describe_user(admin: User, user: User) -> ManagedUser:
    common_site_ids = [site_id for site_id in user.site_ids if site_id in admin.site_ids]
    return ManagedUser(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        site_ids=common_site_ids,
        is_active=user.is_active,
        is_pending=user.is_pending,
        has_other_sites=len(common_site_ids) < len(user.site_ids),
    )


async def list_users(session: AsyncSession, admin: User) -> list[ManagedUser]:
    require_role(admin, Role.ADMIN, "listing users")
    users = await session.scalars(
        select(User)
        .where(or_(User.id == admin.id, User.site_ids.bool_op("&&")(admin.site_ids)))
        .order_by(func.lower(User.display_name), User.id)
    )
    return [describe_user(admin, user) for user in users]


async def get_managed_user(session: AsyncSession, admin: User, user_id: UUID) -> User:
    user = await session.get(User, user_id, with_for_update=ROW_LOCK, populate_existing=True)
    if user is None or (user.id != admin.id and set(user.site_ids).isdisjoint(admin.site_ids)):
        raise NotFoundError(f"user {user_id} was not found", "id")
    return user


async def begin_administration(session: AsyncSession, admin: User) -> None:
    """Serialise changes to accounts, so that two admins cannot remove each other at once."""
    require_role(admin, Role.ADMIN, "managing users")
    await session.execute(select(func.pg_advisory_xact_lock(ADMINISTRATION_LOCK_KEY)))
    await session.refresh(admin)
    if not is_active_admin(admin):
        raise ForbiddenError("the caller is no longer an active admin")


def is_active_admin(user: User) -> bool:
    return user.role == Role.ADMIN and user.is_active


def merge_site_ids(admin: User, kept_site_ids: list[UUID], site_ids: list[UUID]) -> list[UUID]:
    """Return `kept_site_ids` and `site_ids`, which must all be sites of `admin`."""
    if foreign_ids := set(site_ids) - set(admin.site_ids):
        raise NotFoundError(f"site {min(foreign_ids)} was not found", "siteIds")
    merged_ids = list(dict.fromkeys([*kept_site_ids, *site_ids]))
    if not merged_ids:
        raise InvalidFieldError("siteIds", "siteIds must not be empty: deactivate the user instead")
    return merged_ids


async def invite_user(
    session: AsyncSession, admin: User, invitation: Invitation
) -> tuple[User, bool]:
    """Create the account or add sites to it. Also return False if nothing had to change."""
    await begin_administration(session, admin)
    user = await session.scalar(
        select(User).where(User.email == invitation.email).with_for_update(**ROW_LOCK)
    )
    site_ids = merge_site_ids(admin, user.site_ids if user else [], invitation.site_ids)
    if user is None:
        if await session.get(User, invitation.id):
            raise ConflictError("id_in_use", f"id {invitation.id} is used by another user", "id")
        values = invitation.model_dump(by_alias=False, exclude={"language", "site_ids"})
        user = User(**values, site_ids=[], is_pending=True)
        session.add(user)
    elif user.role != invitation.role or not user.is_active:
        message = "email belongs to an account that has another role or is deactivated"
        raise ConflictError("email_in_use", message, "email")
    has_changed = site_ids != user.site_ids
    user.site_ids = site_ids
    await session.flush()
    return user, has_changed


async def require_remaining_admins(session: AsyncSession, site_ids: list[UUID]) -> None:
    """An invitation can go to a mistyped address, so an admin counts once they have signed in."""
    admins = (
        await session.scalars(
            select(User).where(User.role == Role.ADMIN, User.is_active, ~User.is_pending)
        )
    ).all()
    covered_ids = {site_id for admin in admins for site_id in admin.site_ids}
    if not admins or not covered_ids.issuperset(site_ids):
        raise ConflictError("last_admin", "the last admin of a site cannot be removed")


async def update_user(writer: RecordWriter, user_id: UUID, changes: UserUpdate) -> User:
    session, admin = writer.session, writer.user
    await begin_administration(session, admin)
    user = await get_managed_user(session, admin, user_id)
    if not await writer.register_mutation():
        return user
    other_site_ids = [site_id for site_id in user.site_ids if site_id not in admin.site_ids]
    if other_site_ids and changes.keys() - {"site_ids"}:
        raise ForbiddenError(f"user {user_id} has sites that the caller does not administer")
    administered_site_ids = user.site_ids if is_active_admin(user) else None
    values = dict(changes)
    if "site_ids" in changes:
        values["site_ids"] = merge_site_ids(admin, other_site_ids, changes["site_ids"])
    for name, value in values.items():
        setattr(user, name, value)
    if administered_site_ids is not None:
        await require_remaining_admins(session, administered_site_ids)
    if not user.is_active:
        await session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
        await revoke_magic_links(session, user)
    return user
