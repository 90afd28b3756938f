"""The opaque cursors of the change feed and of the history download."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from trunnion.errors import InvalidFieldError

MIN_UUID = UUID(int=0)
MAX_UUID = UUID(int=2**128 - 1)
MAX_VERSION = 2**63 - 1


def parse_version(text: str) -> int:
    version = int(text)
    if not 0 <= version <= MAX_VERSION:
        raise ValueError(f"version {version} is outside 0 to {MAX_VERSION}")
    return version


@dataclass(frozen=True)
class SyncCursor:
    """Every row up to `(version, record_id)` has been delivered."""

    epoch: UUID
    version: int
    record_id: UUID = MAX_UUID

    def __str__(self) -> str:
        return f"{self.epoch}.{self.version}.{self.record_id}"

    @classmethod
    def parse(cls, text: str) -> Self:
        try:
            epoch, version, record_id = text.split(".")
            return cls(UUID(epoch), parse_version(version), UUID(record_id))
        except ValueError as error:
            raise InvalidFieldError("since", "since is not a sync cursor") from error


@dataclass(frozen=True)
class HistoryCursor:
    """A position in the routes and actions, or after them the last point with its readings."""

    version: int = 0
    record_id: UUID = MIN_UUID
    point_id: UUID | None = None

    def __str__(self) -> str:
        return f"{self.version}.{self.record_id}.{self.point_id or ''}"

    @classmethod
    def parse(cls, text: str) -> Self:
        try:
            version, record_id, point_id = text.split(".")
            return cls(
                parse_version(version), UUID(record_id), UUID(point_id) if point_id else None
            )
        except ValueError as error:
            raise InvalidFieldError("cursor", "cursor is not a history cursor") from error
