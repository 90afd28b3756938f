from collections.abc import Mapping
from typing import Any
from uuid import UUID

from trunnion.actions.models import Action
from trunnion.actions.schemas import ActionCreate, ActionStatus, ActionUpdate
from trunnion.auth.permissions import require_role
from trunnion.errors import ConflictError, InvalidFieldError, NotFoundError
from trunnion.nodes.service import require_asset
from trunnion.points.models import Point
from trunnion.records.writer import RecordWriter
from trunnion.schemas import format_timestamp
from trunnion.users.models import User
from trunnion.users.schemas import Role


async def is_site_member(writer: RecordWriter, user_id: UUID, site_id: UUID) -> bool:
    user = await writer.session.get(User, user_id)
    return user is not None and site_id in user.site_ids


async def validate_references(
    writer: RecordWriter, values: Mapping[str, Any], site_id: UUID
) -> None:
    if asset_id := values.get("asset_id"):
        await require_asset(writer, asset_id, site_id)
    if point_id := values.get("point_id"):
        await writer.get_reference(Point, point_id, site_id, "pointId")


def validate_closed_at(action: Action) -> None:
    if (action.status == ActionStatus.CLOSED) != (action.closed_at is not None):
        raise InvalidFieldError("closedAt", "closedAt must be set exactly when status is closed")


async def create_action(writer: RecordWriter, body: ActionCreate) -> Action:
    if existing_action := await writer.begin_create(Action, body):
        return existing_action
    if body.status == ActionStatus.CLOSED:
        require_role(writer.user, Role.ANALYST, "closing an action")
    await validate_references(writer, dict(body), body.site_id)
    action = Action(**dict(body), created_by=writer.user.id)
    validate_closed_at(action)
    # The assignee can leave the site while the phone is offline. A refusal would lose the action.
    if body.assignee_id and not await is_site_member(writer, body.assignee_id, body.site_id):
        action.assignee_id = None
    return writer.insert_record(action)


async def update_action(writer: RecordWriter, action_id: UUID, changes: ActionUpdate) -> Action:
    action = await writer.begin_update(Action, action_id)
    if not await writer.register_mutation():
        return action
    if action.updated_at > changes["updated_at"]:
        message = f"the action has a later edit, of {format_timestamp(action.updated_at)}"
        raise ConflictError("edit_superseded", message, "updatedAt")
    involves_closed = ActionStatus.CLOSED in {action.status, changes.get("status")}
    if involves_closed and changes.keys() & {"status", "closed_at", "closing_note"}:
        require_role(writer.user, Role.ANALYST, "closing or reopening an action")
    await validate_references(writer, changes, action.site_id)
    assignee_id = changes.get("assignee_id")
    if assignee_id and not await is_site_member(writer, assignee_id, action.site_id):
        message = f"assigneeId {assignee_id} is not a member of site {action.site_id}"
        raise NotFoundError(message, "assigneeId")
    writer.apply_changes(action, changes)
    validate_closed_at(action)
    return action


async def delete_action(writer: RecordWriter, action_id: UUID) -> Action:
    action = await writer.begin_update(Action, action_id)
    require_role(writer.user, Role.ADMIN, "deleting an action")
    return writer.mark_deleted(action)
