from enum import StrEnum
from uuid import UUID

from trunnion.register.schemas import ImportSummary
from trunnion.schemas import Schema


class JobKind(StrEnum):
    IMPORT_PREVIEW = "import_preview"
    IMPORT = "import"
    EXPORT = "export"
    REPORT = "report"


class JobStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class JobFile(Schema):
    """`item_count` counts the rows of an export or the pages of a report."""

    name: str
    mime_type: str
    size_bytes: int
    item_count: int


class JobRead(Schema):
    """A file with problems is not a failure: the job succeeds and its summary lists them."""

    id: UUID
    kind: JobKind
    status: JobStatus
    progress: float
    summary: ImportSummary | None
    file: JobFile | None
