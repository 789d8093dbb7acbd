import fc from 'fast-check';

import { createSeededRandom } from '@test/hikes/FixSequence';

import { computeCumulativeClimb } from './ascent';

function computeTotals(elevationsM: number[]) {
  const { ascentsM, descentsM } = computeCumulativeClimb(Float64Array.from(elevationsM));
  return { ascentM: ascentsM.at(-1)!, descentM: descentsM.at(-1)! };
}

const elevationsArbitrary = fc.array(fc.integer({ min: 980, max: 1020 }), { minLength: 1 });

describe('computeCumulativeClimb', () => {
  it('counts each hill in full', () => {
    expect(computeTotals([1000, 1100, 1040, 1200, 1150])).toEqual({ ascentM: 260, descentM: 110 });
  });

  it('ignores a dip that is smaller than the hysteresis', () => {
    expect(computeTotals([1000, 1050, 1044, 1100])).toEqual({ ascentM: 100, descentM: 0 });
  });

  it('measures 270 to 330 m for a 300 m climb with 4 m of noise', () => {
    const getRandom = createSeededRandom(1);
    const elevationsM = Array.from(
      { length: 3600 },
      (_, index) => index / 12 + getRandom() * 8 - 4,
    );

    expect(Math.abs(computeTotals(elevationsM).ascentM - 300)).toBeLessThanOrEqual(30);
  });

  it('keeps ascent minus descent equal to the net change', () => {
    const property = fc.property(elevationsArbitrary, (elevationsM) => {
      const { ascentM, descentM } = computeTotals(elevationsM);
      expect(ascentM - descentM).toBe(elevationsM.at(-1)! - elevationsM[0]!);
    });
    fc.assert(property, { seed: 1 });
  });

  it('swaps ascent and descent for the reversed series', () => {
    const property = fc.property(elevationsArbitrary, (elevationsM) => {
      expect(computeTotals([...elevationsM].reverse()).ascentM).toBe(
        computeTotals(elevationsM).descentM,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
