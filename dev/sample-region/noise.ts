import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { createNoise2D } from 'simplex-noise';

const SEED = 1912;

const generator = mersenne(SEED);
const getSimplexNoise = createNoise2D(() => uniformFloat64(generator));

/** Returns smooth noise from about -1 to 1, whose largest features are `wavelength` wide. */
export function getNoise(x: number, y: number, wavelength: number, octaveCount = 3): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave += 1) {
    const frequency = 2 ** octave / wavelength;
    sum += getSimplexNoise(x * frequency + octave * 17, y * frequency + wavelength) / 2 ** octave;
  }
  return sum / 1.5;
}
