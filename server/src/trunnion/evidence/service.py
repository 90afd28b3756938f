from uuid import UUID

from sqlalchemy import func, select

from trunnion.actions.models import Action
from trunnion.errors import ConflictError, InvalidFieldError, NotFoundError
from trunnion.evidence.models import Evidence
from trunnion.evidence.schemas import EvidenceCreate, EvidenceKind, EvidenceUpdate
from trunnion.media.schemas import MediaKind
from trunnion.media.service import require_media
from trunnion.readings.models import Reading
from trunnion.records.writer import RecordWriter

MAX_EVIDENCE_COUNT = 10


async def validate_content(writer: RecordWriter, evidence: Evidence) -> None:
    if (evidence.kind == EvidenceKind.PHOTO) != (evidence.media_key is not None):
        raise InvalidFieldError("mediaKey", "mediaKey must be set exactly when kind is photo")
    if (evidence.kind == EvidenceKind.READING) != (evidence.reading_id is not None):
        raise InvalidFieldError("readingId", "readingId must be set exactly when kind is reading")
    # A flush before validation would fail on the foreign key of an unknown reference.
    with writer.session.no_autoflush:
        if evidence.reading_id:
            await writer.get_reference(Reading, evidence.reading_id, evidence.site_id, "readingId")
        await require_media(
            writer.session, evidence.site_id, {"mediaKey": (evidence.media_key, MediaKind.PHOTO)}
        )


async def begin_evidence_update(
    writer: RecordWriter, action_id: UUID, evidence_id: UUID
) -> Evidence:
    evidence = await writer.begin_update(Evidence, evidence_id)
    if evidence.action_id != action_id:
        raise NotFoundError(f"evidence {evidence_id} was not found in action {action_id}", "id")
    return evidence


async def create_evidence(writer: RecordWriter, action_id: UUID, body: EvidenceCreate) -> Evidence:
    if body.action_id != action_id:
        raise InvalidFieldError("actionId", f"actionId differs from the path's {action_id}")
    if existing_evidence := await writer.begin_create(Evidence, body):
        return existing_evidence
    await writer.get_reference(Action, action_id, body.site_id, "actionId")
    evidence = Evidence(**dict(body), created_by=writer.user.id)
    await validate_content(writer, evidence)
    count_result = await writer.session.execute(
        select(func.count()).where(Evidence.action_id == action_id, Evidence.deleted_at.is_(None))
    )
    if count_result.scalar_one() >= MAX_EVIDENCE_COUNT:
        message = f"action {action_id} already has {MAX_EVIDENCE_COUNT} evidence items"
        raise ConflictError("evidence_limit", message, "actionId")
    return writer.insert_record(evidence)


async def update_evidence(
    writer: RecordWriter, action_id: UUID, evidence_id: UUID, changes: EvidenceUpdate
) -> Evidence:
    evidence = await begin_evidence_update(writer, action_id, evidence_id)
    if await writer.register_mutation():
        writer.apply_changes(evidence, changes)
        await validate_content(writer, evidence)
    return evidence


async def delete_evidence(writer: RecordWriter, action_id: UUID, evidence_id: UUID) -> Evidence:
    return writer.mark_deleted(await begin_evidence_update(writer, action_id, evidence_id))
