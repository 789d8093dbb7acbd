import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { OfflineArea } from '@core/offline/area';
import { spacing } from '@core/tokens';
import { useAppStore, useStores } from '@state/StoresContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { Divider } from '@ui/Divider';
import { EmptyState } from '@ui/EmptyState';
import { PrimaryButton } from '@ui/PrimaryButton';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';
import { SecondaryButton } from '@ui/SecondaryButton';

import { AreaRow } from './AreaRow';

function openNewArea(): void {
  router.push('/new-area');
}

export function OfflineScreen(): ReactElement {
  const stores = useStores();
  const areas = useAppStore('offline', (state) => state.areas);
  const [areaToDelete, setAreaToDelete] = useState<OfflineArea | null>(null);

  const showArea = useCallback(
    ({ bbox }: OfflineArea) => {
      stores.map.getState().setCameraFocus({ kind: 'bbox', bbox });
      router.navigate('/');
    },
    [stores],
  );

  if (areas.length === 0) {
    return (
      <Screen footer={<PrimaryButton label="New area" icon="plus" onPress={openNewArea} />}>
        <ScreenHeader title="Offline" />
        <EmptyState
          icon="tray-arrow-down"
          title="No offline maps yet"
          message="Download an area before you set off, and its map works with no signal."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Offline"
        action={<SecondaryButton label="New area" icon="plus" onPress={openNewArea} />}
      />
      <FlatList
        data={areas}
        keyExtractor={(area) => area.id}
        renderItem={({ item }) => (
          <AreaRow area={item} onShow={showArea} onDelete={setAreaToDelete} />
        )}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={Divider}
        contentContainerStyle={styles.list}
        indicatorStyle="white"
        windowSize={5}
      />
      {areaToDelete && (
        <ConfirmSheet
          title="Delete this area?"
          message={`The map of “${areaToDelete.name}” will no longer work offline. Your routes and other areas stay.`}
          confirmLabel="Delete"
          confirmIcon="trash-can-outline"
          onCancel={() => setAreaToDelete(null)}
          onConfirm={() => {
            setAreaToDelete(null);
            void stores.offline.getState().deleteArea(areaToDelete.id);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
