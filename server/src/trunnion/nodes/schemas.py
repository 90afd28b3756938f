from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from trunnion.records.schemas import AuthoredRecordCreate, AuthoredRecordMetadata
from trunnion.schemas import SCHEMA_CONFIG, Code, Name, Schema

Rpm = Annotated[float, Field(ge=1, le=100_000)]
Criticality = Annotated[int, Field(ge=1, le=5)]
Order = Annotated[float, Field(gt=0, le=1000)]


class NodeKind(StrEnum):
    AREA = "area"
    ASSET = "asset"


class AssetType(StrEnum):
    ROTATING = "rotating"
    STATIC = "static"


class Bearing(Schema):
    """Defect frequencies as multiples of shaft speed."""

    bpfo: Order
    bpfi: Order
    bsf: Order
    ftf: Order


class NodeCreate(AuthoredRecordCreate):
    parent_id: UUID | None
    kind: NodeKind
    name: Name
    asset_type: AssetType | None
    criticality: Criticality | None
    rpm: Rpm | None
    tag_code: Code | None
    bearing: Bearing | None


@with_config(SCHEMA_CONFIG)
class NodeUpdate(TypedDict, total=False):
    parent_id: UUID | None
    name: Name
    asset_type: AssetType | None
    criticality: Criticality | None
    rpm: Rpm | None
    tag_code: Code | None
    bearing: Bearing | None


class NodeRead(NodeCreate, AuthoredRecordMetadata):
    pass
