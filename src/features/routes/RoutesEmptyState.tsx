import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { commonStyles } from '@ui/commonStyles';
import { EmptyState } from '@ui/EmptyState';

import { TerrainIllustration } from './TerrainIllustration';

const ILLUSTRATION_SIZE_RANGE = { min: 72, max: 228 };
/** Three lines at the largest text size, with their margins. */
const TITLE_HEIGHT = 190;

export function RoutesEmptyState(): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const { min, max } = ILLUSTRATION_SIZE_RANGE;
  const size = Math.min(Math.max(height - TITLE_HEIGHT, min), max);
  return (
    <View
      style={commonStyles.fill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <EmptyState
        icon={<TerrainIllustration size={size} />}
        title="No routes yet — plan one or import a GPX file."
      />
    </View>
  );
}
