import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeDaylightPlan, type WayBack } from '@core/daylight/plan';
import { describeRouteHut } from '@core/daylight/huts';
import { colors, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Notice } from '@ui/Notice';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';
import { Sheet } from '@ui/Sheet';

import { buildDaylightRows, describeGoingOn, type DaylightRow } from './daylightRows';
import { HutRow } from './HutRow';

const TURNED_BACK_MESSAGE = 'Heading back to the start. To undo, tap the sunset time.';

function TimeRow({ label, value, detail, isTime, isAccent }: DaylightRow): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${detail ? `, ${detail}` : ''}`}
      style={styles.row}
    >
      <View style={commonStyles.spreadRow}>
        <AppText>{label}</AppText>
        <AppText variant={isTime ? 'figure' : 'rowTitle'} isAccent={isAccent}>
          {value}
        </AppText>
      </View>
      {detail !== undefined && <AppText>{detail}</AppText>}
    </View>
  );
}

interface DirectionButtonProps {
  wayBack: WayBack | null;
  onDone: () => void;
}

function DirectionButton({ wayBack, onDone }: DirectionButtonProps): ReactElement | null {
  const { messages, session } = useStores();
  const isTurnedBack = useAppStore('session', (state) => state.session?.turnedBackAtMs != null);

  function turnBack(): void {
    void session.getState().turnBack();
    messages.getState().showMessage(TURNED_BACK_MESSAGE);
    onDone();
  }

  function undoTurnBack(): void {
    void session.getState().undoTurnBack();
    onDone();
  }

  if (isTurnedBack) {
    return <SecondaryButton label="Undo turn back" icon="redo-variant" onPress={undoTurnBack} />;
  }
  if (wayBack === null) return null;
  const isOptional = wayBack.isGoingOnQuicker || wayBack.limit.kind === 'not-needed';
  const Button = isOptional ? SecondaryButton : PrimaryButton;
  return <Button label="Turn back" icon="undo-variant" onPress={turnBack} />;
}

/** What the remaining daylight allows: going on, turning back, or a hut. */
export function DaylightSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const formatters = useFormatters();
  const { session, status, huts } = useAppStore('session', (state) => state);
  const marginMin = useAppStore('settings', (state) => state.settings.sunsetMarginMin);
  if (session === null || status === null) return null;

  const plan = computeDaylightPlan(session, status, huts, marginMin);
  const { wayBack, routeHut, offRouteHut } = plan;
  return (
    <Sheet
      title="Daylight"
      onClose={onClose}
      footer={<DirectionButton wayBack={wayBack} onDone={onClose} />}
    >
      <View>
        {buildDaylightRows(status, plan, formatters).map((row) => (
          <TimeRow key={row.label} {...row} />
        ))}
        {wayBack?.isGoingOnQuicker && (
          <View style={styles.row}>
            <Notice icon="walk" text={describeGoingOn(wayBack)} isNeutral />
          </View>
        )}
        {routeHut && <HutRow place={routeHut.place} detail={describeRouteHut(routeHut)} />}
        {offRouteHut && (
          <HutRow
            place={offRouteHut.place}
            detail={`Off the route, ${formatters.formatDistanceText(offRouteHut.straightLineM)} ${offRouteHut.compassDirection} in a straight line`}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
});
