import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAppStore, useStores } from '@state/StoresContext';
import { ButtonRow } from '@ui/ButtonRow';
import { SecondaryButton } from '@ui/SecondaryButton';
import { Sheet } from '@ui/Sheet';

import { PanelFigures, WithBreaksLine } from './PanelFigures';
import { PanelHeader } from './PanelHeader';
import { RouteProfileChart } from './RouteProfileChart';
import { SNOW_LABELS } from './SnowSheet';

function PanelButtons(): ReactElement {
  const { map, session } = useStores();
  const snowType = useAppStore('session', (state) => state.session?.snowType ?? 'none');

  async function stopHike(): Promise<void> {
    const id = await session.getState().stopSession();
    if (id !== null) router.push({ pathname: '/track/[id]', params: { id } });
  }

  return (
    <ButtonRow>
      <SecondaryButton
        label={SNOW_LABELS[snowType]}
        accessibilityLabel={`Snow mode: ${SNOW_LABELS[snowType]}`}
        icon="snowflake"
        isActive={snowType !== 'none'}
        onPress={() => map.getState().openSheet({ kind: 'snow' })}
      />
      <SecondaryButton label="Stop" icon="stop" onPress={() => void stopHike()} />
    </ButtonRow>
  );
}

/** The figures of the running hike. It collapses to the arrival time by a tap or a swipe. */
export function NavigationPanel(): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const shape = useAppStore('session', (state) => state.session?.followedRoute ?? null);

  return (
    <Sheet
      header={
        <PanelHeader isCollapsed={isCollapsed} onToggle={() => setIsCollapsed(!isCollapsed)} />
      }
      footer={!isCollapsed && <PanelButtons />}
      onSwipe={(direction) => setIsCollapsed(direction === 'down')}
    >
      {!isCollapsed && (
        <>
          <WithBreaksLine />
          <PanelFigures />
          {shape && <RouteProfileChart shape={shape} />}
        </>
      )}
    </Sheet>
  );
}
