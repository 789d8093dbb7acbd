import '@expo/metro-runtime';
import './phone.css';

import { createStores } from '@state/createStores';

import { registerApp } from '../../src/registerApp';
import { applyConditions } from './applyConditions';
import { conditionsStore } from './conditions';
import { renderControls } from './controls/renderControls';
import { createPreviewControls } from './createPreviewControls';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { applyPageParameters, getServerUrl } from './pageParameters';
import { persistDevice } from './persistence';

const TICK_INTERVAL_MS = 1000;

async function runSimulation({ hiker }: PreviewServices): Promise<never> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, TICK_INTERVAL_MS));
    await hiker.advance((conditionsStore.getState().timeMultiplier * TICK_INTERVAL_MS) / 1000);
  }
}

async function startPreview(): Promise<void> {
  await applyPageParameters();
  const services = createPreviewServices(getServerUrl());
  applyConditions(services);
  await persistDevice(services);

  const stores = createStores(services);
  services.location.backgroundTask = (fixes) => stores.session.getState().applyFixes(fixes);
  registerApp(services, stores);

  await stores.loaded;
  window.preview = { controls: createPreviewControls(services, stores), services, stores };
  renderControls(window.preview);
  await runSimulation(services);
}

void startPreview();
