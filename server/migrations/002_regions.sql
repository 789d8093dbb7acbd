-- Up Migration

-- Importing a region again deletes its row, so a higher id always means newer data.
CREATE TABLE regions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE,
  bounds geometry(Polygon, 4326) NOT NULL,
  imagery_bounds geometry(Polygon, 4326),
  credits text[] NOT NULL DEFAULT '{}',
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- Everything that the topo tiles show, contours aside. Tiles that span regions are built from it.
CREATE TABLE map_features (
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  -- OpenStreetMap type and id, such as n1, w1 or r1. The parts of one line share it.
  id text NOT NULL,
  layer text NOT NULL,
  kind text NOT NULL,
  name text,
  elevation_m integer,
  -- Pin of a place whose kind is `other`.
  icon text,
  -- Of two places, the one with the lower rank is labelled first.
  rank integer NOT NULL DEFAULT 0,
  min_zoom smallint NOT NULL DEFAULT 0,
  geom geometry(Geometry, 3857) NOT NULL
);
CREATE INDEX ON map_features USING gist (geom);
CREATE INDEX ON map_features (id, layer);
CREATE INDEX ON map_features (region_id, layer);

CREATE TABLE contours (
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  elevation_m integer NOT NULL,
  geom geometry(LineString, 3857) NOT NULL
);
CREATE INDEX ON contours USING gist (geom);
CREATE INDEX ON contours (region_id);

-- Down Migration

DROP TABLE contours, map_features, regions;
