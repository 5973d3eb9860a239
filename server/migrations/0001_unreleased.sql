ALTER TABLE "financial_docs" ADD COLUMN "is_per_visit" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "visit_estimate_id" uuid;--> statement-breakpoint
ALTER TABLE "work_order_series" ADD COLUMN "visit_estimate_id" uuid;--> statement-breakpoint
CREATE INDEX "work_orders_visit_estimate_index" ON "work_orders" USING btree ("company_id","visit_estimate_id") WHERE "work_orders"."visit_estimate_id" is not null;