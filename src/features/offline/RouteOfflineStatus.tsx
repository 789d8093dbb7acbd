import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@core/models/route';
import type { OfflineArea } from '@core/offline/area';
import { isAreaPending } from '@core/offline/areaTransitions';
import { findUnfinishedRouteArea } from '@core/offline/routeCoverage';
import { spacing } from '@core/tokens';
import { useIsOnline } from '@features/common/useSystemFlags';
import { useAppStore, useStores } from '@state/StoresContext';
import { commonStyles } from '@ui/commonStyles';
import { Notice } from '@ui/Notice';
import { ProgressBar } from '@ui/ProgressBar';
import { SecondaryButton } from '@ui/SecondaryButton';

import { COVERAGE_LABELS, formatAreaStatus } from './offlineText';
import { useRouteCoverage } from './useRouteCoverage';
import { useRouteDownload } from './useRouteDownload';

function DownloadProgress({ area }: { area: OfflineArea }): ReactElement {
  const status = formatAreaStatus(area, useIsOnline());
  return (
    <View style={styles.progress}>
      <Notice icon="tray-arrow-down" text={`Map: ${status.toLowerCase()}`} />
      <ProgressBar progress={area.progress} label="Map download" />
    </View>
  );
}

/** For the route sheet: whether the route's map is stored, and its download in one tap. */
export function RouteOfflineStatus({ route }: { route: RouteSummary }): ReactElement | null {
  const { resumeArea } = useStores().offline.getState();
  const coverage = useRouteCoverage(route);
  const area = useAppStore('offline', (state) => findUnfinishedRouteArea(route, state.areas));
  const { downloadRouteMap, isPreparing } = useRouteDownload(route);

  if (coverage === null) return null;
  if (coverage === 'full') return <Notice {...COVERAGE_LABELS.full} isNeutral />;
  if (area && isAreaPending(area)) return <DownloadProgress area={area} />;
  if (isPreparing) return <Notice icon="tray-arrow-down" text="Preparing the download…" />;
  return (
    <View style={commonStyles.row}>
      <View style={commonStyles.fill}>
        <Notice
          text={area?.state === 'failed' ? 'Map download failed' : COVERAGE_LABELS[coverage].text}
        />
      </View>
      <SecondaryButton
        label={area ? 'Resume' : 'Download'}
        accessibilityLabel={area ? 'Resume map download' : 'Download map'}
        onPress={area ? () => void resumeArea(area.id) : downloadRouteMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingBottom: spacing.xs },
});
