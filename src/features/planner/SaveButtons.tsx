import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { RouteSummary } from '@core/models/route';
import { suggestRouteName } from '@core/planner/planResult';
import { NameSheet } from '@features/common/NameSheet';
import { useAppStore, useStores } from '@state/StoresContext';
import { ButtonRow } from '@ui/ButtonRow';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';

import { useSavedRouteName } from './useSavedRouteName';

function openNewArea({ id, name, bbox }: RouteSummary): void {
  router.push({ pathname: '/new-area', params: { bbox: bbox.join(','), name, routeId: id } });
}

/** Save, and Download area, which saves the route too: an area is of no use without it. */
export function SaveButtons(): ReactElement {
  const { draft, hasUnsavedChanges, saveRoute } = useAppStore('planner', (state) => state);
  const { showMessage } = useStores().messages.getState();
  const savedName = useSavedRouteName();
  const name = savedName ?? suggestRouteName(draft);
  const [nextScreen, setNextScreen] = useState<'routes' | 'new-area' | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndContinue(typedName: string): Promise<void> {
    const summary = await saveRoute(typedName);
    setNextScreen(null);
    if (nextScreen === 'routes') router.dismissTo('/routes');
    else openNewArea(summary);
  }

  async function downloadArea(): Promise<void> {
    // Replacing a saved route needs the hiker's confirmation.
    if (savedName !== null && hasUnsavedChanges) return setNextScreen('new-area');
    setIsSaving(true);
    try {
      openNewArea(await saveRoute(name));
      if (savedName === null) showMessage('The route is saved in Routes.');
    } catch {
      showMessage('Could not save the route. Free some space and try again.');
    }
    setIsSaving(false);
  }

  return (
    <>
      <ButtonRow neverStacks>
        <SecondaryButton
          label="Download area"
          isDisabled={isSaving}
          onPress={() => void downloadArea()}
        />
        <PrimaryButton
          label="Save"
          icon="check"
          isBusy={isSaving}
          onPress={() => setNextScreen('routes')}
        />
      </ButtonRow>
      {nextScreen !== null && (
        <NameSheet
          title={savedName === null ? 'Save route' : 'Save changes'}
          initialName={name}
          onSave={saveAndContinue}
          onCancel={() => setNextScreen(null)}
        />
      )}
    </>
  );
}
