"""Files in the media directory."""

import os
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool


def get_media_path(media_directory: Path, key: UUID) -> Path:
    return media_directory / "v1" / key.hex[:2] / str(key)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
        await file.flush()
        await run_in_threadpool(os.fsync, file.fileno())
    await aiofiles.os.replace(temporary_path, path)
    # Otherwise a power cut can undo the rename after the file's row has committed.
    await run_in_threadpool(sync_directory, path.parent)


async def read_file(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        return await file.read()
