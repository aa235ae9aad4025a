"""Checks that no minute was lost, created or overdrawn, independently of the services."""

# Returns one (violation, id) row per record that breaks an invariant, and no row otherwise.
MINUTE_VIOLATIONS_SQL = """
WITH drawn AS (
  SELECT ref_id AS id, sum(minutes) AS drawn_minutes FROM package_usages GROUP BY ref_id
), charged AS (
  SELECT ref_id AS id, sum(amount_cents) AS charged_cents,
         sum(CASE kind WHEN 'pay_per_use_adjustment' THEN -quantity ELSE quantity END)
           AS charged_minutes
  FROM charges WHERE kind IN ('pay_per_use', 'pay_per_use_adjustment') GROUP BY ref_id
)
SELECT 'package used_minutes differs from the sum of its usages' AS violation, id
FROM hour_packages package
WHERE used_minutes <>
  (SELECT coalesce(sum(minutes), 0) FROM package_usages WHERE package_id = package.id)
UNION ALL
SELECT 'package used_minutes is outside 0..total_minutes', id
FROM hour_packages WHERE used_minutes NOT BETWEEN 0 AND total_minutes
UNION ALL
SELECT 'usage has no reservation or session of the member who owns the package', usage.id
FROM package_usages usage
JOIN hour_packages package ON package.id = usage.package_id
LEFT JOIN reservations reservation ON reservation.id = usage.ref_id
LEFT JOIN check_in_sessions session ON session.id = usage.ref_id
WHERE package.member_id IS DISTINCT FROM coalesce(reservation.member_id, session.member_id)
UNION ALL
SELECT 'reservation usages differ from its covered duration', id
FROM reservations LEFT JOIN drawn USING (id)
WHERE coalesce(drawn_minutes, 0) <> CASE
  WHEN package_id IS NOT NULL AND (state <> 'cancelled' OR is_cost_due)
  THEN extract(epoch FROM "end" - start) / 60 ELSE 0 END
UNION ALL
SELECT 'session usages and charges differ from its rounded duration', id
FROM check_in_sessions LEFT JOIN drawn USING (id) LEFT JOIN charged USING (id)
WHERE minutes IS DISTINCT FROM ceil(extract(epoch FROM out_at - in_at) / 900) * 15
   OR coalesce(drawn_minutes, 0) <> package_minutes
   OR coalesce(charged_minutes, 0) <> coalesce(minutes, 0) - package_minutes
UNION ALL
SELECT 'session charges differ from the price of its pay_per_use_minutes', id
FROM check_in_sessions LEFT JOIN charged USING (id)
WHERE coalesce(charged_cents, 0) <> round(hourly_price_cents * pay_per_use_minutes / 60.0)
"""
