import type { ReactElement } from 'react';

import type { Quantity } from '@core/format/quantities';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import type { TextVariant } from './theme';

interface QuantityTextProps {
  quantity: Quantity;
  variant?: TextVariant;
  isAccent?: boolean;
}

/** A large number followed by its unit in body size. */
export function QuantityText({
  quantity: { value, unit },
  variant = 'figure',
  isAccent = false,
}: QuantityTextProps): ReactElement {
  return (
    <AppText variant={variant} isAccent={isAccent}>
      {value}
      {unit !== '' && (
        <AppText
          isAccent={isAccent}
          maxFontSizeMultiplier={1}
          style={commonStyles.inheritLineHeight}
        >{`\u00A0${unit}`}</AppText>
      )}
    </AppText>
  );
}
