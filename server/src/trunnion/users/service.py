from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.passwords import hash_password
from trunnion.users.models import User
from trunnion.users.schemas import MemberRead, Role


def normalize_email(email: str) -> str:
    return email.strip().lower()


async def create_user(
    session: AsyncSession, email: str, display_name: str, role: Role, password: str
) -> User:
    user = User(
        email=normalize_email(email),
        display_name=display_name,
        role=role,
        password_hash=await hash_password(password),
    )
    session.add(user)
    await session.flush()
    return user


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
