CALL track_record_version('requisitions');
CALL track_rowstamp('requisitions');
CALL track_child_table('requisition_lines', 'requisitions', 'parent.id = child.pr_id');
CALL track_record_version('purchase_orders');
CALL track_rowstamp('purchase_orders');
--> statement-breakpoint
-- The lines are what an approver agrees to, so a change to them replaces the order's rowstamp.
CREATE FUNCTION update_purchase_order_total() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW IS DISTINCT FROM OLD THEN
    UPDATE purchase_orders SET
      rowstamp = generate_rowstamp(),
      changed_by = NULL,
      changed_at = now(),
      total = (
        SELECT coalesce(sum(round(qty * unit_cost, 2)), 0)
        FROM purchase_order_lines WHERE po_id = purchase_orders.id)
    WHERE id IN (OLD.po_id, NEW.po_id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_total AFTER INSERT OR UPDATE OR DELETE ON purchase_order_lines
FOR EACH ROW EXECUTE FUNCTION update_purchase_order_total();
--> statement-breakpoint
CREATE FUNCTION renew_purchase_orders_from_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE purchase_orders SET record_version = get_transaction_version()
  WHERE id IN (
    SELECT po_id FROM purchase_order_lines WHERE site_id = NEW.site_id AND itemnum = NEW.itemnum);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_purchase_orders AFTER UPDATE ON items FOR EACH ROW
WHEN (NEW.description <> OLD.description OR NEW.issue_unit <> OLD.issue_unit)
EXECUTE FUNCTION renew_purchase_orders_from_items();
