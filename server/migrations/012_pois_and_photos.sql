-- Up Migration

CREATE TABLE pois (
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  -- Wikidata id, or else OpenStreetMap type and id.
  id text NOT NULL,
  title text NOT NULL,
  summary text NOT NULL,
  article_url text,
  image_url text,
  image_credit text,
  -- Number of Wikipedia languages with an article. A crowded view shows the highest.
  article_count integer NOT NULL,
  geom geometry(Point, 4326) NOT NULL
);
CREATE INDEX ON pois USING gist (geom);
CREATE INDEX ON pois (id);
CREATE INDEX ON pois (article_count DESC, id);
CREATE INDEX ON pois (region_id);

CREATE TABLE photos (
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  -- Hash of the served file.
  id text NOT NULL,
  url text NOT NULL,
  taken_at timestamptz,
  credit text,
  position geography(Point, 4326) NOT NULL
);
CREATE INDEX ON photos USING gist (position);
CREATE INDEX ON photos (region_id);

-- Down Migration

DROP TABLE photos, pois;
