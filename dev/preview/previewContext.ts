import type { Stores } from '@state/createStores';

import type { PreviewControls } from './createPreviewControls';
import type { PreviewServices } from './createPreviewServices';

export interface PreviewContext {
  controls: PreviewControls;
  services: PreviewServices;
  stores: Stores;
}

declare global {
  interface Window {
    /** For browser tests and the console. It is set once the stores have loaded. */
    preview: PreviewContext;
  }
}
