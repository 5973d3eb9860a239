ALTER TABLE "sessions" DROP CONSTRAINT "sessions_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "financial_docs" ADD COLUMN "is_per_visit" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "financial_docs" ADD COLUMN "is_delivery_pending" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "account_deleted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "visit_estimate_id" uuid;--> statement-breakpoint
ALTER TABLE "work_order_series" ADD COLUMN "visit_estimate_id" uuid;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "work_orders_visit_estimate_index" ON "work_orders" USING btree ("company_id","visit_estimate_id") WHERE "work_orders"."visit_estimate_id" is not null;