import './controls.css';

import { createRoot } from 'react-dom/client';

import type { PreviewContext } from '../previewContext';
import { NetworkSection, PermissionSection, PhoneSection } from './ConditionSections';
import { HikeSection } from './HikeSection';
import { OutputSection } from './OutputSection';
import { PhoneOverlay } from './PhoneOverlay';
import { TimeSection } from './TimeSection';

/** Renders everything around the app, in a React root of its own. */
export function renderControls(preview: PreviewContext): void {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.display = 'contents';
  createRoot(container).render(
    <>
      <aside className="panel" style={{ gridArea: 'controls' }}>
        <header>
          <h1>Duskline preview</h1>
          <p className="hint">Load a route, press Start in the app, then Move on.</p>
        </header>
        <HikeSection {...preview} />
        <TimeSection {...preview} />
        <NetworkSection serverUrl={preview.services.serverUrl} />
      </aside>
      <PhoneOverlay services={preview.services} />
      <aside className="panel" style={{ gridArea: 'outputs' }}>
        <OutputSection services={preview.services} />
        <PhoneSection />
        <PermissionSection />
      </aside>
    </>,
  );
}
