from uuid import UUID

from fastapi import APIRouter

from trunnion.actions import service
from trunnion.actions.models import Action
from trunnion.actions.schemas import ActionCreate, ActionRead, ActionUpdate
from trunnion.records.writer import Writer

router = APIRouter(tags=["actions"])


@router.post("/actions", response_model=ActionRead)
async def create_action(writer: Writer, body: ActionCreate) -> Action:
    return await service.create_action(writer, body)


@router.patch("/actions/{action_id}", response_model=ActionRead)
async def update_action(writer: Writer, action_id: UUID, changes: ActionUpdate) -> Action:
    return await service.update_action(writer, action_id, changes)


@router.delete("/actions/{action_id}", response_model=ActionRead)
async def delete_action(writer: Writer, action_id: UUID) -> Action:
    return await service.delete_action(writer, action_id)
