"""What must hold in the database after any fault."""

from dev.minute_invariants import MINUTE_VIOLATIONS_SQL

OVERLAP_VIOLATIONS_SQL = """
SELECT 'reservation overlaps another of its room' AS violation, first.id
FROM reservations first JOIN reservations second USING (room_id)
WHERE first.id < second.id AND first.start < second.end AND second.start < first.end
  AND 'cancelled' NOT IN (first.state, second.state)
"""
CHARGE_VIOLATIONS_SQL = """
WITH billable AS (
  SELECT id, price_cents FROM reservations
  WHERE state = 'completed' OR (state = 'cancelled' AND is_cost_due)
  UNION ALL SELECT id, total_cents FROM orders WHERE state = 'delivered'
  UNION ALL SELECT id, price_cents FROM print_jobs WHERE state = 'collected'
), charged AS (
  SELECT ref_id AS id, array_agg(amount_cents) AS amounts FROM charges
  WHERE kind IN ('reservation', 'late_cancellation', 'order', 'print_job') GROUP BY ref_id
)
SELECT 'charges differ from one charge of the price of a billable event' AS violation, id
FROM billable FULL JOIN charged USING (id) WHERE amounts IS DISTINCT FROM ARRAY[price_cents]
UNION ALL
SELECT 'package charges differ from its price_cents', id FROM hour_packages package
WHERE price_cents <> (SELECT coalesce(sum(amount_cents), 0) FROM charges WHERE ref_id = package.id)
"""


async def find_invariant_violations(deployment):
    violations = [
        f"{violation}: id={row_id}"
        for query in (OVERLAP_VIOLATIONS_SQL, MINUTE_VIOLATIONS_SQL, CHARGE_VIOLATIONS_SQL)
        for violation, row_id in await deployment.database.fetch(query)
    ]
    query = "SELECT id, file_path FROM print_jobs WHERE file_path IS NOT NULL"
    for row_id, file_path in await deployment.database.fetch(query):
        if not (deployment.settings.upload_directory / file_path).is_file():
            violations.append(f"print job id={row_id} has no file")
    return violations


async def find_write_violations(deployment, load):
    """Compare the rows of the load's members with the writes that the server acknowledged."""
    violations = []
    for table, expected_rows in load.acknowledged_rows.items():
        query = f"SELECT * FROM {table} WHERE member_id = ANY($1)"
        rows = {row["id"]: row for row in await deployment.database.fetch(query, load.member_ids)}
        for row_id in rows.keys() - expected_rows.keys():
            violations.append(f"{table} id={row_id} exists but was never acknowledged")
        for row_id, expected_values in expected_rows.items():
            if row_id not in rows:
                violations.append(f"{table} id={row_id} was acknowledged but does not exist")
            elif any(rows[row_id][name] != value for name, value in expected_values.items()):
                violations.append(f"{table} id={row_id} lacks the change {expected_values}")
    return violations


async def find_violations(deployment, load):
    return [
        *await find_invariant_violations(deployment),
        *await find_write_violations(deployment, load),
    ]
