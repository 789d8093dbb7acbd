import type { Surface } from '@core/models/route';

import { ALPINE_SAC_GRADE, type WayClass, type WayProfile } from './wayProfile';

export type OsmTags = Partial<Record<string, string>>;

/** Inverts `{ key: 'a b' }` to the map `a => key, b => key`. */
function indexByTagValue<Key extends string>(groups: Record<Key, string>): Map<string, Key> {
  const keys = Object.keys(groups) as Key[];
  return new Map(keys.flatMap((key) => groups[key].split(' ').map((value) => [value, key])));
}

const CLASS_BY_HIGHWAY = indexByTagValue<WayClass>({
  trail: 'path footway steps pedestrian bridleway cycleway',
  via_ferrata: 'via_ferrata',
  track: 'track',
  minor_road: 'living_street residential service unclassified road',
  tertiary_road: 'tertiary tertiary_link',
  main_road: 'secondary secondary_link primary primary_link',
  trunk_road: 'trunk trunk_link',
});

/** Keyed by the value of `surface` or `tracktype`. */
const SURFACE_BY_TAG_VALUE = indexByTagValue<Exclude<keyof Surface, 'unknown'>>({
  paved:
    'paved asphalt chipseal concrete paving_stones sett cobblestone unhewn_cobblestone bricks ' +
    'metal wood grade1',
  gravel: 'gravel fine_gravel compacted pebblestone grade2 grade3',
  path: 'ground dirt earth grass mud sand rock stone scree woodchips snow ice grade4 grade5',
});

const SAC_GRADES = new Map([
  ['mountain_hiking', 2],
  ['demanding_mountain_hiking', 3],
  ['alpine_hiking', 4],
  ['demanding_alpine_hiking', 5],
  ['difficult_alpine_hiking', 6],
]);

const PERMITTED_ACCESS = new Set(['yes', 'designated', 'permissive', 'destination', 'official']);
const DENIED_ACCESS = new Set(['no', 'private', 'military', 'use_sidepath']);
const CLOSED_BARRIERS = new Set(['fence', 'wall', 'retaining_wall', 'hedge']);
const FAINT_VISIBILITIES = new Set(['bad', 'horrible', 'no']);

/** Returns `null` when neither `foot` nor `access` decides. */
function readFootAccess({ foot, access }: OsmTags): boolean | null {
  if (PERMITTED_ACCESS.has(foot ?? '')) return true;
  if (DENIED_ACCESS.has(foot ?? access ?? '')) return false;
  return null;
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** The map applies the same rule, in import/osm/classifyFeatures.sql. */
function isViaFerrata({
  highway,
  name = '',
  route,
  via_ferrata_scale: grade = '0',
}: OsmTags): boolean {
  // Some are mapped as plain steps or paths, and only their name tells.
  const isNamedSo = (highway === 'path' || highway === 'steps') && /^v[ií]a ferra[td]a/i.test(name);
  // Grade 0 is a trail with a handrail, which needs no equipment.
  return grade !== '0' || route === 'via_ferrata' || isNamedSo;
}

function readSurface(tags: OsmTags, wayClass: WayClass): keyof Surface {
  const [material = ''] = (tags.surface ?? '').split(/[:;]/);
  const surface =
    SURFACE_BY_TAG_VALUE.get(material) ?? SURFACE_BY_TAG_VALUE.get(tags.tracktype ?? '');
  if (surface !== undefined) return surface;
  if (tags.highway === 'path' || wayClass === 'via_ferrata' || isTagSet(tags.sac_scale)) {
    return 'path';
  }
  return material === 'unpaved' ? 'gravel' : 'unknown';
}

/** Of several grades, returns the hardest. */
function readSacGrade(tags: OsmTags): number {
  const grades = (tags.sac_scale ?? '').split(';').map((value) => {
    const shorthand = /^T([1-6])/.exec(value.trim())?.[1];
    return SAC_GRADES.get(value.trim()) ?? Number(shorthand ?? 1);
  });
  const isClimbing = isTagSet(tags['climbing:grade:uiaa']);
  return Math.max(...grades, isClimbing ? ALPINE_SAC_GRADE : 1);
}

function readStructure(tags: OsmTags): WayProfile['structure'] {
  if (isTagSet(tags.bridge)) return 'bridge';
  return isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage' ? 'tunnel' : 'none';
}

function readDirection(tags: OsmTags, wayClass: WayClass): WayProfile['direction'] {
  // On other ways, `oneway` applies to vehicles and bicycles only.
  const isFootOnly = wayClass === 'via_ferrata' || tags.highway === 'steps';
  const oneway = tags['oneway:foot'] ?? (isFootOnly ? tags.oneway : undefined);
  if (oneway === 'yes') return 'forward';
  return oneway === '-1' ? 'backward' : 'both';
}

/** Returns `null` for a way that pedestrians cannot or may not use. */
export function classifyWay(tags: OsmTags): WayProfile | null {
  const highwayClass = CLASS_BY_HIGHWAY.get(tags.highway ?? '');
  const isPermitted = readFootAccess(tags) ?? tags.motorroad !== 'yes';
  if (highwayClass === undefined || !isPermitted) return null;

  const wayClass = isViaFerrata(tags) ? 'via_ferrata' : highwayClass;
  return {
    wayClass,
    surface: readSurface(tags, wayClass),
    sacGrade: readSacGrade(tags),
    isFaint: FAINT_VISIBILITIES.has(tags.trail_visibility ?? ''),
    structure: readStructure(tags),
    direction: readDirection(tags, wayClass),
  };
}

/** Returns whether a node with a `barrier` tag stops pedestrians. */
export function isBlockingBarrier(tags: OsmTags): boolean {
  const isOpenByDefault = !CLOSED_BARRIERS.has(tags.barrier ?? '') && tags.locked !== 'yes';
  return !(readFootAccess(tags) ?? isOpenByDefault);
}
