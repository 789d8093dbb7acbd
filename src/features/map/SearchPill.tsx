import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@core/tokens';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

export function SearchPill(): ReactElement {
  return (
    <Touchable
      aria-label="Search places"
      onPress={() => router.push('/search')}
      style={[commonStyles.pill, commonStyles.row, styles.pill]}
    >
      <Icon name="magnify" />
      <AppText style={commonStyles.shrink}>Search places</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ pill: { paddingHorizontal: spacing.lg } });
