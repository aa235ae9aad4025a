"""Slips of a bank that does not exist, for the sample office, tests and benchmarks."""

from datetime import date
from io import BytesIO

from pypdf import PaperSize, PdfWriter
from pypdf.annotations import FreeText

from mezanino.invoices.slip_numbers import (
    FACTOR_CYCLE_DAYS,
    FACTOR_EPOCH,
    convert_barcode_to_line,
    recalculate_check_digit,
)

BANK_AND_CURRENCY_CODE = "9999"
FIRST_FACTOR = 1000
FREE_FIELD = "1234567890123456789000001"


def build_slip_line(*, amount_cents: int, due_date: date) -> str:
    factor = ((due_date - FACTOR_EPOCH).days - FIRST_FACTOR) % FACTOR_CYCLE_DAYS + FIRST_FACTOR
    barcode = f"{BANK_AND_CURRENCY_CODE}0{factor}{amount_cents:010}{FREE_FIELD}"
    return convert_barcode_to_line(recalculate_check_digit(barcode))


def build_slip_pdf(slip_line: str) -> bytes:
    writer = PdfWriter()
    writer.add_blank_page(*PaperSize.A4)
    text = f"BOLETO DE EXEMPLO, SEM VALOR\n{slip_line}"
    writer.add_annotation(0, FreeText(text=text, rect=(50, 720, 545, 790)))
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
