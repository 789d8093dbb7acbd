import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useLocationAccess } from '@features/permissions/useLocationAccess';
import { SharePositionSheet } from '@features/share/SharePositionSheet';
import { useAppStore, useStores } from '@state/StoresContext';
import { IconButton } from '@ui/IconButton';

export function FollowButton(): ReactElement {
  const { map, messages, position } = useStores();
  const { ensureLocationAccess, accessSheet } = useLocationAccess();
  const hasFix = useAppStore('position', (state) => state.fix !== null);
  const isFollowing =
    useAppStore('map', (state) => state.cameraFocus.kind === 'position') && hasFix;

  async function followPosition(): Promise<void> {
    if (!(await ensureLocationAccess())) return;
    map.getState().followPosition();
    if (position.getState().fix === null) messages.getState().showMessage('Finding your position…');
  }

  return (
    <>
      <IconButton
        icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        label={isFollowing ? 'Following my position' : 'Show my position'}
        isActive={isFollowing}
        onPress={() => void followPosition()}
      />
      {accessSheet}
    </>
  );
}

export function PlanButton(): ReactElement {
  const hasDraft = useAppStore('planner', (state) => state.draft.waypoints.length > 0);
  return (
    <IconButton
      icon={hasDraft ? 'map-marker-plus' : 'map-marker-plus-outline'}
      label={hasDraft ? 'Continue planning' : 'Plan a route'}
      isActive={hasDraft}
      onPress={() => router.push('/planner')}
    />
  );
}

export function ShareButton(): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <IconButton icon="share-variant" label="Share position" onPress={() => setIsSharing(true)} />
      {isSharing && <SharePositionSheet onClose={() => setIsSharing(false)} />}
    </>
  );
}

export function SettingsButton(): ReactElement {
  return (
    <IconButton icon="cog-outline" label="Settings" onPress={() => router.navigate('/settings')} />
  );
}
