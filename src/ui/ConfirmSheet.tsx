import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { ModalSheet } from './ModalSheet';
import { PrimaryButton } from './PrimaryButton';
import { SecondaryButton } from './SecondaryButton';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon: IconName;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmIcon,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <ModalSheet
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <SecondaryButton label="Cancel" onPress={onCancel} />
          <PrimaryButton label={confirmLabel} icon={confirmIcon} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <AppText>{message}</AppText>
    </ModalSheet>
  );
}
