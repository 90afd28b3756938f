from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from trunnion.database import ValidatedJson
from trunnion.nodes.schemas import AssetType, Bearing, NodeKind
from trunnion.records.models import AuthoredRecord


class Node(AuthoredRecord):
    """An area or an asset. Deleting marks only this row; its descendants are hidden by it."""

    __tablename__ = "node"

    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("node.id"), index=True)
    kind: Mapped[NodeKind] = mapped_column(Text)
    name: Mapped[str]
    asset_type: Mapped[AssetType | None] = mapped_column(Text)
    criticality: Mapped[int | None]
    rpm: Mapped[float | None]
    tag_code: Mapped[str | None]
    bearing: Mapped[Bearing | None] = mapped_column(ValidatedJson(Bearing))
