import type { ReactElement } from 'react';

import { useServices } from '@services/ServicesContext';
import { useAppStore, useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { ModalSheet } from '@ui/ModalSheet';
import { PrimaryButton } from '@ui/PrimaryButton';
import { SecondaryButton } from '@ui/SecondaryButton';

import { ISSUE_TEXTS, type PermissionIssue } from './permissionIssues';
import { useOpenSettings } from './useOpenSettings';
import { usePermissionPolling } from './usePermissionPolling';

interface PermissionSheetProps {
  issue: PermissionIssue;
  onClose: () => void;
  /** Offers "Start anyway" in place of "Not now". */
  onStartAnyway?: () => void;
}

export function PermissionSheet({
  issue,
  onClose,
  onStartAnyway,
}: PermissionSheetProps): ReactElement {
  const { platform } = useServices().system;
  const { requestBackgroundLocation } = useStores().permissions.getState();
  const openSettings = useOpenSettings();
  usePermissionPolling();

  // Both app stores require an explanation before the prompt for background location.
  const showsPrompt = useAppStore(
    'permissions',
    (state) => issue === 'backgroundLocation' && state.backgroundLocation === 'undetermined',
  );
  const { title, reason, steps } = ISSUE_TEXTS[issue];

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <PrimaryButton
            label={showsPrompt ? 'Set up now' : 'Open settings'}
            icon="cog-outline"
            onPress={() => (showsPrompt ? void requestBackgroundLocation() : openSettings(issue))}
          />
          <SecondaryButton
            label={onStartAnyway ? 'Start anyway' : 'Not now'}
            onPress={onStartAnyway ?? onClose}
          />
        </>
      }
    >
      <AppText>{reason}</AppText>
      <AppText variant="label">{steps[platform]}</AppText>
    </ModalSheet>
  );
}
