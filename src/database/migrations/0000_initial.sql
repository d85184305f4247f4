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
	`first_code` text,
	`second_code` text,
	`data` blob NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `work_order_count` ON `records` (data ->> 'status',data ->> 'assignedTo',data ->> 'workType',data ->> 'priority',data ->> 'dueDate') WHERE type = 'workOrder';--> statement-breakpoint
CREATE INDEX `work_order_lookup_parent_wo_id` ON `records` (data ->> 'parentWoId') WHERE type = 'workOrder' and data ->> 'parentWoId' is not null;--> statement-breakpoint
CREATE INDEX `work_order_lookup_assetnum` ON `records` (data ->> 'assetnum') WHERE type = 'workOrder' and data ->> 'assetnum' is not null;--> statement-breakpoint
CREATE INDEX `work_order_lookup_scheduled_date` ON `records` (data ->> 'scheduledDate') WHERE type = 'workOrder' and data ->> 'scheduledDate' is not null;--> statement-breakpoint
CREATE INDEX `work_order_lookup_location` ON `records` (data ->> 'location') WHERE type = 'workOrder' and data ->> 'location' is not null;--> statement-breakpoint
CREATE INDEX `asset_lookup_parent_assetnum` ON `records` (data ->> 'parentAssetnum') WHERE type = 'asset' and data ->> 'parentAssetnum' is not null;--> statement-breakpoint
CREATE INDEX `asset_lookup_location` ON `records` (data ->> 'location') WHERE type = 'asset' and data ->> 'location' is not null;--> statement-breakpoint
CREATE INDEX `location_lookup_parent_location` ON `records` (data ->> 'parentLocation') WHERE type = 'location' and data ->> 'parentLocation' is not null;--> statement-breakpoint
CREATE INDEX `meter_lookup_assetnum` ON `records` (data ->> 'assetnum') WHERE type = 'meter' and data ->> 'assetnum' is not null;--> statement-breakpoint
CREATE INDEX `balance_lookup_itemnum` ON `records` (data ->> 'itemnum') WHERE type = 'balance' and data ->> 'itemnum' is not null;--> statement-breakpoint
CREATE INDEX `balance_lookup_bin` ON `records` (data ->> 'bin') WHERE type = 'balance' and data ->> 'bin' is not null;--> statement-breakpoint
CREATE INDEX `movement_lookup_itemnum` ON `records` (data ->> 'itemnum') WHERE type = 'movement' and data ->> 'itemnum' is not null;--> statement-breakpoint
CREATE INDEX `inspection_lookup_route_id` ON `records` (data ->> 'routeId') WHERE type = 'inspection' and data ->> 'routeId' is not null;--> statement-breakpoint
CREATE INDEX `work_order_sort_priority` ON `records` (data ->> 'priority',data ->> 'dueDate' is null,data ->> 'dueDate',data ->> 'wonum',id,data ->> 'status',data ->> 'assignedTo',data ->> 'workType',search_text) WHERE type = 'workOrder';--> statement-breakpoint
CREATE INDEX `work_order_sort_due_date` ON `records` (data ->> 'dueDate' is null,data ->> 'dueDate',data ->> 'priority',data ->> 'wonum',id,data ->> 'status',data ->> 'assignedTo',data ->> 'workType',search_text) WHERE type = 'workOrder';--> statement-breakpoint
CREATE INDEX `work_order_sort_reported_at` ON `records` (data ->> 'reportedAt' desc,data ->> 'wonum' desc,id,data ->> 'status',data ->> 'assignedTo',data ->> 'workType',data ->> 'priority',data ->> 'dueDate',search_text) WHERE type = 'workOrder';--> statement-breakpoint
CREATE INDEX `work_order_summary_sort_priority` ON `records` (data ->> 'priority',data ->> 'dueDate' is null,data ->> 'dueDate',data ->> 'wonum',id,data ->> 'status',search_text) WHERE type = 'workOrderSummary';--> statement-breakpoint
CREATE INDEX `balance_sort_storeroom` ON `records` (data ->> 'storeroom',data ->> 'shelfKey',id,data ->> 'countStatus',data ->> 'countedAt',search_text) WHERE type = 'balance';--> statement-breakpoint
CREATE INDEX `movement_sort_occurred_at` ON `records` (data ->> 'occurredAt' desc,data ->> 'id' desc,id,data ->> 'returnableQty',search_text) WHERE type = 'movement';--> statement-breakpoint
CREATE INDEX `requisition_sort_requested_at` ON `records` (data ->> 'requestedAt' desc,data ->> 'id' desc,id,data ->> 'status',data ->> 'requestedBy',search_text) WHERE type = 'requisition';--> statement-breakpoint
CREATE INDEX `purchase_order_sort_order_date` ON `records` (data ->> 'orderDate' desc,data ->> 'ponum' desc,id,data ->> 'status',search_text) WHERE type = 'purchaseOrder';--> statement-breakpoint
CREATE INDEX `records_by_first_code` ON `records` (`first_code`) WHERE first_code is not null;--> statement-breakpoint
CREATE INDEX `records_by_second_code` ON `records` (`second_code`) WHERE second_code is not null;--> statement-breakpoint
CREATE INDEX `records_with_attachments` ON `records` (`type`) WHERE data -> 'attachments' <> '[]';--> statement-breakpoint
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
