"""A feature imports only the features before it. A router may combine any of them."""

import re
from pathlib import Path

import mezanino

SOURCE_DIRECTORY = Path(mezanino.__file__).parent
IMPORT_PATTERN = re.compile(r"^\s*(?:from|import) mezanino(?:\.| import )(\w+)", re.MULTILINE)
IMPORT_ORDER = [
    "core",
    "office",
    "audit",
    "members",
    "notifications",
    "auth",
    "live",
    "charges",
    "packages",
    "rooms",
    "reservations",
    "reminders",
    "calendar_feeds",
    "checkins",
    "orders",
    "printing",
    "front_desk",
    "notices",
    "visitors",
    "inbox",
    "invoices",
    "uploads",
    "schedule",
    "health",
    "reports",
    "home",
    "privacy",
    "routers",
    "migrations",
]


def list_later_imports(module_path):
    feature = module_path.relative_to(SOURCE_DIRECTORY).parts[0]
    allowed_features = IMPORT_ORDER[: IMPORT_ORDER.index(feature) + 1]
    imported_features = IMPORT_PATTERN.findall(module_path.read_text(encoding="utf-8"))
    return [name for name in imported_features if name not in allowed_features]


def test_models_and_services_import_only_earlier_features():
    violations = [
        f"{module_path.relative_to(SOURCE_DIRECTORY)} imports {feature}"
        for module_path in SOURCE_DIRECTORY.glob("*/**/*.py")
        if not module_path.name.endswith("router.py")
        for feature in list_later_imports(module_path)
    ]

    assert violations == []
