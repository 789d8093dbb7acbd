import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colors, sizes } from '@core/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Decorative: screen readers read the label of the control around it. */
export function Icon({ name, color = colors.text, size = sizes.icon }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
