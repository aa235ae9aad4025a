"""The check that ends every fault test finds corrupted data."""

import pytest

from system_tests.support.invariants import find_invariant_violations


@pytest.mark.parametrize(
    ("statement", "expected_text"),
    [
        ("DELETE FROM charges WHERE kind = 'order'", "one charge of the price"),
        ("DELETE FROM package_usages", "sum of its usages"),
        (
            "ALTER TABLE reservations DROP CONSTRAINT ex_reservations_overlap;"
            "UPDATE reservations SET start = start - interval '7 days'",
            "overlaps another",
        ),
    ],
    ids=["missing charge", "missing usage", "overlap"],
)
async def test_corruption_is_reported(deployment, statement, expected_text):
    await deployment.database.execute(statement)

    violations = await find_invariant_violations(deployment)

    assert any(expected_text in violation for violation in violations)
