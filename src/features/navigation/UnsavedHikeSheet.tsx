import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { formatDate } from '@core/format/time';
import { useFormatters } from '@features/common/useFormatters';
import { useServices } from '@services/ServicesContext';
import type { UnsavedHike } from '@state/session/sessionState';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { ButtonRow } from '@ui/ButtonRow';
import { ConfirmSheet } from '@ui/ConfirmSheet';
import { ModalSheet } from '@ui/ModalSheet';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';

const REASON_TEXTS: Record<UnsavedHike['reason'], string> = {
  stale: 'It was left running, so Duskline has ended it at your last step.',
  damaged: 'It was interrupted. Duskline has recovered its track.',
  'save-failed': 'It could not be saved. Free some space on your phone, then try again.',
};

function SaveHikeSheet({
  hike,
  onPostpone,
}: {
  hike: UnsavedHike;
  onPostpone: () => void;
}): ReactElement {
  const { saveUnsavedHike, discardUnsavedHike } = useStores().session.getState();
  const { clock } = useServices();
  const { formatDistanceText } = useFormatters();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id } = hike;

  async function saveHike(): Promise<void> {
    if (await saveUnsavedHike(id)) router.push({ pathname: '/track/[id]', params: { id } });
  }

  if (isDiscarding) {
    return (
      <ConfirmSheet
        title="Discard this hike?"
        message="Its track is deleted for good."
        confirmLabel="Discard"
        confirmIcon="trash-can-outline"
        onConfirm={() => void discardUnsavedHike(id)}
        onCancel={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <ModalSheet
      title="Save your last hike?"
      onClose={onPostpone}
      footer={
        <ButtonRow>
          <SecondaryButton label="Discard" onPress={() => setIsDiscarding(true)} />
          <PrimaryButton label="Save" icon="check" onPress={() => void saveHike()} />
        </ButtonRow>
      }
    >
      <AppText variant="rowTitle">{hike.name}</AppText>
      <AppText variant="label" isAccent>
        {`${formatDate(hike.startedAtMs, clock.getNowMs())} · ${formatDistanceText(hike.distanceM)}`}
      </AppText>
      <AppText>{REASON_TEXTS[hike.reason]}</AppText>
    </ModalSheet>
  );
}

/** Offers each hike that ended without being saved. A postponed one returns at the next launch. */
export function UnsavedHikeSheet(): ReactElement | null {
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const hike = useAppStore('session', (state) =>
    state.unsavedHikes.find(({ id }) => !postponedIds.includes(id)),
  );
  if (hike === undefined) return null;
  return (
    <SaveHikeSheet
      key={hike.id}
      hike={hike}
      onPostpone={() => setPostponedIds([...postponedIds, hike.id])}
    />
  );
}
