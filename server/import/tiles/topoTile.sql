-- Encodes one topo tile from the features of every region.
-- $1, $2, $3: zoom, x, y. $4: highest min_zoom to include. $5, $6: contour and index intervals.

WITH tile AS MATERIALIZED (
  SELECT envelope, point_size, ST_Expand(envelope, 8 * point_size) AS buffered_envelope,
    -- MapLibre enlarges the last zoom, so its lines keep more detail.
    CASE WHEN $4::integer > $1 THEN 0.15 ELSE 0.4 END * point_size AS tolerance
  FROM ST_TileEnvelope($1, $2, $3) envelope,
  LATERAL (SELECT (ST_XMax(envelope) - ST_XMin(envelope)) / 512 AS point_size) scale
),
region_part AS MATERIALIZED (
  SELECT id, ST_Intersection(ST_Transform(bounds, 3857), buffered_envelope) AS geom
  FROM regions, tile
  WHERE ST_Transform(bounds, 3857) && buffered_envelope
),
coverage AS MATERIALIZED (
  SELECT geom, ST_Covers(geom, buffered_envelope) AS is_complete
  FROM (SELECT ST_CollectionExtract(ST_Union(geom), 3) AS geom FROM region_part) merged, tile
),
-- A feature is left out when a newer region holds all of it. Extracts cut long lines at different
-- places, so a match of ids alone could drop a part that only the older region has.
feature AS MATERIALIZED (
  SELECT feature.*
  FROM map_features feature
  WHERE geom && (SELECT buffered_envelope FROM tile) AND min_zoom <= $4 AND NOT EXISTS (
    SELECT FROM map_features newer
    WHERE newer.id = feature.id AND newer.layer = feature.layer
      AND newer.region_id > feature.region_id AND ST_Expand(newer.geom, 100) ~ feature.geom
  )
),
-- Where regions overlap, the newest one supplies the contours.
contour_area AS MATERIALIZED (
  SELECT id, area AS geom, ST_Covers(area, buffered_envelope) AS is_complete
  FROM region_part part, tile,
  LATERAL (SELECT ST_Union(geom) AS geom FROM region_part other WHERE other.id > part.id) newer,
  LATERAL coalesce(ST_Difference(part.geom, newer.geom), part.geom) area
),
contour AS (
  SELECT elevation_m, (ST_Dump(ST_LineMerge(ST_Collect(part.geom)))).geom
  FROM contours
  JOIN contour_area ON contour_area.id = contours.region_id,
  LATERAL ST_ClipByBox2D(contours.geom, (SELECT buffered_envelope FROM tile)) clipped,
  LATERAL ST_Dump(ST_CollectionExtract(
    CASE WHEN is_complete THEN clipped ELSE ST_Intersection(clipped, contour_area.geom) END, 2
  )) part
  WHERE $5::integer IS NOT NULL AND elevation_m % $5 = 0
    AND contours.geom && (SELECT buffered_envelope FROM tile)
  GROUP BY elevation_m
),
shape (layer, kind, name, elevation_m, geom) AS (
  SELECT 'contour', CASE WHEN elevation_m % $6 = 0 THEN 'index' ELSE 'regular' END, NULL,
    elevation_m,
    ST_Collect(ST_Simplify(ST_ChaikinSmoothing(geom, 2, true), tolerance))
  FROM contour, tile
  WHERE NOT ST_IsClosed(geom) OR ST_Length(geom) > 16 * point_size
  GROUP BY elevation_m

  UNION ALL
  -- Merging keeps a dash pattern continuous across ways.
  SELECT layer, kind, NULL, NULL,
    ST_Simplify(ST_LineMerge(ST_Collect(geom)), tolerance)
  FROM feature, tile
  WHERE layer IN ('road', 'trail', 'waterway')
  GROUP BY layer, kind, tolerance

  UNION ALL
  -- A label cannot follow switchbacks, so the line of a trail's name is much smoother than the trail.
  SELECT layer, kind, name, NULL, CASE
    WHEN layer = 'trail_name' AND kind = 'trail'
    THEN ST_ChaikinSmoothing(ST_Simplify(geom, 12 * point_size), 3, true)
    ELSE ST_Simplify(geom, tolerance)
  END
  FROM feature, tile
  WHERE layer IN ('landcover', 'water', 'building', 'landmark_line', 'trail_name')
),
encoded_shape AS MATERIALIZED (
  SELECT layer, kind, name, elevation_m AS "elevationM", ST_AsMVTGeom(
    CASE
      WHEN coverage.is_complete OR layer = 'contour' THEN shape.geom
      ELSE ST_CollectionExtract(
        ST_Intersection(ST_MakeValid(shape.geom), coverage.geom), ST_Dimension(shape.geom) + 1
      )
    END,
    envelope, 4096, 64
  ) AS geom
  FROM shape, tile, coverage

  UNION ALL
  -- Unlike ST_AsMVTGeom alone, the expansion keeps a region that is under a pixel wide.
  SELECT 'ground', 'ground', NULL, NULL,
    ST_AsMVTGeom(ST_Buffer(geom, point_size / 4, 'join=mitre'), envelope, 4096, 64)
  FROM coverage, tile
),
encoded_place AS (
  SELECT id, kind, name, elevation_m AS "elevationM", icon, rank, min_zoom AS "minZoom",
    ST_AsMVTGeom(feature.geom, envelope, 4096, 0) AS geom
  FROM feature, tile, coverage
  WHERE layer IN ('place', 'via_ferrata_pin') AND ST_Intersects(feature.geom, coverage.geom)
),
encoded_layer AS (
  SELECT ST_AsMVT(properties, layer) AS bytes
  FROM encoded_shape, LATERAL (SELECT kind, name, "elevationM", geom) properties
  WHERE encoded_shape.geom IS NOT NULL
  GROUP BY layer

  UNION ALL
  SELECT ST_AsMVT(encoded_place, 'place') FROM encoded_place WHERE geom IS NOT NULL
)
SELECT string_agg(bytes, '') AS bytes FROM encoded_layer;
