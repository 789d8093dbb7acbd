import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@ui/IconButton';

export function CreditsButton(): ReactElement {
  return (
    <IconButton
      icon="information-outline"
      label="Map credits"
      onPress={() => router.push('/about')}
    />
  );
}
