import { pairs } from 'd3-array';
import { contours } from 'd3-contour';

import {
  GRID_HEIGHT,
  GRID_WIDTH,
  mapCells,
  sampleCells,
  toGridPoint,
  type GridPoint,
} from './grid';
import { LAKES, STREAMS } from './landforms';
import { getNoise } from './noise';
import { OsmBuilder } from './OsmBuilder';
import type { OsmElements, Tags } from './osmPbf';
import { PLACES, type SamplePlace } from './places';
import { buildWindingLine, getForestDensity, getRelativeLakeDistance, isInLake } from './terrain';
import { PathTracer } from './tracePath';
import { WAYS } from './ways';

const MIN_RING_POINT_COUNT = 20;
const PEAK = { natural: 'peak' };
const PASS = { natural: 'saddle', mountain_pass: 'yes' };

const PLACE_NODES: [SamplePlace, Tags][] = [
  [PLACES.larchford, { place: 'village', population: '640' }],
  [PLACES.overlarch, { place: 'hamlet' }],
  [PLACES.marmotHut, { tourism: 'alpine_hut' }],
  [PLACES.lanternBivouac, { tourism: 'wilderness_hut' }],
  [PLACES.marmotPeak, PEAK],
  [PLACES.duskHorn, PEAK],
  [PLACES.mountLantern, PEAK],
  [PLACES.owlsTooth, PEAK],
  [PLACES.foxHead, PEAK],
  [PLACES.lanternPass, PASS],
  [PLACES.ibexSaddle, PASS],
  [PLACES.chapel, { tourism: 'viewpoint' }],
];

/** Returns the polygons in which `getValue` is positive. */
function tracePolygons(getValue: (point: GridPoint) => number): GridPoint[][][] {
  const { coordinates } = contours()
    .size([GRID_WIDTH, GRID_HEIGHT])
    .contour(Array.from(mapCells(getValue)), 0);
  return (coordinates as GridPoint[][][])
    .filter(([outline = []]) => outline.length >= MIN_RING_POINT_COUNT)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_POINT_COUNT));
}

function buildHouseOutline([x, y]: GridPoint): GridPoint[] {
  const angle = getNoise(x, y, 6) * 2;
  return [0.6, 2.54, 3.74, 5.68, 0.6].map((corner) => [
    x + 0.32 * Math.cos(angle + corner),
    y + 0.32 * Math.sin(angle + corner),
  ]);
}

/** Scatters houses along a spiral around the settlement's center. */
function addHouses(builder: OsmBuilder, settlement: SamplePlace, houseCount: number): void {
  const [x, y] = toGridPoint(settlement);
  for (let index = 1; index <= houseCount; index += 1) {
    const radius = Math.sqrt(index) * 0.95;
    const angle = index * 2.4;
    const center: GridPoint = [x + radius * Math.cos(angle), y + radius * Math.sin(angle) * 1.5];
    builder.addWay(buildHouseOutline(center), { building: 'yes' });
  }
}

function addWaterAndWays(builder: OsmBuilder, elevations: Float32Array): void {
  const tracer = new PathTracer(elevations);
  for (const { name, isRiver, course } of STREAMS) {
    const points = buildWindingLine(course, 1)
      .map(({ x, y }): GridPoint => [x, y])
      .filter((point) => !isInLake(point));
    tracer.markOccupied(points);
    builder.addWay(points, { waterway: isRiver ? 'river' : 'stream', ...(name && { name }) });
  }
  for (const lake of LAKES) {
    const tags = { natural: 'water', name: lake.place.name, ele: String(lake.elevationM) };
    const getDepth = (point: GridPoint): number =>
      Math.max(1.1 - getRelativeLakeDistance(lake, point), -1);
    for (const rings of tracePolygons(getDepth)) builder.addMultipolygon(rings, tags);
  }
  for (const { stops, preferredSlope, tags } of WAYS) {
    for (const [start, end] of pairs(stops.map(toGridPoint))) {
      builder.addWay(
        tags.bridge ? [start, end] : tracer.tracePath(start, end, preferredSlope),
        tags,
      );
    }
  }
}

export function buildOsmElements(elevations: Float32Array): OsmElements {
  const builder = new OsmBuilder();
  const getPlaceTags = (place: SamplePlace): Tags => ({
    name: place.name,
    ele: sampleCells(elevations, toGridPoint(place)).toFixed(0),
  });

  addWaterAndWays(builder, elevations);
  for (const [place, tags] of PLACE_NODES) {
    builder.addNode(toGridPoint(place), { ...tags, ...getPlaceTags(place) });
  }
  builder.addWay(buildHouseOutline(toGridPoint(PLACES.twilightRefuge)), {
    building: 'yes',
    tourism: 'alpine_hut',
    ...getPlaceTags(PLACES.twilightRefuge),
  });
  addHouses(builder, PLACES.larchford, 40);
  addHouses(builder, PLACES.overlarch, 12);

  const forests = tracePolygons((point) => getForestDensity(point, sampleCells(elevations, point)));
  for (const rings of forests) builder.addMultipolygon(rings, { landuse: 'forest' });
  return builder.elements;
}
