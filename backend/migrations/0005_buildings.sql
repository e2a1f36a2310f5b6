ALTER TABLE "customers" ADD COLUMN "building" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "flat" text;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "delivery_instruction" text;