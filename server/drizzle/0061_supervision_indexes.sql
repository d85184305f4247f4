-- For the work of one day in the assignment manager, and for the mean time to repair.
CREATE INDEX work_orders_by_scheduled_date ON work_orders (site_id, scheduled_date, priority, wonum);
CREATE INDEX work_orders_finished_at ON work_orders (site_id, finished_at)
INCLUDE (work_type, status, started_at);
