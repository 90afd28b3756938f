from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.passwords import hash_password
from trunnion.errors import ConflictError
from trunnion.sites.models import Site
from trunnion.users.models import User
from trunnion.users.schemas import AdminCreate, MemberRead, Role


async def find_active_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email, User.is_active))


async def insert_admin(session: AsyncSession, admin: AdminCreate, has_all_sites: bool) -> None:
    if await session.scalar(select(User.id).where(User.email == admin.email)):
        raise ConflictError("email_in_use", f"{admin.email} already has an account", "email")
    session.add(
        User(
            email=admin.email,
            display_name=admin.display_name,
            role=Role.ADMIN,
            site_ids=list(await session.scalars(select(Site.id))) if has_all_sites else [],
            password_hash=await hash_password(admin.password),
        )
    )


async def list_members(session: AsyncSession, user: User) -> list[MemberRead]:
    members = await session.scalars(
        select(User).where(User.site_ids.bool_op("&&")(user.site_ids)).order_by(User.id)
    )
    return [
        MemberRead(
            id=member.id,
            display_name=member.display_name,
            is_active=member.is_active,
            site_ids=[site_id for site_id in member.site_ids if site_id in user.site_ids],
        )
        for member in members
    ]
