"""Lays out Markdown and CSV as HTML for LibreOffice. Runs only in the sandbox process."""

import csv
import re
from collections.abc import Iterator
from html import escape
from io import StringIO
from itertools import islice, pairwise, zip_longest

from markdown_it import MarkdownIt
from markdown_it.token import Token

from app.adapters.converters.contract import ConversionError, ConversionFailure

# A comma loses a tie, as it is then probably a decimal separator.
CSV_DELIMITERS = "\t;,|"
CSV_SAMPLE_ROW_COUNT = 50
# Excel's optional first line, which names the delimiter.
CSV_DELIMITER_LINE = re.compile(r"sep=(.)\n", re.IGNORECASE)

A4_WIDTH_POINTS = 595
A4_HEIGHT_POINTS = 842
MAX_PAGE_WIDTH_POINTS = 14_400
MARGIN_POINTS = 48
CELL_PADDING_POINTS = 10
# A generous average for the 9-point font of the cells.
CHARACTER_WIDTH_POINTS = 7
# Chinese, Japanese and Korean text wraps after any character.
UNBREAKABLE_WORD = re.compile(r"[^\s\u2e80-\ud7af]+")

STYLE = (
    "blockquote, h1, h2, h3, h4, h5, h6, p, td p, th p { font-family: sans-serif }"
    " td p, th p { font-size: 9pt }"
)
# LibreOffice ignores CSS for tables.
TABLE_START_TAG = '<table width="100%" border="1" cellpadding="4" cellspacing="0">'


def render_markdown(text: str) -> str:
    """Show raw HTML as text, and an image as its description."""
    parser = MarkdownIt("js-default")
    parser.add_render_rule("image", lambda _, tokens, index, *__: escape(tokens[index].content))
    return _render_page(parser.render(text), _list_table_rows(parser.parse(text)))


def render_csv(text: str) -> str:
    """Keep each cell as written. A spreadsheet import would evaluate `=1+1` and shorten `007`."""
    rows = _parse_csv(text)
    return _render_page(f"<table>{''.join(map(_render_row, rows))}</table>", rows)


def _list_table_rows(tokens: list[Token]) -> list[list[str]]:
    rows: list[list[str]] = []
    for token, next_token in pairwise(tokens):
        if token.type == "tr_open":
            rows.append([])
        elif token.type in ("td_open", "th_open"):
            rows[-1].append("".join(child.content for child in next_token.children or []))
    return rows


def _parse_csv(text: str) -> list[list[str]]:
    """Split at the declared delimiter, or else at the one that splits the most rows."""
    if match := CSV_DELIMITER_LINE.match(text):
        return list(_read_rows(text[match.end() :], match[1]))

    def count_split_rows(delimiter: str) -> int:
        sample_rows = islice(_read_rows(text, delimiter), CSV_SAMPLE_ROW_COUNT)
        return sum(len(row) > 1 for row in sample_rows)

    return list(_read_rows(text, max(CSV_DELIMITERS, key=count_split_rows)))


def _read_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    csv.field_size_limit(len(text))
    return filter(any, csv.reader(StringIO(text), delimiter=delimiter))


def _render_row(cells: list[str]) -> str:
    content = "".join(f"<td>{escape(cell)}</td>" for cell in cells).replace("\n", "<br>")
    return f"<tr>{content}</tr>"


def _render_page(body: str, table_rows: list[list[str]]) -> str:
    size = f"{_calculate_page_width(table_rows)}pt {A4_HEIGHT_POINTS}pt"
    return (
        '<!doctype html><html><head><meta charset="utf-8">'
        f"<style>@page {{ size: {size}; margin: {MARGIN_POINTS}pt }} {STYLE}</style></head>"
        f"<body>{body.replace('<table>', TABLE_START_TAG)}</body></html>"
    )


def _calculate_page_width(table_rows: list[list[str]]) -> int:
    """LibreOffice makes a column as wide as its longest word, and clips what leaves the page."""
    width = 2 * MARGIN_POINTS
    for cells in zip_longest(*table_rows, fillvalue=""):
        word_length = max(map(len, UNBREAKABLE_WORD.findall(" ".join(cells))), default=1)
        width += word_length * CHARACTER_WIDTH_POINTS + CELL_PADDING_POINTS
    if width > MAX_PAGE_WIDTH_POINTS:
        raise ConversionError(ConversionFailure.TOO_LARGE)
    return max(width, A4_WIDTH_POINTS)
