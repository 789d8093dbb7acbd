CREATE INDEX ON osm_node_elements (id);
ANALYZE osm_node_elements, osm_way_elements, osm_relation_elements;

-- Vertex i of geom is node_ids[i]. A way whose nodes are partly missing from the extract gets one
-- row for each run of present nodes, so that no straight line bridges the missing part.
CREATE TEMP TABLE osm_ways ON COMMIT DROP AS
SELECT way.id, run.node_ids, coalesce(way.tags, '{}') AS tags, run.geom
FROM osm_way_elements way,
LATERAL (
  SELECT array_agg(id ORDER BY ordinal) AS node_ids, ST_MakeLine(point ORDER BY ordinal) AS geom
  FROM (
    SELECT node.id, ref.ordinal, ST_SetSRID(ST_MakePoint(node.lon, node.lat), 4326) AS point,
      ref.ordinal - row_number() OVER (ORDER BY ref.ordinal) AS missing_count
    FROM unnest(way.refs) WITH ORDINALITY AS ref (node_id, ordinal)
    JOIN osm_node_elements node ON node.id = ref.node_id
  ) vertex
  GROUP BY missing_count
  HAVING count(*) >= 2
) run;

CREATE INDEX ON osm_ways (id);
ANALYZE osm_ways;

CREATE TEMP TABLE osm_features (
  osm_type char NOT NULL,
  osm_id bigint NOT NULL,
  tags jsonb NOT NULL,
  geom geometry NOT NULL,
  id text GENERATED ALWAYS AS (osm_type::text || osm_id::text) STORED
) ON COMMIT DROP;

INSERT INTO osm_features
SELECT 'n', id, tags, ST_SetSRID(ST_MakePoint(lon, lat), 4326)
FROM osm_node_elements
WHERE tags IS NOT NULL;

-- A closed way is an area unless its tags describe a line, such as a circular trail.
INSERT INTO osm_features
SELECT 'w', id, tags,
  CASE
    WHEN ST_IsClosed(geom) AND ST_NPoints(geom) >= 4 AND (
      tags @> '{"area": "yes"}'
      OR tags ? 'building'
      OR NOT (
        tags ?| ARRAY['highway', 'barrier', 'waterway', 'aerialway', 'railway']
        OR tags @> '{"area": "no"}'
        OR tags @> '{"natural": "cliff"}'
      )
    )
    THEN ST_CollectionExtract(ST_MakeValid(ST_MakePolygon(geom)), 3)
    ELSE geom
  END
FROM osm_ways
WHERE tags <> '{}';

INSERT INTO osm_features
SELECT 'r', relation.id, relation.tags, member.geom
FROM osm_relation_elements relation,
LATERAL (
  SELECT CASE relation.tags ->> 'type'
    WHEN 'multipolygon' THEN ST_BuildArea(ST_UnaryUnion(ST_Collect(way.geom)))
    ELSE ST_LineMerge(ST_Collect(way.geom))
  END AS geom
  FROM osm_ways way
  WHERE way.id = ANY (relation.refs) AND ST_Length(way.geom) > 0
) member
WHERE member.geom IS NOT NULL AND (
  relation.tags ->> 'type' = 'multipolygon'
  OR relation.tags ->> 'route' IN ('hiking', 'foot', 'via_ferrata')
);

-- Left by degenerate ways, and by multipolygons whose rings the extract cuts.
DELETE FROM osm_features WHERE ST_IsEmpty(geom);
ANALYZE osm_features;
