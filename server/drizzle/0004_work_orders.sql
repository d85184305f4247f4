CALL track_record_version('work_orders');
CALL track_rowstamp('work_orders');
CALL track_child_table('work_order_tasks', 'work_orders', 'parent.id = child.wo_id');
CALL track_child_table('safety_items', 'work_orders', 'parent.id = child.wo_id');
CALL track_child_table('labor_entries', 'work_orders', 'parent.id = child.wo_id');
--> statement-breakpoint
CREATE TRIGGER renew_shared_version AFTER INSERT OR UPDATE OR DELETE ON workflow_transitions
FOR EACH ROW EXECUTE FUNCTION renew_shared_version();
--> statement-breakpoint
-- The ICU collation lowercases as JavaScript does, whatever the locale of the database.
CREATE FUNCTION derive_work_order_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.asset_description :=
    (SELECT description FROM assets WHERE site_id = NEW.site_id AND assetnum = NEW.assetnum);
  NEW.location_description :=
    (SELECT description FROM locations WHERE site_id = NEW.site_id AND location = NEW.location);
  NEW.search_text := lower(concat_ws(' ',
    NEW.wonum COLLATE "und-x-icu", NEW.description,
    NEW.assetnum, NEW.asset_description, NEW.location, NEW.location_description));
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER derive_text
BEFORE INSERT OR UPDATE OF
  wonum, description, assetnum, asset_description, location, location_description
ON work_orders FOR EACH ROW EXECUTE FUNCTION derive_work_order_text();
--> statement-breakpoint
CREATE FUNCTION copy_asset_description() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE work_orders SET asset_description = NEW.description
  WHERE site_id = NEW.site_id AND assetnum = NEW.assetnum;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER copy_description AFTER UPDATE ON assets
FOR EACH ROW WHEN (NEW.description <> OLD.description) EXECUTE FUNCTION copy_asset_description();
--> statement-breakpoint
CREATE FUNCTION copy_location_description() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE work_orders SET location_description = NEW.description
  WHERE site_id = NEW.site_id AND location = NEW.location;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER copy_description AFTER UPDATE ON locations
FOR EACH ROW WHEN (NEW.description <> OLD.description) EXECUTE FUNCTION copy_location_description();
--> statement-breakpoint
INSERT INTO workflow_transitions (from_status, position, to_status, "grant") VALUES
  ('WAPPR', 1, 'APPR', 'workorders.approve'),
  ('WAPPR', 2, 'WMATL', 'workorders.approve'),
  ('WAPPR', 3, 'INPRG', 'workorders.approve'),
  ('WAPPR', 4, 'CAN', 'workorders.cancel'),
  ('APPR', 1, 'INPRG', 'workorders.update'),
  ('APPR', 2, 'WMATL', 'workorders.update'),
  ('APPR', 3, 'COMP', 'workorders.update'),
  ('APPR', 4, 'WAPPR', 'workorders.approve'),
  ('APPR', 5, 'CLOSE', 'workorders.close'),
  ('APPR', 6, 'CAN', 'workorders.cancel'),
  ('WMATL', 1, 'INPRG', 'workorders.update'),
  ('WMATL', 2, 'COMP', 'workorders.update'),
  ('WMATL', 3, 'APPR', 'workorders.approve'),
  ('WMATL', 4, 'WAPPR', 'workorders.approve'),
  ('WMATL', 5, 'CLOSE', 'workorders.close'),
  ('WMATL', 6, 'CAN', 'workorders.cancel'),
  ('INPRG', 1, 'WMATL', 'workorders.update'),
  ('INPRG', 2, 'COMP', 'workorders.update'),
  ('INPRG', 3, 'WAPPR', 'workorders.approve'),
  ('INPRG', 4, 'CLOSE', 'workorders.close'),
  ('COMP', 1, 'CLOSE', 'workorders.close'),
  ('COMP', 2, 'INPRG', 'workorders.approve');
