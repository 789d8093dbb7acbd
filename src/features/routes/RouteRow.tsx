import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@core/format/time';
import type { RouteSummary } from '@core/models/route';
import { spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { COVERAGE_LABELS } from '@features/offline/offlineText';
import { useRouteCoverage } from '@features/offline/useRouteCoverage';
import { useServices } from '@services/ServicesContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Touchable } from '@ui/Touchable';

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
  const distance = formatDistanceText(summary.distanceM);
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
          <AppText variant="label" isAccent>
            {`${distance}\u00A0· ↑\u00A0${ascent}`}
          </AppText>
          <AppText>{`${kind}\u00A0· ${date.replaceAll(' ', '\u00A0')}`}</AppText>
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
