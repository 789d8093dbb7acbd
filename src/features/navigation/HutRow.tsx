import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@core/models/place';
import { spacing } from '@core/tokens';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

/** A hut on the Daylight sheet. A press shows it on the map. */
export function HutRow({ place, detail }: { place: Place; detail: string }): ReactElement {
  const { openSheet } = useStores().map.getState();
  return (
    <Touchable
      aria-label={`${place.label}, ${detail}`}
      onPress={() => openSheet({ kind: 'place', place })}
      style={[commonStyles.row, styles.row]}
    >
      <Icon name="home" />
      <View style={commonStyles.fill}>
        <AppText variant="label">{place.label}</AppText>
        <AppText>{detail}</AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, paddingTop: spacing.sm } });
