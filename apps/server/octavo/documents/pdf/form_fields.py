"""Reads the values that were entered in a form, which are not part of a page's text."""

import ctypes
from collections.abc import Callable

import pypdfium2
import pypdfium2.raw as pdfium_api

_BUTTON_TYPES = (pdfium_api.FPDF_FORMFIELD_CHECKBOX, pdfium_api.FPDF_FORMFIELD_RADIOBUTTON)
_HIDDEN_FLAGS = pdfium_api.FPDF_ANNOT_FLAG_HIDDEN | pdfium_api.FPDF_ANNOT_FLAG_NOVIEW


def read_field_lines(page: pypdfium2.PdfPage) -> list[str]:
    """Return "label: value" for each filled field. Call `init_forms` before loading `page`."""
    if not page.formenv:
        return []
    lines = []
    for index in range(pdfium_api.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_api.FPDFPage_GetAnnot(page, index)
        lines.append(_format_field(page.formenv, annotation))
        pdfium_api.FPDFPage_CloseAnnot(annotation)
    return [line for line in lines if line]


def _format_field(form: pypdfium2.PdfFormEnv, annotation: pdfium_api.FPDF_ANNOTATION) -> str:
    def read_text(get_text: Callable[..., int]) -> str:
        # Without a buffer, PDFium returns the size in bytes, including the terminator.
        size_bytes = get_text(form, annotation, None, 0)
        buffer = (ctypes.c_ushort * (size_bytes // 2))()
        get_text(form, annotation, buffer, size_bytes)
        return " ".join(bytes(buffer)[:-2].decode("utf-16-le", "ignore").split())

    value = read_text(pdfium_api.FPDFAnnot_GetFormFieldValue)
    if not value or not _is_value_displayed(form, annotation):
        return ""
    # The alternate name is the label for people, and the name is the form author's identifier.
    label = read_text(pdfium_api.FPDFAnnot_GetFormFieldAlternateName)
    return f"{label or read_text(pdfium_api.FPDFAnnot_GetFormFieldName)}: {value}"


def _is_value_displayed(form: pypdfium2.PdfFormEnv, annotation: pdfium_api.FPDF_ANNOTATION) -> bool:
    if pdfium_api.FPDFAnnot_GetFlags(annotation) & _HIDDEN_FLAGS:
        return False
    if pdfium_api.FPDFAnnot_GetFormFieldType(form, annotation) in _BUTTON_TYPES:
        return bool(pdfium_api.FPDFAnnot_IsChecked(form, annotation))
    field_flags = pdfium_api.FPDFAnnot_GetFormFieldFlags(form, annotation)
    return not field_flags & pdfium_api.FPDF_FORMFLAG_TEXT_PASSWORD
