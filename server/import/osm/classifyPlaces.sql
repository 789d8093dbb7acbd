-- Adds the point features to classified_features, each with a rank and a minimum zoom.

CREATE TEMP TABLE place_candidates ON COMMIT DROP AS
SELECT DISTINCT ON (id) id, 'place' AS layer, class.kind, name, elevation_m, class.icon,
  -- A lake is named once it is about 16 points wide.
  CASE
    WHEN class.kind = 'lake' THEN greatest(class.min_zoom, pg_temp.get_zoom_for_size(sqrt(ST_Area(geom)), 16))
    ELSE class.min_zoom
  END AS min_zoom,
  dimension, geom AS shape, ST_PointOnSurface(geom) AS geom,
  class.base_rank
    -- Within a class, notable places come first, and then the higher or larger ones.
    - CASE WHEN tags ?| ARRAY['wikidata', 'wikipedia'] THEN 20 ELSE 0 END
    + CASE WHEN name IS NULL THEN 20000 ELSE 0 END
    - CASE
      WHEN class.kind = 'lake' THEN least(sqrt(ST_Area(geom)), 9000)::integer
      WHEN class.kind = 'settlement'
      THEN least(sqrt(coalesce(substring(tags ->> 'population' FROM '^\d{1,9}$')::integer, 0)), 9000)::integer
      ELSE coalesce(elevation_m, 0)
    END AS rank
FROM source_features
JOIN (
  VALUES
    ('{"place": "city"}'::jsonb, 'settlement', NULL, 4, 10000),
    ('{"place": "town"}', 'settlement', NULL, 6, 20000),
    ('{"place": "village"}', 'settlement', NULL, 9, 30000),
    ('{"place": "hamlet"}', 'settlement', NULL, 13, 40000),
    ('{"tourism": "alpine_hut"}', 'hut', NULL, 10, 10000),
    ('{"tourism": "wilderness_hut"}', 'hut', NULL, 10, 20000),
    ('{"shelter_type": "basic_hut"}', 'hut', NULL, 11, 30000),
    ('{"natural": "peak"}', 'peak', NULL, 7, 10000),
    ('{"natural": "volcano"}', 'peak', NULL, 7, 10000),
    ('{"mountain_pass": "yes"}', 'pass', NULL, 11, 11000),
    ('{"natural": "saddle"}', 'pass', NULL, 12, 12000),
    ('{"natural": "water"}', 'lake', NULL, 12, 50000),
    ('{"amenity": "shelter"}', 'other', 'shelter', 14, 60000),
    ('{"amenity": "drinking_water"}', 'other', 'water', 15, 70000),
    ('{"natural": "spring"}', 'other', 'water', 15, 70000),
    ('{"tourism": "camp_site"}', 'other', 'campsite', 14, 80000),
    ('{"tourism": "viewpoint"}', 'other', 'viewpoint', 15, 90000),
    ('{"waterway": "waterfall"}', 'other', NULL, 15, 100000),
    ('{"natural": "glacier"}', 'other', NULL, 12, 100000),
    ('{"place": "isolated_dwelling"}', 'other', NULL, 15, 110000),
    ('{"place": "locality"}', 'other', NULL, 15, 110000)
) class (required_tags, kind, icon, min_zoom, base_rank) ON tags @> required_tags
WHERE dimension <> 1
  AND (name IS NOT NULL OR class.kind = 'hut' OR class.icon IS NOT NULL
    OR (class.kind = 'peak' AND elevation_m IS NOT NULL))
  AND (class.kind <> 'lake' OR coalesce(tags ->> 'water', '') NOT IN ('river', 'canal', 'stream'))
  AND coalesce(tags ->> 'shelter_type', '') <> 'public_transport'
ORDER BY id, class.base_rank;

-- A via ferrata is too short for its name to run along it, so it gets a pin as well.
INSERT INTO place_candidates (id, layer, kind, name, min_zoom, dimension, geom, rank)
SELECT DISTINCT ON (id) id, 'via_ferrata_pin', kind, name, 12, 0, ST_StartPoint(geom),
  CASE WHEN name IS NULL THEN 60000 ELSE 40000 END - least(ST_Length(geom), 9000)::integer
FROM classified_features
WHERE kind = 'via_ferrata'
ORDER BY id, ST_Length(geom) DESC;

CREATE INDEX ON place_candidates USING gist (geom);
ANALYZE place_candidates;

-- A place that is mapped as both a node and an outline keeps the node.
DELETE FROM place_candidates outline
USING place_candidates node
WHERE outline.dimension = 2 AND node.dimension = 0 AND node.kind = outline.kind
  AND ST_DWithin(node.geom, outline.shape, 15)
  AND (outline.name IS NULL OR outline.name = node.name);

-- Labels are 20 points high, so a screen holds few. A place appears at the zoom where it is a
-- given number of points away from every better-ranked place of its group.
INSERT INTO classified_features (id, layer, kind, name, elevation_m, icon, rank, min_zoom, geom)
SELECT id, layer, kind, name, elevation_m, icon, rank,
  least(greatest(min_zoom, pg_temp.get_zoom_for_size(rival.distance, spacing.points)), 16),
  geom
FROM place_candidates place
JOIN (
  VALUES
    ('{hut}'::text[], '{hut}'::text[], 110),
    ('{settlement}', '{settlement}', 150),
    ('{peak,pass}', '{peak,pass}', 190),
    ('{via_ferrata}', '{via_ferrata}', 150),
    ('{lake,other}', '{hut,settlement,peak,pass,via_ferrata,lake,other}', 130)
) spacing (kinds, rival_kinds, points) ON place.kind = ANY (spacing.kinds)
LEFT JOIN LATERAL (
  SELECT other.geom <-> place.geom AS distance
  FROM place_candidates other
  WHERE other.kind = ANY (spacing.rival_kinds) AND (other.rank, other.id) < (place.rank, place.id)
  ORDER BY other.geom <-> place.geom
  LIMIT 1
) rival ON true;
