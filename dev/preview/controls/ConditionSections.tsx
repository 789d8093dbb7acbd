import type { ReactElement } from 'react';

import { STAND_IN_MODES } from '@dev/stand-in-backend/standInBackend';
import type { LocationAccess } from '@services/location';

import { PHONE_SIZES } from '../phones';
import { ConditionCheckbox, ConditionSelect } from './ConditionFields';

const PERMISSION_STATUSES = ['granted', 'undetermined', 'denied'] as const;

const ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Refused',
  approximate: 'Approximate',
  disabled: 'Switched off',
};

function formatAccess(access: LocationAccess): string {
  return ACCESS_LABELS[access];
}

export function PhoneSection(): ReactElement {
  return (
    <section>
      <h2>Phone</h2>
      <ConditionSelect
        name="phoneSize"
        label="Screen"
        values={PHONE_SIZES}
        formatValue={(size) => size.replace('x', ' × ')}
      />
      <ConditionCheckbox name="isLocked" label="Lock the screen" />
      <ConditionCheckbox name="hasLargeText" label="130% text" />
      <ConditionCheckbox name="is24HourClock" label="12-hour clock" isInverted />
      <ConditionCheckbox name="isDiskFull" label="Fill the disk" />
      <div className="buttons">
        <button onClick={() => location.assign('/')}>Restart the app</button>
        <button onClick={() => location.assign('/?erase')}>Erase the phone</button>
      </div>
    </section>
  );
}

export function NetworkSection({ serverUrl }: { serverUrl: string }): ReactElement {
  return (
    <section>
      <h2>Network</h2>
      <ConditionCheckbox name="isOnline" label="Go offline" isInverted />
      <ConditionSelect
        name="backendMode"
        label="Backend"
        values={['server', ...STAND_IN_MODES]}
        formatValue={(mode) => (mode === 'server' ? new URL(serverUrl).host : `Stand-in: ${mode}`)}
      />
    </section>
  );
}

export function PermissionSection(): ReactElement {
  return (
    <section>
      <h2>Permissions</h2>
      <ConditionSelect
        name="locationAccess"
        label="Location"
        values={[...PERMISSION_STATUSES, 'approximate', 'disabled']}
        formatValue={formatAccess}
      />
      <ConditionSelect
        name="backgroundLocation"
        label="Background location"
        values={PERMISSION_STATUSES}
        formatValue={formatAccess}
      />
      <ConditionSelect
        name="notifications"
        label="Notifications"
        values={PERMISSION_STATUSES}
        formatValue={formatAccess}
      />
      <ConditionCheckbox name="isLockScreenPermitted" label="Refuse the lock screen" isInverted />
    </section>
  );
}
