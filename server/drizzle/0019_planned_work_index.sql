-- PostgreSQL reads only the index if the index's condition implies the query's, and it cannot
-- infer `status IN (...)` from `status NOT IN (...)`.
DROP INDEX work_orders_planned;
--> statement-breakpoint
CREATE INDEX work_orders_planned ON work_orders (site_id, due_date) INCLUDE (finished_at)
WHERE work_type IN ('PM', 'PDM', 'INSP') AND status IN ('APPR', 'WMATL', 'INPRG', 'COMP', 'CLOSE');
