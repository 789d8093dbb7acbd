import type { LatLon } from '@core/models/geo';

import type { Tags } from './osmPbf';
import { PLACES } from './places';

interface SampleWay {
  /** Ways are connected where they share one of these positions. */
  stops: LatLon[];
  preferredSlope: number;
  tags: Tags;
}

const BRIDGE_WEST = { lat: 46.478, lon: 8.5305 };
const BRIDGE_EAST = { lat: 46.478, lon: 8.5315 };
const LAKE_SHORE = { lat: 46.5055, lon: 8.4812 };
const FERRATA_FOOT = { lat: 46.5335, lon: 8.5165 };
const SPUR_JUNCTION = { lat: 46.507, lon: 8.517 };
const FOREST_JUNCTION = { lat: 46.4685, lon: 8.5145 };

function createRoad(tags: Tags, ...stops: LatLon[]): SampleWay {
  return { stops, preferredSlope: tags.highway === 'track' ? 0.17 : 0.12, tags };
}

function createTrail(sacScale: string, tags: Tags, ...stops: LatLon[]): SampleWay {
  return { stops, preferredSlope: 0.27, tags: { highway: 'path', sac_scale: sacScale, ...tags } };
}

const ROAD = { highway: 'secondary', surface: 'asphalt', name: 'Glimmerdale Road' };
const STREET = { highway: 'residential', surface: 'asphalt' };
const TRACK = { highway: 'track', surface: 'gravel' };
const STREET_END = { lat: 46.4772, lon: 8.5225 };

export const WAYS: SampleWay[] = [
  createRoad(ROAD, { lat: 46.4302, lon: 8.548 }, { lat: 46.46, lon: 8.5365 }, PLACES.larchford),
  createRoad(ROAD, PLACES.larchford, BRIDGE_WEST),
  createRoad({ ...ROAD, bridge: 'yes', layer: '1' }, BRIDGE_WEST, BRIDGE_EAST),
  createRoad({ ...ROAD, highway: 'tertiary' }, BRIDGE_EAST, PLACES.overlarch),
  createRoad(STREET, PLACES.larchford, STREET_END),
  createRoad({ ...TRACK, name: 'Chapel Way' }, STREET_END, PLACES.chapel),
  createRoad(TRACK, STREET_END, FOREST_JUNCTION),
  createRoad(TRACK, PLACES.overlarch, { lat: 46.535, lon: 8.5495 }, { lat: 46.5695, lon: 8.5535 }),
  createTrail(
    'mountain_hiking',
    { surface: 'ground', name: 'Marmot Trail' },
    PLACES.chapel,
    PLACES.marmotHut,
    LAKE_SHORE,
  ),
  createTrail('demanding_mountain_hiking', { name: 'Marmot Trail' }, LAKE_SHORE, PLACES.marmotPeak),
  createTrail(
    'alpine_hiking',
    { surface: 'rock', name: 'Ibex Ridge' },
    PLACES.marmotPeak,
    PLACES.ibexSaddle,
    PLACES.duskHorn,
  ),
  createTrail(
    'mountain_hiking',
    { surface: 'ground', name: 'Twilight High Route' },
    PLACES.marmotHut,
    SPUR_JUNCTION,
    PLACES.twilightRefuge,
  ),
  createTrail('hiking', { surface: 'dirt' }, PLACES.chapel, SPUR_JUNCTION),
  createTrail('mountain_hiking', { surface: 'ground' }, PLACES.overlarch, PLACES.twilightRefuge),
  createTrail(
    'demanding_mountain_hiking',
    {},
    PLACES.twilightRefuge,
    FERRATA_FOOT,
    PLACES.ibexSaddle,
  ),
  createTrail(
    'mountain_hiking',
    { surface: 'ground', name: 'Lantern Path' },
    PLACES.marmotHut,
    PLACES.lanternPass,
    { lat: 46.508, lon: 8.4205 },
  ),
  createTrail('alpine_hiking', { surface: 'rock' }, PLACES.lanternPass, PLACES.mountLantern),
  createTrail('demanding_mountain_hiking', {}, PLACES.mountLantern, PLACES.lanternBivouac),
  createTrail(
    'mountain_hiking',
    { surface: 'ground' },
    FOREST_JUNCTION,
    PLACES.lanternBivouac,
    PLACES.marmotHut,
  ),
  createTrail('mountain_hiking', { name: 'Fox Trail' }, FOREST_JUNCTION, PLACES.foxHead),
  createTrail('demanding_mountain_hiking', {}, PLACES.overlarch, PLACES.owlsTooth),
  {
    stops: [FERRATA_FOOT, PLACES.duskHorn],
    preferredSlope: 1.2,
    tags: { highway: 'via_ferrata', via_ferrata_scale: '3', name: 'Ibex Ladder' },
  },
];
