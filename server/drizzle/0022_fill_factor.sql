-- Most updates of these tables change only record_version or a quantity. Such an update writes no
-- index entry if the row's page has room for the new version.
ALTER TABLE work_orders SET (fillfactor = 75);--> statement-breakpoint
ALTER TABLE items SET (fillfactor = 75);--> statement-breakpoint
ALTER TABLE inventory_balances SET (fillfactor = 75);
