import type { TrackPoint } from '@core/models/session';
import {
  createTestServices,
  TEST_START_MS,
  type TestServices,
} from '@test/fakes/createTestServices';
import { launchStores } from '@test/hikes/launchStores';

const FIX: TrackPoint = { t: TEST_START_MS, lat: 46.48, lon: 8.5, acc: 6 };

let services: TestServices;

function countSensorListeners(): { gps: number; compass: number } {
  const { positions, headings } = services.location;
  return { gps: positions.listenerCount, compass: headings.listenerCount };
}

beforeEach(() => {
  services = createTestServices();
});

describe('the position store', () => {
  it('follows GPS and the compass in the foreground', async () => {
    const { position } = await launchStores(services);

    await services.location.emitFix(FIX);
    services.location.headings.emit(90);

    expect(position.getState()).toMatchObject({ fix: FIX, headingDeg: 90 });
  });

  it('switches both off in the background', async () => {
    await launchStores(services);

    services.system.isForeground.setValue(false);

    expect(countSensorListeners()).toEqual({ gps: 0, compass: 0 });
  });

  it('switches neither on in a headless launch', async () => {
    services.system.isForeground.setValue(false);

    await launchStores(services);

    expect(countSensorListeners()).toEqual({ gps: 0, compass: 0 });
  });

  it('starts each once when access is granted', async () => {
    services.location.access.status = 'undetermined';
    const { permissions } = await launchStores(services);
    expect(countSensorListeners()).toEqual({ gps: 0, compass: 0 });

    await permissions.getState().requestLocationAccess();

    expect(countSensorListeners()).toEqual({ gps: 1, compass: 1 });
  });

  it("starts from the system's last known fix", async () => {
    services.location.lastKnownFix = FIX;

    const { position } = await launchStores(services);

    expect(position.getState().fix).toBe(FIX);
  });

  it('keeps a GPS fix when an older known fix arrives', async () => {
    const { position } = await launchStores(services);
    await services.location.emitFix(FIX);

    position.getState().applyKnownFix({ ...FIX, t: FIX.t - 1000 });

    expect(position.getState().fix).toBe(FIX);
  });
});
