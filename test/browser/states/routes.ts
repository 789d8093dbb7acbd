import type { GeometryPoint } from '@core/models/geo';
import { buildSamplePlan } from '@dev/sample-region/samplePlan';
import { createLine, formatTrackGpx } from '@test/routes/gpxText';
import { createFinishedSession, createRoute } from '@test/routes/samples';

import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

const LONG_NAME =
  'Marmot Peak by the Lantern Pass, Mirror Lake and the long way round to Larchford';
const SAMPLE_GEOMETRY: GeometryPoint[] = buildSamplePlan(() => 'id').reply.geometry;

/** Saves a plan, a recording of the way up and down, and two imports, and opens Routes. */
async function openFilledList(preview: PreviewDriver): Promise<void> {
  const geometry = [...SAMPLE_GEOMETRY, ...[...SAMPLE_GEOMETRY].reverse()];
  const session = {
    ...createFinishedSession({ endedAt: '2027-09-11T16:02:00.000Z', movingTimeS: 23_460 }),
    name: 'Up Marmot Peak',
    track: { geometry, segmentStartIndices: [0], timestamps: null },
  };
  const importedRoutes = [
    createRoute({
      id: 'long',
      name: LONG_NAME,
      geometry: SAMPLE_GEOMETRY.slice(SAMPLE_GEOMETRY.length / 2),
    }),
    createRoute({
      id: 'pin',
      name: 'Car park',
      geometry: [[46.478, 8.528]],
      createdAt: '2026-08-17T09:00:00.000Z',
    }),
  ];
  await preview.controls.loadSampleRoute('Marmot Peak');
  await preview.evaluate(
    async ({ stores }, data) => {
      const { addRoute, saveFinishedSession } = stores.routes.getState();
      await Promise.all([saveFinishedSession(data.session), ...data.importedRoutes.map(addRoute)]);
    },
    { session, importedRoutes },
  );
  await preview.controls.navigate('/routes');
  await preview.waitForText('Up Marmot Peak');
}

async function openMenu(preview: PreviewDriver, routeName: string): Promise<void> {
  await openFilledList(preview);
  await preview.press(`Actions for ${routeName}`);
}

async function importFile(preview: PreviewDriver, name: string, text: string): Promise<void> {
  await preview.controls.navigate('/routes');
  await preview.controls.setPickedFile(name, text);
  await preview.press('Import GPX');
  await preview.waitForText('Not imported');
}

export const states: PreviewStates = {
  async empty(preview) {
    await preview.controls.navigate('/routes');
    await preview.waitForText('No routes yet');
  },
  list: openFilledList,
  async menu(preview) {
    await openMenu(preview, 'Marmot Peak');
    await preview.waitForText('Edit plan');
  },
  async 'rename-invalid'(preview) {
    await openMenu(preview, 'Marmot Peak');
    await preview.press('Rename');
    await preview.fill('Name', ' ');
    await preview.press('Save');
    await preview.waitForText('Enter a name.');
  },
  async delete(preview) {
    await openMenu(preview, LONG_NAME);
    await preview.press('Delete');
    await preview.waitForText('Delete this route?');
  },
  async 'import-progress'(preview) {
    await openFilledList(preview);
    await preview.evaluate(({ stores }) => {
      const status = { phase: 'running', fileName: 'haute-route.gpx', percent: 42 } as const;
      stores.routeImport.setState({ status });
    });
    await preview.waitForText('Importing');
  },
  'import-unreadable': (preview) => importFile(preview, 'notes.gpx', 'Bread, cheese, water'),
  async 'import-disk-full'(preview) {
    await preview.controls.setConditions({ isDiskFull: true });
    const text = formatTrackGpx('Ridge', createLine({ lengthM: 1000, pointCount: 2 }));
    await importFile(preview, `${LONG_NAME}.gpx`, text);
    await preview.controls.setConditions({ isDiskFull: false });
  },
  async summary(preview) {
    await openFilledList(preview);
    await preview.press(/^Up Marmot Peak/);
    await preview.app.getByRole('slider').click({ position: { x: 110, y: 40 } });
    await preview.waitForText(/\sat\s/);
  },
  async 'summary-after-stop'(preview) {
    await preview.startSampleHike();
    await preview.controls.walk(3, 3600);
    const id = await preview.evaluate(({ stores }) => stores.session.getState().stopSession());
    await preview.controls.navigate(`/track/${id}`);
    await preview.waitForText('Moving time');
  },
  async 'summary-unreadable'(preview) {
    await openFilledList(preview);
    await preview.evaluate(({ services }) => services.files.writeText('routes/hike.jsonl', '{'));
    await preview.press(/^Up Marmot Peak/);
    await preview.waitForText('This track could not be read');
  },
  async 'summary-missing'(preview) {
    await preview.controls.navigate('/track/unknown');
    await preview.waitForText('This track is not on this phone');
  },
};
