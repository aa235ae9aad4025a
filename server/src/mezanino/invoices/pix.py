"""Builds a static Pix code (BR Code), which a bank app reads as pasted text or as a QR code."""

from binascii import crc_hqx

from mezanino.core.money import convert_cents_to_reais
from mezanino.core.search import strip_accents

MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
CRC_FIELD_PREFIX = "6304"
CRC_INITIAL_VALUE = 0xFFFF


def encode_field(field_id: str, value: str) -> str:
    return f"{field_id}{len(value):02}{value}"


def truncate_to_ascii(text: str, max_length: int) -> str:
    ascii_text = strip_accents(text).encode("ascii", errors="ignore").decode()
    return " ".join(ascii_text.split())[:max_length].rstrip()


def append_crc(payload: str) -> str:
    checked_text = payload + CRC_FIELD_PREFIX
    return f"{checked_text}{crc_hqx(checked_text.encode(), CRC_INITIAL_VALUE):04X}"


def build_pix_code(
    *, key: str, merchant_name: str, merchant_city: str, amount_cents: int, transaction_id: str
) -> str:
    """`transaction_id` is 1 to 25 ASCII letters and digits."""
    fields = {
        "00": "01",  # payload format
        "26": encode_field("00", "br.gov.bcb.pix") + encode_field("01", key),
        "52": "0000",  # no merchant category
        "53": "986",  # ISO 4217 code of BRL
        "54": str(convert_cents_to_reais(amount_cents)),
        "58": "BR",
        "59": truncate_to_ascii(merchant_name, MAX_NAME_LENGTH),
        "60": truncate_to_ascii(merchant_city, MAX_CITY_LENGTH),
        "62": encode_field("05", transaction_id),
    }
    return append_crc("".join(encode_field(field_id, value) for field_id, value in fields.items()))
