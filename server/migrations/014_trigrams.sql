-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;
