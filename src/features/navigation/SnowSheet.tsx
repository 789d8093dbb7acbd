import type { ReactElement } from 'react';

import { snowTypeSchema, type SnowType } from '@core/models/session';
import { SNOW_FACTORS } from '@core/pace/pace';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { ChoiceButton } from '@ui/ChoiceButton';
import { Sheet } from '@ui/Sheet';

export const SNOW_LABELS: Record<SnowType, string> = {
  none: 'No snow',
  packed: 'Packed',
  fresh: 'Fresh',
  deep: 'Deep',
};

export function SnowSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { setSnowType } = useStores().session.getState();
  const selectedType = useAppStore('session', (state) => state.session?.snowType);

  function chooseSnowType(snowType: SnowType): void {
    void setSnowType(snowType);
    onClose();
  }

  return (
    <Sheet title="Snow ahead" onClose={onClose}>
      <AppText>Stretches the time that is left.</AppText>
      {snowTypeSchema.options.map((snowType) => (
        <ChoiceButton
          key={snowType}
          label={SNOW_LABELS[snowType]}
          detail={`× ${SNOW_FACTORS[snowType]}`}
          isSelected={snowType === selectedType}
          onPress={() => chooseSnowType(snowType)}
        />
      ))}
    </Sheet>
  );
}
