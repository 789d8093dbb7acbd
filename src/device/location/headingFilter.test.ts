import { createHeadingFilter } from './headingFilter';

function filterReadings(readingsDeg: number[]): number[] {
  const headingsDeg: number[] = [];
  readingsDeg.forEach(createHeadingFilter((headingDeg) => headingsDeg.push(headingDeg)));
  return headingsDeg;
}

describe('createHeadingFilter', () => {
  it('reports nothing for jitter across north', () => {
    expect(filterReadings([0, 356, 4, 357, 3])).toEqual([0]);
  });

  it('reports a turn at once', () => {
    expect(filterReadings([10, 100])).toEqual([10, 100]);
  });

  it('follows a small lasting change', () => {
    expect(filterReadings([355, 5, 5, 5, 5, 5, 5, 5]).at(-1)).toBeCloseTo(3, -1);
  });

  it('normalises the negative headings that Android reports with a western declination', () => {
    expect(filterReadings([-8])).toEqual([352]);
  });
});
