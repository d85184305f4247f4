CREATE TYPE "public"."audit_outcome" AS ENUM('found', 'moved', 'missing');--> statement-breakpoint
CREATE TYPE "public"."attachment_category" AS ENUM('photo', 'signature', 'document');--> statement-breakpoint
CREATE TYPE "public"."movement_type" AS ENUM('opening', 'issue', 'return', 'transfer', 'adjustment', 'offset');--> statement-breakpoint
CREATE TYPE "public"."meter_type" AS ENUM('continuous', 'gauge', 'characteristic');--> statement-breakpoint
CREATE TYPE "public"."purchase_order_status" AS ENUM('WAPPR', 'APPR', 'CLOSE', 'CAN');--> statement-breakpoint
CREATE TYPE "public"."requisition_status" AS ENUM('draft', 'WAPPR', 'APPR', 'CAN');--> statement-breakpoint
CREATE TYPE "public"."question_type" AS ENUM('passFail', 'number', 'text', 'choice', 'photo');--> statement-breakpoint
CREATE TYPE "public"."stop_status" AS ENUM('pending', 'done', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."failure_code_type" AS ENUM('problem', 'cause', 'remedy');--> statement-breakpoint
CREATE TYPE "public"."safety_item_type" AS ENUM('hazard', 'precaution', 'lockout');--> statement-breakpoint
CREATE TYPE "public"."work_order_status" AS ENUM('WAPPR', 'APPR', 'WMATL', 'INPRG', 'COMP', 'CLOSE', 'CAN');--> statement-breakpoint
CREATE TYPE "public"."work_type" AS ENUM('CM', 'PM', 'EM', 'PDM', 'INSP');--> statement-breakpoint
CREATE TABLE "asset_moves" (
	"asset_id" uuid NOT NULL,
	"local_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "asset_moves_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"from_location" text COLLATE "C",
	"from_description" text,
	"to_location" text COLLATE "C" NOT NULL,
	"to_description" text NOT NULL,
	CONSTRAINT "asset_moves_asset_id_local_id_pk" PRIMARY KEY("asset_id","local_id")
);
--> statement-breakpoint
CREATE TABLE "assets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"barcode" text COLLATE "C",
	"status" text DEFAULT 'OPERATING' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"rowstamp" integer DEFAULT 1 NOT NULL,
	"changed_by" text COLLATE "C",
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"assetnum" text COLLATE "C" NOT NULL,
	"location" text COLLATE "C",
	"parent_assetnum" text COLLATE "C",
	"manufacturer" text,
	"model" text,
	"serial_number" text,
	"classification" text COLLATE "C",
	"attributes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"missing_since" timestamp (3) with time zone,
	CONSTRAINT "assets_site_assetnum" UNIQUE("site_id","assetnum")
);
--> statement-breakpoint
CREATE TABLE "audit_results" (
	"audit_id" uuid NOT NULL,
	"assetnum" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"outcome" "audit_outcome" NOT NULL,
	CONSTRAINT "audit_results_audit_id_assetnum_pk" PRIMARY KEY("audit_id","assetnum")
);
--> statement-breakpoint
CREATE TABLE "audits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"location" text COLLATE "C" NOT NULL,
	"location_description" text NOT NULL,
	"audited_by" text COLLATE "C" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"found_count" integer NOT NULL,
	"moved_count" integer NOT NULL,
	"missing_count" integer NOT NULL,
	"unknown_tags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"note" text,
	"lat" double precision,
	"lon" double precision
);
--> statement-breakpoint
CREATE TABLE "classifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"classification" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"attributes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "classifications_site_classification" UNIQUE("site_id","classification")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"barcode" text COLLATE "C",
	"status" text DEFAULT 'OPERATING' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"rowstamp" integer DEFAULT 1 NOT NULL,
	"changed_by" text COLLATE "C",
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"location" text COLLATE "C" NOT NULL,
	"parent_location" text COLLATE "C",
	"last_audited_at" timestamp (3) with time zone,
	"audit_due_date" date DEFAULT '1970-01-01' NOT NULL,
	CONSTRAINT "locations_site_location" UNIQUE("site_id","location")
);
--> statement-breakpoint
CREATE TABLE "absences" (
	"site_id" text COLLATE "C" NOT NULL,
	"username" text COLLATE "C" NOT NULL,
	"date" date NOT NULL,
	"hours" numeric(14, 2),
	"reason" text,
	CONSTRAINT "absences_site_id_username_date_pk" PRIMARY KEY("site_id","username","date"),
	CONSTRAINT "absences_hours_range" CHECK ("absences"."hours" > 0 and "absences"."hours" <= 24)
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"site_id" text COLLATE "C" NOT NULL,
	"username" text COLLATE "C" NOT NULL,
	"weekday" smallint NOT NULL,
	"hours" numeric(14, 2) NOT NULL,
	CONSTRAINT "shifts_site_id_username_weekday_pk" PRIMARY KEY("site_id","username","weekday"),
	CONSTRAINT "shifts_weekday_range" CHECK ("shifts"."weekday" between 1 and 7),
	CONSTRAINT "shifts_hours_range" CHECK ("shifts"."hours" between 0 and 24)
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"remote_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"local_id" uuid NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"wo_id" uuid,
	"assetnum" text COLLATE "C",
	"location" text COLLATE "C",
	"category" "attachment_category" NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"byte_count" integer NOT NULL,
	"content_hash" text COLLATE "C" NOT NULL,
	"signer_name" text,
	"lat" double precision,
	"lon" double precision,
	"created_by" text COLLATE "C",
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attachments_localId_unique" UNIQUE("local_id"),
	CONSTRAINT "attachments_one_owner" CHECK (num_nonnulls("attachments"."wo_id", "attachments"."assetnum", "attachments"."location") = 1)
);
--> statement-breakpoint
CREATE TABLE "inventory_balances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"storeroom" text COLLATE "C" NOT NULL,
	"bin" text COLLATE "C" NOT NULL,
	"balance_key" text COLLATE "C" GENERATED ALWAYS AS (storeroom || '|' || bin || '|' || itemnum) STORED NOT NULL,
	"shelf_key" text COLLATE "C" GENERATED ALWAYS AS (regexp_replace(regexp_replace(bin, '([0-9]+)', '00000\1', 'g'), '0*([0-9]{6,})', '\1', 'g')) STORED NOT NULL,
	"current_bal" numeric(14, 2) DEFAULT 0 NOT NULL,
	"count_local_id" uuid,
	"physical_count" numeric(14, 2),
	"counted_at" timestamp (3) with time zone,
	"counted_by" text COLLATE "C",
	"variance" numeric(14, 2),
	"is_reconciled" boolean DEFAULT false NOT NULL,
	"count_status" text GENERATED ALWAYS AS (case when is_reconciled then 'reconciled' when variance = 0 then 'matches' when abs(variance) > 0.1 * abs(physical_count - variance) then 'flagged' when variance <> 0 then 'differs' end) STORED,
	"reconciled_count_at" timestamp (3) with time zone,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "inventory_balances_bin" UNIQUE("site_id","itemnum","storeroom","bin"),
	CONSTRAINT "inventory_balances_key" UNIQUE("site_id","balance_key"),
	CONSTRAINT "inventory_balances_bin_format" CHECK ("inventory_balances"."bin" ~ '^[^|]+$')
);
--> statement-breakpoint
CREATE TABLE "inventory_counts" (
	"local_id" uuid PRIMARY KEY NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"storeroom" text COLLATE "C" NOT NULL,
	"bin" text COLLATE "C" NOT NULL,
	"qty" numeric(14, 2) NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"counted_by" text COLLATE "C" NOT NULL,
	CONSTRAINT "inventory_counts_qty_range" CHECK ("inventory_counts"."qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "inventory_movements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"storeroom" text COLLATE "C" NOT NULL,
	"bin" text COLLATE "C" NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inventory_movements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"local_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"line_index" smallint DEFAULT 0 NOT NULL,
	"movement_key" text COLLATE "C" GENERATED ALWAYS AS (local_id::text || ':' || line_index::text) STORED NOT NULL,
	"type" "movement_type" NOT NULL,
	"qty" numeric(14, 2) NOT NULL,
	"occurred_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"entered_by" text COLLATE "C",
	"wo_id" uuid,
	"issue_local_id" uuid,
	CONSTRAINT "inventory_movements_key" UNIQUE("site_id","movement_key"),
	CONSTRAINT "inventory_movements_type_rules" CHECK (case "inventory_movements"."type"
        when 'issue' then "inventory_movements"."qty" < 0 and "inventory_movements"."wo_id" is not null
        when 'return' then "inventory_movements"."qty" > 0 and "inventory_movements"."wo_id" is not null and "inventory_movements"."issue_local_id" is not null
        else "inventory_movements"."wo_id" is null end)
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"barcode" text COLLATE "C",
	"issue_unit" text DEFAULT 'each' NOT NULL,
	"unit_cost" numeric(14, 2),
	"reorder_point" numeric(14, 2),
	"total_bal" numeric(14, 2) DEFAULT 0 NOT NULL,
	"stock_status" text GENERATED ALWAYS AS (case when total_bal <= 0 then 'out' when total_bal <= reorder_point then 'low' else 'inStock' end) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(itemnum collate "und-x-icu" || ' ' || description || ' ' || coalesce(barcode, ''))) STORED NOT NULL,
	CONSTRAINT "items_site_itemnum" UNIQUE("site_id","itemnum")
);
--> statement-breakpoint
CREATE TABLE "planned_materials" (
	"wo_id" uuid NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"qty" numeric(14, 2) NOT NULL,
	CONSTRAINT "planned_materials_wo_id_itemnum_pk" PRIMARY KEY("wo_id","itemnum"),
	CONSTRAINT "planned_materials_qty_range" CHECK ("planned_materials"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "storerooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"storeroom" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	CONSTRAINT "storerooms_site_storeroom" UNIQUE("site_id","storeroom"),
	CONSTRAINT "storerooms_code_format" CHECK ("storerooms"."storeroom" ~ '^[^|]+$')
);
--> statement-breakpoint
CREATE TABLE "meter_readings" (
	"local_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "meter_readings_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"meter_id" uuid NOT NULL,
	"value" text NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	"read_by" text COLLATE "C",
	"is_rollover" boolean DEFAULT false NOT NULL,
	"is_out_of_range" boolean DEFAULT false NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"inspection_id" uuid,
	"seq" integer
);
--> statement-breakpoint
CREATE TABLE "meters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"assetnum" text COLLATE "C" NOT NULL,
	"meter_name" text COLLATE "C" NOT NULL,
	"meter_key" text COLLATE "C" GENERATED ALWAYS AS (assetnum || ':' || meter_name) STORED NOT NULL,
	"description" text NOT NULL,
	"type" "meter_type" NOT NULL,
	"unit" text,
	"min" double precision,
	"max" double precision,
	"rollover_value" double precision,
	"domain_values" text[],
	CONSTRAINT "meters_site_asset_name" UNIQUE("site_id","assetnum","meter_name"),
	CONSTRAINT "meters_site_key" UNIQUE("site_id","meter_key"),
	CONSTRAINT "meters_range_order" CHECK ("meters"."min" <= "meters"."max"),
	CONSTRAINT "meters_rollover_positive" CHECK ("meters"."rollover_value" > 0),
	CONSTRAINT "meters_domain_values" CHECK ("meters"."type" <> 'characteristic' or coalesce(cardinality("meters"."domain_values"), 0) > 0)
);
--> statement-breakpoint
CREATE TABLE "start_center_portlets" (
	"group_id" text COLLATE "C" NOT NULL,
	"source" text COLLATE "C" NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"target" numeric(14, 2),
	CONSTRAINT "start_center_portlets_group_id_source_pk" PRIMARY KEY("group_id","source")
);
--> statement-breakpoint
CREATE TABLE "purchase_order_lines" (
	"po_id" uuid NOT NULL,
	"line_num" integer NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"qty" numeric(14, 2) NOT NULL,
	"unit_cost" numeric(14, 2) NOT NULL,
	CONSTRAINT "purchase_order_lines_po_id_line_num_pk" PRIMARY KEY("po_id","line_num"),
	CONSTRAINT "purchase_order_lines_qty_range" CHECK ("purchase_order_lines"."qty" > 0),
	CONSTRAINT "purchase_order_lines_unit_cost_range" CHECK ("purchase_order_lines"."unit_cost" >= 0)
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"total" numeric(14, 2) DEFAULT 0 NOT NULL,
	"rejection_reason" text,
	"rowstamp" integer DEFAULT 1 NOT NULL,
	"changed_by" text COLLATE "C",
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ponum" text COLLATE "C" NOT NULL,
	"vendor" text NOT NULL,
	"status" "purchase_order_status" DEFAULT 'WAPPR' NOT NULL,
	"order_date" date DEFAULT now() NOT NULL,
	"required_date" date,
	"search_text" text GENERATED ALWAYS AS (lower(ponum collate "und-x-icu" || ' ' || description || ' ' || vendor)) STORED NOT NULL,
	CONSTRAINT "purchase_orders_site_ponum" UNIQUE("site_id","ponum")
);
--> statement-breakpoint
CREATE TABLE "requisition_lines" (
	"pr_id" uuid NOT NULL,
	"line_num" integer NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"itemnum" text COLLATE "C" NOT NULL,
	"qty" numeric(14, 2) NOT NULL,
	"description" text NOT NULL,
	"issue_unit" text NOT NULL,
	"unit_cost" numeric(14, 2),
	"required_date" date NOT NULL,
	CONSTRAINT "requisition_lines_pr_id_line_num_pk" PRIMARY KEY("pr_id","line_num"),
	CONSTRAINT "requisition_lines_qty_range" CHECK ("requisition_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "requisitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"total" numeric(14, 2) DEFAULT 0 NOT NULL,
	"rejection_reason" text,
	"rowstamp" integer DEFAULT 1 NOT NULL,
	"changed_by" text COLLATE "C",
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"serial_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "requisitions_serial_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"prnum" text COLLATE "C" GENERATED ALWAYS AS ('PR-' || serial_number::text) STORED NOT NULL,
	"status" "requisition_status" NOT NULL,
	"wo_id" uuid,
	"requested_by" text COLLATE "C" NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower('PR-' || serial_number::text || ' ' || description collate "und-x-icu")) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inspection_stops" (
	"inspection_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"assetnum" text COLLATE "C",
	"location" text COLLATE "C",
	"description" text NOT NULL,
	"status" "stop_status" DEFAULT 'pending' NOT NULL,
	"recorded_at" timestamp (3) with time zone,
	"skip_reason" text,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"lat" double precision,
	"lon" double precision,
	CONSTRAINT "inspection_stops_inspection_id_seq_pk" PRIMARY KEY("inspection_id","seq"),
	CONSTRAINT "inspection_stops_skip_reason" CHECK (("inspection_stops"."status" = 'skipped') = ("inspection_stops"."skip_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"route_id" text COLLATE "C" NOT NULL,
	"route_description" text NOT NULL,
	"performed_by" text COLLATE "C" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "route_questions" (
	"site_id" text COLLATE "C" NOT NULL,
	"route_id" text COLLATE "C" NOT NULL,
	"seq" integer NOT NULL,
	"question_id" integer NOT NULL,
	"type" "question_type" NOT NULL,
	"text" text NOT NULL,
	"is_required" boolean DEFAULT true NOT NULL,
	"unit" text,
	"min" double precision,
	"max" double precision,
	"choices" text[],
	"failing_choices" text[],
	CONSTRAINT "route_questions_site_id_route_id_seq_question_id_pk" PRIMARY KEY("site_id","route_id","seq","question_id"),
	CONSTRAINT "route_questions_range_order" CHECK ("route_questions"."min" <= "route_questions"."max"),
	CONSTRAINT "route_questions_choices" CHECK ("route_questions"."type" <> 'choice' or coalesce(cardinality("route_questions"."choices"), 0) > 0)
);
--> statement-breakpoint
CREATE TABLE "route_stops" (
	"site_id" text COLLATE "C" NOT NULL,
	"route_id" text COLLATE "C" NOT NULL,
	"seq" integer NOT NULL,
	"assetnum" text COLLATE "C",
	"location" text COLLATE "C",
	"meter_names" text[],
	CONSTRAINT "route_stops_site_id_route_id_seq_pk" PRIMARY KEY("site_id","route_id","seq"),
	CONSTRAINT "route_stops_target" CHECK (num_nonnulls("route_stops"."assetnum", "route_stops"."location") > 0)
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"route_id" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"instructions" text,
	"interval_days" integer,
	CONSTRAINT "routes_site_route" UNIQUE("site_id","route_id"),
	CONSTRAINT "routes_interval_positive" CHECK ("routes"."interval_days" > 0)
);
--> statement-breakpoint
CREATE TABLE "group_grants" (
	"group_id" text COLLATE "C" NOT NULL,
	"grant" text COLLATE "C" NOT NULL,
	CONSTRAINT "group_grants_group_id_grant_pk" PRIMARY KEY("group_id","grant")
);
--> statement-breakpoint
CREATE TABLE "login_counters" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "security_groups" (
	"group_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"approval_limit" numeric(14, 2)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"site_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"allows_negative_balances" boolean DEFAULT false NOT NULL,
	"shared_version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_groups" (
	"user_id" uuid NOT NULL,
	"group_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "user_groups_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"username" text COLLATE "C" NOT NULL,
	"display_name" text NOT NULL,
	"craft" text,
	"password_hash" text,
	"must_change_password" boolean DEFAULT false NOT NULL,
	"is_disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_username_unique" UNIQUE("username"),
	CONSTRAINT "users_site_username" UNIQUE("site_id","username"),
	CONSTRAINT "users_username_lowercase" CHECK ("users"."username" = lower("users"."username"))
);
--> statement-breakpoint
CREATE TABLE "applied_transactions" (
	"user_id" uuid NOT NULL,
	"local_id" uuid NOT NULL,
	"payload_hash" text NOT NULL,
	"record_keys" json NOT NULL,
	CONSTRAINT "applied_transactions_user_id_local_id_pk" PRIMARY KEY("user_id","local_id")
);
--> statement-breakpoint
CREATE TABLE "record_history" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "record_history_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"local_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid,
	"device_id" text,
	"rowstamp" integer,
	"previous_rowstamp" integer,
	"status" text,
	"memo" text
);
--> statement-breakpoint
CREATE TABLE "sync_batches" (
	"user_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"outcome" json NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sync_batches_user_id_batch_id_pk" PRIMARY KEY("user_id","batch_id")
);
--> statement-breakpoint
CREATE TABLE "failure_codes" (
	"type" "failure_code_type" NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	CONSTRAINT "failure_codes_type_code_pk" PRIMARY KEY("type","code")
);
--> statement-breakpoint
CREATE TABLE "failure_reports" (
	"wo_id" uuid PRIMARY KEY NOT NULL,
	"problem_code" text COLLATE "C",
	"cause_code" text COLLATE "C",
	"remedy_code" text COLLATE "C"
);
--> statement-breakpoint
CREATE TABLE "labor_entries" (
	"local_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "labor_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"wo_id" uuid NOT NULL,
	"labor_code" text COLLATE "C" NOT NULL,
	"hours" numeric(14, 2) NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "labor_entries_hours_range" CHECK ("labor_entries"."hours" > 0 and "labor_entries"."hours" <= 24)
);
--> statement-breakpoint
CREATE TABLE "safety_items" (
	"wo_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" "safety_item_type" NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "safety_items_wo_id_position_pk" PRIMARY KEY("wo_id","position")
);
--> statement-breakpoint
CREATE TABLE "work_order_tasks" (
	"wo_id" uuid NOT NULL,
	"task_id" integer NOT NULL,
	"description" text NOT NULL,
	"status" "work_order_status" DEFAULT 'APPR' NOT NULL,
	CONSTRAINT "work_order_tasks_wo_id_task_id_pk" PRIMARY KEY("wo_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"record_version" uuid DEFAULT gen_random_uuid() NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"wonum" text COLLATE "C" NOT NULL,
	"description" text NOT NULL,
	"long_description" text,
	"status" "work_order_status" DEFAULT 'WAPPR' NOT NULL,
	"priority" smallint DEFAULT 3 NOT NULL,
	"work_type" "work_type" DEFAULT 'CM' NOT NULL,
	"assetnum" text COLLATE "C",
	"location" text COLLATE "C",
	"parent_wo_id" uuid,
	"assigned_to" text COLLATE "C",
	"reported_by" text COLLATE "C",
	"reported_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"due_date" date,
	"due_time" text,
	"scheduled_date" date,
	"estimated_hours" numeric(14, 2),
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"lat" double precision,
	"lon" double precision,
	"rowstamp" integer DEFAULT 1 NOT NULL,
	"changed_by" text COLLATE "C",
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"asset_description" text,
	"location_description" text,
	CONSTRAINT "work_orders_site_wonum" UNIQUE("site_id","wonum"),
	CONSTRAINT "work_orders_priority_range" CHECK ("work_orders"."priority" between 1 and 5),
	CONSTRAINT "work_orders_due_time_format" CHECK ("work_orders"."due_time" ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$')
);
--> statement-breakpoint
CREATE TABLE "workflow_transitions" (
	"from_status" "work_order_status" NOT NULL,
	"to_status" "work_order_status" NOT NULL,
	"grant" text COLLATE "C" NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "workflow_transitions_from_status_to_status_pk" PRIMARY KEY("from_status","to_status")
);
--> statement-breakpoint
ALTER TABLE "asset_moves" ADD CONSTRAINT "asset_moves_asset_id_assets_id_fk" FOREIGN KEY ("asset_id") REFERENCES "public"."assets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_location_fk" FOREIGN KEY ("site_id","location") REFERENCES "public"."locations"("site_id","location") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_parent_fk" FOREIGN KEY ("site_id","parent_assetnum") REFERENCES "public"."assets"("site_id","assetnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assets" ADD CONSTRAINT "assets_classification_fk" FOREIGN KEY ("site_id","classification") REFERENCES "public"."classifications"("site_id","classification") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_results" ADD CONSTRAINT "audit_results_audit_id_audits_id_fk" FOREIGN KEY ("audit_id") REFERENCES "public"."audits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audits" ADD CONSTRAINT "audits_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audits" ADD CONSTRAINT "audits_audited_by_users_username_fk" FOREIGN KEY ("audited_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audits" ADD CONSTRAINT "audits_location_fk" FOREIGN KEY ("site_id","location") REFERENCES "public"."locations"("site_id","location") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classifications" ADD CONSTRAINT "classifications_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_parent_fk" FOREIGN KEY ("site_id","parent_location") REFERENCES "public"."locations"("site_id","location") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "absences" ADD CONSTRAINT "absences_username_users_username_fk" FOREIGN KEY ("username") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_username_users_username_fk" FOREIGN KEY ("username") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_created_by_users_username_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_asset_fk" FOREIGN KEY ("site_id","assetnum") REFERENCES "public"."assets"("site_id","assetnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_location_fk" FOREIGN KEY ("site_id","location") REFERENCES "public"."locations"("site_id","location") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_balances" ADD CONSTRAINT "inventory_balances_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_balances" ADD CONSTRAINT "inventory_balances_counted_by_users_username_fk" FOREIGN KEY ("counted_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_balances" ADD CONSTRAINT "inventory_balances_item_fk" FOREIGN KEY ("site_id","itemnum") REFERENCES "public"."items"("site_id","itemnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_balances" ADD CONSTRAINT "inventory_balances_storeroom_fk" FOREIGN KEY ("site_id","storeroom") REFERENCES "public"."storerooms"("site_id","storeroom") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_counts" ADD CONSTRAINT "inventory_counts_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_counts" ADD CONSTRAINT "inventory_counts_counted_by_users_username_fk" FOREIGN KEY ("counted_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_counts" ADD CONSTRAINT "inventory_counts_balance_fk" FOREIGN KEY ("site_id","itemnum","storeroom","bin") REFERENCES "public"."inventory_balances"("site_id","itemnum","storeroom","bin") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_movements" ADD CONSTRAINT "inventory_movements_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_movements" ADD CONSTRAINT "inventory_movements_entered_by_users_username_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_movements" ADD CONSTRAINT "inventory_movements_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_movements" ADD CONSTRAINT "inventory_movements_balance_fk" FOREIGN KEY ("site_id","itemnum","storeroom","bin") REFERENCES "public"."inventory_balances"("site_id","itemnum","storeroom","bin") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_materials" ADD CONSTRAINT "planned_materials_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_materials" ADD CONSTRAINT "planned_materials_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_materials" ADD CONSTRAINT "planned_materials_item_fk" FOREIGN KEY ("site_id","itemnum") REFERENCES "public"."items"("site_id","itemnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storerooms" ADD CONSTRAINT "storerooms_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_read_by_users_username_fk" FOREIGN KEY ("read_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_stop_fk" FOREIGN KEY ("inspection_id","seq") REFERENCES "public"."inspection_stops"("inspection_id","seq") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_asset_fk" FOREIGN KEY ("site_id","assetnum") REFERENCES "public"."assets"("site_id","assetnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_center_portlets" ADD CONSTRAINT "start_center_portlets_group_id_security_groups_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."security_groups"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_po_id_purchase_orders_id_fk" FOREIGN KEY ("po_id") REFERENCES "public"."purchase_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_item_fk" FOREIGN KEY ("site_id","itemnum") REFERENCES "public"."items"("site_id","itemnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requisition_lines" ADD CONSTRAINT "requisition_lines_pr_id_requisitions_id_fk" FOREIGN KEY ("pr_id") REFERENCES "public"."requisitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requisition_lines" ADD CONSTRAINT "requisition_lines_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requisition_lines" ADD CONSTRAINT "requisition_lines_item_fk" FOREIGN KEY ("site_id","itemnum") REFERENCES "public"."items"("site_id","itemnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requisitions" ADD CONSTRAINT "requisitions_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requisitions" ADD CONSTRAINT "requisitions_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requisitions" ADD CONSTRAINT "requisitions_requested_by_users_username_fk" FOREIGN KEY ("requested_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspection_stops" ADD CONSTRAINT "inspection_stops_inspection_id_inspections_id_fk" FOREIGN KEY ("inspection_id") REFERENCES "public"."inspections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_performed_by_users_username_fk" FOREIGN KEY ("performed_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_route_fk" FOREIGN KEY ("site_id","route_id") REFERENCES "public"."routes"("site_id","route_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_questions" ADD CONSTRAINT "route_questions_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_questions" ADD CONSTRAINT "route_questions_stop_fk" FOREIGN KEY ("site_id","route_id","seq") REFERENCES "public"."route_stops"("site_id","route_id","seq") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_stops" ADD CONSTRAINT "route_stops_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_stops" ADD CONSTRAINT "route_stops_route_fk" FOREIGN KEY ("site_id","route_id") REFERENCES "public"."routes"("site_id","route_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_stops" ADD CONSTRAINT "route_stops_asset_fk" FOREIGN KEY ("site_id","assetnum") REFERENCES "public"."assets"("site_id","assetnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "route_stops" ADD CONSTRAINT "route_stops_location_fk" FOREIGN KEY ("site_id","location") REFERENCES "public"."locations"("site_id","location") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_grants" ADD CONSTRAINT "group_grants_group_id_security_groups_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."security_groups"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_groups" ADD CONSTRAINT "user_groups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_groups" ADD CONSTRAINT "user_groups_group_id_security_groups_group_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."security_groups"("group_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_transactions" ADD CONSTRAINT "applied_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_history" ADD CONSTRAINT "record_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_batches" ADD CONSTRAINT "sync_batches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "failure_reports" ADD CONSTRAINT "failure_reports_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "labor_entries" ADD CONSTRAINT "labor_entries_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "labor_entries" ADD CONSTRAINT "labor_entries_labor_code_users_username_fk" FOREIGN KEY ("labor_code") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_items" ADD CONSTRAINT "safety_items_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_tasks" ADD CONSTRAINT "work_order_tasks_wo_id_work_orders_id_fk" FOREIGN KEY ("wo_id") REFERENCES "public"."work_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_site_id_sites_site_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("site_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_parent_wo_id_work_orders_id_fk" FOREIGN KEY ("parent_wo_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_asset_fk" FOREIGN KEY ("site_id","assetnum") REFERENCES "public"."assets"("site_id","assetnum") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_location_fk" FOREIGN KEY ("site_id","location") REFERENCES "public"."locations"("site_id","location") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_assignee_fk" FOREIGN KEY ("site_id","assigned_to") REFERENCES "public"."users"("site_id","username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assets_location" ON "assets" USING btree ("site_id","location","assetnum");--> statement-breakpoint
CREATE INDEX "assets_parent" ON "assets" USING btree ("site_id","parent_assetnum","assetnum");--> statement-breakpoint
CREATE INDEX "assets_status" ON "assets" USING btree ("site_id","status","assetnum");--> statement-breakpoint
CREATE INDEX "assets_missing" ON "assets" USING btree ("site_id","assetnum") WHERE "assets"."missing_since" is not null;--> statement-breakpoint
CREATE INDEX "assets_search" ON "assets" USING gin (lower(coalesce("assetnum" collate "und-x-icu", '') || ' ' || coalesce("description" collate "und-x-icu", '') || ' ' || coalesce("barcode" collate "und-x-icu", '') || ' ' || coalesce("serial_number" collate "und-x-icu", '') || ' ' || coalesce("location" collate "und-x-icu", '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "audits_by_newest" ON "audits" USING btree ("site_id","finished_at","id");--> statement-breakpoint
CREATE INDEX "audits_location" ON "audits" USING btree ("site_id","location","finished_at");--> statement-breakpoint
CREATE INDEX "locations_parent" ON "locations" USING btree ("site_id","parent_location","location");--> statement-breakpoint
CREATE INDEX "locations_by_audit_due" ON "locations" USING btree ("site_id","audit_due_date","location");--> statement-breakpoint
CREATE INDEX "locations_search" ON "locations" USING gin (lower(coalesce("location" collate "und-x-icu", '') || ' ' || coalesce("description" collate "und-x-icu", '') || ' ' || coalesce("barcode" collate "und-x-icu", '')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "attachments_work_order" ON "attachments" USING btree ("wo_id");--> statement-breakpoint
CREATE INDEX "attachments_asset" ON "attachments" USING btree ("site_id","assetnum");--> statement-breakpoint
CREATE INDEX "attachments_location" ON "attachments" USING btree ("site_id","location");--> statement-breakpoint
CREATE INDEX "inventory_balances_by_shelf" ON "inventory_balances" USING btree ("site_id","storeroom","shelf_key","balance_key");--> statement-breakpoint
CREATE INDEX "inventory_balances_count_status" ON "inventory_balances" USING btree ("site_id","count_status");--> statement-breakpoint
CREATE INDEX "inventory_balances_search" ON "inventory_balances" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "inventory_movements_by_item" ON "inventory_movements" USING btree ("site_id","itemnum","occurred_at","movement_key");--> statement-breakpoint
CREATE INDEX "inventory_movements_by_time" ON "inventory_movements" USING btree ("site_id","occurred_at","movement_key");--> statement-breakpoint
CREATE INDEX "inventory_movements_work_order" ON "inventory_movements" USING btree ("wo_id");--> statement-breakpoint
CREATE INDEX "inventory_movements_issue" ON "inventory_movements" USING btree ("issue_local_id");--> statement-breakpoint
CREATE INDEX "items_by_stock_status" ON "items" USING btree ("site_id","stock_status","itemnum");--> statement-breakpoint
CREATE INDEX "items_search" ON "items" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "planned_materials_item" ON "planned_materials" USING btree ("site_id","itemnum");--> statement-breakpoint
CREATE INDEX "meter_readings_by_time" ON "meter_readings" USING btree ("meter_id","read_at","sequence");--> statement-breakpoint
CREATE INDEX "meter_readings_inspection" ON "meter_readings" USING btree ("inspection_id") WHERE "meter_readings"."inspection_id" is not null;--> statement-breakpoint
CREATE INDEX "purchase_order_lines_item" ON "purchase_order_lines" USING btree ("site_id","itemnum");--> statement-breakpoint
CREATE INDEX "purchase_orders_by_newest" ON "purchase_orders" USING btree ("site_id","order_date","ponum");--> statement-breakpoint
CREATE INDEX "purchase_orders_by_status" ON "purchase_orders" USING btree ("site_id","status","order_date","ponum");--> statement-breakpoint
CREATE INDEX "purchase_orders_search" ON "purchase_orders" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "requisition_lines_item" ON "requisition_lines" USING btree ("site_id","itemnum");--> statement-breakpoint
CREATE INDEX "requisitions_by_newest" ON "requisitions" USING btree ("site_id","requested_at","id");--> statement-breakpoint
CREATE INDEX "requisitions_by_status" ON "requisitions" USING btree ("site_id","status","requested_at","id");--> statement-breakpoint
CREATE INDEX "requisitions_requester" ON "requisitions" USING btree ("requested_by");--> statement-breakpoint
CREATE INDEX "requisitions_work_order" ON "requisitions" USING btree ("wo_id");--> statement-breakpoint
CREATE INDEX "requisitions_search" ON "requisitions" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "inspections_by_newest" ON "inspections" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "inspections_by_route" ON "inspections" USING btree ("site_id","route_id","started_at","id");--> statement-breakpoint
CREATE INDEX "inspections_finished" ON "inspections" USING btree ("site_id","route_id","finished_at");--> statement-breakpoint
CREATE INDEX "inspections_open" ON "inspections" USING btree ("site_id","performed_by") WHERE "inspections"."finished_at" is null;--> statement-breakpoint
CREATE INDEX "route_stops_asset" ON "route_stops" USING btree ("site_id","assetnum");--> statement-breakpoint
CREATE INDEX "route_stops_location" ON "route_stops" USING btree ("site_id","location");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "record_history_record" ON "record_history" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "labor_entries_work_order" ON "labor_entries" USING btree ("wo_id");--> statement-breakpoint
CREATE INDEX "labor_entries_by_time" ON "labor_entries" USING btree ("start_at","labor_code");--> statement-breakpoint
CREATE INDEX "work_orders_by_priority" ON "work_orders" USING btree ("site_id","priority",coalesce("due_date", 'infinity'::date),"wonum");--> statement-breakpoint
CREATE INDEX "work_orders_by_due" ON "work_orders" USING btree ("site_id",coalesce("due_date", 'infinity'::date),"priority","wonum");--> statement-breakpoint
CREATE INDEX "work_orders_current_by_priority" ON "work_orders" USING btree ("site_id","priority",coalesce("due_date", 'infinity'::date),"wonum") WHERE "work_orders"."status" not in ('CLOSE', 'CAN');--> statement-breakpoint
CREATE INDEX "work_orders_current_by_due" ON "work_orders" USING btree ("site_id",coalesce("due_date", 'infinity'::date),"priority","wonum") WHERE "work_orders"."status" not in ('CLOSE', 'CAN');--> statement-breakpoint
CREATE INDEX "work_orders_by_newest" ON "work_orders" USING btree ("site_id","reported_at","wonum");--> statement-breakpoint
CREATE INDEX "work_orders_assignee" ON "work_orders" USING btree ("site_id","assigned_to","status");--> statement-breakpoint
CREATE INDEX "work_orders_reporter" ON "work_orders" USING btree ("site_id","reported_by","status") WHERE "work_orders"."reported_by" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_serial_number" ON "work_orders" USING btree ("site_id",(substring(upper("wonum") from '^WO-([0-9]+)$')::numeric));--> statement-breakpoint
CREATE INDEX "work_orders_status" ON "work_orders" USING btree ("site_id","status","priority","work_type","due_date");--> statement-breakpoint
CREATE INDEX "work_orders_asset" ON "work_orders" USING btree ("site_id","assetnum");--> statement-breakpoint
CREATE INDEX "work_orders_location" ON "work_orders" USING btree ("site_id","location");--> statement-breakpoint
CREATE INDEX "work_orders_parent" ON "work_orders" USING btree ("parent_wo_id") WHERE "work_orders"."parent_wo_id" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_search" ON "work_orders" USING gin ("search_text" gin_trgm_ops);