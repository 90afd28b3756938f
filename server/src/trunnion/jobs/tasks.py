import asyncio
from uuid import UUID

from trunnion.database import open_session_factory, run_with_session
from trunnion.jobs.runner import execute_job, expire_jobs
from trunnion.settings import Settings
from trunnion.worker import celery_app


@celery_app.task
def run_job(job_id: str) -> None:
    async def execute(settings: Settings) -> None:
        async with open_session_factory(settings) as session_factory:
            await execute_job(session_factory, settings.media_directory, UUID(job_id))

    asyncio.run(execute(Settings()))


@celery_app.task
def clean_up_jobs() -> None:
    run_with_session(lambda session: expire_jobs(session, Settings().media_directory))
