CREATE TRIGGER `word_count_after_insert` AFTER INSERT ON `words` WHEN new.deleted_at IS NULL
BEGIN
  UPDATE profiles SET word_count = word_count + 1 WHERE id = new.profile_id;
END;
--> statement-breakpoint
CREATE TRIGGER `word_count_after_delete` AFTER DELETE ON `words` WHEN old.deleted_at IS NULL
BEGIN
  UPDATE profiles SET word_count = word_count - 1 WHERE id = old.profile_id;
END;
--> statement-breakpoint
CREATE TRIGGER `word_count_after_update` AFTER UPDATE OF deleted_at, profile_id ON `words`
BEGIN
  UPDATE profiles SET word_count = word_count - 1 WHERE id = old.profile_id AND old.deleted_at IS NULL;
  UPDATE profiles SET word_count = word_count + 1 WHERE id = new.profile_id AND new.deleted_at IS NULL;
END;
