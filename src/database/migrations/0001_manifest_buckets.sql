ALTER TABLE `datasets` ADD `manifest_checksums` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `manifest_entries` ADD `bucket` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- The stored entries have no bucket, so the next refresh must fetch the whole manifest.
UPDATE `datasets` SET `manifest_etag` = NULL;
