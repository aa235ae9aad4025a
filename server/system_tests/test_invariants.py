"""The check that ends every fault test accepts the sample office and finds corrupted data."""

from datetime import datetime

import pytest

from system_tests.support.deployment import open_deployment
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


@pytest.mark.parametrize("now", ["2027-03-01T00:00", "2027-12-31T23:59", "2028-02-29T20:10"])
async def test_sample_office_is_consistent_at_any_time_of_day(settings, tmp_path, now):
    seeded_at = datetime.fromisoformat(f"{now}-03:00")

    async with open_deployment(settings, log_directory=tmp_path, seeded_at=seeded_at) as deployment:
        assert await find_invariant_violations(deployment) == []
