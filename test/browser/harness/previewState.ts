import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { PreviewDriver } from './PreviewDriver';

const STATES_DIRECTORY = path.join(__dirname, '../states');

/**
 * The states of one feature, by kebab-case name. Each function starts on the Map tab of an empty
 * 390 x 844 phone, and returns when its state shows. The state must last, because it is then
 * captured and measured in several sizes.
 */
export type PreviewStates = Record<string, (preview: PreviewDriver) => Promise<void>>;

export interface PreviewState {
  /** `FEATURE/STATE` */
  name: string;
  arrange: PreviewStates[string];
}

/** Returns the `states` export of every file in test/browser/states. */
export function loadPreviewStates(): PreviewState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY).flatMap((fileName) => {
    const states: PreviewStates = loadModule(path.join(STATES_DIRECTORY, fileName)).states;
    const feature = path.parse(fileName).name;
    return Object.entries(states).map(([name, arrange]) => ({
      name: `${feature}/${name}`,
      arrange,
    }));
  });
}
