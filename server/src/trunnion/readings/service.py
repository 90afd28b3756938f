from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.permissions import require_role, require_site_member
from trunnion.errors import InvalidFieldError
from trunnion.findings.models import Finding
from trunnion.findings.schemas import FindingData
from trunnion.media.schemas import MediaKind
from trunnion.media.service import require_media
from trunnion.points.models import Point
from trunnion.readings.models import Reading
from trunnion.readings.schemas import ReadingCreate, ReadingPage, ReadingUpdate
from trunnion.records.writer import RecordWriter
from trunnion.route_runs.models import RouteRun
from trunnion.users.schemas import Role

READING_PAGE_SIZE = 200


def create_findings(findings: list[FindingData]) -> list[Finding]:
    if len({finding.id for finding in findings}) != len(findings):
        raise InvalidFieldError("findings", "findings lists an id more than once")
    return [Finding(**dict(finding), sort_index=index) for index, finding in enumerate(findings)]


async def validate_references(writer: RecordWriter, body: ReadingCreate) -> None:
    require_site_member(writer.user, body.site_id)
    point = await writer.get_reference(Point, body.point_id, body.site_id, "pointId")
    if body.technique != point.technique:
        message = f"technique {body.technique} differs from the point's {point.technique}"
        raise InvalidFieldError("technique", message)
    if body.route_run_id:
        await writer.get_reference(RouteRun, body.route_run_id, body.site_id, "routeRunId")
    await require_media(
        writer.session,
        body.site_id,
        {
            "waveformKey": (body.waveform_key, MediaKind.WAVEFORM),
            "spectrumKey": (body.spectrum_key, MediaKind.SPECTRUM),
            "photoKey": (body.photo_key, MediaKind.PHOTO),
        },
    )


async def create_reading(writer: RecordWriter, body: ReadingCreate) -> Reading:
    # What is validated never changes, so the site's lock is taken afterwards and held briefly.
    await validate_references(writer, body)
    values = dict(body) | {"findings": create_findings(body.findings)}
    reading = Reading(**values, user_id=writer.user.id)
    return await writer.begin_create(Reading, body) or writer.insert_record(reading)


async def update_reading(writer: RecordWriter, reading_id: UUID, changes: ReadingUpdate) -> Reading:
    reading = await writer.begin_update(Reading, reading_id)
    if reading.user_id != writer.user.id:
        require_role(writer.user, Role.ANALYST, "changing another user's reading")
    if changes.keys() - {"exclusion_reason"}:
        require_role(writer.user, Role.ANALYST, "changing findings")
    if await writer.register_mutation():
        values = dict(changes)
        if "findings" in changes:
            values["findings"] = create_findings(changes["findings"])
        writer.apply_changes(reading, values)
    return reading


async def delete_reading(writer: RecordWriter, reading_id: UUID) -> Reading:
    reading = await writer.begin_update(Reading, reading_id)
    require_role(writer.user, Role.ADMIN, "deleting a synced reading")
    return writer.mark_deleted(reading)


async def list_point_readings(
    session: AsyncSession, point_id: UUID, before: Reading | None
) -> ReadingPage:
    query = (
        select(Reading)
        .where(Reading.point_id == point_id, Reading.deleted_at.is_(None))
        .order_by(Reading.taken_at.desc(), Reading.id.desc())
        .limit(READING_PAGE_SIZE + 1)
    )
    if before:
        query = query.where(tuple_(Reading.taken_at, Reading.id) < (before.taken_at, before.id))
    readings = (await session.scalars(query)).all()
    return ReadingPage.model_validate(
        {"readings": readings[:READING_PAGE_SIZE], "has_more": len(readings) > READING_PAGE_SIZE}
    )
