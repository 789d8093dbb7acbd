import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrackPoint } from '@core/models/session';
import { formatDegrees, formatFixAge } from '@core/share/positionMessage';
import { spacing } from '@core/tokens';
import { useFormatters } from '@features/common/useFormatters';
import { useNow } from '@features/common/useNow';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Divider } from '@ui/Divider';
import { FigureRow, UNKNOWN_QUANTITY } from '@ui/FigureRow';
import { Notice } from '@ui/Notice';

function CoordinateRow({ label, degrees }: { label: string; degrees: number }): ReactElement {
  const value = formatDegrees(degrees);
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={commonStyles.spreadRow}>
      <AppText>{label}</AppText>
      <AppText variant="screenTitle" isAccent style={styles.degrees}>
        {value}
      </AppText>
    </View>
  );
}

/** A fix in large type, to read out to rescue services. */
export function PositionReadout({ fix }: { fix: TrackPoint }): ReactElement {
  const { formatLength } = useFormatters();
  const ageText = formatFixAge(fix, useNow(1000));
  const accuracy = formatLength(Math.ceil(fix.acc));

  return (
    <>
      {ageText !== null && <Notice icon="clock-alert-outline" text={ageText} />}
      <CoordinateRow label="Latitude" degrees={fix.lat} />
      <Divider />
      <CoordinateRow label="Longitude" degrees={fix.lon} />
      <Divider />
      <View style={styles.figures}>
        <FigureRow
          figures={[
            { label: 'Accuracy', value: `±${accuracy.value}`, unit: accuracy.unit },
            {
              label: 'Elevation',
              ...(fix.ele === undefined ? UNKNOWN_QUANTITY : formatLength(fix.ele)),
            },
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  degrees: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  figures: { paddingVertical: spacing.xs },
});
