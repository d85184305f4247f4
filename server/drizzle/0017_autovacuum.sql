-- Counts and KPIs read only an index for the pages that a vacuum has marked as all-visible. The
-- default waits for 20% of the rows to change, which in a table of mostly history takes months.
ALTER TABLE work_orders SET (
  autovacuum_vacuum_scale_factor = 0.005,
  autovacuum_vacuum_insert_scale_factor = 0.005,
  autovacuum_analyze_scale_factor = 0.01
);
