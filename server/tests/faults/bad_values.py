"""Values that break careless parsing, storage or arithmetic."""

from base64 import urlsafe_b64encode
from uuid import UUID

from garita.core.errors import InternalError

NUL_TEXT = "abc\x00defghijk"
SURROGATE_TEXT = "abc\ud800defghijk"
UNKNOWN_ID = str(UUID(int=0))

BAD_TEXTS = ["", NUL_TEXT, SURROGATE_TEXT, "' \\ % & | ! :* {0} ../", "ñ" * 9000]
BAD_NUMBERS = ["0", "-1", "2147483648", "9" * 30, "9" * 5000, "1e999999", "1e-999999", "NaN", "²"]
BAD_DATES = ["0001-01-01", "1900-01-01", "2199-12-31", "9999-12-31"]
BAD_INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00Z",
    "2199-12-31T23:59:59Z",
    "9999-12-31T23:59:59-23:59",
]
BAD_CURSORS = [
    "ñ",
    "A",
    *(
        urlsafe_b64encode(key).decode()
        for key in [
            b"\xff\x00",
            b"[]",
            f'["0001-01-01T00:00:00+23:59","{UNKNOWN_ID}"]'.encode(),
            f'["2026-01-01T00:00:00","{UNKNOWN_ID}"]'.encode(),
        ]
    ),
]


def is_server_error(response):
    """A form shows an unhandled error as InternalError's message, with status 400."""
    return response.status_code >= 500 or InternalError.message in response.text


def encode_text(text):
    """Encode text for a URL or a form. A lone surrogate becomes invalid UTF-8."""
    return text.encode(errors="surrogatepass")
