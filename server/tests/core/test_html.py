import pytest

from garita.core.html import extract_text, sanitize_html


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>Oro<script>alert(1)</script></p>", "<p>Oro</p>"),
        ('<p onclick="alert(1)" style="color: red">Oro</p>', "<p>Oro</p>"),
        ('<img src="x" onerror="alert(1)">', ""),
        ('<a href="javascript:alert(1)">Oro</a>', '<a rel="noopener noreferrer">Oro</a>'),
    ],
)
def test_sanitize_html_removes_active_content(html, expected):
    assert sanitize_html(html) == expected


def test_extract_text_separates_blocks_but_not_inline_markup():
    assert extract_text("<h2>Nivel</h2><p>In<em>fla</em>ción<br>alta</p>") == "Nivel Inflación alta"
