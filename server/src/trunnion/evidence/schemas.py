from enum import StrEnum
from uuid import UUID

from pydantic import with_config
from typing_extensions import TypedDict

from trunnion.records.schemas import AuthoredRecordCreate, AuthoredRecordMetadata
from trunnion.schemas import SCHEMA_CONFIG, ShortText


class EvidenceKind(StrEnum):
    PHOTO = "photo"
    READING = "reading"


class EvidenceCreate(AuthoredRecordCreate):
    action_id: UUID
    kind: EvidenceKind
    media_key: UUID | None
    reading_id: UUID | None
    caption: ShortText | None


@with_config(SCHEMA_CONFIG)
class EvidenceUpdate(TypedDict, total=False):
    kind: EvidenceKind
    media_key: UUID | None
    reading_id: UUID | None
    caption: ShortText | None


class EvidenceRead(EvidenceCreate, AuthoredRecordMetadata):
    pass
