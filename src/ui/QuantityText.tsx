import type { ReactElement } from 'react';

import type { Quantity } from '@core/format/quantities';

import { AppText } from './AppText';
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
        // An undefined lineHeight inherits the number's; iOS would clip the number to a smaller one.
        <AppText
          isAccent={isAccent}
          maxFontSizeMultiplier={1}
          style={{ lineHeight: undefined }}
        >{`\u00A0${unit}`}</AppText>
      )}
    </AppText>
  );
}
