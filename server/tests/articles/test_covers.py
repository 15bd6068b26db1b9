from io import BytesIO

import pytest
from PIL import ExifTags, Image

from garita.articles.covers import MAX_COVER_BYTES, CoverSize, CoverStore, InvalidCoverError
from tests.factories.articles import encode_image


@pytest.fixture
def store(tmp_path):
    return CoverStore(tmp_path)


def read_cover(store, cover_id, size=CoverSize.FULL):
    return Image.open(BytesIO(store.get_path(cover_id, size).read_bytes()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_save_cover_writes_a_jpeg_in_each_size(store, image_format):
    cover_id = store.save_cover(encode_image(Image.new("RGB", (2000, 1000)), image_format))

    full, feed = read_cover(store, cover_id), read_cover(store, cover_id, CoverSize.FEED)
    assert (full.format, full.size) == ("JPEG", (1600, 800))
    assert (feed.format, feed.size) == ("JPEG", (480, 240))


def test_save_cover_does_not_enlarge_a_small_image(store):
    cover_id = store.save_cover(encode_image(Image.new("RGB", (300, 200))))

    assert read_cover(store, cover_id).size == (300, 200)


def test_save_cover_applies_the_exif_orientation(store):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    cover_id = store.save_cover(encode_image(Image.new("RGB", (300, 200)), "JPEG", exif=exif))

    assert read_cover(store, cover_id).size == (200, 300)


def test_save_cover_removes_metadata(store):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(Image.new("RGB", (300, 200)), "JPEG", exif=exif, comment="private")

    cover_id = store.save_cover(content)

    assert b"private" not in store.get_path(cover_id, CoverSize.FULL).read_bytes()


def test_save_cover_fills_transparency_with_white(store):
    cover_id = store.save_cover(encode_image(Image.new("RGBA", (32, 32), (0, 0, 0, 0))))

    assert read_cover(store, cover_id).getpixel((16, 16)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b'<svg xmlns="http://www.w3.org/2000/svg"></svg>',
        encode_image(Image.new("RGB", (32, 32)), "TIFF"),
        encode_image(Image.linear_gradient("L"), "JPEG")[:600],
    ],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_save_cover_rejects_a_file_that_is_not_a_supported_image(store, tmp_path, content):
    with pytest.raises(InvalidCoverError, match="complete image"):
        store.save_cover(content)

    assert list(tmp_path.iterdir()) == []


def test_save_cover_rejects_an_oversized_file(store):
    with pytest.raises(InvalidCoverError, match="bytes"):
        store.save_cover(bytes(MAX_COVER_BYTES + 1))


def test_save_cover_rejects_too_many_pixels(store):
    with pytest.raises(InvalidCoverError, match="megapixels"):
        store.save_cover(encode_image(Image.new("1", (8000, 7000))))
