-- Renews record_version in parent_table when record_history, which is only ever appended to, gains
-- an entry of record_type. A batch inserts all its entries at once, so this runs per statement.
CREATE PROCEDURE track_record_history(parent_table text, record_type text) LANGUAGE plpgsql AS $$
DECLARE
  function_name text := format('renew_%s_from_record_history', parent_table);
BEGIN
  EXECUTE format($function$
    CREATE FUNCTION %1$I() RETURNS trigger LANGUAGE plpgsql AS $body$
    DECLARE
      transaction_version uuid := get_transaction_version();
      parent_ids uuid[] := ARRAY(SELECT DISTINCT record_id FROM new_entries WHERE record_type = %3$L);
    BEGIN
      IF cardinality(parent_ids) > 0 THEN
        UPDATE %2$I SET record_version = transaction_version
        WHERE id = ANY (parent_ids) AND record_version <> transaction_version;
      END IF;
      RETURN NULL;
    END $body$
  $function$, function_name, parent_table, record_type);
  EXECUTE format(
    'CREATE TRIGGER %1$I AFTER INSERT ON record_history REFERENCING NEW TABLE AS new_entries
     FOR EACH STATEMENT EXECUTE FUNCTION %1$I()', function_name);
END $$;
--> statement-breakpoint
CALL track_record_history('work_orders', 'workOrder');
CALL track_record_history('assets', 'asset');
CALL track_record_history('locations', 'location');
CALL track_record_history('requisitions', 'requisition');
CALL track_record_history('purchase_orders', 'purchaseOrder');
