"""Creates and reads jobs."""

from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from trunnion.auth.permissions import require_role, require_site_member
from trunnion.errors import ConflictError, NotFoundError
from trunnion.exports.schemas import ExportRequest
from trunnion.jobs.models import Job
from trunnion.jobs.schemas import JobKind, JobStatus
from trunnion.jobs.storage import get_upload_path
from trunnion.media.storage import write_file_atomically
from trunnion.nodes.models import Node
from trunnion.points.models import Point
from trunnion.presentation import PeriodRequest
from trunnion.records.writer import get_accessible_record
from trunnion.users.models import User
from trunnion.users.schemas import Role


async def create_job(
    session: AsyncSession,
    user: User,
    site_id: UUID,
    kind: JobKind,
    request: PeriodRequest | None = None,
) -> Job:
    require_site_member(user, site_id)
    job = Job(
        id=uuid4(),
        site_id=site_id,
        user_id=user.id,
        kind=kind,
        request=request and request.model_dump(mode="json"),
        summary=None,
        file=None,
    )
    session.add(job)
    await session.flush()
    return job


async def get_job(session: AsyncSession, user: User, job_id: UUID) -> Job:
    job = await session.get(Job, job_id)
    if job is None or job.user_id != user.id or job.site_id not in user.site_ids:
        raise NotFoundError(f"job {job_id} was not found", "id")
    return job


async def create_preview_job(
    session: AsyncSession, media_directory: Path, user: User, site_id: UUID, content: bytes
) -> Job:
    job = await create_job(session, user, site_id, JobKind.IMPORT_PREVIEW)
    require_role(user, Role.ADMIN, "importing a register")
    await write_file_atomically(get_upload_path(media_directory, job.id), content)
    return job


async def confirm_import(session: AsyncSession, user: User, job_id: UUID) -> Job:
    """Queue a previewed job again, as an import. A repeat only restarts a failed import."""
    job = await get_job(session, user, job_id)
    require_role(user, Role.ADMIN, "importing a register")
    await session.refresh(job, with_for_update=True)
    if job.kind == JobKind.IMPORT and job.status != JobStatus.FAILED:
        return job
    if job.summary is None or job.summary.problem_count > 0:
        raise ConflictError("not_previewed", f"job {job_id} has no preview without problems")
    job.kind = JobKind.IMPORT
    job.status = JobStatus.QUEUED
    job.progress = 0
    return job


async def create_export_job(
    session: AsyncSession, user: User, site_id: UUID, request: ExportRequest
) -> Job:
    job = await create_job(session, user, site_id, JobKind.EXPORT, request)
    if request.asset_id is not None:
        await get_accessible_record(session, user, Node, request.asset_id)
    if request.point_id is not None:
        await get_accessible_record(session, user, Point, request.point_id)
    return job
