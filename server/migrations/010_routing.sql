-- Up Migration

-- The walkable ways. The server splits them into a graph when it loads them, so regions connect.
CREATE TABLE routing_ways (
  region_id integer NOT NULL REFERENCES regions ON DELETE CASCADE,
  -- OpenStreetMap ids of the way and of its end nodes; equal for copies in overlapping regions.
  way_key text NOT NULL,
  -- See routing/wayProfile.ts. JSON null for a way that is closed to pedestrians.
  profile jsonb NOT NULL,
  -- See encodeWayPoints in routing/wayTable.ts.
  points bytea NOT NULL
);
CREATE INDEX ON routing_ways (region_id);

-- Down Migration

DROP TABLE routing_ways;
