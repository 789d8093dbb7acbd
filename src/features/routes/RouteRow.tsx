import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@core/format/time';
import type { RouteSummary } from '@core/models/route';
import { colors, spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { COVERAGE_LABELS } from '@features/offline/offlineText';
import { useRouteCoverage } from '@features/offline/useRouteCoverage';
import { useServices } from '@services/ServicesContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Touchable } from '@ui/Touchable';

import { FactLine } from './FactLine';
import { RouteThumbnail } from './RouteThumbnail';

const KIND_LABELS: Record<RouteSummary['kind'], string> = {
  planned: 'Planned',
  imported: 'Imported',
  recorded: 'Recorded',
};

interface RouteRowProps {
  summary: RouteSummary;
  onOpen: (summary: RouteSummary) => void;
  onOpenMenu: (routeId: string) => void;
}

export const RouteRow = memo(function RouteRow({
  summary,
  onOpen,
  onOpenMenu,
}: RouteRowProps): ReactElement {
  const { formatDistanceText, formatLengthText } = useFormatters();
  const { clock } = useServices();
  const isSinglePoint = summary.distanceM === 0;
  const distance = isSinglePoint ? 'Single point' : formatDistanceText(summary.distanceM);
  const ascent = summary.ascentM === null ? 'unknown' : formatLengthText(summary.ascentM);
  const kind = KIND_LABELS[summary.kind];
  const date = formatDate(Date.parse(summary.createdAt), clock.getNowMs());
  const coverage = useRouteCoverage(summary);
  const coverageLabel = coverage && COVERAGE_LABELS[coverage];
  const spokenParts = [summary.name, distance, `ascent ${ascent}`, kind, date, coverageLabel?.text];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => onOpen(summary)}
        onLongPress={() => onOpenMenu(summary.id)}
        style={styles.body}
      >
        <RouteThumbnail summary={summary} />
        <View style={commonStyles.fill}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {summary.name}
          </AppText>
          <FactLine isAccent>
            <AppText variant="label" isAccent>
              {distance}
            </AppText>
            {!isSinglePoint && (
              <>
                <Icon name="arrow-up" size={20} color={colors.accent} />
                <AppText variant="label" isAccent>
                  {ascent}
                </AppText>
              </>
            )}
          </FactLine>
          <FactLine>
            <AppText>{kind}</AppText>
            <AppText>{date}</AppText>
          </FactLine>
          {coverageLabel && (
            <View style={styles.coverage}>
              <Icon name={coverageLabel.icon} size={20} />
              <AppText style={commonStyles.shrink}>{coverageLabel.text}</AppText>
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${summary.name}`}
        isPlain
        onPress={() => onOpenMenu(summary.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  coverage: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
});
