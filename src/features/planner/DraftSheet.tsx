import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canComputeDraft } from '@core/planner/draft';
import { isResultCurrent } from '@core/planner/planResult';
import { sizes, spacing } from '@core/tokens';
import { describeRemoteError } from '@features/common/describeRemoteError';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { IconButton } from '@ui/IconButton';
import { Notice } from '@ui/Notice';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';
import { Sheet } from '@ui/Sheet';
import { Toggle } from '@ui/Toggle';

import { useMyPosition } from './useMyPosition';
import { useSavedRouteName } from './useSavedRouteName';
import { COLLAPSED_ROW_COUNT, WaypointList } from './WaypointList';

function DraftStatus(): ReactElement | null {
  const { draft, result, computation } = useAppStore('planner', (state) => state);
  if (!canComputeDraft(draft)) {
    const missingText = draft.waypoints.length === 0 ? 'a start and an end' : 'one more waypoint';
    return <AppText>Add {missingText}: long-press the map, or search.</AppText>;
  }
  if (computation.status === 'failed') {
    const outageText = 'Needs connection. Your waypoints are kept.';
    return <Notice {...describeRemoteError(computation.error, outageText)} />;
  }
  const isOutOfDate = result !== null && !isResultCurrent(result, draft);
  return isOutOfDate ? <Notice icon="update" text="The route is out of date" /> : null;
}

function StartAtPositionButton(): ReactElement {
  const getMyPosition = useMyPosition();
  const addWaypoint = useAppStore('planner', (state) => state.addWaypoint);

  async function addStart(): Promise<void> {
    const place = await getMyPosition();
    if (place !== null) addWaypoint(place, 'start');
  }

  return (
    <SecondaryButton
      label="Start at my position"
      icon="crosshairs-gps"
      onPress={() => void addStart()}
    />
  );
}

interface DraftSheetProps {
  /** The list takes as much of the screen as it needs. */
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onWaypointPress: (waypointId: string) => void;
  onCompute: () => void;
}

/** The ordered waypoints, the round-trip toggle and Compute. */
export function DraftSheet({
  isExpanded,
  onExpandedChange,
  onWaypointPress,
  onCompute,
}: DraftSheetProps): ReactElement {
  const draft = useAppStore('planner', (state) => state.draft);
  const isComputing = useAppStore('planner', (state) => state.computation.status === 'pending');
  const setRoundTrip = useAppStore('planner', (state) => state.setRoundTrip);
  const clearDraft = useAppStore('planner', (state) => state.clearDraft);
  const savedName = useSavedRouteName();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const waypointCount = draft.waypoints.length;

  const header = (
    <View style={styles.header}>
      <AppText variant="sheetTitle" role="heading" numberOfLines={2} style={commonStyles.fill}>
        {savedName === null ? 'Plan a route' : `Edit ${savedName}`}
      </AppText>
      {waypointCount > COLLAPSED_ROW_COUNT && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-up'}
          label={isExpanded ? 'Show more of the map' : 'Show more waypoints'}
          isPlain
          onPress={() => onExpandedChange(!isExpanded)}
        />
      )}
      {waypointCount > 0 && (
        <IconButton
          icon="trash-can-outline"
          label="Clear plan"
          isPlain
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
    </View>
  );

  const footer = (
    <>
      {canComputeDraft(draft) && (
        <Toggle label="Round trip" isOn={draft.roundTrip} onChange={setRoundTrip} />
      )}
      <DraftStatus />
      {(waypointCount === 0 || (waypointCount === 1 && draft.hasEnd)) && <StartAtPositionButton />}
      <PrimaryButton
        label={isComputing ? 'Computing…' : 'Compute'}
        icon="map-marker-path"
        isDisabled={!canComputeDraft(draft)}
        isBusy={isComputing}
        onPress={onCompute}
      />
    </>
  );

  return (
    <Sheet
      header={header}
      footer={footer}
      hasOwnScroll
      onSwipe={(direction) => onExpandedChange(direction === 'up')}
    >
      <WaypointList isExpanded={isExpanded} onWaypointPress={onWaypointPress} />
      {isConfirmingClear && (
        <ConfirmSheet
          title="Clear this plan?"
          message="Its waypoints are removed from the planner. Saved routes do not change."
          confirmLabel="Clear"
          confirmIcon="trash-can-outline"
          onConfirm={() => {
            clearDraft();
            setIsConfirmingClear(false);
          }}
          onCancel={() => setIsConfirmingClear(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
  },
});
