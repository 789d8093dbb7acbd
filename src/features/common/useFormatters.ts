import { useMemo } from 'react';

import { createFormatters, type Formatters } from '@core/format/formatters';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

/** Returns formatters for the hiker's units and the phone's clock format. */
export function useFormatters(): Formatters {
  const units = useAppStore('settings', (state) => state.settings.units);
  const is24Hour = useServices().system.uses24HourClock();
  return useMemo(() => createFormatters(units, is24Hour), [units, is24Hour]);
}
