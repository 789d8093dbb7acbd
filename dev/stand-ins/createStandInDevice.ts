import type { SharingService } from '@services/documents';

import { OutputLog } from './OutputLog';
import { SimulatedHiker } from './SimulatedHiker';
import { StandInClock } from './StandInClock';
import { StandInDocuments } from './StandInDocuments';
import { StandInFiles } from './StandInFiles';
import { StandInLocation } from './StandInLocation';
import { StandInNotifications } from './StandInNotifications';
import { StandInStorage } from './StandInStorage';
import { StandInSystem } from './StandInSystem';

/** The services that the tests and the browser preview share, and the means to drive them. */
export interface StandInDevice {
  clock: StandInClock;
  documents: StandInDocuments;
  files: StandInFiles;
  location: StandInLocation;
  notifications: StandInNotifications;
  sharing: SharingService;
  storage: StandInStorage;
  system: StandInSystem;
  hiker: SimulatedHiker;
  outputs: OutputLog;
}

export function createStandInDevice(nowMs: number): StandInDevice {
  const clock = new StandInClock(nowMs);
  const outputs = new OutputLog();
  const system = new StandInSystem(outputs);
  const location = new StandInLocation(system.isForeground);
  return {
    clock,
    documents: new StandInDocuments(),
    files: new StandInFiles(),
    location,
    notifications: new StandInNotifications(clock, outputs),
    sharing: {
      shareText: async (message) => outputs.add({ kind: 'text', message }),
      shareGpxFile: async (fileName, xml) => outputs.add({ kind: 'file', fileName, xml }),
    },
    storage: new StandInStorage(),
    system,
    hiker: new SimulatedHiker(clock, location),
    outputs,
  };
}
