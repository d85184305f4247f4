ALTER TABLE "inventory_balances" DROP CONSTRAINT "inventory_balances_site_id_sites_site_id_fk";
--> statement-breakpoint
ALTER TABLE "inventory_counts" DROP CONSTRAINT "inventory_counts_site_id_sites_site_id_fk";
--> statement-breakpoint
ALTER TABLE "inventory_movements" DROP CONSTRAINT "inventory_movements_site_id_sites_site_id_fk";
--> statement-breakpoint
DROP INDEX "inventory_balances_count_status";--> statement-breakpoint
DROP INDEX "inventory_movements_work_order";--> statement-breakpoint
DROP INDEX "inventory_movements_issue";--> statement-breakpoint
CREATE INDEX "inventory_balances_count_status" ON "inventory_balances" USING btree ("site_id","count_status") WHERE "inventory_balances"."count_status" is not null;--> statement-breakpoint
CREATE INDEX "inventory_movements_work_order" ON "inventory_movements" USING btree ("wo_id") WHERE "inventory_movements"."wo_id" is not null;--> statement-breakpoint
CREATE INDEX "inventory_movements_issue" ON "inventory_movements" USING btree ("issue_local_id") WHERE "inventory_movements"."issue_local_id" is not null;