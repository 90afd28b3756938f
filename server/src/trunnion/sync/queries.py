from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.points.models import Point
from trunnion.readings.models import Reading
from trunnion.records.models import Record
from trunnion.sync.schemas import RecordSet


def create_record_set(records: Iterable[Record]) -> RecordSet:
    records_by_table: dict[str, list[Record]] = {name: [] for name in RecordSet.model_fields}
    for record in records:
        records_by_table[record.__tablename__].append(record)
    return RecordSet.model_validate(records_by_table)


async def list_records_after(
    session: AsyncSession,
    models: Iterable[type[Record]],
    site_id: UUID,
    position: tuple[int, UUID],
    max_version: int,
    limit: int,
) -> list[Record]:
    """Return the first `limit` rows of `models` after `position`, ordered by `(version, id)`."""
    records: list[Record] = []
    for model in models:
        records += await session.scalars(
            select(model)
            .where(
                model.site_id == site_id,
                tuple_(model.version, model.id) > position,
                model.version <= max_version,
            )
            .order_by(model.version, model.id)
            .limit(limit)
        )
    return sorted(records, key=lambda record: (record.version, record.id))[:limit]


async def list_latest_readings(
    session: AsyncSession,
    point_filter: ColumnElement[bool],
    reading_filter: ColumnElement[bool],
    count_per_point: int,
) -> Sequence[Reading]:
    latest = (
        select(Reading.id)
        .where(Reading.point_id == Point.id, Reading.deleted_at.is_(None), reading_filter)
        .order_by(Reading.taken_at.desc(), Reading.id.desc())
        .limit(count_per_point)
        .correlate(Point)
        .lateral()
    )
    latest_ids = select(latest.c.id).select_from(Point).join(latest, true()).where(point_filter)
    return (await session.scalars(select(Reading).where(Reading.id.in_(latest_ids)))).all()
