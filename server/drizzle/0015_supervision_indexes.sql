-- For the work of one day in the assignment manager, and for the mean time to repair.
CREATE INDEX work_orders_by_scheduled_date ON work_orders (site_id, scheduled_date, priority, wonum);
CREATE INDEX work_orders_finished_at ON work_orders (site_id, finished_at)
INCLUDE (work_type, status, started_at);
--> statement-breakpoint
-- For the share of planned work that finished on time, which every technician's start center shows.
CREATE INDEX work_orders_planned ON work_orders (site_id, due_date) INCLUDE (finished_at)
WHERE work_type IN ('PM', 'PDM', 'INSP') AND status NOT IN ('WAPPR', 'CAN');
