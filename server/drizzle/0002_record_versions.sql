-- Returns one random UUID per transaction, so that a parent row is rewritten once however many
-- of its children the transaction changes.
CREATE FUNCTION get_transaction_version() RETURNS uuid LANGUAGE sql AS $$
  SELECT coalesce(
    nullif(current_setting('keyway.record_version', true), ''),
    set_config('keyway.record_version', gen_random_uuid()::text, true)
  )::uuid
$$;
--> statement-breakpoint
CREATE FUNCTION renew_record_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW IS DISTINCT FROM OLD THEN
    NEW.record_version := get_transaction_version();
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
-- Random, because a counter would repeat the rowstamps that devices saw before a restore from
-- backup. A new row has rowstamp 1.
CREATE FUNCTION generate_rowstamp() RETURNS integer LANGUAGE sql AS $$
  SELECT 2 + floor(random() * 2147483645)::integer
$$;
--> statement-breakpoint
CREATE FUNCTION assign_rowstamp() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.record_version = OLD.record_version AND NEW IS DISTINCT FROM OLD THEN
    NEW.rowstamp := generate_rowstamp();
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
-- Renews record_version whenever a row of record_table changes.
CREATE PROCEDURE track_record_version(record_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER renew_record_version BEFORE UPDATE ON %s
     FOR EACH ROW EXECUTE FUNCTION renew_record_version()', record_table);
END $$;
--> statement-breakpoint
-- Replaces rowstamp when a statement changes a row's own fields. An update that another trigger
-- makes, or that sets record_version itself, concerns derived data and leaves rowstamp.
CREATE PROCEDURE track_rowstamp(record_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER assign_rowstamp BEFORE UPDATE ON %s
     FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION assign_rowstamp()',
    record_table);
END $$;
--> statement-breakpoint
-- Renews record_version in parent_table on each of trigger_events for a row of child_table
-- that meets trigger_condition. join_condition relates the aliases "parent" and "child".
CREATE PROCEDURE track_child_table(
  child_table text, parent_table text, join_condition text,
  trigger_events text DEFAULT 'INSERT OR UPDATE OR DELETE', trigger_condition text DEFAULT 'true')
LANGUAGE plpgsql AS $$
DECLARE
  function_name text := format('renew_%s_from_%s', parent_table, child_table);
BEGIN
  EXECUTE format($function$
    CREATE FUNCTION %1$I() RETURNS trigger LANGUAGE plpgsql AS $body$
    DECLARE
      transaction_version uuid := get_transaction_version();
      child %2$I;
    BEGIN
      IF NEW IS NOT DISTINCT FROM OLD THEN
        RETURN NULL;
      END IF;
      FOREACH child IN ARRAY ARRAY[OLD, NEW] LOOP
        CONTINUE WHEN child IS NULL;
        UPDATE %3$I parent SET record_version = transaction_version
        WHERE (%4$s) AND parent.record_version <> transaction_version;
      END LOOP;
      RETURN NULL;
    END $body$
  $function$, function_name, child_table, parent_table, join_condition);
  EXECUTE format(
    'CREATE TRIGGER %1$I AFTER %3$s ON %2$I
     FOR EACH ROW WHEN (%4$s) EXECUTE FUNCTION %1$I()',
    function_name, child_table, trigger_events, trigger_condition);
END $$;
--> statement-breakpoint
-- For rarely changed data that any record may embed. Every recordVersion depends on shared_version.
CREATE FUNCTION renew_shared_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE sites SET shared_version = get_transaction_version()
  WHERE shared_version <> get_transaction_version();
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_shared_version AFTER UPDATE ON users
FOR EACH ROW WHEN (NEW.display_name <> OLD.display_name) EXECUTE FUNCTION renew_shared_version();
--> statement-breakpoint
CALL track_record_version('locations');
CALL track_rowstamp('locations');
CALL track_record_version('assets');
CALL track_rowstamp('assets');
