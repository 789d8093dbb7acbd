import { createCoordinatesPlace } from '@core/search/places';
import { createTestServices } from '@test/fakes/createTestServices';
import { flushPromises, launchStores } from '@test/hikes/launchStores';
import { SimulatedPhone } from '@test/hikes/SimulatedPhone';
import { createStraightShape, TRAILHEAD } from '@test/hikes/syntheticRoutes';
import { createRoute } from '@test/routes/samples';

const PLACE = createCoordinatesPlace(TRAILHEAD);

async function launchWithSelectedRoute() {
  const stores = await launchStores(createTestServices());
  await stores.routes.getState().addRoute(createRoute({ id: 'ridge' }));
  await stores.routes.getState().addRoute(createRoute({ id: 'lake' }));
  await stores.map.getState().selectRoute('ridge');
  return { getMap: stores.map.getState, getRoutes: stores.routes.getState };
}

describe('selected route', () => {
  it('takes its new name', async () => {
    const { getMap, getRoutes } = await launchWithSelectedRoute();

    await getRoutes().renameRoute('ridge', 'Renamed');
    await flushPromises();

    expect(getMap().selectedRoute?.name).toBe('Renamed');
  });

  it('is the one chosen while the previous one was being renamed', async () => {
    const { getMap, getRoutes } = await launchWithSelectedRoute();

    await Promise.all([getRoutes().renameRoute('ridge', 'Renamed'), getMap().selectRoute('lake')]);
    await flushPromises();

    expect(getMap().selectedRoute?.id).toBe('lake');
  });

  it('stays closed when it is closed while its new version loads', async () => {
    const { getMap, getRoutes } = await launchWithSelectedRoute();
    await getRoutes().renameRoute('ridge', 'Renamed');

    getMap().clearRoute();
    await flushPromises();

    expect(getMap().selectedRoute).toBeNull();
  });
});

describe('during a hike', () => {
  it('follows the hiker again after the sheet of a place closes', async () => {
    const { map } = (await SimulatedPhone.startHike(createStraightShape(4000, 0))).stores;
    map.getState().openSheet({ kind: 'place', place: PLACE });

    map.getState().closeSheet();

    expect(map.getState().cameraFocus.kind).toBe('position');
  });

  it('closes the Point sheet when the followed route changes direction', async () => {
    const phone = await SimulatedPhone.startHike(createStraightShape(4000, 0));
    await phone.walkTo(200);
    phone.stores.map.getState().openSheet({ kind: 'point', alongM: 3000 });

    await phone.state.turnBack();

    expect(phone.stores.map.getState().sheet).toBeNull();
  });
});

it('restores a camera that was panned across the antimeridian', async () => {
  const services = createTestServices();
  const { map } = await launchStores(services);
  map.getState().setViewport({ bbox: [180, -17, 182, -16], zoom: 9 });
  services.system.isForeground.setValue(false);
  await flushPromises();

  const { lastCamera } = (await launchStores(services)).map.getState();

  expect(lastCamera).toEqual({ center: { lat: -16.5, lon: -179 }, zoom: 9 });
});
