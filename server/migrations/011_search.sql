-- Up Migration

-- One row for each name of a place.
CREATE TABLE search_names (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  place_id text NOT NULL,
  label text NOT NULL,
  kind text NOT NULL,
  elevation_m integer,
  -- From 0 to 1.
  importance real NOT NULL,
  -- See buildSearchTerms in search/terms.ts.
  terms text COLLATE "C" NOT NULL,
  geom geometry(Point, 3857) NOT NULL
);
-- Estimating the selectivity of a hundred LIKE patterns takes as long as running the query.
ALTER TABLE search_names ALTER terms SET STATISTICS 0;
CREATE INDEX ON search_names USING gist (geom);
CREATE INDEX ON search_names (region_id);

-- One row for each entry of search_names.terms, for prefix lookups.
CREATE TABLE search_terms (
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  term text COLLATE "C" NOT NULL,
  importance real NOT NULL,
  name_id bigint NOT NULL
);
CREATE INDEX ON search_terms (term, importance DESC) INCLUDE (name_id);
CREATE INDEX ON search_terms (region_id);

-- Down Migration

DROP TABLE search_terms, search_names;
