import pytest

from app.adapters.converters.contract import ConversionError
from app.adapters.converters.text_documents import render_csv, render_markdown


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_csv_is_split_at_its_delimiter(delimiter):
    assert "<td>Ferry</td><td>40</td>" in render_csv(f"Budget\nFerry{delimiter}40")


def test_csv_with_semicolons_keeps_decimal_commas():
    assert "<td>1,5</td><td>2,5</td>" in render_csv("1,5;2,5")


def test_csv_follows_its_delimiter_line():
    assert "<td>a;b</td><td>c</td>" in render_csv("sep=,\na;b,c")


def test_table_wider_than_any_page_is_refused():
    with pytest.raises(ConversionError, match="too_large"):
        render_csv("1," * 1000)


@pytest.mark.parametrize("render_html", [render_csv, render_markdown])
def test_markup_stays_text(render_html):
    assert "&lt;img src=a.png&gt;" in render_html("<img src=a.png>")


def test_markdown_image_becomes_its_description():
    assert "<p>The cabin</p>" in render_markdown("![The cabin](cabin.png)")
