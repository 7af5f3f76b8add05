CREATE TABLE "announcement_reads" (
	"building_id" uuid NOT NULL,
	"announcement_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "announcement_reads_announcement_id_user_id_pk" PRIMARY KEY("announcement_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "announcements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"edited_at" timestamp with time zone,
	CONSTRAINT "announcements_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"action" text NOT NULL,
	"by_user" uuid,
	"at" timestamp with time zone NOT NULL,
	"before" jsonb,
	"after" jsonb
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_key" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "blocks_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "buildings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"upi_id" text,
	"due_amount" bigint NOT NULL,
	"due_day" integer DEFAULT 10 NOT NULL,
	"reminder_start_day" integer DEFAULT 5 NOT NULL,
	"reminder_every_days" integer DEFAULT 3 NOT NULL,
	"last_reminded_on" date,
	"late_fee_enabled" boolean DEFAULT false NOT NULL,
	"late_fee" bigint DEFAULT 0 NOT NULL,
	"next_late_fee_date" date,
	"last_assessed_month" text,
	"corpus_opening" bigint NOT NULL,
	"start_month" text NOT NULL,
	"last_billed_month" text NOT NULL,
	"last_receipt_number" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"block_id" uuid,
	"number" text NOT NULL,
	"sort_key" text NOT NULL,
	"owner_name" text,
	"owner_phone" text,
	"owner_replaced_at" timestamp with time zone,
	"start_month" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "flats_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_sync_items" (
	"building_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"applied_at" timestamp with time zone NOT NULL,
	CONSTRAINT "applied_sync_items_building_id_user_id_client_id_pk" PRIMARY KEY("building_id","user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "job_ticks" (
	"building_id" uuid NOT NULL,
	"date" date NOT NULL,
	"job" text NOT NULL,
	"by_user" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "job_ticks_building_id_date_job_by_user_pk" PRIMARY KEY("building_id","date","job","by_user")
);
--> statement-breakpoint
CREATE TABLE "visitors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "visitors_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"name" text,
	"purpose" text NOT NULL,
	"occupant_role" text NOT NULL,
	"by_user" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claims_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"amount" bigint NOT NULL,
	"ref" text,
	"paid_on" date NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"payment_id" uuid,
	"rejection_reason" text,
	"resolved_by" uuid,
	"resolved_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "claims_amount_check" CHECK ("claims"."amount" > 0),
	CONSTRAINT "claims_payment_check" CHECK (("claims"."state" = 'confirmed') = ("claims"."payment_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"title" text NOT NULL,
	"vendor_id" uuid,
	"amount" bigint,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"remind_days_before" integer NOT NULL,
	"pending_reminder_date" date,
	"note" text,
	"file_id" uuid,
	"renewal_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "contracts_building_key" UNIQUE("building_id","id"),
	CONSTRAINT "contracts_dates_check" CHECK ("contracts"."start_date" <= "contracts"."end_date")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "expenses_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"category" text NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"vendor_id" uuid,
	"method" text,
	"note" text,
	"file_id" uuid,
	"repeated_from_id" uuid,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "expenses_building_key" UNIQUE("building_id","id"),
	CONSTRAINT "expenses_amount_check" CHECK ("expenses"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"building_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"owner_type" text,
	"owner_id" uuid,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "files_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "handovers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"report_file_id" uuid NOT NULL,
	"closing_balance" bigint NOT NULL,
	"last_audit_entry_id" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"date" date NOT NULL,
	"fingerprint" text NOT NULL,
	"balance_fingerprint" text,
	"has_reference" boolean NOT NULL,
	"payment_id" uuid,
	"expense_id" uuid,
	"income_id" uuid,
	"payer_upi_hash" text,
	"payer_name_hash" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "bank_transactions_record_check" CHECK (num_nonnulls("bank_transactions"."payment_id", "bank_transactions"."expense_id", "bank_transactions"."income_id") <= 1)
);
--> statement-breakpoint
CREATE TABLE "income_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "income_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"category" text NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"method" text,
	"note" text,
	"deleted" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "income_entries_building_key" UNIQUE("building_id","id"),
	CONSTRAINT "income_entries_amount_check" CHECK ("income_entries"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "late_fee_assessments" (
	"building_id" uuid NOT NULL,
	"month" text NOT NULL,
	"assessed_on" date NOT NULL,
	"fee_amount" bigint NOT NULL,
	CONSTRAINT "late_fee_assessments_building_id_month_pk" PRIMARY KEY("building_id","month")
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"building_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"due_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "allocations_payment_id_due_id_pk" PRIMARY KEY("payment_id","due_id"),
	CONSTRAINT "allocations_amount_check" CHECK ("allocations"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "dues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"month" text NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"paid_amount" bigint DEFAULT 0 NOT NULL,
	"waived" boolean DEFAULT false NOT NULL,
	"remaining_amount" bigint GENERATED ALWAYS AS (case when waived then 0 else amount - paid_amount end) STORED NOT NULL,
	"due_date" date NOT NULL,
	"levy_id" uuid,
	"assessed_on" date,
	"assessed_amount" bigint,
	"is_amount_overridden" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "dues_building_key" UNIQUE("building_id","id"),
	CONSTRAINT "dues_paid_amount_check" CHECK ("dues"."paid_amount" between 0 and "dues"."amount"),
	CONSTRAINT "dues_waived_check" CHECK (not "dues"."waived" or "dues"."paid_amount" = 0)
);
--> statement-breakpoint
CREATE TABLE "monthly_totals" (
	"building_id" uuid NOT NULL,
	"month" text NOT NULL,
	"income_amount" bigint NOT NULL,
	"expense_amount" bigint NOT NULL,
	CONSTRAINT "monthly_totals_building_id_month_pk" PRIMARY KEY("building_id","month")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"kind" text DEFAULT 'payment' NOT NULL,
	"month" text NOT NULL,
	"amount" bigint NOT NULL,
	"allocated_amount" bigint DEFAULT 0 NOT NULL,
	"covered_months" text[] DEFAULT '{}' NOT NULL,
	"advance_amount" bigint GENERATED ALWAYS AS (case when deleted then 0 else amount - allocated_amount end) STORED NOT NULL,
	"last_payable_month" text GENERATED ALWAYS AS (case when allocated_amount < amount then '9999-12' else greatest(month, covered_months[cardinality(covered_months)]) end) STORED NOT NULL,
	"method" text,
	"ref" text,
	"paid_on" date NOT NULL,
	"receipt_number" integer,
	"deleted" boolean DEFAULT false NOT NULL,
	"deletion_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_building_key" UNIQUE("building_id","id"),
	CONSTRAINT "payments_receipt_key" UNIQUE("receipt_number","building_id"),
	CONSTRAINT "payments_allocated_amount_check" CHECK ("payments"."allocated_amount" between 0 and "payments"."amount"),
	CONSTRAINT "payments_receipt_check" CHECK (num_nonnulls("payments"."method", "payments"."receipt_number") = case "payments"."kind" when 'payment' then 2 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "levies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "levies_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"name" text NOT NULL,
	"amount" bigint NOT NULL,
	"due_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "levies_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "join_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"flat_id" uuid,
	"role" text NOT NULL,
	"code" text NOT NULL,
	"phone" text,
	"issued_by" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"flat_id" uuid,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"is_co_owner" boolean DEFAULT false NOT NULL,
	"history_starts_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" text NOT NULL,
	"target_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"delivered_at" timestamp with time zone,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"flat_id" uuid,
	"effective_month" text NOT NULL,
	"amount" bigint,
	CONSTRAINT "rates_month_key" UNIQUE NULLS NOT DISTINCT("building_id","flat_id","effective_month")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"route" text NOT NULL,
	"key_hash" text NOT NULL,
	"request_hash" text NOT NULL,
	"result" json,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_route_key_hash_pk" PRIMARY KEY("user_id","route","key_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"subject" text NOT NULL,
	"limit_name" text NOT NULL,
	"request_count" integer NOT NULL,
	"window_ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limit_counters_subject_limit_name_pk" PRIMARY KEY("subject","limit_name")
);
--> statement-breakpoint
CREATE TABLE "request_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "request_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"note" text,
	"vendor_name" text,
	"cost" bigint,
	"by_user" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "requests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"flat_id" uuid,
	"source" text NOT NULL,
	"title" text NOT NULL,
	"description" text,
	"file_id" uuid,
	"state" text DEFAULT 'open' NOT NULL,
	"vendor_id" uuid,
	"cost" bigint,
	"expense_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"raised_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "requests_expense_id_unique" UNIQUE("expense_id"),
	CONSTRAINT "requests_building_key" UNIQUE("building_id","id"),
	CONSTRAINT "requests_cost_check" CHECK ("requests"."cost" is null or "requests"."expense_id" is null)
);
--> statement-breakpoint
CREATE TABLE "split_shares" (
	"building_id" uuid NOT NULL,
	"split_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"amount" bigint NOT NULL,
	"settled" boolean NOT NULL,
	CONSTRAINT "split_shares_split_id_user_id_pk" PRIMARY KEY("split_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "splits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "splits_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"title" text NOT NULL,
	"total" bigint NOT NULL,
	"method" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "splits_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"session_token_hash" text NOT NULL,
	"session_expires_at" timestamp with time zone NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_session_token_hash_unique" UNIQUE("session_token_hash"),
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sms_challenges" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"name" text,
	"email" text,
	"show_phone" boolean DEFAULT false NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "vendors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"name" text NOT NULL,
	"trade" text NOT NULL,
	"phone" text,
	"archived" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "vendors_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "meter_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"month" text NOT NULL,
	"reading" numeric(18, 3) NOT NULL,
	"old_meter_final" numeric(18, 3),
	"new_meter_first" numeric(18, 3),
	"captured_at" timestamp with time zone NOT NULL,
	"entered_by" uuid NOT NULL,
	CONSTRAINT "meter_readings_month_key" UNIQUE("building_id","month","flat_id"),
	CONSTRAINT "meter_readings_replacement_check" CHECK (("meter_readings"."old_meter_final" is null) = ("meter_readings"."new_meter_first" is null))
);
--> statement-breakpoint
CREATE TABLE "water_bills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "water_bills_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"building_id" uuid NOT NULL,
	"month" text NOT NULL,
	"billing_month" text NOT NULL,
	"due_date" date NOT NULL,
	"total_cost" bigint NOT NULL,
	"total_consumption" numeric(18, 3),
	"flat_count" integer NOT NULL,
	"reversed" boolean DEFAULT false NOT NULL,
	"posted_by" uuid NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "water_bills_building_key" UNIQUE("building_id","id")
);
--> statement-breakpoint
CREATE TABLE "water_settings" (
	"building_id" uuid PRIMARY KEY NOT NULL,
	"has_meters" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "water_shares" (
	"building_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"previous_reading" numeric(18, 3),
	"reading" numeric(18, 3),
	"old_meter_final" numeric(18, 3),
	"new_meter_first" numeric(18, 3),
	"consumption" numeric(18, 3),
	"amount" bigint NOT NULL,
	"due_id" uuid,
	CONSTRAINT "water_shares_bill_id_flat_id_pk" PRIMARY KEY("bill_id","flat_id"),
	CONSTRAINT "water_shares_amount_check" CHECK ("water_shares"."amount" >= 0)
);
--> statement-breakpoint
ALTER TABLE "announcement_reads" ADD CONSTRAINT "announcement_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcement_reads" ADD CONSTRAINT "announcement_reads_announcement_fk" FOREIGN KEY ("building_id","announcement_id") REFERENCES "public"."announcements"("building_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flats" ADD CONSTRAINT "flats_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flats" ADD CONSTRAINT "flats_block_fk" FOREIGN KEY ("building_id","block_id") REFERENCES "public"."blocks"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_sync_items" ADD CONSTRAINT "applied_sync_items_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_sync_items" ADD CONSTRAINT "applied_sync_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_ticks" ADD CONSTRAINT "job_ticks_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_ticks" ADD CONSTRAINT "job_ticks_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitors" ADD CONSTRAINT "visitors_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitors" ADD CONSTRAINT "visitors_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_resolved_by_users_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_payment_fk" FOREIGN KEY ("building_id","payment_id") REFERENCES "public"."payments"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_vendor_fk" FOREIGN KEY ("building_id","vendor_id") REFERENCES "public"."vendors"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_file_fk" FOREIGN KEY ("building_id","file_id") REFERENCES "public"."files"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_renewal_fk" FOREIGN KEY ("building_id","renewal_id") REFERENCES "public"."contracts"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_vendor_fk" FOREIGN KEY ("building_id","vendor_id") REFERENCES "public"."vendors"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_file_fk" FOREIGN KEY ("building_id","file_id") REFERENCES "public"."files"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_repeated_from_fk" FOREIGN KEY ("building_id","repeated_from_id") REFERENCES "public"."expenses"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_file_fk" FOREIGN KEY ("building_id","report_file_id") REFERENCES "public"."files"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transactions" ADD CONSTRAINT "bank_transactions_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transactions" ADD CONSTRAINT "bank_transactions_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transactions" ADD CONSTRAINT "bank_transactions_payment_fk" FOREIGN KEY ("building_id","payment_id") REFERENCES "public"."payments"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transactions" ADD CONSTRAINT "bank_transactions_expense_fk" FOREIGN KEY ("building_id","expense_id") REFERENCES "public"."expenses"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transactions" ADD CONSTRAINT "bank_transactions_income_fk" FOREIGN KEY ("building_id","income_id") REFERENCES "public"."income_entries"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "income_entries" ADD CONSTRAINT "income_entries_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "income_entries" ADD CONSTRAINT "income_entries_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "late_fee_assessments" ADD CONSTRAINT "late_fee_assessments_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_payment_fk" FOREIGN KEY ("building_id","payment_id") REFERENCES "public"."payments"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_due_fk" FOREIGN KEY ("building_id","due_id") REFERENCES "public"."dues"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues" ADD CONSTRAINT "dues_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues" ADD CONSTRAINT "dues_levy_fk" FOREIGN KEY ("building_id","levy_id") REFERENCES "public"."levies"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_totals" ADD CONSTRAINT "monthly_totals_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "levies" ADD CONSTRAINT "levies_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_codes" ADD CONSTRAINT "join_codes_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rates" ADD CONSTRAINT "rates_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rates" ADD CONSTRAINT "rates_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_events" ADD CONSTRAINT "request_events_request_fk" FOREIGN KEY ("building_id","request_id") REFERENCES "public"."requests"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_raised_by_users_id_fk" FOREIGN KEY ("raised_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_file_fk" FOREIGN KEY ("building_id","file_id") REFERENCES "public"."files"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_vendor_fk" FOREIGN KEY ("building_id","vendor_id") REFERENCES "public"."vendors"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_expense_fk" FOREIGN KEY ("building_id","expense_id") REFERENCES "public"."expenses"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "split_shares" ADD CONSTRAINT "split_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "split_shares" ADD CONSTRAINT "split_shares_split_fk" FOREIGN KEY ("building_id","split_id") REFERENCES "public"."splits"("building_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "splits" ADD CONSTRAINT "splits_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "splits" ADD CONSTRAINT "splits_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vendors" ADD CONSTRAINT "vendors_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_bills" ADD CONSTRAINT "water_bills_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_bills" ADD CONSTRAINT "water_bills_posted_by_users_id_fk" FOREIGN KEY ("posted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_settings" ADD CONSTRAINT "water_settings_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_shares" ADD CONSTRAINT "water_shares_bill_fk" FOREIGN KEY ("building_id","bill_id") REFERENCES "public"."water_bills"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_shares" ADD CONSTRAINT "water_shares_flat_fk" FOREIGN KEY ("building_id","flat_id") REFERENCES "public"."flats"("building_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_shares" ADD CONSTRAINT "water_shares_due_fk" FOREIGN KEY ("building_id","due_id") REFERENCES "public"."dues"("building_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "announcements_sequence_index" ON "announcements" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "announcements_pinned_index" ON "announcements" USING btree ("building_id","pinned","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_building_index" ON "audit_entries" USING btree ("building_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_type_index" ON "audit_entries" USING btree ("building_id","entity","id");--> statement-breakpoint
CREATE INDEX "audit_entries_user_index" ON "audit_entries" USING btree ("building_id","by_user","id");--> statement-breakpoint
CREATE INDEX "audit_entries_entity_index" ON "audit_entries" USING btree ("entity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "blocks_name_index" ON "blocks" USING btree ("building_id",lower("name"));--> statement-breakpoint
CREATE INDEX "flats_owner_phone_index" ON "flats" USING btree ("owner_phone");--> statement-breakpoint
CREATE UNIQUE INDEX "flats_number_index" ON "flats" USING btree (coalesce("block_id", "building_id"),lower("number"));--> statement-breakpoint
CREATE INDEX "applied_sync_items_applied_index" ON "applied_sync_items" USING btree ("applied_at");--> statement-breakpoint
CREATE INDEX "visitors_building_index" ON "visitors" USING btree ("building_id","at","sequence");--> statement-breakpoint
CREATE INDEX "visitors_at_index" ON "visitors" USING btree ("at");--> statement-breakpoint
CREATE INDEX "visitors_flat_index" ON "visitors" USING btree ("flat_id","at","sequence");--> statement-breakpoint
CREATE INDEX "claims_sequence_index" ON "claims" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "claims_flat_index" ON "claims" USING btree ("flat_id","sequence");--> statement-breakpoint
CREATE INDEX "claims_resolved_index" ON "claims" USING btree ("flat_id","resolved_at");--> statement-breakpoint
CREATE INDEX "claims_pending_index" ON "claims" USING btree ("building_id","flat_id") WHERE "claims"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "contracts_end_date_index" ON "contracts" USING btree ("building_id","end_date");--> statement-breakpoint
CREATE INDEX "contracts_reminder_index" ON "contracts" USING btree ("pending_reminder_date") WHERE "contracts"."renewal_id" is null;--> statement-breakpoint
CREATE INDEX "expenses_date_index" ON "expenses" USING btree ("building_id","date","sequence");--> statement-breakpoint
CREATE INDEX "expenses_vendor_index" ON "expenses" USING btree ("vendor_id","date","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "expenses_repeated_from_index" ON "expenses" USING btree ("repeated_from_id") WHERE not "expenses"."deleted";--> statement-breakpoint
CREATE INDEX "files_owner_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "files_unattached_index" ON "files" USING btree ("updated_at") WHERE "files"."owner_id" is null;--> statement-breakpoint
CREATE INDEX "handovers_sequence_index" ON "handovers" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "bank_transactions_date_index" ON "bank_transactions" USING btree ("building_id","date");--> statement-breakpoint
CREATE INDEX "income_entries_date_index" ON "income_entries" USING btree ("building_id","date","sequence");--> statement-breakpoint
CREATE INDEX "allocations_due_index" ON "allocations" USING btree ("due_id");--> statement-breakpoint
CREATE UNIQUE INDEX "dues_maintenance_index" ON "dues" USING btree ("flat_id","month") WHERE "dues"."kind" = 'maintenance';--> statement-breakpoint
CREATE UNIQUE INDEX "dues_late_fee_index" ON "dues" USING btree ("flat_id","month") WHERE "dues"."kind" = 'late_fee';--> statement-breakpoint
CREATE UNIQUE INDEX "dues_opening_balance_index" ON "dues" USING btree ("flat_id") WHERE "dues"."kind" = 'opening_balance';--> statement-breakpoint
CREATE INDEX "dues_levy_index" ON "dues" USING btree ("levy_id") WHERE "dues"."levy_id" is not null;--> statement-breakpoint
CREATE INDEX "dues_month_index" ON "dues" USING btree ("building_id","month") WHERE "dues"."month" is not null;--> statement-breakpoint
CREATE INDEX "dues_flat_index" ON "dues" USING btree ("flat_id","month");--> statement-breakpoint
CREATE INDEX "dues_deferred_index" ON "dues" USING btree ("flat_id","due_date") WHERE "dues"."kind" in ('levy', 'water');--> statement-breakpoint
CREATE INDEX "dues_unpaid_index" ON "dues" USING btree ("building_id","flat_id") WHERE "dues"."remaining_amount" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_opening_advance_index" ON "payments" USING btree ("flat_id") WHERE "payments"."kind" = 'opening_advance';--> statement-breakpoint
CREATE INDEX "payments_sequence_index" ON "payments" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "payments_flat_index" ON "payments" USING btree ("flat_id","sequence");--> statement-breakpoint
CREATE INDEX "payments_payable_index" ON "payments" USING btree ("flat_id","last_payable_month","paid_on");--> statement-breakpoint
CREATE INDEX "payments_ref_index" ON "payments" USING btree ("building_id",lower("ref")) WHERE "payments"."ref" is not null;--> statement-breakpoint
CREATE INDEX "payments_unallocated_index" ON "payments" USING btree ("building_id","flat_id") WHERE "payments"."advance_amount" > 0;--> statement-breakpoint
CREATE INDEX "levies_sequence_index" ON "levies" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "join_codes_phone_index" ON "join_codes" USING btree ("phone","code");--> statement-breakpoint
CREATE INDEX "join_codes_flat_index" ON "join_codes" USING btree ("building_id","flat_id");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_flat_id_index" ON "memberships" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "memberships_flat_index" ON "memberships" USING btree ("building_id","flat_id");--> statement-breakpoint
CREATE INDEX "notifications_user_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_created_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_undelivered_index" ON "notifications" USING btree ("id") WHERE "notifications"."delivered_at" is null;--> statement-breakpoint
CREATE INDEX "push_devices_user_index" ON "push_devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "request_events_request_index" ON "request_events" USING btree ("request_id","id");--> statement-breakpoint
CREATE INDEX "requests_sequence_index" ON "requests" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE INDEX "requests_state_index" ON "requests" USING btree ("building_id","state","sequence");--> statement-breakpoint
CREATE INDEX "requests_flat_index" ON "requests" USING btree ("flat_id","sequence");--> statement-breakpoint
CREATE INDEX "requests_author_index" ON "requests" USING btree ("raised_by","sequence");--> statement-breakpoint
CREATE INDEX "split_shares_user_index" ON "split_shares" USING btree ("building_id","user_id");--> statement-breakpoint
CREATE INDEX "split_shares_unsettled_index" ON "split_shares" USING btree ("building_id") WHERE not "split_shares"."settled";--> statement-breakpoint
CREATE INDEX "splits_creator_index" ON "splits" USING btree ("building_id","created_by");--> statement-breakpoint
CREATE INDEX "sessions_family_index" ON "sessions" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "water_bills_month_index" ON "water_bills" USING btree ("building_id","month") WHERE not "water_bills"."reversed";--> statement-breakpoint
CREATE INDEX "water_bills_sequence_index" ON "water_bills" USING btree ("building_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "water_shares_due_index" ON "water_shares" USING btree ("due_id");--> statement-breakpoint
CREATE INDEX "water_shares_flat_index" ON "water_shares" USING btree ("flat_id");