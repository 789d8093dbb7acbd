import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { endsAtStart } from '@core/route/sampling';
import { useAppStore, useStores } from '@state/StoresContext';
import { ButtonRow } from '@ui/ButtonRow';
import { SecondaryButton } from '@ui/SecondaryButton';
import { Sheet } from '@ui/Sheet';

import { PanelFigures, WithBreaksLine } from './PanelFigures';
import { PanelHeader } from './PanelHeader';
import { RouteProfileChart } from './RouteProfileChart';
import { SNOW_LABELS } from './SnowSheet';
import { useNavigationStatus } from './useNavigationStatus';

function SnowButton(): ReactElement {
  const { openSheet } = useStores().map.getState();
  const snowType = useAppStore('session', (state) => state.session?.snowType ?? 'none');
  return (
    <SecondaryButton
      label={SNOW_LABELS[snowType]}
      accessibilityLabel={`Snow mode: ${SNOW_LABELS[snowType]}`}
      icon="snowflake"
      isActive={snowType !== 'none'}
      onPress={() => openSheet({ kind: 'snow' })}
    />
  );
}

function PanelButtons(): ReactElement {
  const { map, session } = useStores();
  const isTurnedBack = useAppStore('session', (state) => state.session?.turnedBackAtMs != null);
  // The end of a one-way route can be a summit, from which the hiker has to return.
  const isAtOneWayEnd = useNavigationStatus(
    ({ route }) => route?.etaKind === 'arrived' && !endsAtStart(route.profile),
  );

  async function stopHike(): Promise<void> {
    const id = await session.getState().stopSession();
    if (id !== null) router.push({ pathname: '/track/[id]', params: { id } });
  }

  return (
    <ButtonRow>
      {isAtOneWayEnd && !isTurnedBack ? (
        <SecondaryButton
          label="Way back"
          icon="undo-variant"
          onPress={() => map.getState().openSheet({ kind: 'daylight' })}
        />
      ) : (
        <SnowButton />
      )}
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
