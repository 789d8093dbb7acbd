import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Formatters } from '@core/format/formatters';
import type { LatLon } from '@core/models/geo';
import type { PlaceKind } from '@core/models/place';
import { describePlace } from '@core/search/places';
import type { SearchResult } from '@core/search/savedResults';
import { splitByMatch } from '@core/search/textMatch';
import { colors, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon, type IconName } from '@ui/Icon';
import { Touchable } from '@ui/Touchable';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  settlement: 'home-city',
  peak: 'triangle',
  pass: 'image-filter-hdr',
  hut: 'home',
  lake: 'waves',
  trail: 'hiking',
  via_ferrata: 'ladder',
  other: 'map-marker',
};

interface RowContent {
  icon: IconName;
  title: string;
  detail: string;
}

function getRowContent(
  result: SearchResult,
  origin: LatLon | null,
  formatters: Formatters,
): RowContent {
  switch (result.type) {
    case 'place': {
      const detail = describePlace(result.place, origin, formatters);
      return { icon: KIND_ICONS[result.place.kind], title: result.place.label, detail };
    }
    case 'waypoint': {
      const detail = `Waypoint of ${result.routeName}`;
      return { icon: 'map-marker-star', title: result.place.label, detail };
    }
    case 'route': {
      const detail = `Your route · ${formatters.formatDistanceText(result.route.distanceM)}`;
      return { icon: 'map-marker-path', title: result.route.name, detail };
    }
  }
}

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  /** The hiker's position, for the distance to a place. */
  origin: LatLon | null;
  onPress: () => void;
}

export function SearchResultRow({
  result,
  query,
  origin,
  onPress,
}: SearchResultRowProps): ReactElement {
  const { icon, title, detail } = getRowContent(result, origin, useFormatters());
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} />
      <View style={commonStyles.fill}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {splitByMatch(title, query).map(({ text, isMatch }, index) => (
            <AppText key={index} variant="rowTitle" isAccent={isMatch}>
              {text}
            </AppText>
          ))}
        </AppText>
        <AppText numberOfLines={2}>{detail}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
