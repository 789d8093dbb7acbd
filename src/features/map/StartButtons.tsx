import { useState, type ReactElement } from 'react';

import type { Route } from '@core/models/route';
import { useStartHike } from '@features/permissions/useStartHike';
import { SharePositionSheet } from '@features/share/SharePositionSheet';
import { ButtonRow } from '@ui/ButtonRow';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';

/** Without a route, Start records a track. */
export function StartButtons({ route }: { route: Route | null }): ReactElement {
  const { startHike, readinessSheet } = useStartHike();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <ButtonRow neverStacks>
        <SecondaryButton label="Share position" onPress={() => setIsSharing(true)} />
        <PrimaryButton label="Start" icon="play" onPress={() => void startHike(route)} />
      </ButtonRow>
      {readinessSheet}
      {isSharing && <SharePositionSheet onClose={() => setIsSharing(false)} />}
    </>
  );
}
