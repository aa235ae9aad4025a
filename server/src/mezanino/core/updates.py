from typing import Any


def apply_changes(row: object, changes: dict[str, Any]) -> dict[str, Any]:
    """Set `changes` on `row`, and return the previous value of each attribute that differed."""
    previous_values = {
        name: getattr(row, name) for name, value in changes.items() if getattr(row, name) != value
    }
    for name in previous_values:
        setattr(row, name, changes[name])
    return previous_values
