from pathlib import Path
from uuid import UUID


def get_job_directory(media_directory: Path, job_id: UUID) -> Path:
    return media_directory / "jobs" / str(job_id)


def get_upload_path(media_directory: Path, job_id: UUID) -> Path:
    return get_job_directory(media_directory, job_id) / "upload"
