import { PLACES, type SamplePlace } from './places';

export type ControlPoint = [lat: number, lon: number, elevationM: number];

function atPlace({ lat, lon }: SamplePlace, elevationM: number): ControlPoint {
  return [lat, lon, elevationM];
}

const MOUNT_LANTERN = atPlace(PLACES.mountLantern, 2870);
const MARMOT_PEAK = atPlace(PLACES.marmotPeak, 2910);
const DUSK_HORN = atPlace(PLACES.duskHorn, 3060);
const FOX_HEAD = atPlace(PLACES.foxHead, 2640);

// prettier-ignore
export const RIDGES: ControlPoint[][] = [
  [[46.45, 8.42, 2350], [46.463, 8.44, 2520], MOUNT_LANTERN, [46.487, 8.452, 2700],
    atPlace(PLACES.lanternPass, 2520), [46.509, 8.462, 2760], [46.516, 8.47, 2700], MARMOT_PEAK,
    [46.527, 8.487, 2760], atPlace(PLACES.ibexSaddle, 2610), DUSK_HORN, [46.555, 8.505, 2750],
    [46.57, 8.515, 2600]],
  [MARMOT_PEAK, [46.514, 8.49, 2560], [46.503, 8.494, 2230]],
  [MARMOT_PEAK, [46.543, 8.465, 2550], [46.565, 8.44, 2350]],
  [DUSK_HORN, [46.524, 8.51, 2600], [46.507, 8.517, 2250], [46.493, 8.522, 1780]],
  [DUSK_HORN, [46.535, 8.53, 2450], [46.524, 8.537, 2050]],
  [MOUNT_LANTERN, [46.482, 8.475, 2520], [46.479, 8.495, 2200], [46.474, 8.511, 1750]],
  [MOUNT_LANTERN, [46.461, 8.472, 2500], FOX_HEAD, [46.451, 8.52, 1950]],
  [FOX_HEAD, [46.43, 8.485, 2300]],
  [[46.509, 8.462, 2760], [46.518, 8.443, 2450], [46.527, 8.42, 2200]],
  [[46.57, 8.578, 2700], [46.545, 8.575, 2550], atPlace(PLACES.owlsTooth, 2790), [46.506, 8.568, 2250]],
  [[46.466, 8.563, 1950], [46.472, 8.58, 2450], [46.44, 8.578, 2200]],
];

interface Stream {
  name?: string;
  isRiver?: boolean;
  /** Downstream. A tributary ends on a control point of the stream that it joins. */
  course: ControlPoint[];
}

// prettier-ignore
export const STREAMS: Stream[] = [
  { name: 'Glimmer', isRiver: true, course: [[46.57, 8.552, 1750], [46.553, 8.55, 1660],
    [46.535, 8.548, 1560], [46.503, 8.543, 1390], [46.495, 8.539, 1350], [46.4815, 8.533, 1280],
    [46.478, 8.531, 1255], [46.471, 8.533, 1220], [46.46, 8.539, 1170], [46.441, 8.546, 1090],
    [46.43, 8.55, 1040]] },
  { name: 'Marmot Brook', course: [atPlace(PLACES.mirrorLake, 2250), [46.4995, 8.4815, 2130],
    [46.4945, 8.488, 1990], [46.4875, 8.503, 1660], [46.4835, 8.511, 1490], [46.475, 8.521, 1320],
    [46.471, 8.533, 1220]] },
  { name: 'Tarn Brook', course: [atPlace(PLACES.littleTarn, 2230), [46.519, 8.525, 2020],
    [46.511, 8.534, 1680], [46.503, 8.543, 1390]] },
  { name: 'Ibex Brook', course: [[46.524, 8.498, 2400], [46.51, 8.503, 2040], [46.497, 8.505, 1800],
    [46.4875, 8.503, 1660]] },
  { name: 'Lantern Brook', course: [[46.47, 8.468, 2300], [46.468, 8.485, 1980],
    [46.467, 8.505, 1600], [46.463, 8.525, 1290], [46.46, 8.539, 1170]] },
  { course: [[46.496, 8.464, 2380], [46.493, 8.477, 2150], [46.4945, 8.488, 1990]] },
  { course: [[46.5, 8.447, 2300], [46.505, 8.432, 1900], [46.51, 8.42, 1650]] },
  { course: [[46.479, 8.439, 2250], [46.481, 8.42, 1780]] },
  { course: [[46.538, 8.492, 2400], [46.552, 8.482, 1950], [46.57, 8.47, 1600]] },
  { course: [[46.524, 8.463, 2300], [46.535, 8.442, 1850], [46.545, 8.42, 1550]] },
  { course: [[46.457, 8.46, 2200], [46.443, 8.455, 1750], [46.43, 8.445, 1450]] },
  { course: [[46.495, 8.578, 2050], [46.485, 8.555, 1550], [46.4815, 8.533, 1280]] },
  { course: [[46.44, 8.508, 1900], [46.438, 8.53, 1350], [46.441, 8.546, 1090]] },
  { course: [[46.552, 8.522, 2250], [46.553, 8.55, 1660]] },
];

export const LAKES = [
  { place: PLACES.mirrorLake, radiusM: 210, elevationM: 2250 },
  { place: PLACES.littleTarn, radiusM: 120, elevationM: 2230 },
];
