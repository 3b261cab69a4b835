CREATE TABLE "alerts" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"priority" text NOT NULL,
	"detail" text NOT NULL,
	"photo_urls" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"job_id" uuid,
	"checklist_result_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"resolved_by_id" uuid,
	"resolution_note" text,
	CONSTRAINT "alerts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "account_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"issuer_id" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	"used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "checklist_results" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"shift_id" uuid,
	"job_id" uuid,
	"answers" jsonb NOT NULL,
	"result" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "checklist_results_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"licence_status" text DEFAULT 'active' NOT NULL,
	"licence_expiry" date NOT NULL,
	"fatigue_limits" jsonb NOT NULL,
	"default_requirements" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"received_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "corrections_received_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"stop" text NOT NULL,
	"load_line_id" uuid,
	"quantity" double precision,
	"docket_no" text,
	"reason" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "corrections_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"file_url" text NOT NULL,
	"mime" text NOT NULL,
	"personal" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "documents_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "fatigue_events" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"correction_reason" text,
	"corrected_at" timestamp with time zone,
	CONSTRAINT "fatigue_events_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_steps" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"received_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "job_steps_received_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"driver_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"location_id" uuid,
	"job_version" integer NOT NULL,
	"quantities" jsonb NOT NULL,
	"proofs" jsonb NOT NULL,
	"docket_no" text,
	"occurred_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "job_steps_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_versions" (
	"company_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"plan" jsonb NOT NULL,
	"changed_fields" jsonb NOT NULL,
	"mutation_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "job_versions_company_id_job_id_version_pk" PRIMARY KEY("company_id","job_id","version")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_number" integer NOT NULL,
	"source" text NOT NULL,
	"copied_from_job_id" uuid,
	"status" text DEFAULT 'planned' NOT NULL,
	"driver_id" uuid,
	"run_order" integer NOT NULL,
	"service_date" date NOT NULL,
	"customer" text NOT NULL,
	"project_id" uuid,
	"origin_id" uuid,
	"destination_id" uuid,
	"window_start" timestamp with time zone,
	"window_end" timestamp with time zone,
	"notes" text NOT NULL,
	"load_lines" jsonb NOT NULL,
	"requires" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"seen_version" integer DEFAULT 0 NOT NULL,
	"changed_fields" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"invoice_totals" jsonb,
	"completed_at" timestamp with time zone,
	"cancelled_at" timestamp with time zone,
	"withdrawn_at" timestamp with time zone,
	"withdrawal_reason" text,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "jobs_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "mass_records" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"received_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "mass_records_received_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"gross_kg" integer NOT NULL,
	"axle_kg" jsonb NOT NULL,
	"limits" jsonb NOT NULL,
	"over_limit" boolean NOT NULL,
	"recorded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mass_records_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"owner_type" text,
	"owner_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "media_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"thread_driver_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "messages_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"company_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "positions_company_id_driver_id_at_pk" PRIMARY KEY("company_id","driver_id","at")
);
--> statement-breakpoint
CREATE TABLE "checklist_templates" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"items" jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "checklist_templates_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"radius_m" integer NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "locations_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "projects_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"rego" text NOT NULL,
	"configuration" text NOT NULL,
	"gml_kg" integer NOT NULL,
	"cml_kg" integer NOT NULL,
	"cml_enrolled" boolean DEFAULT false NOT NULL,
	"tare_kg" integer,
	"axle_groups" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"faults" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"archived_at" timestamp with time zone,
	CONSTRAINT "vehicles_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"prestart_id" uuid NOT NULL,
	"status" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone,
	CONSTRAINT "shifts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"company_id" uuid NOT NULL,
	"sequence_number" bigint NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"driver_id" uuid,
	"is_broadcast" boolean NOT NULL,
	CONSTRAINT "changes_company_id_sequence_number_pk" PRIMARY KEY("company_id","sequence_number")
);
--> statement-breakpoint
CREATE TABLE "mutations" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"records" jsonb NOT NULL,
	CONSTRAINT "mutations_company_id_user_id_id_pk" PRIMARY KEY("company_id","user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint DEFAULT 0 NOT NULL,
	"pruned_sequence_number" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"role" text NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"nav_pref" text DEFAULT 'google' NOT NULL,
	"voice_on" boolean DEFAULT true NOT NULL,
	"joined_at" timestamp with time zone,
	"archived_at" timestamp with time zone,
	CONSTRAINT "users_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "wait_events" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"stop" text NOT NULL,
	"location_id" uuid,
	"source" text NOT NULL,
	"entered_at" timestamp with time zone NOT NULL,
	"left_at" timestamp with time zone,
	"minutes" integer,
	CONSTRAINT "wait_events_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_company_id_vehicle_id_vehicles_company_id_id_fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_links" ADD CONSTRAINT "account_links_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_company_id_user_id_users_company_id_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_results" ADD CONSTRAINT "checklist_results_company_id_template_id_checklist_templates_company_id_id_fk" FOREIGN KEY ("company_id","template_id") REFERENCES "public"."checklist_templates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_results" ADD CONSTRAINT "checklist_results_company_id_driver_id_users_company_id_id_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_results" ADD CONSTRAINT "checklist_results_company_id_vehicle_id_vehicles_company_id_id_fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_results" ADD CONSTRAINT "checklist_results_company_id_shift_id_shifts_company_id_id_fk" FOREIGN KEY ("company_id","shift_id") REFERENCES "public"."shifts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_results" ADD CONSTRAINT "checklist_results_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fatigue_events" ADD CONSTRAINT "fatigue_events_company_id_driver_id_users_company_id_id_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fatigue_events" ADD CONSTRAINT "fatigue_events_company_id_shift_id_shifts_company_id_id_fk" FOREIGN KEY ("company_id","shift_id") REFERENCES "public"."shifts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_steps" ADD CONSTRAINT "job_steps_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_steps" ADD CONSTRAINT "job_steps_company_id_shift_id_shifts_company_id_id_fk" FOREIGN KEY ("company_id","shift_id") REFERENCES "public"."shifts"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_versions" ADD CONSTRAINT "job_versions_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_copied_from_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","copied_from_job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_driver_id_users_company_id_id_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_project_id_projects_company_id_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_origin_id_locations_company_id_id_fk" FOREIGN KEY ("company_id","origin_id") REFERENCES "public"."locations"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_company_id_destination_id_locations_company_id_id_fk" FOREIGN KEY ("company_id","destination_id") REFERENCES "public"."locations"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mass_records" ADD CONSTRAINT "mass_records_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mass_records" ADD CONSTRAINT "mass_records_company_id_vehicle_id_vehicles_company_id_id_fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_company_id_thread_driver_id_users_company_id_id_fk" FOREIGN KEY ("company_id","thread_driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_company_id_driver_id_users_company_id_id_fk" FOREIGN KEY ("company_id","driver_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_company_id_vehicle_id_vehicles_company_id_id_fk" FOREIGN KEY ("company_id","vehicle_id") REFERENCES "public"."vehicles"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wait_events" ADD CONSTRAINT "wait_events_company_id_job_id_jobs_company_id_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wait_events" ADD CONSTRAINT "wait_events_company_id_location_id_locations_company_id_id_fk" FOREIGN KEY ("company_id","location_id") REFERENCES "public"."locations"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_company_id_resolved_at_index" ON "alerts" USING btree ("company_id","resolved_at");--> statement-breakpoint
CREATE INDEX "alerts_company_id_job_id_index" ON "alerts" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "alerts_company_id_checklist_result_id_index" ON "alerts" USING btree ("company_id","checklist_result_id");--> statement-breakpoint
CREATE INDEX "account_links_company_id_user_id_index" ON "account_links" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE INDEX "sessions_company_id_user_id_index" ON "sessions" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE INDEX "checklist_results_company_id_completed_at_index" ON "checklist_results" USING btree ("company_id","completed_at");--> statement-breakpoint
CREATE INDEX "checklist_results_company_id_job_id_index" ON "checklist_results" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "corrections_company_id_job_id_index" ON "corrections" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "corrections_company_id_docket_no_index" ON "corrections" USING btree ("company_id","docket_no");--> statement-breakpoint
CREATE INDEX "corrections_docket_serial_index" ON "corrections" USING btree ("company_id",ltrim("docket_no", 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'));--> statement-breakpoint
CREATE INDEX "documents_company_id_owner_type_owner_id_index" ON "documents" USING btree ("company_id","owner_type","owner_id");--> statement-breakpoint
CREATE INDEX "documents_company_id_file_url_index" ON "documents" USING btree ("company_id","file_url");--> statement-breakpoint
CREATE INDEX "fatigue_events_company_id_driver_id_at_index" ON "fatigue_events" USING btree ("company_id","driver_id","at");--> statement-breakpoint
CREATE INDEX "fatigue_events_company_id_at_index" ON "fatigue_events" USING btree ("company_id","at");--> statement-breakpoint
CREATE INDEX "job_steps_company_id_job_id_index" ON "job_steps" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "job_steps_company_id_shift_id_index" ON "job_steps" USING btree ("company_id","shift_id");--> statement-breakpoint
CREATE INDEX "job_steps_company_id_docket_no_index" ON "job_steps" USING btree ("company_id","docket_no") WHERE docket_no is not null;--> statement-breakpoint
CREATE INDEX "job_steps_docket_serial_index" ON "job_steps" USING btree ("company_id",ltrim("docket_no", 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'));--> statement-breakpoint
CREATE INDEX "job_steps_company_id_vehicle_id_job_id_index" ON "job_steps" USING btree ("company_id","vehicle_id","job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_company_id_job_number_index" ON "jobs" USING btree ("company_id","job_number");--> statement-breakpoint
CREATE INDEX "jobs_company_id_service_date_job_number_index" ON "jobs" USING btree ("company_id","service_date","job_number");--> statement-breakpoint
CREATE INDEX "jobs_company_id_customer_service_date_job_number_index" ON "jobs" USING btree ("company_id","customer","service_date","job_number");--> statement-breakpoint
CREATE INDEX "jobs_company_id_driver_id_service_date_job_number_index" ON "jobs" USING btree ("company_id","driver_id","service_date","job_number");--> statement-breakpoint
CREATE INDEX "jobs_company_id_updated_at_index" ON "jobs" USING btree ("company_id","updated_at");--> statement-breakpoint
CREATE INDEX "jobs_company_id_completed_at_index" ON "jobs" USING btree ("company_id","completed_at");--> statement-breakpoint
CREATE INDEX "jobs_unfinished_index" ON "jobs" USING btree ("company_id","driver_id") WHERE status not in ('completed', 'cancelled') and withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "mass_records_company_id_job_id_index" ON "mass_records" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "mass_records_company_id_recorded_at_index" ON "mass_records" USING btree ("company_id","recorded_at");--> statement-breakpoint
CREATE INDEX "messages_company_id_thread_driver_id_received_at_index" ON "messages" USING btree ("company_id","thread_driver_id","received_at");--> statement-breakpoint
CREATE INDEX "messages_company_id_received_at_index" ON "messages" USING btree ("company_id","received_at");--> statement-breakpoint
CREATE INDEX "messages_company_id_read_at_index" ON "messages" USING btree ("company_id","read_at");--> statement-breakpoint
CREATE INDEX "shifts_company_id_driver_id_start_at_index" ON "shifts" USING btree ("company_id","driver_id","start_at");--> statement-breakpoint
CREATE INDEX "shifts_company_id_end_at_index" ON "shifts" USING btree ("company_id","end_at");--> statement-breakpoint
CREATE INDEX "changes_company_id_driver_id_sequence_number_index" ON "changes" USING btree ("company_id","driver_id","sequence_number");--> statement-breakpoint
CREATE INDEX "changes_company_id_is_broadcast_sequence_number_index" ON "changes" USING btree ("company_id","is_broadcast","sequence_number");--> statement-breakpoint
CREATE INDEX "wait_events_company_id_job_id_index" ON "wait_events" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "wait_events_company_id_entered_at_index" ON "wait_events" USING btree ("company_id","entered_at");--> statement-breakpoint
CREATE INDEX "wait_events_company_id_driver_id_left_at_index" ON "wait_events" USING btree ("company_id","driver_id","left_at");