CALL track_record_version('classifications');
CALL track_record_version('audits');
--> statement-breakpoint
-- The record of an asset or a sublocation embeds the description of its location.
CREATE FUNCTION renew_location_contents() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE assets SET record_version = get_transaction_version()
  WHERE site_id = NEW.site_id AND location = NEW.location;
  UPDATE locations SET record_version = get_transaction_version()
  WHERE site_id = NEW.site_id AND parent_location = NEW.location;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_contents AFTER UPDATE ON locations
FOR EACH ROW WHEN (NEW.description <> OLD.description) EXECUTE FUNCTION renew_location_contents();
--> statement-breakpoint
-- The record of a location embeds the number of its assets and sublocations.
CREATE FUNCTION renew_containing_locations() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  transaction_version uuid := get_transaction_version();
  location_codes text[];
BEGIN
  IF TG_TABLE_NAME = 'assets' THEN
    location_codes := ARRAY[OLD.location, NEW.location];
  ELSE
    location_codes := ARRAY[OLD.parent_location, NEW.parent_location];
  END IF;
  IF location_codes[1] IS DISTINCT FROM location_codes[2] THEN
    UPDATE locations SET record_version = transaction_version
    WHERE site_id = coalesce(NEW.site_id, OLD.site_id) AND location = ANY (location_codes)
      AND record_version <> transaction_version;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_containing_locations AFTER DELETE OR UPDATE OF location ON assets
FOR EACH ROW EXECUTE FUNCTION renew_containing_locations();
--> statement-breakpoint

-- Only imports insert assets, so one statement renews the locations of a whole batch.
CREATE FUNCTION renew_locations_of_new_assets() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  transaction_version uuid := get_transaction_version();
BEGIN
  UPDATE locations SET record_version = transaction_version
  WHERE (site_id, location) IN (SELECT site_id, location FROM new_assets)
    AND record_version <> transaction_version;
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER renew_locations AFTER INSERT ON assets
REFERENCING NEW TABLE AS new_assets FOR EACH STATEMENT EXECUTE FUNCTION renew_locations_of_new_assets();
--> statement-breakpoint
CREATE TRIGGER renew_containing_locations
AFTER INSERT OR DELETE OR UPDATE OF parent_location ON locations
FOR EACH ROW EXECUTE FUNCTION renew_containing_locations();
