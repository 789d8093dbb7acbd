import { createDeviceServices } from '@device/createDeviceServices';
import { defineLocationTask } from '@device/location/locationTask';
import { createStores } from '@state/createStores';

import { registerApp } from './src/registerApp';

const services = createDeviceServices();
const stores = createStores(services);

defineLocationTask(async (fixes) => {
  // In a headless launch, the lock screen is connected once every store has loaded.
  await stores.loaded;
  await stores.session.getState().applyFixes(fixes);
});

registerApp(services, stores);
