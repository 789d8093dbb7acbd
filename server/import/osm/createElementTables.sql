-- Partitioned, so that a single COPY takes the three element types in any order.
CREATE TEMP TABLE osm_elements (
  osm_type "char" NOT NULL,
  id bigint NOT NULL,
  tags jsonb,
  lon double precision,
  lat double precision,
  -- The nodes of a way, or the member ways of a relation.
  refs bigint[]
) PARTITION BY LIST (osm_type) ON COMMIT DROP;

CREATE TEMP TABLE osm_node_elements PARTITION OF osm_elements FOR VALUES IN ('n');
CREATE TEMP TABLE osm_way_elements PARTITION OF osm_elements FOR VALUES IN ('w');
CREATE TEMP TABLE osm_relation_elements PARTITION OF osm_elements FOR VALUES IN ('r');
