import { useEffect } from 'react';

import { useIsForeground } from '@features/common/useSystemFlags';
import { useStores } from '@state/StoresContext';

const POLL_INTERVAL_MS = 5000;

/** Android's quick settings switch location on and off without any event reaching the app. */
export function usePermissionPolling(): void {
  const { permissions } = useStores();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(() => void permissions.getState().load(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [permissions, isForeground]);
}
