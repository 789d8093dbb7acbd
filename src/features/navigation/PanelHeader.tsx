import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinQuantity } from '@core/format/quantities';
import { colors, radii, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { QuantityText } from '@ui/QuantityText';
import { Touchable } from '@ui/Touchable';

import { describeHeadline } from './panelText';
import { SunsetFigure } from './SunsetFigure';
import { useNavigationStatus } from './useNavigationStatus';

interface PanelHeaderProps {
  isCollapsed: boolean;
  onToggle: () => void;
}

export function PanelHeader({ isCollapsed, onToggle }: PanelHeaderProps): ReactElement | null {
  const formatters = useFormatters();
  const headline = useNavigationStatus((status) => describeHeadline(status, formatters));
  const hasRoute = useNavigationStatus((status) => status.route !== null);
  if (headline === null) return null;

  const { label, isAccent, hasArrived } = headline;
  return (
    <>
      <AppText variant="label" isAccent={isAccent} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.figures}>
        <Touchable
          aria-label={`${label}: ${joinQuantity(headline).trim()}`}
          aria-expanded={!isCollapsed}
          accessibilityHint={isCollapsed ? 'Shows all figures' : 'Shows more of the map'}
          onPress={onToggle}
          style={styles.headline}
        >
          {hasArrived ? (
            <View style={[commonStyles.row, styles.arrived]}>
              <Icon name="flag-checkered" size={40} color={colors.accent} />
              <AppText variant="screenTitle">{headline.value}</AppText>
            </View>
          ) : (
            <QuantityText variant="arrivalTime" quantity={headline} isAccent={isAccent} />
          )}
        </Touchable>
        {isCollapsed && hasRoute ? <RemainingFigure /> : <SunsetFigure />}
      </View>
    </>
  );
}

function RemainingFigure(): ReactElement | null {
  const { formatDistance } = useFormatters();
  const distance = useNavigationStatus(({ route }) => route && formatDistance(route.remainingM));
  if (distance === null) return null;
  return (
    <View accessible role="group" aria-label={`Left: ${joinQuantity(distance)}`} style={styles.end}>
      <QuantityText quantity={distance} />
      <AppText>Left</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm },
  figures: { ...commonStyles.spreadRow, alignItems: 'flex-end', columnGap: spacing.sm },
  headline: { flexGrow: 1, maxWidth: '100%', borderRadius: radii.field },
  arrived: { paddingVertical: spacing.md },
  end: { alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: spacing.xs },
});
