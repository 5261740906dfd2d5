"""Converts documents to PDF with LibreOffice. Runs only in the sandbox process."""

import os
import shutil
import signal
import subprocess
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

LIBREOFFICE_SETTINGS_PATH = Path(__file__).with_name("registrymodifications.xcu")


def convert_to_pdf(request: ConverterRequest) -> None:
    source_path, output_path = request.source_path, request.output_path
    document_format = DOCUMENT_FORMATS[request.source_mime_type]
    _validate_document(source_path, document_format)
    # Instances that share a profile hand their work to whichever started first.
    home_directory = output_path.with_name("libreoffice")
    (home_directory / "user").mkdir(parents=True)
    shutil.copy(LIBREOFFICE_SETTINGS_PATH, home_directory / "user")
    # source_path may be a link, and LibreOffice puts a lock file beside a link's target.
    source_copy = shutil.copy(source_path, home_directory)
    process = subprocess.Popen(
        [
            LIBREOFFICE_COMMAND,
            f"-env:UserInstallation={home_directory.as_uri()}",
            "--headless",
            f"--infilter={document_format.import_filter}",
            *("--convert-to", "pdf", "--outdir", home_directory, source_copy),
        ],
        env={**os.environ, "HOME": str(home_directory), "TMPDIR": str(home_directory)},
        stdin=subprocess.DEVNULL,
        process_group=0,
    )
    try:
        process.wait(request.timeout_seconds)
    except subprocess.TimeoutExpired as error:
        # The command is a launcher; the work happens in its children.
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        raise ConversionError(ConversionFailure.TIMEOUT) from error
    # LibreOffice exits with 0 when it cannot load the document.
    pdf_path = home_directory / f"{source_path.stem}.pdf"
    if process.returncode != 0 or not pdf_path.exists():
        raise ConversionError(ConversionFailure.DAMAGED_FILE)
    pdf_path.replace(output_path)


def _validate_document(path: Path, document_format: DocumentFormat) -> None:
    """Name the causes that LibreOffice would report alike, or render as pages of noise."""
    if not document_format.signature:
        _validate_text(path)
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


def _validate_text(path: Path) -> None:
    try:
        path.read_text(encoding="utf-8")
    except UnicodeDecodeError as error:
        raise ConversionError(ConversionFailure.UNSUPPORTED_ENCODING) from error


def _validate_package(path: Path) -> None:
    try:
        with zipfile.ZipFile(path) as package:
            manifest = zipfile.Path(package, "META-INF/manifest.xml")
            if manifest.exists() and b":encryption-data" in manifest.read_bytes():
                raise ConversionError(ConversionFailure.PASSWORD_PROTECTED)
    except zipfile.BadZipFile as error:
        raise ConversionError(ConversionFailure.DAMAGED_FILE) from error
