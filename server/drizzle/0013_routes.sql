CALL track_record_version('routes');
CALL track_child_table('route_stops', 'routes',
  '(parent.site_id, parent.route_id) = (child.site_id, child.route_id)');
CALL track_child_table('route_questions', 'routes',
  '(parent.site_id, parent.route_id) = (child.site_id, child.route_id)');
CALL track_child_table('inspections', 'routes',
  'child.finished_at IS NOT NULL
   AND (parent.site_id, parent.route_id) = (child.site_id, child.route_id)');
--> statement-breakpoint
CALL track_record_version('inspections');
CALL track_child_table('inspection_stops', 'inspections', 'parent.id = child.inspection_id');
CALL track_child_table('meter_readings', 'inspections', 'parent.id = child.inspection_id');
--> statement-breakpoint
-- A route's JSON holds the description, barcode and location of the asset or location at each stop.
CREATE FUNCTION renew_routes_of_site() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  transaction_version uuid := get_transaction_version();
BEGIN
  UPDATE routes SET record_version = transaction_version
  WHERE site_id = NEW.site_id AND record_version <> transaction_version;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_routes AFTER UPDATE ON locations FOR EACH ROW
WHEN ((NEW.description, NEW.barcode) IS DISTINCT FROM (OLD.description, OLD.barcode))
EXECUTE FUNCTION renew_routes_of_site();
--> statement-breakpoint
CREATE FUNCTION renew_routes_of_asset() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE routes SET record_version = get_transaction_version()
  WHERE (site_id, route_id) IN
    (SELECT site_id, route_id FROM route_stops
     WHERE site_id = NEW.site_id AND assetnum = NEW.assetnum);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_routes AFTER UPDATE ON assets FOR EACH ROW
WHEN ((NEW.description, NEW.barcode, NEW.location)
  IS DISTINCT FROM (OLD.description, OLD.barcode, OLD.location))
EXECUTE FUNCTION renew_routes_of_asset();
--> statement-breakpoint

-- An inspection's JSON holds the description and unit of each meter that was read in it.
CREATE FUNCTION renew_inspections_of_meter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE inspections SET record_version = get_transaction_version()
  WHERE id IN (SELECT inspection_id FROM meter_readings WHERE meter_id = NEW.id);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER renew_inspections AFTER UPDATE ON meters FOR EACH ROW
WHEN ((NEW.description, NEW.unit) IS DISTINCT FROM (OLD.description, OLD.unit))
EXECUTE FUNCTION renew_inspections_of_meter();
