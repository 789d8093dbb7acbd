-- Sorts osm_features into the layers and kinds of the map. Lengths and areas are in Web Mercator
-- meters, which are proportional to their size on the screen.

-- The lowest zoom at which length_m spans point_count points. A point is 78,271 m at zoom 0.
CREATE FUNCTION pg_temp.get_zoom_for_size(length_m double precision, point_count integer)
RETURNS integer LANGUAGE sql IMMUTABLE
RETURN ceil(ln(point_count * 78271 / (length_m + 1)) / ln(2));

CREATE TEMP TABLE classified_features (LIKE map_features INCLUDING DEFAULTS) ON COMMIT DROP;
ALTER TABLE classified_features DROP COLUMN region_id;

CREATE TEMP TABLE source_features ON COMMIT DROP AS
SELECT id, osm_type, osm_id, tags, ST_Dimension(geom) AS dimension, ST_Transform(geom, 3857) AS geom,
  nullif(btrim(CASE
    -- The map's fonts cover the Latin, Greek and Cyrillic scripts.
    WHEN tags ->> 'name' ~ '[\u0530-\u1DFF\u2E80-\uFFFF]'
    THEN coalesce(tags ->> 'name:en', tags ->> 'int_name', tags ->> 'name')
    ELSE coalesce(tags ->> 'name', tags ->> 'name:en')
  END), '') AS name,
  round(replace(
    substring(tags ->> 'ele' FROM '^\s*(-?\d{1,4}(?:[.,]\d{1,2}|\.\d{4,})?)\s*m?\s*$'), ',', '.'
  )::numeric)::integer AS elevation_m,
  coalesce(
    tags ->> 'highway' = 'via_ferrata'
    OR tags ->> 'route' = 'via_ferrata'
    OR (tags ->> 'highway' IN ('path', 'steps') AND tags ->> 'name' ~* '^v[ií]a ferra[td]a')
    OR (tags ? 'highway' AND tags ->> 'via_ferrata_scale' <> '0'),
    false
  ) AS is_via_ferrata
FROM osm_features;

-- An area appears at the zoom where it covers about 3 x 3 points.
INSERT INTO classified_features (id, layer, kind, min_zoom, geom)
SELECT id, CASE kind WHEN 'lake' THEN 'water' ELSE 'landcover' END, kind,
  least(greatest(pg_temp.get_zoom_for_size(sqrt(ST_Area(geom)), 3), 6), 14), geom
FROM source_features,
LATERAL (
  SELECT CASE
    WHEN tags ->> 'natural' = 'water' OR tags ->> 'landuse' = 'reservoir' THEN 'lake'
    WHEN tags ->> 'natural' = 'wood' OR tags ->> 'landuse' = 'forest' THEN 'forest'
    WHEN tags ->> 'natural' = 'glacier' THEN 'glacier'
  END AS kind
) class
WHERE dimension = 2 AND kind IS NOT NULL;

INSERT INTO classified_features (id, layer, kind, min_zoom, geom)
SELECT id, 'building', 'building', 14, geom
FROM source_features
WHERE dimension = 2 AND tags ->> 'building' <> 'no';

INSERT INTO classified_features (id, layer, kind, min_zoom, geom)
SELECT id, class.layer, class.kind, class.min_zoom, geom
FROM source_features
JOIN (
  VALUES
    ('waterway', '{river}'::text[], 'waterway', 'river', 9),
    ('waterway', '{stream,canal}', 'waterway', 'stream', 11),
    ('natural', '{cliff}', 'landmark_line', 'cliff', 13),
    ('aerialway', '{cable_car,gondola,mixed_lift,chair_lift}', 'landmark_line', 'lift', 13),
    ('railway', '{rail,narrow_gauge,funicular}', 'landmark_line', 'railway', 11)
) class (tag_key, tag_values, layer, kind, min_zoom) ON tags ->> tag_key = ANY (tag_values)
WHERE dimension = 1 AND coalesce(tags ->> 'tunnel', 'no') IN ('no', 'culvert');

