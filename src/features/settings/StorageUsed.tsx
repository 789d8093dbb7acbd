import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, joinQuantity } from '@core/format/quantities';
import { spacing } from '@core/tokens';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';

type Usage = { mapBytes: number; routeBytes: number } | 'measuring' | 'failed';

function formatSize(byteCount: number): string {
  return joinQuantity(formatBytes(byteCount));
}

function describeUsage(usage: Usage): { total: string; detail: string } {
  if (usage === 'measuring') return { total: '–', detail: 'Measuring…' };
  if (usage === 'failed') return { total: '–', detail: 'Could not be measured' };
  const { mapBytes, routeBytes } = usage;
  return {
    total: formatSize(mapBytes + routeBytes),
    detail: `Maps\u00A0${formatSize(mapBytes)}\u00A0· Routes\u00A0${formatSize(routeBytes)}`,
  };
}

/** Measures the stored maps and routes each time that Settings is shown. */
export function StorageUsed(): ReactElement {
  const { offline, routes } = useStores();
  const [usage, setUsage] = useState<Usage>('measuring');

  useFocusEffect(
    useCallback(() => {
      Promise.all([offline.getState().getStorageBytes(), routes.getState().getStorageBytes()]).then(
        ([mapBytes, routeBytes]) => setUsage({ mapBytes, routeBytes }),
        () => setUsage('failed'),
      );
    }, [offline, routes]),
  );

  const { total, detail } = describeUsage(usage);
  return (
    <View
      accessible
      role="group"
      aria-label={`Storage used: ${total}. ${detail}`}
      style={styles.row}
    >
      <View style={commonStyles.spreadRow}>
        <AppText>Storage used</AppText>
        <AppText variant="figure">{total}</AppText>
      </View>
      <AppText>{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.xs } });
