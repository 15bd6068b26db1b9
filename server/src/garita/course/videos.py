"""Lesson videos on disk, in a directory that no public route serves."""

import asyncio
import shutil
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from garita.core.body_limit import MEGABYTE
from garita.core.clock import get_current_time
from garita.core.errors import InvalidInputError, NotFoundError
from garita.core.files import delete_old_files
from garita.core.settings import Settings
from garita.course.models import Lesson

MAX_VIDEO_SIZE = 500 * MEGABYTE
# Long enough for the transaction that refers to a new file to commit.
UNUSED_VIDEO_RETENTION = timedelta(days=1)


async def store_video(settings: Settings, file: BinaryIO) -> UUID:
    """Copy an MP4 file to the video directory and return its id."""
    video_id = uuid4()
    await asyncio.to_thread(_copy_video, file, get_video_path(settings, video_id))
    return video_id


def get_video_path(settings: Settings, video_id: UUID) -> Path:
    return _get_video_directory(settings) / f"{video_id}.mp4"


async def get_lesson_video_path(session: AsyncSession, settings: Settings, video_id: UUID) -> Path:
    path = get_video_path(settings, video_id)
    is_in_use = await session.scalar(select(exists().where(Lesson.video_id == video_id)))
    if not is_in_use or not await asyncio.to_thread(path.is_file):
        raise NotFoundError(f"no lesson has the video {video_id}")
    return path


async def delete_unused_videos(settings: Settings, session: AsyncSession) -> None:
    used_names = {str(video_id) for video_id in await session.scalars(select(Lesson.video_id))}
    await asyncio.to_thread(_delete_old_videos, _get_video_directory(settings), used_names)


def _get_video_directory(settings: Settings) -> Path:
    return settings.upload_directory / "lesson-videos"


def _copy_video(file: BinaryIO, path: Path) -> None:
    # An MP4 file starts with the size and the type of its "ftyp" box.
    if file.read(8)[4:] != b"ftyp":
        raise InvalidInputError(
            "video must be an MP4 file", fields={"video": "El video debe ser un archivo MP4."}
        )
    file.seek(0)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as destination:
        shutil.copyfileobj(file, destination)


def _delete_old_videos(directory: Path, used_names: set[str]) -> None:
    delete_old_files(
        (path for path in directory.glob("*.mp4") if path.stem not in used_names),
        modified_before=get_current_time() - UNUSED_VIDEO_RETENTION,
    )
