-- AAC and JPEG are compressed already, so store them out of line without another attempt.
ALTER TABLE "media" ALTER COLUMN "content" SET STORAGE EXTERNAL;
