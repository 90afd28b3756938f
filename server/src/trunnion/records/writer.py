"""The steps that all writes share: site scoping, versioning and idempotency."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Header
from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.dependencies import CurrentUser
from trunnion.auth.permissions import require_site_member
from trunnion.database import DatabaseSession
from trunnion.errors import ConflictError, NotFoundError
from trunnion.records.models import Mutation, Record
from trunnion.records.schemas import RecordCreate
from trunnion.schemas import get_current_time
from trunnion.sites.models import Site
from trunnion.users.models import User

RecordT = TypeVar("RecordT", bound=Record)

SITE_VERSION_CHANNEL = "site_version"

INCREMENT_SITE_VERSION = (
    update(Site)
    .where(Site.id == bindparam("site_id"))
    .values(latest_version=Site.latest_version + 1)
    .returning(
        Site.latest_version,
        func.pg_notify(SITE_VERSION_CHANNEL, func.concat_ws(" ", Site.id, Site.latest_version)),
    )
    .execution_options(synchronize_session=False)
)


async def increment_site_version(session: AsyncSession, site_id: UUID) -> int:
    """Lock the site until commit and return the version for the rows of this transaction.

    The lock makes versions commit in order, so a sync cursor never skips a row.
    PostgreSQL delivers the notification for live updates only if the transaction commits.
    """
    result = await session.execute(INCREMENT_SITE_VERSION, {"site_id": site_id})
    return int(result.scalar_one())


async def get_accessible_record(
    session: AsyncSession, user: User, model: type[RecordT], record_id: UUID
) -> RecordT:
    record = await session.get(model, record_id)
    if record is None or record.site_id not in user.site_ids:
        raise NotFoundError(f"{model.__tablename__} {record_id} was not found", "id")
    return record


@dataclass
class RecordWriter:
    """The write of one request. An exception after any step rolls all of it back."""

    session: AsyncSession
    user: User
    mutation_id: UUID | None
    version: int = 0

    async def lock_site(self, site_id: UUID) -> None:
        require_site_member(self.user, site_id)
        self.version = await increment_site_version(self.session, site_id)

    async def begin_create(self, model: type[RecordT], body: RecordCreate) -> RecordT | None:
        """Lock the site, and return the stored record if this create is a repeat."""
        await self.lock_site(body.site_id)
        record = await self.session.get(model, body.id)
        if record is not None and record.site_id != body.site_id:
            raise ConflictError("id_in_use", f"id {body.id} is used by another site", "id")
        return record

    async def begin_update(self, model: type[RecordT], record_id: UUID) -> RecordT:
        """Lock the record's site, and return the record as it is under that lock."""
        record = await get_accessible_record(self.session, self.user, model, record_id)
        await self.lock_site(record.site_id)
        await self.session.refresh(record)
        return record

    async def register_mutation(self) -> bool:
        """Record the request's mutation id. Return False if it was applied before."""
        if self.mutation_id is None:
            return True
        inserted_id = await self.session.scalar(
            insert(Mutation)
            .values(id=self.mutation_id, user_id=self.user.id)
            .on_conflict_do_nothing()
            .returning(Mutation.id)
        )
        return inserted_id is not None

    async def get_reference(
        self, model: type[RecordT], record_id: UUID, site_id: UUID, field: str
    ) -> RecordT:
        """Return the record that `field` names. A deleted one counts: phones write offline."""
        record = await self.session.get(model, record_id)
        if record is None or record.site_id != site_id:
            raise NotFoundError(f"{field} {record_id} was not found in site {site_id}", field)
        return record

    def insert_record(self, record: RecordT) -> RecordT:
        record.version = self.version
        self.session.add(record)
        return record

    def apply_changes(self, record: Record | Site, changes: Mapping[str, object]) -> None:
        for name, value in changes.items():
            setattr(record, name, value)
        record.version = self.version

    def mark_deleted(self, record: RecordT) -> RecordT:
        if record.deleted_at is None:
            self.apply_changes(record, {"deleted_at": get_current_time()})
        return record


async def get_record_writer(
    session: DatabaseSession,
    user: CurrentUser,
    mutation_id: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
) -> RecordWriter:
    return RecordWriter(session, user, mutation_id)


Writer = Annotated[RecordWriter, Depends(get_record_writer)]
