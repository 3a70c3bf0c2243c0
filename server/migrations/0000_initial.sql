CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recovery_code_hash" text NOT NULL,
	"sync_allowed_until" bigint NOT NULL,
	"unlimited_words" boolean NOT NULL,
	"subscription_verified_at" bigint NOT NULL,
	CONSTRAINT "accounts_recovery_code_hash_unique" UNIQUE("recovery_code_hash")
);
--> statement-breakpoint
CREATE TABLE "change_receipts" (
	"profile_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "change_receipts_pkey" PRIMARY KEY("profile_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"profile_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"sha256" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "media_pkey" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"status" text NOT NULL,
	"invite_code_hash" text NOT NULL,
	"invite_expires_at" bigint NOT NULL,
	"client_secret_hash" text,
	CONSTRAINT "members_invite_code_hash_unique" UNIQUE("invite_code_hash")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"owner_name" text DEFAULT '' NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"storage_bytes" bigint DEFAULT 0 NOT NULL,
	"was_restored" boolean DEFAULT false NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	"changed_at" bigint DEFAULT 0 NOT NULL,
	"media_checked_at" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"profile_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entity" text NOT NULL,
	"root_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"data" json NOT NULL,
	"merge_state" json,
	"deleted_at" bigint,
	CONSTRAINT "records_pkey" PRIMARY KEY("profile_id","id","entity")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"member_id" uuid,
	"profile_id" uuid,
	"device_name" text DEFAULT '' NOT NULL,
	"created_at" bigint NOT NULL,
	"last_seen_at" bigint NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "change_receipts" ADD CONSTRAINT "change_receipts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "members_profile_index" ON "members" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "profiles_account_index" ON "profiles" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "records_revision_index" ON "records" USING btree ("profile_id","revision");--> statement-breakpoint
CREATE INDEX "records_root_index" ON "records" USING btree ("profile_id","root_id");--> statement-breakpoint
CREATE INDEX "records_deleted_index" ON "records" USING btree ("deleted_at") WHERE "records"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");