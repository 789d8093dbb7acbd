import type { Conditions } from '@dev/preview/conditions';

import type { PreviewDriver } from '../harness/PreviewDriver';
import type { PreviewStates } from '../harness/previewState';

function createBlockedStart(conditions: Partial<Conditions>, title: string) {
  return async (preview: PreviewDriver): Promise<void> => {
    await preview.controls.loadSampleRoute();
    await preview.controls.setConditions(conditions);
    await preview.press('Start');
    await preview.waitForText(title);
  };
}

export const states: PreviewStates = {
  'location-refused': createBlockedStart({ locationAccess: 'denied' }, 'Location is off'),
  'location-approximate': createBlockedStart({ locationAccess: 'approximate' }, 'Precise location'),
  'location-disabled': createBlockedStart({ locationAccess: 'disabled' }, 'Location services are'),
  'notifications-refused': createBlockedStart({ notifications: 'denied' }, 'Notifications are off'),
  'background-location': createBlockedStart({ backgroundLocation: 'undetermined' }, 'Set up now'),

  async 'lost-during-hike'(preview) {
    await preview.startSampleHike();
    await preview.controls.walk(3, 600);
    await preview.controls.setConditions({ locationAccess: 'disabled' });
    await preview.waitForText('Not navigating');
  },

  async 'lock-screen-hint'(preview) {
    await preview.controls.setConditions({ isLockScreenPermitted: false });
    await preview.controls.navigate('/settings');
    await preview.app.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  },
};
