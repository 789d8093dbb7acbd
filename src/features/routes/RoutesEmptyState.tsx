import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { commonStyles } from '@ui/commonStyles';
import { EmptyState } from '@ui/EmptyState';

import { TerrainIllustration } from './TerrainIllustration';

const MAX_ILLUSTRATION_SIZE = 228;
const ILLUSTRATION_HEIGHT_RATIO = 0.48;

export function RoutesEmptyState(): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const size = Math.min(MAX_ILLUSTRATION_SIZE, Math.floor(height * ILLUSTRATION_HEIGHT_RATIO));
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
