from uuid import UUID

from fastapi import APIRouter

from trunnion.nodes import service
from trunnion.nodes.models import Node
from trunnion.nodes.schemas import NodeCreate, NodeRead, NodeUpdate
from trunnion.records.writer import Writer

router = APIRouter(tags=["nodes"])


@router.post("/nodes", response_model=NodeRead)
async def create_node(writer: Writer, body: NodeCreate) -> Node:
    return await service.create_node(writer, body)


@router.patch("/nodes/{node_id}", response_model=NodeRead)
async def update_node(writer: Writer, node_id: UUID, changes: NodeUpdate) -> Node:
    return await service.update_node(writer, node_id, changes)


@router.delete("/nodes/{node_id}", response_model=NodeRead)
async def delete_node(writer: Writer, node_id: UUID) -> Node:
    return await service.delete_node(writer, node_id)
