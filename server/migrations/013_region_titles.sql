-- Up Migration

-- The name that hikers see. regions.name is its URL-safe form.
ALTER TABLE regions ADD COLUMN title text;
UPDATE regions SET title = initcap(replace(name, '-', ' '));
ALTER TABLE regions ALTER title SET NOT NULL;

-- Down Migration

ALTER TABLE regions DROP COLUMN title;
