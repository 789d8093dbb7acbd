import { computeEstimateS } from '@core/pace/estimate';
import { createTestServices, setDiskFull } from '@test/fakes/createTestServices';
import { createFinishedSession, createPlan, createRoute } from '@test/routes/samples';

import { createMessagesStore } from './messagesStore';
import { createRoutesStore } from './routesStore';

async function launch(services = createTestServices()) {
  const messages = createMessagesStore();
  const { getState } = createRoutesStore(services, { messages });
  await getState().load();
  return { services, messages, getState };
}

describe('load', () => {
  it('lists 1,000 routes, newest first, without reading a file', async () => {
    const { services, getState } = await launch();
    const route = createRoute();
    for (let day = 0; day < 1000; day++) {
      const createdAt = new Date(Date.UTC(2024, 0, 1 + ((day * 7) % 1000))).toISOString();
      await getState().addRoute({ ...route, id: `route-${day}`, createdAt });
    }

    const dates = (await launch(services)).getState().summaries.map(({ createdAt }) => createdAt);

    expect(dates).toHaveLength(1000);
    expect(dates).toEqual([...dates].sort().reverse());
    expect(services.files.readPaths).toEqual([]);
  });

  it('estimates 3 h for 4 km with 800 m of ascent before and after a restart', async () => {
    const { services, getState } = await launch();
    await getState().addRoute(createRoute());
    const summaries = [...getState().summaries, ...(await launch(services)).getState().summaries];
    expect(summaries.map((summary) => Math.round(computeEstimateS(summary, 4) / 60))).toEqual([
      180, 180,
    ]);
  });

  it('restores renamed routes and sessions from a backup that has only the files', async () => {
    const { services, getState } = await launch();
    await getState().saveFinishedSession(createFinishedSession());
    await getState().renameRoute('hike', 'Sunday');
    services.storage.entries.clear();

    expect((await launch(services)).getState()).toMatchObject({
      summaries: [{ name: 'Sunday' }],
      sessions: [{ movingTimeS: 7500 }],
    });
  });

  it('reports an unreadable route', async () => {
    const services = createTestServices();
    services.files.entries.set('routes/damaged.jsonl', '{');
    const { messages } = await launch(services);
    expect(messages.getState().queue).toEqual([expect.stringContaining('1 saved route')]);
  });
});

describe('sessions', () => {
  it('lists a session once when it is saved twice at the same time', async () => {
    const { getState } = await launch();
    const { saveFinishedSession } = getState();
    await Promise.all([1, 2].map(() => saveFinishedSession(createFinishedSession())));
    expect(getState()).toMatchObject({
      summaries: [{ kind: 'recorded' }],
      sessions: [{ id: 'hike' }],
    });
  });

  it('replaces a continued session and keeps the name that the hiker gave it', async () => {
    const { getState } = await launch();
    await getState().saveFinishedSession(createFinishedSession());
    await getState().renameRoute('hike', 'Sunday');
    await getState().saveFinishedSession(createFinishedSession({ movingTimeS: 9000 }));
    expect(getState()).toMatchObject({
      summaries: [{ name: 'Sunday' }],
      sessions: [{ movingTimeS: 9000 }],
    });
  });

  it('keeps a session with a null routeId after its route is deleted', async () => {
    const { services, getState } = await launch();
    await getState().addRoute(createRoute());
    await getState().saveFinishedSession(createFinishedSession({ routeId: 'ridge' }));
    expect(getState().sessions).toMatchObject([{ routeId: 'ridge' }]);

    await getState().deleteRoute('ridge');

    expect(getState().sessions).toMatchObject([{ routeId: null }]);
    expect((await launch(services)).getState().sessions).toMatchObject([{ routeId: null }]);
  });
});

describe('changes', () => {
  it('replaces an edited plan', async () => {
    const { getState } = await launch();
    const { id } = await getState().savePlan(createPlan());
    await getState().loadRoute(id);
    await getState().savePlan(createPlan({ roundTrip: true }), id);
    expect(getState().summaries).toHaveLength(1);
    expect(await getState().loadRoute(id)).toMatchObject({ roundTrip: true });
  });

  it('changes nothing when a rename meets a full disk', async () => {
    const { services, getState } = await launch();
    await getState().addRoute(createRoute());
    setDiskFull(services, true);
    await expect(getState().renameRoute('ridge', 'New')).rejects.toThrow();
    expect(getState().summaries).toMatchObject([{ name: 'Ridge' }]);
  });

  it('removes all stored data of a deleted route on a full disk', async () => {
    const { services, getState } = await launch();
    await getState().addRoute(createRoute());
    setDiskFull(services, true);
    await getState().deleteRoute('ridge');
    expect([...services.files.entries, ...services.storage.entries]).toEqual([]);
  });
});

describe('loadSavedWaypoints', () => {
  it('reads the file of an unchanged route once', async () => {
    const { services, getState } = await launch();
    await getState().savePlan(createPlan());
    await getState().loadSavedWaypoints();
    await getState().loadSavedWaypoints();
    expect(services.files.readPaths).toHaveLength(1);
  });

  it('returns labelled waypoints with the current name of their route', async () => {
    const { getState } = await launch();
    const { id } = await getState().savePlan(createPlan());
    await getState().renameRoute(id, 'Über den See');
    const waypoints = await getState().loadSavedWaypoints();
    expect(waypoints).toMatchObject(
      ['Village', 'Spring', 'Lake'].map((label) => ({
        label,
        routeId: id,
        routeName: 'Über den See',
      })),
    );
  });
});
