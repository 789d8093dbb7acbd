import { useEffect } from 'react';

import { useNow } from '@features/common/useNow';
import { useStores } from '@state/StoresContext';

const REFRESH_INTERVAL_MS = 5000;

/** Keeps the ETA, the sunset warning and the age of the last fix current while no fix arrives. */
export function StatusRefresher(): null {
  const { session } = useStores();
  const nowMs = useNow(REFRESH_INTERVAL_MS);

  useEffect(() => {
    const { status, refreshStatus } = session.getState();
    if (status !== null && status.nowMs !== nowMs) void refreshStatus();
  }, [session, nowMs]);

  return null;
}
