import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@core/models/route';
import { spacing } from '@core/tokens';
import { Divider } from '@ui/Divider';

import { RouteRow } from './RouteRow';

interface RouteListProps {
  summaries: RouteSummary[];
  /** Height of the controls that float above the list's end. */
  bottomInset: number;
  onOpen: (summary: RouteSummary) => void;
  onOpenMenu: (routeId: string) => void;
}

function RowSeparator(): ReactElement {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

export function RouteList({
  summaries,
  bottomInset,
  onOpen,
  onOpenMenu,
}: RouteListProps): ReactElement {
  const listRef = useRef<FlatList<RouteSummary>>(null);
  const newestId = summaries[0]?.id;

  // A new route is the first row, so this brings it into view.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestId]);

  return (
    <FlatList
      ref={listRef}
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RouteRow summary={item} onOpen={onOpen} onOpenMenu={onOpenMenu} />}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      indicatorStyle="white"
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  separator: { paddingHorizontal: spacing.lg },
});
