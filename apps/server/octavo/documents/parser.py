"""Runs PDFium in a child process, so that a file that hangs or crashes it affects nothing else."""

import json
import logging
import math
import subprocess
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from octavo.documents.pdf.limits import MAX_PAGE_COUNT, ExitCode
from octavo.errors import ApiError, ErrorCode
from octavo.subprocesses import run_module

EXTRACTION_TIMEOUT_SECONDS = 120
RENDERING_TIMEOUT_SECONDS = 15
SHARD_SIZE_BYTES = 1024**2
MAX_SHARD_COUNT = 4

PARSER_MODULE = "octavo.documents.pdf"

logger = logging.getLogger(__name__)


def extract_page_texts(path: Path) -> list[str]:
    """Return the text of each page. PDFium has no threads, so a large file gets more processes."""
    shard_count = min(math.ceil(path.stat().st_size / SHARD_SIZE_BYTES), MAX_SHARD_COUNT)

    def extract_shard(shard_index: int) -> bytes:
        arguments = ["extract", str(path), str(shard_index), str(shard_count)]
        return _run_parser(arguments, EXTRACTION_TIMEOUT_SECONDS)

    with ThreadPoolExecutor(shard_count) as executor:
        outputs = executor.map(extract_shard, range(shard_count))
        return [text for output in outputs for text in json.loads(output)]


def render_page_image(path: Path, page: int) -> bytes:
    return _run_parser(["render", str(path), str(page)], RENDERING_TIMEOUT_SECONDS)


def _run_parser(arguments: list[str], timeout_seconds: float) -> bytes:
    try:
        result = run_module(PARSER_MODULE, arguments, timeout_seconds)
    except subprocess.TimeoutExpired as error:
        message = f"the PDF parser exceeded timeout_seconds={timeout_seconds}"
        raise ApiError(ErrorCode.TIMEOUT, message) from error
    if result.returncode == ExitCode.PASSWORD_PROTECTED:
        raise ApiError(ErrorCode.PDF_PASSWORD_PROTECTED)
    if result.returncode == ExitCode.TOO_LONG:
        raise ApiError(ErrorCode.PDF_TOO_MANY_PAGES, details={"maxPageCount": MAX_PAGE_COUNT})
    if result.returncode != 0:
        logger.warning("The PDF parser exited with returncode=%d", result.returncode)
        raise ApiError(ErrorCode.FILE_DAMAGED)
    return result.stdout
