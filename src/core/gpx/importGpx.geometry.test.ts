import { computeDestination } from '@core/geo/distance';
import {
  createLine,
  formatGpx,
  formatPoints,
  formatTrackGpx,
  TRAILHEAD,
} from '@test/routes/gpxText';
import { importContent } from '@test/routes/importContent';

const LINE = createLine({ lengthM: 1000, pointCount: 11, ascentM: 100 });
const LONGER_LINE = createLine({ lengthM: 3000, pointCount: 4 });

function formatSegment(content: string): string {
  return formatGpx(`<trk><trkseg>${content}</trkseg></trk>`);
}

describe('source of the geometry', () => {
  it('takes only the track from a file with a BOM, a track and a route', async () => {
    const route = await importContent(
      `\uFEFF${formatGpx(`<rte>${formatPoints('rtept', LONGER_LINE)}</rte>
        <trk><trkseg>${formatPoints('trkpt', LINE)}</trkseg></trk>`)}`,
    );
    expect(route.geometry).toEqual(LINE);
    expect(route.distanceM).toBeCloseTo(1000, 0);
  });

  it('takes the route when the track is empty', async () => {
    const route = await importContent(
      formatGpx(`<rte>${formatPoints('rtept', LINE)}</rte><trk><trkseg/></trk>`),
    );
    expect(route.geometry).toEqual(LINE);
  });

  it('inserts Garmin rpt points after their route point', async () => {
    const route = await importContent(
      formatGpx(`<rte>
        <rtept lat="1" lon="1"><ele>10</ele><extensions><gpxx:RoutePointExtension>
          <gpxx:rpt lat="1" lon="2"><gpxx:Subclass>00</gpxx:Subclass></gpxx:rpt>
          <gpxx:rpt lat="1" lon="3"/>
        </gpxx:RoutePointExtension></extensions></rtept>
        <rtept lat="2" lon="3"/></rte>`),
    );
    expect(route.geometry).toEqual([
      [1, 1, 10],
      [1, 2],
      [1, 3],
      [2, 3],
    ]);
  });

  it('joins waypoints in file order when there is nothing else', async () => {
    const route = await importContent(formatGpx(formatPoints('wpt', LINE)));
    expect(route).toMatchObject({ geometry: LINE, isJoinedWaypoints: true });
  });

  it('keeps a single point', async () => {
    const route = await importContent(formatGpx('<wpt lat="46.5" lon="8.5"/>'));
    expect(route).toMatchObject({
      geometry: [[46.5, 8.5]],
      distanceM: 0,
      isJoinedWaypoints: false,
    });
  });

  it('keeps named waypoints beside a track', async () => {
    const route = await importContent(
      formatGpx(`<wpt lat="1" lon="2"><name>Spring</name></wpt><wpt lat="3" lon="4"/>
        <trk><trkseg>${formatPoints('trkpt', LINE)}</trkseg></trk>`),
    );
    expect(route.waypoints).toMatchObject([{ lat: 1, lon: 2, label: 'Spring', order: 0 }]);
  });

  it('reads elements with a namespace prefix', async () => {
    const text = formatTrackGpx('Ridge', LINE).replace(/<(\/?)(?=[a-z])/g, '<$1ns2:');
    expect(await importContent(text)).toMatchObject({ name: 'Ridge', geometry: LINE });
  });

  it('reads track points without a trkseg', async () => {
    const route = await importContent(formatGpx(`<trk>${formatPoints('trkpt', LINE)}</trk>`));
    expect(route.geometry).toEqual(LINE);
  });

  it.each([
    ['a comment', '<!-- <trkpt lat="9" lon="9"/> -->'],
    ['CDATA', '<desc><![CDATA[</trkseg><trkpt lat="9" lon="9"/>]]></desc>'],
    [
      'an extension',
      '<extensions><x:trkpt lat="9" lon="9"><x:ele>5</x:ele></x:trkpt></extensions>',
    ],
    ['an attribute with ">"', '<link href="a>b/>"/>'],
  ])('takes no point from %s', async (_, markup) => {
    const route = await importContent(formatSegment(`<trkpt lat="1" lon="2"/>${markup}`));
    expect(route.geometry).toEqual([[1, 2]]);
  });
});

describe('segments', () => {
  it('does not count the gap between two 1 km segments that are 5 km apart', async () => {
    const start = computeDestination(TRAILHEAD, 6000, 0);
    const secondLine = createLine({ lengthM: 1000, pointCount: 11, start });
    const route = await importContent(formatTrackGpx('Stages', LINE, secondLine));
    expect(route.distanceM).toBeCloseTo(2000, 0);
    expect(route.segmentStartIndices).toEqual([0, 11]);
    expect(route.thumbnail).toHaveLength(2);
  });

  it('omits empty segments', async () => {
    const route = await importContent(formatTrackGpx('Stages', [], LINE, [], LINE, []));
    expect(route.segmentStartIndices).toEqual([0, 11]);
  });

  it('keeps a segment whole across parser fragments', async () => {
    const line = createLine({ lengthM: 20_000, pointCount: 2000, ascentM: 900 });
    const route = await importContent(formatTrackGpx('Long', line));
    expect(route).toMatchObject({ geometry: line, segmentStartIndices: [0] });
  });
});

describe('values', () => {
  it('interpolates a missing elevation', async () => {
    const route = await importContent(
      formatTrackGpx('Climb', [
        [46, 8, 1000],
        [46.001, 8],
        [46.002, 8, 1050],
      ]),
    );
    expect(route).toMatchObject({ ascentM: 50, descentM: 0 });
  });

  it.each(['', 'NaN', '-32768', '9999', '0'])(
    'has an unknown ascent when every elevation is "%s"',
    async (text) => {
      const point = `<trkpt lat="46" lon="8"><ele>${text}</ele></trkpt>`;
      expect((await importContent(formatSegment(point + point))).ascentM).toBeNull();
    },
  );

  it.each([
    [`lon='8.25' lat='46.5'`, '1200.5'],
    ['lat = " +46.50 "\r\n\tlon="0.825E1"', '\n  1200.50\n'],
    ['lat="46,5" lon="8,25"', '1200,5'],
    ['lat="46.5" lon="8.25"', '<![CDATA[1200.5]]>'],
  ])('reads the attributes %j with the elevation %j', async (attributes, elevation) => {
    const text = formatSegment(`<trkpt ${attributes}><ele>${elevation}</ele></trkpt >`);
    expect((await importContent(text)).geometry).toEqual([[46.5, 8.25, 1200.5]]);
  });

  it.each([
    ['2027-09-12T08:00:00Z', '2027-09-12T08:00:00.000Z'],
    ['2027-09-12T08:00:00.1234567Z', '2027-09-12T08:00:00.123Z'],
    ['2027-09-12T10:00:00+02:00', '2027-09-12T08:00:00.000Z'],
    ['2027-09-12T04:30:00-0330', '2027-09-12T08:00:00.000Z'],
    ['2027-09-12 08:00:00', '2027-09-12T08:00:00.000Z'],
  ])('reads the time %s', async (text, expected) => {
    const route = await importContent(
      formatSegment(`<trkpt lat="1" lon="2"><time>${text}</time></trkpt>`),
    );
    expect(route.timestamps).toEqual([Date.parse(expected)]);
  });

  it('has no timestamps when no time is valid', async () => {
    const route = await importContent(
      formatSegment('<trkpt lat="1" lon="2"><time>01/02/2024</time></trkpt>'),
    );
    expect(route.timestamps).toBeNull();
  });
});
