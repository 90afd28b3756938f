"""Runs one job in the worker, and removes old ones."""

import shutil
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from trunnion.exports.schemas import ExportRequest, ProgressCallback
from trunnion.exports.service import OutputFile, create_export
from trunnion.jobs.models import Job
from trunnion.jobs.schemas import JobFile, JobKind, JobStatus
from trunnion.jobs.storage import get_job_directory, get_upload_path
from trunnion.presentation import PeriodRequest
from trunnion.register.parser import parse_register
from trunnion.register.service import apply_import, preview_import
from trunnion.reports.service import create_report

# A job without progress for this long was lost with its worker or its broker message.
STALL_TIMEOUT = timedelta(minutes=15)
RETENTION_PERIOD = timedelta(days=1)
PROGRESS_AFTER_PARSING = 0.5

MIME_TYPES = {".csv": "text/csv", ".pdf": "application/pdf", ".zip": "application/zip"}


def describe_file(output: OutputFile) -> JobFile:
    return JobFile(
        name=output.path.name,
        mime_type=MIME_TYPES[output.path.suffix],
        size_bytes=output.path.stat().st_size,
        item_count=output.item_count,
    )


async def compute_result(
    session: AsyncSession, media_directory: Path, job: Job, report_progress: ProgressCallback
) -> dict[str, Any]:
    """Do the job's work, and return the attributes of `Job` that hold its result."""
    if job.kind in (JobKind.IMPORT_PREVIEW, JobKind.IMPORT):
        register = parse_register(get_upload_path(media_directory, job.id).read_bytes())
        await report_progress(PROGRESS_AFTER_PARSING)
        if job.kind == JobKind.IMPORT:
            return {"summary": await apply_import(session, job.site_id, job.user_id, register)}
        return {"summary": await preview_import(session, job.site_id, register)}

    directory = get_job_directory(media_directory, job.id)
    directory.mkdir(parents=True, exist_ok=True)
    if job.kind == JobKind.EXPORT:
        export = ExportRequest.model_validate(job.request)
        output = await create_export(session, job.site_id, export, directory, report_progress)
    else:
        period = PeriodRequest.model_validate(job.request)
        output = await create_report(
            session, job.site_id, period, media_directory, directory, report_progress
        )
    return {"file": describe_file(output)}


async def execute_job(
    session_factory: async_sessionmaker[AsyncSession], media_directory: Path, job_id: UUID
) -> None:
    update_job = update(Job).where(Job.id == job_id)

    async def report_progress(progress: float) -> None:
        async with session_factory.begin() as session:
            await session.execute(update_job.values(progress=progress))

    # Only one of several deliveries of the same message finds the job queued.
    async with session_factory.begin() as session:
        claim = update_job.where(Job.status == JobStatus.QUEUED).values(status=JobStatus.RUNNING)
        job = await session.scalar(claim.returning(Job))
    if job is None:
        return
    try:
        # An import and its job's status commit together.
        async with session_factory.begin() as session:
            result = await compute_result(session, media_directory, job, report_progress)
            await session.execute(
                update_job.values(status=JobStatus.SUCCEEDED, progress=1, **result)
            )
    except Exception:
        async with session_factory.begin() as session:
            await session.execute(update_job.values(status=JobStatus.FAILED))
        raise


async def expire_jobs(session: AsyncSession, media_directory: Path) -> None:
    """Fail the stalled jobs, and delete old jobs with their files."""
    await session.execute(
        update(Job)
        .where(
            Job.status.in_([JobStatus.QUEUED, JobStatus.RUNNING]),
            Job.updated_at < func.now() - STALL_TIMEOUT,
        )
        .values(status=JobStatus.FAILED)
    )
    expired_ids = await session.scalars(
        delete(Job).where(Job.updated_at < func.now() - RETENTION_PERIOD).returning(Job.id)
    )
    for job_id in expired_ids:
        shutil.rmtree(get_job_directory(media_directory, job_id), ignore_errors=True)
