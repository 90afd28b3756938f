from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from trunnion.auth.dependencies import CurrentUser
from trunnion.auth.permissions import require_role
from trunnion.database import DatabaseSession
from trunnion.errors import ConflictError
from trunnion.magic_links.service import create_magic_link
from trunnion.magic_links.tasks import enqueue_magic_link
from trunnion.rate_limits.service import MAGIC_LINKS_PER_EMAIL
from trunnion.records.writer import Writer
from trunnion.users import administration
from trunnion.users.schemas import Invitation, InvitationResend, ManagedUser, Role, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(session: DatabaseSession, admin: CurrentUser) -> list[ManagedUser]:
    """Return the users of the caller's sites."""
    return await administration.list_users(session, admin)


@router.patch("/users/{user_id}")
async def update_user(writer: Writer, user_id: UUID, changes: UserUpdate) -> ManagedUser:
    user = await administration.update_user(writer, user_id, changes)
    return administration.describe_user(writer.user, user)


@router.post("/invitations")
async def invite_user(
    session: DatabaseSession,
    admin: CurrentUser,
    body: Invitation,
    background_tasks: BackgroundTasks,
) -> ManagedUser:
    """Create an account, or add sites to one with the same role, and mail it a sign-in link."""
    user, has_changed = await administration.invite_user(session, admin, body)
    if has_changed:
        link_id = await create_magic_link(session, user.email, body.language, inviter=admin)
        background_tasks.add_task(enqueue_magic_link, link_id)
    return administration.describe_user(admin, user)


@router.post("/users/{user_id}/invitation", status_code=204)
async def resend_invitation(
    session: DatabaseSession,
    admin: CurrentUser,
    user_id: UUID,
    body: InvitationResend,
    background_tasks: BackgroundTasks,
) -> None:
    require_role(admin, Role.ADMIN, "inviting a user")
    user = await administration.get_managed_user(session, admin, user_id)
    if not user.is_active:
        raise ConflictError("user_deactivated", f"user {user_id} is deactivated", "id")
    await MAGIC_LINKS_PER_EMAIL.count_attempt(session, user.email)
    link_id = await create_magic_link(session, user.email, body.language, inviter=admin)
    background_tasks.add_task(enqueue_magic_link, link_id)
