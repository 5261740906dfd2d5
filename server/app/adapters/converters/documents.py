"""Converts documents to PDF with LibreOffice. Runs only in the sandbox process."""

import os
import shutil
import signal
import subprocess
import sys
import zipfile
from pathlib import Path

from app.adapters.converters.contract import ConversionError, ConversionFailure, ConverterRequest
from app.adapters.converters.document_formats import (
    DOCUMENT_FORMATS,
    LIBREOFFICE_COMMAND,
    OLE_SIGNATURE,
    ZIP_SIGNATURE,
    DocumentFormat,
)
from app.adapters.converters.text_documents import render_csv, render_markdown

LIBREOFFICE_SETTINGS_PATH = Path(__file__).with_name("registrymodifications.xcu")
HTML_RENDERERS = {
    "text/csv": render_csv,
    "text/markdown": render_markdown,
    "text/tab-separated-values": render_csv,
}


def convert_to_pdf(request: ConverterRequest) -> None:
    document_format = DOCUMENT_FORMATS[request.source_mime_type]
    # Instances that share a profile hand their work to whichever started first.
    home_directory = request.output_path.with_name("libreoffice")
    (home_directory / "user").mkdir(parents=True)
    shutil.copy(LIBREOFFICE_SETTINGS_PATH, home_directory / "user")
    input_path = home_directory / "source"
    if render_html := HTML_RENDERERS.get(request.source_mime_type):
        input_path.write_text(render_html(_read_text(request.source_path)), encoding="utf-8-sig")
    else:
        _validate_document(request.source_path, document_format)
        shutil.copy(request.source_path, input_path)
    exit_code = _run_libreoffice(input_path, document_format.import_filter)
    # LibreOffice exits with 0 when it cannot load the document.
    pdf_path = input_path.with_suffix(".pdf")
    if exit_code != 0 or not pdf_path.exists():
        raise ConversionError(ConversionFailure.DAMAGED_FILE)
    pdf_path.replace(request.output_path)


def _run_libreoffice(input_path: Path, import_filter: str) -> int:
    """Write a PDF beside `input_path`, with access to that directory only."""
    directory = input_path.parent
    # The sandbox's alarm would end this process and leave LibreOffice running, so its remaining
    # time becomes the timeout of the wait.
    remaining_seconds = signal.alarm(0)
    process = subprocess.Popen(
        [
            *(sys.executable, "-m", f"{__package__}.confinement", directory),
            LIBREOFFICE_COMMAND,
            f"-env:UserInstallation={directory.as_uri()}",
            "--headless",
            f"--infilter={import_filter}",
            *("--convert-to", "pdf", input_path),
        ],
        stdin=subprocess.DEVNULL,
        process_group=0,
    )
    try:
        return process.wait(remaining_seconds)
    except subprocess.TimeoutExpired as error:
        # The command is a launcher; the work happens in its children.
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        raise ConversionError(ConversionFailure.TIMEOUT) from error


def _validate_document(path: Path, document_format: DocumentFormat) -> None:
    """Name the causes that LibreOffice would report alike, or render as pages of noise."""
    if not document_format.signature:
        _read_text(path)
        return
    with path.open("rb") as file:
        signature = file.read(len(document_format.signature))
    # Office stores an encrypted package inside an OLE container.
    if document_format.signature == ZIP_SIGNATURE and signature == OLE_SIGNATURE:
        is_encrypted = "EncryptedPackage".encode("utf-16-le") in path.read_bytes()
        if is_encrypted:
            raise ConversionError(ConversionFailure.PASSWORD_PROTECTED)
    if signature != document_format.signature:
        raise ConversionError(ConversionFailure.UNRECOGNIZED_FORMAT)
    if signature == ZIP_SIGNATURE:
        _validate_package(path)


def _read_text(path: Path) -> str:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise ConversionError(ConversionFailure.UNSUPPORTED_ENCODING) from error
    # UTF-16 without a byte order mark is valid UTF-8 that is full of NUL characters.
    if "\0" in text:
        raise ConversionError(ConversionFailure.UNSUPPORTED_ENCODING)
    return text


def _validate_package(path: Path) -> None:
    try:
        with zipfile.ZipFile(path) as package:
            manifest = zipfile.Path(package, "META-INF/manifest.xml")
            if manifest.exists() and b":encryption-data" in manifest.read_bytes():
                raise ConversionError(ConversionFailure.PASSWORD_PROTECTED)
    except zipfile.BadZipFile as error:
        raise ConversionError(ConversionFailure.DAMAGED_FILE) from error
