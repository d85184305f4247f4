CREATE TABLE `unchecked_records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
INSERT INTO `unchecked_records`
SELECT `type`, `id` FROM `records` FULL JOIN `manifest_entries` USING (`type`, `id`)
WHERE `records`.`record_version` IS NOT `manifest_entries`.`record_version`
ON CONFLICT DO NOTHING;--> statement-breakpoint
-- A cascading delete would override `INSERT OR IGNORE`.
CREATE TRIGGER `mark_unlisted_record` AFTER DELETE ON `manifest_entries` BEGIN
	INSERT INTO `unchecked_records` VALUES (old.`type`, old.`id`) ON CONFLICT DO NOTHING;
END;
