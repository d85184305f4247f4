CREATE TABLE `unchecked_records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
ALTER TABLE `datasets` ADD `is_checked` integer DEFAULT false NOT NULL;--> statement-breakpoint
INSERT INTO `unchecked_records`
SELECT `type`, `id` FROM `records` EXCEPT SELECT `type`, `id` FROM `manifest_entries`;--> statement-breakpoint
-- A cascading delete would override `INSERT OR IGNORE`.
CREATE TRIGGER `mark_unlisted_record` AFTER DELETE ON `manifest_entries` BEGIN
	INSERT INTO `unchecked_records` VALUES (old.`type`, old.`id`) ON CONFLICT DO NOTHING;
END;
