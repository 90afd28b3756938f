from uuid import UUID

from sqlalchemy import select

from trunnion.auth.permissions import require_role
from trunnion.errors import InvalidFieldError
from trunnion.nodes.models import Node
from trunnion.nodes.schemas import AssetType, NodeCreate, NodeKind, NodeUpdate
from trunnion.records.writer import RecordWriter
from trunnion.users.schemas import Role


async def require_asset(writer: RecordWriter, asset_id: UUID, site_id: UUID) -> None:
    node = await writer.get_reference(Node, asset_id, site_id, "assetId")
    if node.kind != NodeKind.ASSET:
        raise InvalidFieldError("assetId", f"assetId {asset_id} is an area, not an asset")


def validate_asset_fields(node: Node) -> None:
    if node.kind == NodeKind.ASSET and node.asset_type is None:
        raise InvalidFieldError("assetType", "assetType is required for an asset")
    if node.asset_type == AssetType.ROTATING and node.rpm is None:
        raise InvalidFieldError("rpm", "rpm is required for a rotating asset")


async def validate_parent(writer: RecordWriter, node: Node, parent_id: UUID | None) -> None:
    if parent_id is None:
        return
    parent = await writer.get_reference(Node, parent_id, node.site_id, "parentId")
    if parent.kind != NodeKind.AREA:
        raise InvalidFieldError("parentId", f"parentId {parent_id} is an asset, not an area")
    ancestors = select(Node.id, Node.parent_id).where(Node.id == parent_id).cte(recursive=True)
    ancestors = ancestors.union(
        select(Node.id, Node.parent_id).join(ancestors, Node.id == ancestors.c.parent_id)
    )
    if await writer.session.scalar(select(ancestors.c.id).where(ancestors.c.id == node.id)):
        raise InvalidFieldError("parentId", f"parentId {parent_id} is inside node {node.id}")


async def create_node(writer: RecordWriter, body: NodeCreate) -> Node:
    if existing_node := await writer.begin_create(Node, body):
        return existing_node
    require_role(writer.user, Role.ADMIN, "creating a node")
    node = Node(**dict(body), created_by=writer.user.id)
    validate_asset_fields(node)
    await validate_parent(writer, node, node.parent_id)
    return writer.insert_record(node)


async def update_node(writer: RecordWriter, node_id: UUID, changes: NodeUpdate) -> Node:
    node = await writer.begin_update(Node, node_id)
    require_role(writer.user, Role.ADMIN, "editing a node")
    if await writer.register_mutation():
        await validate_parent(writer, node, changes.get("parent_id"))
        writer.apply_changes(node, changes)
        validate_asset_fields(node)
    return node


async def delete_node(writer: RecordWriter, node_id: UUID) -> Node:
    node = await writer.begin_update(Node, node_id)
    require_role(writer.user, Role.ADMIN, "deleting a node")
    return writer.mark_deleted(node)
