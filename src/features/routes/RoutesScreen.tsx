import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@core/models/route';
import { sizes, spacing } from '@core/tokens';
import { useAppStore } from '@state/StoresContext';
import { commonStyles } from '@ui/commonStyles';
import { PrimaryButton } from '@ui/PrimaryButton';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';
import { SecondaryButton } from '@ui/SecondaryButton';

import { RouteList } from './RouteList';
import { RouteMenu } from './RouteMenu';
import { RoutesEmptyState } from './RoutesEmptyState';
import { useShowRouteOnMap } from './useShowRouteOnMap';

export function RoutesScreen(): ReactElement {
  const summaries = useAppStore('routes', (state) => state.summaries);
  const pickDocument = useAppStore('routeImport', (state) => state.pickDocument);
  const showRouteOnMap = useShowRouteOnMap();
  const [menuRouteId, setMenuRouteId] = useState<string | null>(null);
  const menuSummary = summaries.find(({ id }) => id === menuRouteId);

  const openRoute = useCallback(
    ({ id, kind }: RouteSummary) => {
      if (kind === 'recorded') router.navigate({ pathname: '/track/[id]', params: { id } });
      else void showRouteOnMap(id);
    },
    [showRouteOnMap],
  );

  const planButton = (
    <PrimaryButton
      label="Plan a route"
      icon="map-marker-plus-outline"
      onPress={() => router.navigate('/planner')}
    />
  );
  const importButton = (
    <SecondaryButton
      label="Import GPX"
      icon="file-import-outline"
      onPress={() => void pickDocument()}
    />
  );

  if (summaries.length === 0) {
    return (
      <Screen
        footer={
          <>
            {planButton}
            {importButton}
          </>
        }
      >
        <ScreenHeader title="Routes" />
        <RoutesEmptyState />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Routes" action={importButton} />
      <View style={commonStyles.fill}>
        <RouteList
          summaries={summaries}
          bottomInset={sizes.touchTarget + 2 * spacing.lg}
          onOpen={openRoute}
          onOpenMenu={setMenuRouteId}
        />
        <View style={styles.floatingButton}>{planButton}</View>
      </View>
      {menuSummary && <RouteMenu summary={menuSummary} onClose={() => setMenuRouteId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
