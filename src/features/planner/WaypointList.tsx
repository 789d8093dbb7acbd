import { useRef, type ReactElement } from 'react';
import { StyleSheet, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { WAYPOINT_COUNT_RANGE } from '@core/api/schemas';
import type { DraftWaypoint } from '@core/planner/draft';
import { sizes } from '@core/tokens';
import { useAppStore } from '@state/StoresContext';

import { WaypointRow } from './WaypointRow';

export const COLLAPSED_ROW_COUNT = 3;

interface WaypointListProps {
  isExpanded: boolean;
  onWaypointPress: (waypointId: string) => void;
}

export function WaypointList({ isExpanded, onWaypointPress }: WaypointListProps): ReactElement {
  const waypoints = useAppStore('planner', (state) => state.draft.waypoints);
  const moveWaypoint = useAppStore('planner', (state) => state.moveWaypoint);
  const list = useRef<FlatList<DraftWaypoint>>(null);
  const previousCount = useRef(waypoints.length);

  function revealAppendedWaypoint(): void {
    if (waypoints.length > previousCount.current) list.current?.scrollToEnd();
    previousCount.current = waypoints.length;
  }

  return (
    <ReorderableList
      ref={list}
      data={waypoints}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <WaypointRow waypoint={item} index={index} onPress={onWaypointPress} />
      )}
      onReorder={({ from, to }) => moveWaypoint(from, to)}
      onContentSizeChange={revealAppendedWaypoint}
      initialNumToRender={WAYPOINT_COUNT_RANGE.max}
      autoscrollThreshold={0.2}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      persistentScrollbar
      style={[styles.list, !isExpanded && styles.collapsed]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  // Part of the next row shows that the list scrolls.
  collapsed: { maxHeight: (COLLAPSED_ROW_COUNT + 0.65) * sizes.touchTarget },
});
