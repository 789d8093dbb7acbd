import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@core/tokens';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  icon?: IconName;
  /** White, for a fact that needs no attention. */
  isNeutral?: boolean;
}

/** An inline warning or status: an icon and a sentence. */
export function Notice({
  text,
  icon = 'alert-outline',
  isNeutral = false,
}: NoticeProps): ReactElement {
  return (
    <View style={commonStyles.row} aria-live="polite">
      <Icon name={icon} size={24} color={isNeutral ? colors.text : colors.accent} />
      <AppText
        variant={isNeutral ? 'body' : 'label'}
        isAccent={!isNeutral}
        style={commonStyles.shrink}
      >
        {text}
      </AppText>
    </View>
  );
}
