CREATE TABLE "mutations" (
	"company_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"sync_nonce" uuid NOT NULL,
	"member_id" uuid,
	"idempotency_key" text,
	"operation" text,
	"result" json,
	CONSTRAINT "mutations_company_id_sync_version_pk" PRIMARY KEY("company_id","sync_version")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "activity_events" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"actor_id" uuid,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"target_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "activity_events_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "ai_drafts" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"doc_type" text NOT NULL,
	"language" text NOT NULL,
	"prompt" text NOT NULL,
	"title" text NOT NULL,
	"output" text NOT NULL,
	"lines" jsonb NOT NULL,
	"client_id" uuid,
	"request_id" uuid,
	"work_order_id" uuid,
	"financial_doc_id" uuid,
	"is_admin_only" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "ai_drafts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"member_id" uuid,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "users_google_sub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"company_id" uuid,
	"product_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_events" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"repeat" text NOT NULL,
	"repeat_until" date,
	"day_of_month" smallint,
	"start_time" text,
	"end_time" text,
	"excluded_dates" jsonb NOT NULL,
	"member_ids" jsonb NOT NULL,
	"notes" text NOT NULL,
	"work_order_id" uuid,
	"latest_end" timestamp (3) with time zone GENERATED ALWAYS AS (case when repeat = 'none' then "end"
  else coalesce((repeat_until + 2 + ("end" - start)) at time zone 'UTC', 'infinity') end) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "calendar_events_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"text" text NOT NULL,
	"position" integer NOT NULL,
	"checked_at" timestamp (3) with time zone,
	"checked_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "checklist_items_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "checklist_templates" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"item_texts" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "checklist_templates_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text DEFAULT '' NOT NULL,
	"additional_addresses" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name || ' ' || coalesce(phone, '') || ' ' || coalesce(email, '') || ' ' || address || additional_addresses::text, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "clients_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "clock_actions" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"time_entry_id" uuid NOT NULL,
	"work_order_id" uuid,
	"entry_type" text NOT NULL,
	"type" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"device_time" timestamp (3) with time zone,
	"location" jsonb,
	"note" text,
	"rejection" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "clock_actions_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"trades" text[] NOT NULL,
	"city" text NOT NULL,
	"slug" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text DEFAULT '' NOT NULL,
	"country" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"week_starts_on" smallint NOT NULL,
	"portal_enabled" boolean DEFAULT true NOT NULL,
	"onboarding_dismissed" boolean DEFAULT false NOT NULL,
	"plan_tier" text NOT NULL,
	"plan_expires_at" timestamp (3) with time zone,
	"seat_limit" integer NOT NULL,
	"ai_quota_monthly" integer NOT NULL,
	"ai_used_this_month" integer DEFAULT 0 NOT NULL,
	"ai_topup_balance" integer DEFAULT 0 NOT NULL,
	"storage_quota_bytes" bigint NOT NULL,
	"storage_used_bytes" bigint DEFAULT 0 NOT NULL,
	"period_start" date NOT NULL,
	"period_day" smallint NOT NULL,
	"next_work_order_number" integer DEFAULT 1001 NOT NULL,
	"visits_generated_through" date,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name || ' ' || city, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"sync_nonce" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "companies_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"folder" text DEFAULT '' NOT NULL,
	"name" text NOT NULL,
	"shared_with_crew" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "documents_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "financial_docs" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"number" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"request_id" uuid,
	"estimate_id" uuid,
	"title" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lines" jsonb NOT NULL,
	"tax_rate" numeric NOT NULL,
	"discount" numeric(14, 2) NOT NULL,
	"discount_rate" numeric,
	"subtotal" numeric(14, 2) NOT NULL,
	"tax" numeric(14, 2) NOT NULL,
	"total" numeric(14, 2) NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"terms_days" integer NOT NULL,
	"issue_date" date,
	"due_date" date,
	"status" text DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"revision_id" uuid,
	"portal_token" text,
	"answered_by" text,
	"answered_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"ai_drafted" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize('#' || number::text || ' ' || title || ' ' || address, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "financial_docs_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "financial_docs_portalToken_unique" UNIQUE("portal_token")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"paid_on" date NOT NULL,
	"payment_method" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "payments_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_order_links" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"financial_doc_id" uuid NOT NULL,
	"financial_doc_type" text NOT NULL,
	"work_order_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "work_order_links_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoice_settings" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"next_estimate_number" integer NOT NULL,
	"next_invoice_number" integer NOT NULL,
	"tax_rate" numeric NOT NULL,
	"terms_days" integer NOT NULL,
	"payment_instructions" text NOT NULL,
	"payment_link" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "invoice_settings_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"price_list_item_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qty" numeric NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "materials_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "file_cleanups" (
	"key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"phase" text,
	"key" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"width" integer,
	"height" integer,
	"uploaded_by" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "media_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "media_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "media_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"phone" text,
	"role" text NOT NULL,
	"hourly_rate" numeric(14, 2),
	"active" boolean DEFAULT true NOT NULL,
	"invite_code" text,
	"invite_expires_at" timestamp (3) with time zone,
	"accepted_invite_code" text,
	"visibility_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "members_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "members_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"work_order_id" uuid,
	"thread_id" text GENERATED ALWAYS AS (coalesce(work_order_id::text, 'company')) STORED NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"expected_photo_count" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "messages_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"work_order_id" uuid,
	"thread_id" text GENERATED ALWAYS AS (coalesce(work_order_id::text, 'company')) STORED NOT NULL,
	"member_id" uuid NOT NULL,
	"last_read_sequence" bigint NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "read_markers_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "pay_adjustments" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"reason" text NOT NULL,
	"paycheck_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "pay_adjustments_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "paychecks" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"payroll_run_id" uuid NOT NULL,
	"sequence_number" integer NOT NULL,
	"status" text NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"pay_date" date NOT NULL,
	"hours" numeric NOT NULL,
	"regular_hours" numeric NOT NULL,
	"overtime_hours" numeric NOT NULL,
	"gross" numeric NOT NULL,
	"deductions" numeric NOT NULL,
	"net" numeric NOT NULL,
	"ytd_gross" numeric NOT NULL,
	"ytd_net" numeric NOT NULL,
	"earning_lines" jsonb NOT NULL,
	"deduction_lines" jsonb NOT NULL,
	"entries" jsonb NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "paychecks_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "pay_profiles" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"rates" jsonb NOT NULL,
	"deductions" jsonb NOT NULL,
	"opening_balance" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "pay_profiles_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "payroll_runs" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "payroll_runs_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "payroll_settings" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"overtime_enabled" boolean NOT NULL,
	"overtime_threshold_hours" numeric NOT NULL,
	"overtime_multiplier" numeric NOT NULL,
	"paid_breaks_enabled" boolean NOT NULL,
	"paid_break_max_minutes" numeric NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "payroll_settings_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_list_items" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"unit_price" numeric(14, 2) NOT NULL,
	"taxable" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "price_list_items_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"address" text NOT NULL,
	"details" text NOT NULL,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"status_token" text NOT NULL,
	"unsaved_photo_count" smallint DEFAULT 0 NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name || ' ' || coalesce(phone, '') || ' ' || address || ' ' || details, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "requests_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"author_name" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"invoice_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "reviews_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"signer_name" text NOT NULL,
	"path" text NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"collected_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "signatures_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entry_type" text DEFAULT 'job' NOT NULL,
	"work_order_id" uuid,
	"member_id" uuid NOT NULL,
	"clock_in" timestamp (3) with time zone NOT NULL,
	"clock_in_loc" jsonb,
	"clock_out" timestamp (3) with time zone,
	"clock_out_loc" jsonb,
	"breaks" jsonb NOT NULL,
	"note" text NOT NULL,
	"flags" jsonb NOT NULL,
	"corrections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"paycheck_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "time_entries_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "time_entries_work_order_check" CHECK ((entry_type = 'shop') = (work_order_id is null)),
	CONSTRAINT "time_entries_order_check" CHECK (clock_out >= clock_in)
);
--> statement-breakpoint
CREATE TABLE "time_entry_removals" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"clock_in" timestamp (3) with time zone NOT NULL,
	"clock_out" timestamp (3) with time zone,
	"removed_by" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "time_entry_removals_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_entry_reviews" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"work_order_id" uuid,
	"entry_type" text NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"actions" jsonb NOT NULL,
	"resolved_action_count" integer DEFAULT 0 NOT NULL,
	"accepted_action_count" integer DEFAULT 0 NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "time_entry_reviews_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_off_requests" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "time_off_requests_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_order_notes" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"written_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "work_order_notes_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"address" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"lead_id" uuid NOT NULL,
	"helper_ids" jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"price" numeric(14, 2),
	"taxable" boolean DEFAULT true NOT NULL,
	"billable" boolean DEFAULT true NOT NULL,
	"number" integer NOT NULL,
	"request_id" uuid,
	"series_id" uuid,
	"occurrence_date" date,
	"lat" double precision,
	"lng" double precision,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"has_invoice" boolean DEFAULT false NOT NULL,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(number::text || ' ' || title || ' ' || address, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "work_orders_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_order_series" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"address" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"lead_id" uuid NOT NULL,
	"helper_ids" jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"price" numeric(14, 2),
	"taxable" boolean DEFAULT true NOT NULL,
	"billable" boolean DEFAULT true NOT NULL,
	"checklist_texts" jsonb NOT NULL,
	"repeat" text NOT NULL,
	"repeat_until" date,
	"start_time" text,
	"end_time" text,
	"pauses" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "work_order_series_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "mutations" ADD CONSTRAINT "mutations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_actor_fk" FOREIGN KEY ("company_id","actor_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_drafts" ADD CONSTRAINT "ai_drafts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ai_drafts" ADD CONSTRAINT "ai_drafts_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_events" ADD CONSTRAINT "calendar_events_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_events" ADD CONSTRAINT "calendar_events_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_member_fk" FOREIGN KEY ("company_id","checked_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_templates" ADD CONSTRAINT "checklist_templates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_actions" ADD CONSTRAINT "clock_actions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_actions" ADD CONSTRAINT "clock_actions_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "financial_docs" ADD CONSTRAINT "financial_docs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "financial_docs" ADD CONSTRAINT "financial_docs_client_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "financial_docs" ADD CONSTRAINT "financial_docs_request_fk" FOREIGN KEY ("company_id","request_id") REFERENCES "public"."requests"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "financial_docs" ADD CONSTRAINT "financial_docs_estimate_fk" FOREIGN KEY ("company_id","estimate_id") REFERENCES "public"."financial_docs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_fk" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."financial_docs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_links" ADD CONSTRAINT "work_order_links_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_links" ADD CONSTRAINT "work_order_links_doc_fk" FOREIGN KEY ("company_id","financial_doc_id") REFERENCES "public"."financial_docs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_links" ADD CONSTRAINT "work_order_links_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_settings" ADD CONSTRAINT "invoice_settings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_price_list_item_fk" FOREIGN KEY ("company_id","price_list_item_id") REFERENCES "public"."price_list_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_fk" FOREIGN KEY ("company_id","sender_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_adjustments" ADD CONSTRAINT "pay_adjustments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_adjustments" ADD CONSTRAINT "pay_adjustments_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_adjustments" ADD CONSTRAINT "pay_adjustments_paycheck_fk" FOREIGN KEY ("company_id","paycheck_id") REFERENCES "public"."paychecks"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paychecks" ADD CONSTRAINT "paychecks_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paychecks" ADD CONSTRAINT "paychecks_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paychecks" ADD CONSTRAINT "paychecks_payroll_run_fk" FOREIGN KEY ("company_id","payroll_run_id") REFERENCES "public"."payroll_runs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_profiles" ADD CONSTRAINT "pay_profiles_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_profiles" ADD CONSTRAINT "pay_profiles_member_fk" FOREIGN KEY ("company_id","id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_runs" ADD CONSTRAINT "payroll_runs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_settings" ADD CONSTRAINT "payroll_settings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_list_items" ADD CONSTRAINT "price_list_items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_client_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_member_fk" FOREIGN KEY ("company_id","collected_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_paycheck_fk" FOREIGN KEY ("company_id","paycheck_id") REFERENCES "public"."paychecks"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_removals" ADD CONSTRAINT "time_entry_removals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_removals" ADD CONSTRAINT "time_entry_removals_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_removals" ADD CONSTRAINT "time_entry_removals_removed_by_fk" FOREIGN KEY ("company_id","removed_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_reviews" ADD CONSTRAINT "time_entry_reviews_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entry_reviews" ADD CONSTRAINT "time_entry_reviews_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_requests" ADD CONSTRAINT "time_off_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off_requests" ADD CONSTRAINT "time_off_requests_member_fk" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_notes" ADD CONSTRAINT "work_order_notes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_notes" ADD CONSTRAINT "work_order_notes_work_order_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_notes" ADD CONSTRAINT "work_order_notes_author_fk" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_client_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_lead_fk" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_request_fk" FOREIGN KEY ("company_id","request_id") REFERENCES "public"."requests"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_series_fk" FOREIGN KEY ("company_id","series_id") REFERENCES "public"."work_order_series"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_series" ADD CONSTRAINT "work_order_series_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_series" ADD CONSTRAINT "work_order_series_client_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_series" ADD CONSTRAINT "work_order_series_lead_fk" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "mutations_idempotency_index" ON "mutations" USING btree ("member_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "activity_events_sync_index" ON "activity_events" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "activity_events_at_index" ON "activity_events" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "activity_events_category_index" ON "activity_events" USING btree ("company_id","category","at","id");--> statement-breakpoint
CREATE INDEX "activity_events_type_index" ON "activity_events" USING btree ("company_id","type","at","id");--> statement-breakpoint
CREATE INDEX "ai_drafts_sync_index" ON "ai_drafts" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "ai_drafts_member_index" ON "ai_drafts" USING btree ("company_id","member_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_company_index" ON "purchases" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "calendar_events_sync_index" ON "calendar_events" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "calendar_events_work_order_fk_index" ON "calendar_events" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "calendar_events_start_index" ON "calendar_events" USING btree ("company_id","start","id","latest_end");--> statement-breakpoint
CREATE INDEX "calendar_events_latest_end_index" ON "calendar_events" USING btree ("company_id","latest_end");--> statement-breakpoint
CREATE INDEX "checklist_items_sync_index" ON "checklist_items" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "checklist_items_work_order_index" ON "checklist_items" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "checklist_templates_sync_index" ON "checklist_templates" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "clients_sync_index" ON "clients" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "clients_name_index" ON "clients" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "clients_phone_index" ON "clients" USING btree ("company_id","phone");--> statement-breakpoint
CREATE INDEX "clock_actions_sync_index" ON "clock_actions" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "clock_actions_time_entry_index" ON "clock_actions" USING btree ("company_id","time_entry_id");--> statement-breakpoint
CREATE INDEX "documents_sync_index" ON "documents" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "documents_name_index" ON "documents" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "financial_docs_sync_index" ON "financial_docs" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "financial_docs_estimate_fk_index" ON "financial_docs" USING btree ("company_id","estimate_id");--> statement-breakpoint
CREATE UNIQUE INDEX "financial_docs_number_index" ON "financial_docs" USING btree ("company_id","type","number");--> statement-breakpoint
CREATE UNIQUE INDEX "financial_docs_estimate_index" ON "financial_docs" USING btree ("company_id","estimate_id") WHERE "financial_docs"."deleted_at" is null and "financial_docs"."status" <> 'void';--> statement-breakpoint
CREATE INDEX "financial_docs_created_index" ON "financial_docs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "financial_docs_issue_date_index" ON "financial_docs" USING btree ("company_id","issue_date");--> statement-breakpoint
CREATE INDEX "financial_docs_status_index" ON "financial_docs" USING btree ("company_id","type","status");--> statement-breakpoint
CREATE INDEX "financial_docs_request_index" ON "financial_docs" USING btree ("company_id","request_id");--> statement-breakpoint
CREATE INDEX "financial_docs_client_index" ON "financial_docs" USING btree ("company_id","client_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_sync_index" ON "payments" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "payments_paid_on_index" ON "payments" USING btree ("company_id","paid_on");--> statement-breakpoint
CREATE INDEX "payments_invoice_index" ON "payments" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "work_order_links_sync_index" ON "work_order_links" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "work_order_links_work_order_fk_index" ON "work_order_links" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "work_order_links_work_order_index" ON "work_order_links" USING btree ("company_id","work_order_id","financial_doc_type") WHERE "work_order_links"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "work_order_links_doc_index" ON "work_order_links" USING btree ("company_id","financial_doc_id");--> statement-breakpoint
CREATE INDEX "invoice_settings_sync_index" ON "invoice_settings" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "materials_sync_index" ON "materials" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "materials_price_list_item_fk_index" ON "materials" USING btree ("company_id","price_list_item_id");--> statement-breakpoint
CREATE INDEX "materials_work_order_index" ON "materials" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "media_sync_index" ON "media" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "media_owner_index" ON "media" USING btree ("company_id","owner_id","added_at");--> statement-breakpoint
CREATE INDEX "members_sync_index" ON "members" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "members_user_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_active_per_user_index" ON "members" USING btree ("user_id") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_owner_index" ON "members" USING btree ("company_id") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "messages_sync_index" ON "messages" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "messages_work_order_fk_index" ON "messages" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "messages_thread_index" ON "messages" USING btree ("company_id","thread_id","sequence","id");--> statement-breakpoint
CREATE INDEX "read_markers_sync_index" ON "read_markers" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "read_markers_work_order_fk_index" ON "read_markers" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "read_markers_thread_index" ON "read_markers" USING btree ("company_id","thread_id","member_id");--> statement-breakpoint
CREATE INDEX "pay_adjustments_sync_index" ON "pay_adjustments" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "pay_adjustments_paycheck_index" ON "pay_adjustments" USING btree ("company_id","paycheck_id");--> statement-breakpoint
CREATE INDEX "paychecks_sync_index" ON "paychecks" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "paychecks_payroll_run_fk_index" ON "paychecks" USING btree ("company_id","payroll_run_id");--> statement-breakpoint
CREATE UNIQUE INDEX "paychecks_sequence_index" ON "paychecks" USING btree ("company_id","member_id","sequence_number") WHERE status = 'issued';--> statement-breakpoint
CREATE INDEX "paychecks_pay_date_index" ON "paychecks" USING btree ("company_id","pay_date","id");--> statement-breakpoint
CREATE INDEX "pay_profiles_sync_index" ON "pay_profiles" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "payroll_runs_sync_index" ON "payroll_runs" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "payroll_settings_sync_index" ON "payroll_settings" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "price_list_items_sync_index" ON "price_list_items" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "price_list_items_name_index" ON "price_list_items" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "requests_sync_index" ON "requests" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_status_token_index" ON "requests" USING btree ("status_token");--> statement-breakpoint
CREATE INDEX "requests_created_index" ON "requests" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_status_index" ON "requests" USING btree ("company_id","status","created_at");--> statement-breakpoint
CREATE INDEX "requests_client_index" ON "requests" USING btree ("company_id","client_id");--> statement-breakpoint
CREATE INDEX "requests_phone_index" ON "requests" USING btree ("phone","created_at");--> statement-breakpoint
CREATE INDEX "reviews_sync_index" ON "reviews" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_invoice_index" ON "reviews" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "reviews_created_index" ON "reviews" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "signatures_sync_index" ON "signatures" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "signatures_work_order_index" ON "signatures" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "time_entries_sync_index" ON "time_entries" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_one_open_index" ON "time_entries" USING btree ("company_id","member_id") WHERE clock_out is null and deleted_at is null;--> statement-breakpoint
CREATE INDEX "time_entries_clock_in_index" ON "time_entries" USING btree ("company_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_member_index" ON "time_entries" USING btree ("company_id","member_id","clock_out");--> statement-breakpoint
CREATE INDEX "time_entries_member_clock_in_index" ON "time_entries" USING btree ("company_id","member_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_paycheck_index" ON "time_entries" USING btree ("company_id","paycheck_id");--> statement-breakpoint
CREATE INDEX "time_entries_work_order_index" ON "time_entries" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "time_entry_removals_sync_index" ON "time_entry_removals" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "time_entry_reviews_sync_index" ON "time_entry_reviews" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "time_off_requests_sync_index" ON "time_off_requests" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "time_off_requests_start_index" ON "time_off_requests" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "work_order_notes_sync_index" ON "work_order_notes" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "work_order_notes_work_order_index" ON "work_order_notes" USING btree ("company_id","work_order_id");--> statement-breakpoint
CREATE INDEX "work_orders_sync_index" ON "work_orders" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_occurrence_index" ON "work_orders" USING btree ("company_id","series_id","occurrence_date");--> statement-breakpoint
CREATE INDEX "work_orders_request_index" ON "work_orders" USING btree ("company_id","request_id");--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_number_index" ON "work_orders" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "work_orders_start_index" ON "work_orders" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "work_orders_status_index" ON "work_orders" USING btree ("company_id","status","start","id");--> statement-breakpoint
CREATE INDEX "work_orders_uninvoiced_index" ON "work_orders" USING btree ("company_id","start","id") WHERE status = 'done' and billable and not has_invoice;--> statement-breakpoint
CREATE INDEX "work_orders_end_index" ON "work_orders" USING btree ("company_id","end");--> statement-breakpoint
CREATE INDEX "work_orders_closed_index" ON "work_orders" USING btree ("company_id","closed_at");--> statement-breakpoint
CREATE INDEX "work_orders_lead_index" ON "work_orders" USING btree ("company_id","lead_id");--> statement-breakpoint
CREATE INDEX "work_orders_helpers_index" ON "work_orders" USING gin ("helper_ids");--> statement-breakpoint
CREATE INDEX "work_orders_client_index" ON "work_orders" USING btree ("company_id","client_id","start");--> statement-breakpoint
CREATE INDEX "work_order_series_sync_index" ON "work_order_series" USING btree ("company_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "work_order_series_client_fk_index" ON "work_order_series" USING btree ("company_id","client_id");