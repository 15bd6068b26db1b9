import pytest
from hypothesis import given
from hypothesis import strategies as st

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


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>Uno<br><br>Dos</p>", "<p>Uno</p><p>Dos</p>"),
        ("<p>Uno<br>Dos</p>", "<p>Uno<br>Dos</p>"),
        ("<p><em>Uno<br><br>Dos</em></p>", "<p><em>Uno</em></p><p><em>Dos</em></p>"),
        ("<h2>Uno</h2><p><br>Dos<br><br></p><p><br></p>", "<h2>Uno</h2><p>Dos</p>"),
        ("<ul><li>Uno<br><br>Dos</li></ul>", "<ul><li>Uno<br><br>Dos</li></ul>"),
    ],
)
def test_sanitize_html_splits_paragraphs_at_blank_lines(html, expected):
    assert sanitize_html(html) == expected


@given(st.lists(st.sampled_from(["oro", "&lt;b&gt;", " ", "<br>", "<em>", "</em>"]), max_size=20))
def test_sanitize_html_keeps_every_word(fragments):
    html = f"<p>{''.join(fragments)}</p>"

    assert extract_text(sanitize_html(html)) == extract_text(html)
