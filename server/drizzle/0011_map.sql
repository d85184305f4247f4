-- These serve both the viewport (<@) and the nearest-first order (<->) of the map.
CREATE INDEX assets_position ON assets USING gist (point(lon, lat)) WHERE lat IS NOT NULL;
--> statement-breakpoint
CREATE INDEX locations_position ON locations USING gist (point(lon, lat)) WHERE lat IS NOT NULL;
--> statement-breakpoint
CREATE INDEX work_orders_position ON work_orders USING gist (point(lon, lat))
WHERE lat IS NOT NULL AND status IN ('WAPPR', 'APPR', 'WMATL', 'INPRG');
