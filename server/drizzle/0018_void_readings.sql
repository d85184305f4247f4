ALTER TABLE "meter_readings" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD COLUMN "voided_by" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_voided_by_users_username_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."users"("username") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- A meter's JSON gains readBy in each reading, so devices must download it again.
UPDATE meters SET record_version = gen_random_uuid();