INSERT INTO classified_features (id, layer, kind, min_zoom, geom)
SELECT id, 'road', CASE WHEN tags ->> 'tunnel' = 'yes' THEN 'tunnel' ELSE class.kind END,
  class.min_zoom, geom
FROM source_features
JOIN (
  VALUES
    ('{motorway,trunk,primary}'::text[], 'major', 7),
    ('{secondary}', 'major', 9),
    ('{tertiary}', 'minor', 10),
    ('{unclassified,road}', 'minor', 11),
    ('{motorway_link,trunk_link,primary_link,secondary_link,tertiary_link}', 'minor', 12),
    ('{residential,living_street}', 'minor', 12),
    ('{service,pedestrian,cycleway}', 'service', 13)
) class (highways, kind, min_zoom) ON tags ->> 'highway' = ANY (highways)
WHERE dimension = 1 AND tags ->> 'service' IS DISTINCT FROM 'parking_aisle';

-- Trails on a signed hiking route appear first.
INSERT INTO classified_features (id, layer, kind, min_zoom, geom)
SELECT id, 'trail',
  CASE
    WHEN tags ->> 'sac_scale' ~ 'alpine_hiking|^T[4-6]' THEN 'alpine'
    WHEN tags ->> 'sac_scale' ~ 'demanding_mountain_hiking|^T3' THEN 'demanding'
    WHEN tags ->> 'highway' = 'track' THEN 'track'
    WHEN tags ->> 'highway' IN ('footway', 'steps') AND route_member.way_id IS NULL
      AND NOT tags ? 'sac_scale' THEN 'footway'
    ELSE 'hiking'
  END,
  CASE
    WHEN route_member.way_id IS NOT NULL THEN 10
    WHEN coalesce(tags ->> 'foot', tags ->> 'access') IN ('no', 'private') THEN 14
    WHEN tags ->> 'highway' = 'path' OR tags ? 'sac_scale' THEN 11
    WHEN tags ->> 'highway' IN ('track', 'bridleway') THEN 12
    ELSE 14
  END,
  geom
FROM source_features
LEFT JOIN (
  SELECT DISTINCT unnest(refs) AS way_id
  FROM osm_relation_elements
  WHERE tags ->> 'route' IN ('hiking', 'foot')
) route_member ON route_member.way_id = osm_id
WHERE osm_type = 'w' AND dimension = 1 AND NOT is_via_ferrata
  AND tags ->> 'highway' IN ('path', 'track', 'footway', 'steps', 'bridleway')
  AND coalesce(tags ->> 'footway', '') NOT IN ('sidewalk', 'crossing');

-- Connected ways of one name become one line, which takes the lowest of their ids.
INSERT INTO classified_features (id, layer, kind, name, min_zoom, geom)
SELECT min(id), 'trail_name', kind, name, CASE kind WHEN 'via_ferrata' THEN 10 ELSE 12 END,
  (ST_Dump(ST_LineMerge(ST_Collect(geom)))).geom
FROM (
  SELECT id, name, geom, CASE WHEN is_via_ferrata THEN 'via_ferrata' ELSE 'trail' END AS kind,
    ST_ClusterDBSCAN(geom, 100, 1) OVER (PARTITION BY name, is_via_ferrata) AS cluster_number
  FROM source_features
  WHERE osm_type = 'w' AND dimension = 1 AND (
    is_via_ferrata
    OR (name IS NOT NULL AND tags ->> 'highway' IN ('path', 'track', 'footway', 'bridleway'))
  )
) way
GROUP BY kind, name, cluster_number;

-- A route that repeats the name of its via ferrata must not present it as a trail.
INSERT INTO classified_features (id, layer, kind, name, min_zoom, geom)
SELECT id, 'trail_name', 'trail', coalesce(name, tags ->> 'ref'), 12, (ST_Dump(geom)).geom
FROM source_features route
WHERE osm_type = 'r' AND dimension = 1 AND (name IS NOT NULL OR tags ? 'ref') AND NOT EXISTS (
  SELECT FROM classified_features way
  WHERE way.kind = 'via_ferrata' AND way.name = route.name AND way.geom && route.geom
);
