import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/tokens';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

import { findLocationIssue } from './permissionIssues';
import { useLocationAccess } from './useLocationAccess';
import { usePermissionPolling } from './usePermissionPolling';

const CONSEQUENCE = 'Not navigating';

/** Render it throughout a hike. It appears when location access is lost. */
export function LocationAccessNotice(): ReactElement | null {
  const issue = useAppStore('permissions', findLocationIssue);
  const { ensureLocationAccess, accessSheet } = useLocationAccess();
  usePermissionPolling();

  if (issue === null) return null;
  const cause = issue === 'locationApproximate' ? 'No precise location' : 'Location is off';
  return (
    <>
      <Touchable
        aria-label={`${CONSEQUENCE}. ${cause}`}
        aria-live="assertive"
        onPress={() => void ensureLocationAccess()}
        style={[commonStyles.pill, commonStyles.accentOutline, commonStyles.row, styles.notice]}
      >
        <Icon name="crosshairs-off" color={colors.accent} />
        <View style={commonStyles.fill}>
          <AppText variant="label" isAccent>
            {CONSEQUENCE}
          </AppText>
          <AppText>{cause}</AppText>
        </View>
        <Icon name="chevron-right" color={colors.accent} />
      </Touchable>
      {accessSheet}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.field,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
