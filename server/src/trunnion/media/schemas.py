from enum import StrEnum
from uuid import UUID

from trunnion.schemas import Schema


class MediaKind(StrEnum):
    PHOTO = "photo"
    WAVEFORM = "waveform"
    SPECTRUM = "spectrum"


class MediaRead(Schema):
    key: UUID
    kind: MediaKind
    size_bytes: int
