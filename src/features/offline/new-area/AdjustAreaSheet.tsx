import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Bbox } from '@core/models/geo';
import {
  measureBbox,
  moveBbox,
  resizeBbox,
  SIDE_LENGTH_RANGE_M,
  type BboxSide,
} from '@core/offline/selectionBbox';
import { useFormatters } from '@features/common/useFormatters';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import type { IconName } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Sheet } from '@ui/Sheet';
import { Stepper } from '@ui/Stepper';

const SIDES: { side: BboxSide; label: string }[] = [
  { side: 'width', label: 'Width' },
  { side: 'height', label: 'Height' },
];

const MOVES: { label: string; icon: IconName; eastSteps: number; northSteps: number }[] = [
  { label: 'Move west', icon: 'arrow-left', eastSteps: -1, northSteps: 0 },
  { label: 'Move north', icon: 'arrow-up', eastSteps: 0, northSteps: 1 },
  { label: 'Move south', icon: 'arrow-down', eastSteps: 0, northSteps: -1 },
  { label: 'Move east', icon: 'arrow-right', eastSteps: 1, northSteps: 0 },
];

interface AdjustAreaSheetProps {
  bbox: Bbox;
  onChange: (bbox: Bbox) => void;
  onClose: () => void;
}

/** The button alternative to dragging the corner handles and panning the map. */
export function AdjustAreaSheet({ bbox, onChange, onClose }: AdjustAreaSheetProps): ReactElement {
  const { formatDistanceText } = useFormatters();
  const lengthsM = measureBbox(bbox);

  return (
    <Sheet title="Adjust area" onClose={onClose}>
      {SIDES.map(({ side, label }) => (
        <Stepper
          key={side}
          label={label}
          valueText={formatDistanceText(lengthsM[side])}
          isAtMinimum={lengthsM[side] <= SIDE_LENGTH_RANGE_M.min}
          isAtMaximum={lengthsM[side] >= SIDE_LENGTH_RANGE_M.max}
          onStep={(direction) => onChange(resizeBbox(bbox, side, direction))}
        />
      ))}
      <View style={commonStyles.spreadRow}>
        <AppText>Move</AppText>
        <View style={commonStyles.row}>
          {MOVES.map(({ label, icon, eastSteps, northSteps }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              onPress={() => onChange(moveBbox(bbox, eastSteps, northSteps))}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
