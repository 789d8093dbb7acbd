import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { goBack } from '@features/common/goBack';
import { useAppStore } from '@state/StoresContext';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';
import { SecondaryButton } from '@ui/SecondaryButton';

import { TrackSummary } from './TrackSummary';

export function TrackSummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useAppStore('routes', (state) => state.summaries.find((item) => item.id === id));
  const session = useAppStore('routes', (state) => state.sessions.find((item) => item.id === id));
  const [wasFound] = useState(session !== undefined);

  if (summary && session) return <TrackSummary summary={summary} session={session} />;
  // After a deletion the screen stays mounted while it slides out.
  if (wasFound) return <Screen>{null}</Screen>;
  return (
    <Screen
      footer={<SecondaryButton label="Show routes" onPress={() => router.dismissTo('/routes')} />}
    >
      <ScreenHeader title="Track" onBack={goBack} />
      <EmptyState icon="map-marker-question-outline" title="This track is not on this phone" />
    </Screen>
  );
}
