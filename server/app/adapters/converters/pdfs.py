"""PDF thumbnails. Runs only in the sandbox process."""

from contextlib import closing
from pathlib import Path

import pypdfium2

from app.adapters.converters.contract import ConversionError, ConversionFailure, SourceMetadata
from app.adapters.converters.images import save_thumbnail


def write_thumbnail(source_path: Path, output_path: Path, max_edge_pixels: int) -> SourceMetadata:
    try:
        with closing(pypdfium2.PdfDocument(source_path)) as document:
            page = document[0]
            bitmap = page.render(scale=max_edge_pixels / max(page.get_size()))
            save_thumbnail(bitmap.to_pil(), output_path, max_edge_pixels)
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            raise ConversionError(ConversionFailure.PASSWORD_PROTECTED) from error
        raise ConversionError(ConversionFailure.DAMAGED_FILE) from error
    return SourceMetadata()
