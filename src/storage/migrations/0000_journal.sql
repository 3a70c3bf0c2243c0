CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`audio` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `history_events` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`word_id` text NOT NULL,
	`version_id` text,
	`type` text NOT NULL,
	`field` text,
	`old_value` text,
	`new_value` text,
	`old_media_id` text,
	`new_media_id` text,
	`at` integer NOT NULL,
	`author_id` text,
	`author_name` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `history_events_by_word` ON `history_events` (`profile_id`,`word_id`);--> statement-breakpoint
CREATE INDEX `history_events_by_old_media` ON `history_events` (`old_media_id`) WHERE old_media_id is not null;--> statement-breakpoint
CREATE INDEX `history_events_by_new_media` ON `history_events` (`new_media_id`) WHERE new_media_id is not null;--> statement-breakpoint
CREATE TABLE `media_transfers` (
	`profile_id` text NOT NULL,
	`media_id` text NOT NULL,
	`kind` text NOT NULL,
	`word_id` text,
	`direction` text NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`rejection_code` text,
	PRIMARY KEY(`media_id`, `profile_id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `media_uploads_by_word` ON `media_transfers` (`word_id`) WHERE direction = 'upload';--> statement-breakpoint
CREATE TABLE `members` (
	`id` text NOT NULL,
	`profile_id` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`invite_expires_at` integer,
	PRIMARY KEY(`profile_id`, `id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`profile_id` text NOT NULL,
	`word_id` text,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`action` text NOT NULL,
	`rejection_code` text,
	`is_rejection_dismissed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `outbox_by_word` ON `outbox` (`profile_id`,`word_id`);--> statement-breakpoint
CREATE TABLE `profile_removals` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`author_id` text NOT NULL,
	`is_confirmed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`birth_date` text,
	`color` text NOT NULL,
	`avatar_media_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`word_count` integer DEFAULT 0 NOT NULL,
	`role` text DEFAULT 'owner' NOT NULL,
	`sync_consent` text,
	`server_updated_at` integer
);
--> statement-breakpoint
CREATE TABLE `released_media` (
	`media_id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`released_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `server_media` (
	`profile_id` text NOT NULL,
	`media_id` text NOT NULL,
	PRIMARY KEY(`profile_id`, `media_id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_account` (
	`author_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`reported_subscription` text,
	`is_phone_review_needed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `synced_profiles` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`author_id` text,
	`cursor` text,
	`stop_reason` text,
	`max_word_count` integer,
	`uploaded_word_id` text,
	`is_restoring` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text,
	`entity` text
);
--> statement-breakpoint
CREATE TABLE `versions` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`word_id` text NOT NULL,
	`child_form` text NOT NULL,
	`heard_on` text NOT NULL,
	`audio` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`author_id` text,
	`author_name` text NOT NULL,
	`child_form_key` text NOT NULL,
	`audio_media_id` text,
	`server_updated_at` integer,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `versions_by_word` ON `versions` (`word_id`);--> statement-breakpoint
CREATE INDEX `versions_by_heard_on` ON `versions` (`profile_id`,`heard_on`);--> statement-breakpoint
CREATE INDEX `versions_by_deleted_at` ON `versions` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `versions_by_audio` ON `versions` (`audio_media_id`) WHERE audio_media_id is not null;--> statement-breakpoint
CREATE TABLE `words` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`correct_word` text NOT NULL,
	`meaning` text,
	`photo_media_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`server_updated_at` integer,
	`has_conflict` integer DEFAULT false NOT NULL,
	`normalized_key` text NOT NULL,
	`meaning_key` text NOT NULL,
	`current_version_id` text,
	`first_heard_on` text DEFAULT '' NOT NULL,
	`version_count` integer DEFAULT 0 NOT NULL,
	`search_text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `words_by_profile` ON `words` (`profile_id`,`normalized_key`,`id`);--> statement-breakpoint
CREATE INDEX `words_by_first_heard_on` ON `words` (`profile_id`,`first_heard_on`,`created_at`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `words_by_version_count` ON `words` (`profile_id`,`version_count`,`first_heard_on`,`id`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `words_by_search_text` ON `words` (`profile_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `words_by_deleted_at` ON `words` (`deleted_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `words_by_photo` ON `words` (`photo_media_id`) WHERE photo_media_id is not null;