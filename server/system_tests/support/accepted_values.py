"""Puts values that the server accepts into generated requests, so that they reach its rules.

A schema cannot say which ids exist, or what makes a valid slot, e-mail address or file.
"""

import re
from uuid import UUID

from pydantic.alias_generators import to_snake

from dev.database import open_connection
from dev.sample.documents import build_blank_pdf
from mezanino.core.database import Base
from tests.support.printing import PNG_CONTENT
from tests.support.reservations import build_interval

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
REPLACEMENT_PROBABILITY = 0.8
MEMBER_CSV = b"name,email\nIara,iara@example.com\n"
FILE_CONTENTS = (PNG_CONTENT, build_blank_pdf(1), MEMBER_CSV)
# Other names match their table: `/print-jobs/{id}` is in print_jobs, and `roomId` in rooms.
TABLES_BY_NAME = {
    "company_id": "companies",
    "package_id": "hour_packages",
    "packages": "hour_packages",
    "sessions": "check_in_sessions",
    "visitors": "expected_visitors",
    "waitlist": "waitlist_entries",
}


async def fetch_record_ids(database_url, *, member_id):
    """Return the ids of each table. With `member_id`, other members' rows are left out."""
    ids_by_table = {}
    async with open_connection(database_url) as connection:
        for table in Base.metadata.sorted_tables:
            owner_column = "id" if table.name == "members" else "member_id"
            ids_by_table[table.name] = [
                str(row["id"])
                for row in await connection.fetch(f"SELECT * FROM {table.name}")
                if isinstance(row.get("id"), UUID)
                and member_id in (None, str(row.get(owner_column, member_id)))
            ]
    return ids_by_table


def replace_leaves(value, replace_leaf, name=""):
    """Copy nested dicts and lists, passing every other value to `replace_leaf(name, value)`."""
    if isinstance(value, dict):
        return {key: replace_leaves(item, replace_leaf, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_leaves(item, replace_leaf, name) for item in value]
    return replace_leaf(name, value)


def insert_accepted_values(case, *, ids_by_table, random):
    """Replace most ids, slots, e-mail addresses, files and keys of a Schemathesis case."""
    slot = build_interval("14:00", "15:30", day_offset=random.randint(0, 30))
    resource_name = case.path.partition("/{")[0].rpartition("/")[2]

    def list_replacements(name, value):
        match name, value:
            case "file", bytes() | str():
                return FILE_CONTENTS
            case "email", str():
                return ["ana@example.com", f"new{random.randrange(1000)}@example.com"]
            case "start" | "end", str():
                return [slot[name]]
            case _, str() if re.fullmatch(r"id|\w+Id", name) and UUID_PATTERN.fullmatch(value):
                key = to_snake(resource_name if name == "id" else name)
                return ids_by_table[TABLES_BY_NAME.get(key, key.replace("_id", "s"))]
        return []

    def choose_value(name, value):
        replacements = list_replacements(name, value)
        if replacements and random.random() < REPLACEMENT_PROBABILITY:
            return random.choice(replacements)
        return value

    case.path_parameters = replace_leaves(case.path_parameters, choose_value)
    case.query = replace_leaves(case.query, choose_value)
    case.body = replace_leaves(case.body, choose_value)
    # Generated cases share a few keys, and a key is refused with any body but its first.
    if "Idempotency-Key" in case.headers and random.random() < REPLACEMENT_PROBABILITY:
        case.headers["Idempotency-Key"] = random.randbytes(8).hex()
