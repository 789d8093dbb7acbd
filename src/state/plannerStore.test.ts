import { EMPTY_DRAFT } from '@core/planner/draft';
import { isResultCurrent } from '@core/planner/planResult';
import { DRAFT_KEY, RESULT_PATH } from '@data/plannerRepository';
import { CANNED_ROUTE } from '@dev/stand-in-backend/replies';
import { createTestServices, setDiskFull, type TestServices } from '@test/fakes/createTestServices';
import draftVersion1 from '@test/fixtures/planner-draft-v1.json';
import resultVersion1 from '@test/fixtures/planner-result-v1.json';

import { createMessagesStore } from './messagesStore';
import { createPlannerStore } from './plannerStore';
import { createRoutesStore } from './routesStore';

const START = { lat: 46.478, lon: 8.528, label: 'Village' };
const END = { lat: 46.497, lon: 8.488, label: 'Hut' };

let services: TestServices;

async function launch() {
  // Writes of the previous launch are not awaited by its actions.
  await new Promise(setImmediate);
  const messages = createMessagesStore();
  const routes = createRoutesStore(services, { messages });
  const planner = createPlannerStore(services, { messages, routes });
  await Promise.all([routes.getState().load(), planner.getState().load()]);
  return {
    getMessages: messages.getState,
    getRoutes: routes.getState,
    getPlanner: planner.getState,
  };
}

async function launchWithComputedPlan() {
  const app = await launch();
  app.getPlanner().addWaypoint(START);
  app.getPlanner().addWaypoint(END);
  await app.getPlanner().computeRoute();
  return app;
}

beforeEach(() => {
  services = createTestServices();
});

it('reads a version 1 draft and its version 1 result', async () => {
  await services.storage.setItem(DRAFT_KEY, JSON.stringify(draftVersion1));
  await services.files.writeText(RESULT_PATH, JSON.stringify(resultVersion1));
  const { getPlanner } = await launch();

  await getPlanner().loadResult();

  expect(getPlanner()).toMatchObject({ draft: draftVersion1.data, result: resultVersion1.data });
});

it('reads no geometry at start-up', async () => {
  await launchWithComputedPlan();

  await launch();

  expect(services.files.readPaths).not.toContain(RESULT_PATH);
});

it('reports an unreadable draft and keeps a copy of it', async () => {
  await services.storage.setItem(DRAFT_KEY, '{"version":');
  const { getMessages } = await launchWithComputedPlan();

  expect(getMessages().queue).toEqual(['Your unsaved plan could not be read.']);
  expect(await services.storage.getItem(`unreadable/${DRAFT_KEY}`)).toBe('{"version":');
});

it('sends no waypoint labels to the server', async () => {
  await launchWithComputedPlan();

  expect(JSON.stringify(services.backend.requests)).not.toContain(START.label);
});

it('discards the reply to a request that an edit has overtaken', async () => {
  const { getPlanner } = await launch();
  getPlanner().addWaypoint(START);
  getPlanner().addWaypoint(END);

  const computation = getPlanner().computeRoute();
  getPlanner().setRoundTrip(true);
  await computation;

  expect(getPlanner()).toMatchObject({ result: null, computation: { status: 'idle' } });
});

it('rejects saving a result that is out of date', async () => {
  const { getPlanner } = await launchWithComputedPlan();
  getPlanner().moveWaypoint(0, 1);

  await expect(getPlanner().saveRoute('Hike')).rejects.toThrow('matches the draft');
});

it('keeps the draft and the result when saving fails', async () => {
  const { getPlanner } = await launchWithComputedPlan();
  setDiskFull(services, true);

  await expect(getPlanner().saveRoute('Hike')).rejects.toThrow();

  expect(getPlanner().draft.waypoints).toHaveLength(2);
  expect(getPlanner().result?.reply).toEqual(CANNED_ROUTE);
});

it('reports a draft that cannot be stored', async () => {
  const { getMessages, getPlanner } = await launch();
  setDiskFull(services, true);

  getPlanner().addWaypoint(START);
  await new Promise(setImmediate);

  expect(getMessages().queue).toEqual([expect.stringContaining('could not be stored')]);
});

it('restores no draft after the plan was saved', async () => {
  await (await launchWithComputedPlan()).getPlanner().saveRoute('Hike');

  expect((await launch()).getPlanner().draft).toEqual(EMPTY_DRAFT);
});

it('starts a new plan after a saved one is closed', async () => {
  const { getPlanner } = await launchWithComputedPlan();
  await getPlanner().saveRoute('Hike');

  getPlanner().closeDraft();

  expect(getPlanner().draft).toEqual(EMPTY_DRAFT);
});

it('opens a saved plan with its result, without a request', async () => {
  const { id } = await (await launchWithComputedPlan()).getPlanner().saveRoute('Hike');
  const { getPlanner } = await launch();

  await getPlanner().editRoute(id);

  expect(isResultCurrent(getPlanner().result!, getPlanner().draft)).toBe(true);
  expect(services.backend.requests).toHaveLength(1);
});

it('saves a new route when the edited one has been deleted', async () => {
  const { getPlanner, getRoutes } = await launchWithComputedPlan();
  const { id } = await getPlanner().saveRoute('Hike');
  await getRoutes().deleteRoute(id);

  await getPlanner().saveRoute('Hike again');

  expect(getRoutes().summaries).toMatchObject([{ name: 'Hike again' }]);
});

it('saves one route when Save is pressed twice', async () => {
  const { getPlanner, getRoutes } = await launchWithComputedPlan();

  await Promise.all([getPlanner().saveRoute('Hike'), getPlanner().saveRoute('Hike')]);

  expect(getRoutes().summaries).toHaveLength(1);
});

it('does not open a saved plan that loads after the planner has closed', async () => {
  const { id } = await (await launchWithComputedPlan()).getPlanner().saveRoute('Hike');
  const { getPlanner } = await launch();

  const loading = getPlanner().editRoute(id);
  getPlanner().closeDraft();
  await loading;

  expect(getPlanner().draft).toEqual(EMPTY_DRAFT);
});
