from hypothesis import given
from hypothesis import strategies as st

from garita.articles.body import (
    MAX_SECTION_COUNT,
    MAX_SECTION_TEXT_LENGTH,
    Section,
    calculate_reading_minutes,
    extract_sections,
)


def test_extract_sections_pairs_each_heading_with_its_first_block():
    html = "<p>Intro</p><h2>Contexto</h2><p>Uno</p><p>Dos</p><h3>Niveles</h3><p>Tres</p>"

    assert extract_sections(html) == [Section("Contexto", "Uno"), Section("Niveles", "Tres")]


def test_extract_sections_skips_blank_blocks():
    html = "<h2>Contexto</h2><p><br></p><p>Uno</p>"

    assert extract_sections(html) == [Section("Contexto", "Uno")]


def test_extract_sections_skips_a_heading_without_text():
    html = "<h2>Vacío</h2><h2>Niveles</h2><p>Uno</p><h2>Final</h2>"

    assert extract_sections(html) == [Section("Niveles", "Uno")]


def test_extract_sections_returns_plain_text():
    html = "<h2>S&amp;P</h2><ul><li><strong>Oro</strong>: 2,655.</li><li>Euro: 1.03.</li></ul>"

    assert extract_sections(html) == [Section("S&P", "Oro: 2,655. Euro: 1.03.")]


def test_extract_sections_limits_the_section_count():
    assert len(extract_sections("<h2>Título</h2><p>Texto</p>" * 9)) == MAX_SECTION_COUNT


@given(st.lists(st.text("abcñó", min_size=1, max_size=12), min_size=1, max_size=120))
def test_section_text_is_a_bounded_prefix_of_its_paragraph(words):
    paragraph = " ".join(words)

    [section] = extract_sections(f"<h2>Título</h2><p>{paragraph}</p>")

    assert len(section.text) <= MAX_SECTION_TEXT_LENGTH
    assert paragraph.startswith(section.text.removesuffix("…"))


def test_calculate_reading_minutes_is_at_least_one():
    assert calculate_reading_minutes("") == 1


def test_calculate_reading_minutes_rounds_up():
    assert calculate_reading_minutes("<p>palabra</p>" * 401) == 3
