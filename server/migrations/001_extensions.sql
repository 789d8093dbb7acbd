-- Up Migration
CREATE EXTENSION IF NOT EXISTS postgis;
