-- Equal for two codes that differ only in letter case or surrounding spaces, and for a UPC-A code
-- and its EAN-13 form. The ICU collation uppercases as JavaScript does on the device.
CREATE FUNCTION normalize_code(code text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT regexp_replace(upper(btrim(code) COLLATE "und-x-icu"), '^0([0-9]{12})$', '\1')
$$;
--> statement-breakpoint
CREATE INDEX work_orders_by_code ON work_orders (site_id, normalize_code(wonum));
CREATE INDEX assets_by_code ON assets (site_id, normalize_code(assetnum));
CREATE INDEX assets_by_normalized_barcode ON assets (site_id, normalize_code(barcode));
CREATE INDEX locations_by_code ON locations (site_id, normalize_code(location));
CREATE INDEX locations_by_normalized_barcode ON locations (site_id, normalize_code(barcode));
CREATE INDEX items_by_code ON items (site_id, normalize_code(itemnum));
CREATE INDEX items_by_normalized_barcode ON items (site_id, normalize_code(barcode));
CREATE INDEX inventory_balances_by_code ON inventory_balances (site_id, normalize_code(bin));
