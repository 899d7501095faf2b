"""The PDF process.

`extract PATH SHARD_INDEX SHARD_COUNT` prints a JSON array of page texts.
`render PATH PAGE` prints a JPEG.
"""

import json
import sys
from pathlib import Path

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from octavo.documents.pdf.extraction import extract_pages
from octavo.documents.pdf.limits import MAX_MEMORY_BYTES, ExitCode, PdfRejectedError
from octavo.documents.pdf.rendering import render_page
from octavo.subprocesses import limit_memory


def open_document(path: Path) -> pypdfium2.PdfDocument:
    try:
        return pypdfium2.PdfDocument(path)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise PdfRejectedError(ExitCode.PASSWORD_PROTECTED) from error
        raise


def run_command(command: str, path: Path, numbers: list[int]) -> bytes:
    document = open_document(path)
    document.init_forms()
    if command == "render":
        return render_page(document, *numbers)
    return json.dumps(extract_pages(document, path, *numbers), ensure_ascii=False).encode()


if __name__ == "__main__":
    limit_memory(MAX_MEMORY_BYTES)
    try:
        command, path, *numbers = sys.argv[1:]
        sys.stdout.buffer.write(run_command(command, Path(path), list(map(int, numbers))))
    except PdfRejectedError as error:
        sys.exit(error.exit_code)
