import type { ReactElement } from 'react';

import type { RouteSummary } from '@core/models/route';
import type { RouteCoverage } from '@core/offline/routeCoverage';
import type { IconName } from '@ui/Icon';
import { Notice } from '@ui/Notice';

import { useRouteCoverage } from './useRouteCoverage';

export const COVERAGE_LABELS: Record<RouteCoverage, { text: string; icon: IconName }> = {
  full: { text: 'Map ready offline', icon: 'check-circle' },
  partial: { text: 'Map partly offline', icon: 'circle-half-full' },
  none: { text: 'No offline map', icon: 'cloud-outline' },
};

/** One line for a row of the route list. */
export function RouteCoverageLabel({ summary }: { summary: RouteSummary }): ReactElement | null {
  const coverage = useRouteCoverage(summary);
  return coverage && <Notice {...COVERAGE_LABELS[coverage]} isNeutral />;
}
