from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Response, UploadFile
from fastapi.responses import FileResponse

from trunnion.auth.dependencies import CurrentUser, get_current_user
from trunnion.database import DatabaseSession
from trunnion.errors import NotFoundError
from trunnion.exports.register import create_template
from trunnion.exports.schemas import ExportRequest
from trunnion.i18n import Language, Translator
from trunnion.jobs import service
from trunnion.jobs.models import Job
from trunnion.jobs.runner import MIME_TYPES
from trunnion.jobs.schemas import JobKind, JobRead
from trunnion.jobs.storage import get_job_directory
from trunnion.jobs.tasks import run_job
from trunnion.presentation import PeriodRequest
from trunnion.settings import AppSettings

router = APIRouter(tags=["jobs"])


class JobQueue:
    """Hands a job to Celery after the request's transaction has committed."""

    def __init__(self, background_tasks: BackgroundTasks) -> None:
        self.background_tasks = background_tasks

    def enqueue_job(self, job: Job) -> Job:
        self.background_tasks.add_task(run_job.delay, str(job.id))
        return job


Queue = Annotated[JobQueue, Depends()]


@router.get(
    "/register-template",
    response_class=Response,
    responses={200: {"content": {"text/csv": {}}}},
    dependencies=[Depends(get_current_user)],
)
async def download_register_template(language: Language = Language.ENGLISH) -> Response:
    return Response(create_template(Translator(language)), media_type="text/csv")


@router.post("/sites/{site_id}/imports", response_model=JobRead)
async def start_import_preview(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    queue: Queue,
    site_id: UUID,
    file: UploadFile,
) -> Job:
    content = await file.read()
    return queue.enqueue_job(
        await service.create_preview_job(session, settings.media_directory, user, site_id, content)
    )


@router.post("/jobs/{job_id}/confirm", response_model=JobRead)
async def confirm_import(
    session: DatabaseSession, user: CurrentUser, queue: Queue, job_id: UUID
) -> Job:
    return queue.enqueue_job(await service.confirm_import(session, user, job_id))


@router.post("/sites/{site_id}/exports", response_model=JobRead)
async def start_export(
    session: DatabaseSession, user: CurrentUser, queue: Queue, site_id: UUID, body: ExportRequest
) -> Job:
    return queue.enqueue_job(await service.create_export_job(session, user, site_id, body))


@router.post("/sites/{site_id}/reports", response_model=JobRead)
async def start_report(
    session: DatabaseSession, user: CurrentUser, queue: Queue, site_id: UUID, body: PeriodRequest
) -> Job:
    return queue.enqueue_job(await service.create_job(session, user, site_id, JobKind.REPORT, body))


@router.get("/jobs/{job_id}", response_model=JobRead)
async def get_job(session: DatabaseSession, user: CurrentUser, job_id: UUID) -> Job:
    return await service.get_job(session, user, job_id)


@router.get(
    "/jobs/{job_id}/file",
    response_class=FileResponse,
    responses={200: {"content": {mime_type: {} for mime_type in MIME_TYPES.values()}}},
)
async def download_job_file(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, job_id: UUID
) -> FileResponse:
    file = (await service.get_job(session, user, job_id)).file
    if file is None:
        raise NotFoundError(f"job {job_id} has no file", "id")
    path = get_job_directory(settings.media_directory, job_id) / file.name
    return FileResponse(path, media_type=file.mime_type, filename=file.name)
