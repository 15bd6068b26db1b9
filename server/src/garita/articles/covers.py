"""Cover images: verified, re-encoded in two sizes and stored under the hash of the upload."""

import hashlib
from collections.abc import Container
from datetime import datetime
from enum import StrEnum
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageOps

from garita.core.body_limit import MEGABYTE
from garita.core.errors import InvalidInputError
from garita.core.files import delete_old_files

MAX_COVER_BYTES = 10 * MEGABYTE
MAX_COVER_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
COVER_ID_LENGTH = 32
COVER_ID_PATTERN = f"^[0-9a-f]{{{COVER_ID_LENGTH}}}$"


class CoverSize(StrEnum):
    FEED = "feed"
    FULL = "full"


MAX_SIDE_BY_SIZE = {CoverSize.FEED: 480, CoverSize.FULL: 1600}


class InvalidCoverError(InvalidInputError):
    code = "invalid_cover"

    def __init__(self, detail: str, message: str) -> None:
        super().__init__(detail, fields={"cover": message})


def get_cover_url(cover_id: str | None, size: CoverSize) -> str | None:
    """Return the image's URL relative to the server's root."""
    return None if cover_id is None else f"/covers/{cover_id}/{size}.jpg"


class CoverStore:
    """Every method blocks on the disk or the CPU, so async code calls it in a thread."""

    def __init__(self, upload_directory: Path) -> None:
        self._directory = upload_directory / "covers"

    def get_path(self, cover_id: str, size: CoverSize) -> Path:
        return self._directory / f"{cover_id}-{size}.jpg"

    def has_cover(self, cover_id: str) -> bool:
        return all(self.get_path(cover_id, size).is_file() for size in CoverSize)

    def save_cover(self, content: bytes) -> str:
        """Store content in every size, without its metadata, and return the cover's id."""
        image = _decode_image(content)
        cover_id = hashlib.sha256(content).hexdigest()[:COVER_ID_LENGTH]
        self._directory.mkdir(parents=True, exist_ok=True)
        for size, max_side in MAX_SIDE_BY_SIZE.items():
            resized_image = image.copy()
            resized_image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
            temporary_path = self._directory / f"{uuid4()}.tmp"
            resized_image.save(temporary_path, "JPEG", quality=JPEG_QUALITY, progressive=True)
            temporary_path.replace(self.get_path(cover_id, size))
        return cover_id

    def delete_covers(self, *, excluded_ids: Container[str], saved_before: datetime) -> None:
        paths = self._directory.glob("*.jpg")
        delete_old_files(
            (path for path in paths if path.name[:COVER_ID_LENGTH] not in excluded_ids),
            modified_before=saved_before,
        )


def _decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels of content on a white background."""
    if len(content) > MAX_COVER_BYTES:
        raise InvalidCoverError(
            f"cover must be at most {MAX_COVER_BYTES} bytes",
            f"La imagen pesa más de {MAX_COVER_BYTES // MEGABYTE} MB. Elige una más liviana.",
        )
    full_side = MAX_SIDE_BY_SIZE[CoverSize.FULL]
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_COVER_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError(f"image size is {source.size}")
            source.thumbnail((full_side * 2, full_side * 2))
            pixels = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidCoverError(
            f"cover must have at most {MAX_COVER_MEGAPIXELS} megapixels",
            f"La imagen supera los {MAX_COVER_MEGAPIXELS} megapíxeles. Reduce su tamaño.",
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidCoverError(
            f"cover must be a complete image in one of {ACCEPTED_FORMATS}",
            "No pudimos leer la imagen. Sube un archivo JPEG, PNG o WebP.",
        ) from error
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    return image
