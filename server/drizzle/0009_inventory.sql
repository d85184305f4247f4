CALL track_record_version('storerooms');
CALL track_record_version('items');
CALL track_record_version('inventory_balances');
-- open_inventory_balances renews the item of an inserted balance.
CALL track_child_table('inventory_balances', 'items',
  'parent.site_id = child.site_id AND parent.itemnum = child.itemnum', 'UPDATE OR DELETE');
CALL track_child_table('inventory_movements', 'work_orders', 'parent.id = child.wo_id',
  'INSERT', 'NEW.wo_id IS NOT NULL');
CALL track_child_table('planned_materials', 'work_orders', 'parent.id = child.wo_id');
--> statement-breakpoint
CREATE TRIGGER renew_shared_version AFTER UPDATE ON storerooms
FOR EACH ROW WHEN (NEW.description <> OLD.description) EXECUTE FUNCTION renew_shared_version();
--> statement-breakpoint
-- Posts the current_bal of each new bin to the ledger, with two statements however many bins there are.
CREATE FUNCTION open_inventory_balances() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  transaction_version uuid := get_transaction_version();
BEGIN
  INSERT INTO inventory_movements (site_id, itemnum, storeroom, bin, type, qty)
  SELECT site_id, itemnum, storeroom, bin, 'opening', current_bal
  FROM new_balances WHERE current_bal <> 0;

  UPDATE items SET total_bal = total_bal + opened.qty, record_version = transaction_version
  FROM (SELECT site_id, itemnum, sum(current_bal) AS qty FROM new_balances GROUP BY site_id, itemnum) opened
  WHERE (items.site_id, items.itemnum) = (opened.site_id, opened.itemnum);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER open_balances AFTER INSERT ON inventory_balances
REFERENCING NEW TABLE AS new_balances FOR EACH STATEMENT EXECUTE FUNCTION open_inventory_balances();
--> statement-breakpoint

-- Nothing else changes a bin's current_bal, so it equals the sum of the bin's movements.
CREATE FUNCTION apply_inventory_movement() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_balance numeric;
BEGIN
  UPDATE items SET total_bal = total_bal + NEW.qty
  WHERE site_id = NEW.site_id AND itemnum = NEW.itemnum;
  UPDATE inventory_balances SET current_bal = current_bal + NEW.qty
  WHERE (site_id, itemnum, storeroom, bin) = (NEW.site_id, NEW.itemnum, NEW.storeroom, NEW.bin)
  RETURNING current_bal INTO new_balance;
  IF new_balance < 0 AND NEW.qty < 0 AND NEW.type IN ('issue', 'transfer') THEN
    IF NOT (SELECT allows_negative_balances FROM sites WHERE site_id = NEW.site_id) THEN
      RAISE check_violation
      USING MESSAGE = format('current_bal of %s in bin %s would be %s', NEW.itemnum, NEW.bin, new_balance);
    END IF;
  END IF;
  -- The record of an issue includes the quantity that can still be returned.
  IF NEW.type = 'return' THEN
    UPDATE inventory_movements SET record_version = get_transaction_version()
    WHERE site_id = NEW.site_id AND movement_key = NEW.issue_local_id::text || ':0';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- A movement that open_inventory_balances inserts is already in the balance.
CREATE TRIGGER apply_movement AFTER INSERT ON inventory_movements
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION apply_inventory_movement();
--> statement-breakpoint
CREATE FUNCTION reject_ledger_bypass() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING MESSAGE = format(
    'This %s on %s is not allowed. Insert a row into inventory_movements instead.',
    TG_OP, TG_TABLE_NAME);
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON inventory_movements
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_ledger_bypass();
CREATE TRIGGER reject_balance_change BEFORE UPDATE ON inventory_balances
FOR EACH ROW WHEN (pg_trigger_depth() = 0 AND NEW.current_bal <> OLD.current_bal)
EXECUTE FUNCTION reject_ledger_bypass();
CREATE TRIGGER reject_initial_total BEFORE INSERT ON items
FOR EACH ROW WHEN (NEW.total_bal <> 0) EXECUTE FUNCTION reject_ledger_bypass();
CREATE TRIGGER reject_total_change BEFORE UPDATE ON items
FOR EACH ROW WHEN (pg_trigger_depth() = 0 AND NEW.total_bal <> OLD.total_bal)
EXECUTE FUNCTION reject_ledger_bypass();
--> statement-breakpoint
CREATE FUNCTION derive_balance_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := concat_ws(' ', lower(NEW.bin COLLATE "und-x-icu"),
    (SELECT search_text FROM items WHERE site_id = NEW.site_id AND itemnum = NEW.itemnum));
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER derive_text BEFORE INSERT OR UPDATE OF search_text ON inventory_balances
FOR EACH ROW EXECUTE FUNCTION derive_balance_text();
--> statement-breakpoint
-- Renews the records that embed an item's fields. Setting search_text fires derive_text.
CREATE FUNCTION renew_item_dependents() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE inventory_balances SET search_text = '', record_version = get_transaction_version()
  WHERE site_id = NEW.site_id AND itemnum = NEW.itemnum;
  UPDATE work_orders SET record_version = get_transaction_version()
  WHERE id IN (
    SELECT wo_id FROM planned_materials WHERE site_id = NEW.site_id AND itemnum = NEW.itemnum
    UNION
    SELECT wo_id FROM inventory_movements WHERE site_id = NEW.site_id AND itemnum = NEW.itemnum);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_dependents AFTER UPDATE ON items FOR EACH ROW
WHEN ((NEW.description, NEW.issue_unit, NEW.barcode) IS DISTINCT FROM (OLD.description, OLD.issue_unit, OLD.barcode))
EXECUTE FUNCTION renew_item_dependents();
