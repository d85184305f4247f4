CREATE TABLE `datasets` (
	`name` text PRIMARY KEY NOT NULL,
	`manifest_etag` text,
	`record_count` integer DEFAULT 0 NOT NULL,
	`byte_count` integer DEFAULT 0 NOT NULL,
	`completed_at` text,
	`partitions` text,
	`completed_partitions` text,
	`is_paused` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `downloaded_files` (
	`local_id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`byte_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`level` text NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `manifest_entries` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`dataset` text NOT NULL,
	`record_version` text NOT NULL,
	PRIMARY KEY(`type`, `id`, `dataset`),
	FOREIGN KEY (`dataset`) REFERENCES `datasets`(`name`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pending_transactions` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`local_id` text NOT NULL,
	`kind` text NOT NULL,
	`payload` text NOT NULL,
	`created_at` text NOT NULL,
	`state` text NOT NULL,
	`batch_id` text,
	`error` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_transactions_local_id_unique` ON `pending_transactions` (`local_id`);--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`record_version` text NOT NULL,
	`search_text` text NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `work_orders_by_priority` ON `records` (`type`,data ->> 'priority',data ->> 'dueDate' is null,data ->> 'dueDate',data ->> 'wonum',`id`,data ->> 'status',data ->> 'assignedTo') WHERE type = 'workOrder';--> statement-breakpoint
CREATE INDEX `assets_by_location` ON `records` (`type`,data ->> 'location',`id`) WHERE type = 'asset';--> statement-breakpoint
CREATE INDEX `assets_by_parent` ON `records` (`type`,data ->> 'parentAssetnum',`id`) WHERE type = 'asset';--> statement-breakpoint
CREATE INDEX `assets_by_position` ON `records` (`type`,data ->> 'lat',data ->> 'lon',`id`,data ->> 'description') WHERE type = 'asset';--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`local_id` text PRIMARY KEY NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`owner_label` text NOT NULL,
	`category` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`byte_count` integer NOT NULL,
	`signer_name` text,
	`lat` real,
	`lon` real,
	`created_by_name` text,
	`created_at` text NOT NULL,
	`upload_state` text NOT NULL,
	`failure_count` integer NOT NULL,
	`error` text,
	`uploaded_at` text
);
