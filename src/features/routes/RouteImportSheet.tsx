import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportErrorCode } from '@state/routeImportStore';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Icon } from '@ui/Icon';
import { ModalSheet } from '@ui/ModalSheet';
import { Notice } from '@ui/Notice';
import { PrimaryButton } from '@ui/PrimaryButton';
import { ProgressBar } from '@ui/ProgressBar';
import { SecondaryButton } from '@ui/SecondaryButton';

const EXPORT_AGAIN_ADVICE = 'Download or export it again.';
const SPLIT_ADVICE = 'Split it into stages, or export it with fewer points.';

const ADVICE: Record<ImportErrorCode, string> = {
  unreadable: 'Export the route as GPX from the app or website that it came from.',
  truncated: EXPORT_AGAIN_ADVICE,
  invalidValue: EXPORT_AGAIN_ADVICE,
  empty: EXPORT_AGAIN_ADVICE,
  noPoints: 'Check that the export includes the route, and export it again.',
  tooLarge: SPLIT_ADVICE,
  tooManyPoints: SPLIT_ADVICE,
  readFailed: 'Save it to this phone first, then import it from there.',
  saveFailed: 'Free some space on this phone and try again. Your saved routes are unchanged.',
};

function FileName({ name }: { name: string | null }): ReactElement | null {
  if (name === null) return null;
  return (
    <View style={commonStyles.row}>
      <Icon name="file-outline" size={24} />
      <AppText numberOfLines={2} style={commonStyles.shrink}>
        {name}
      </AppText>
    </View>
  );
}

/** Shows an import's progress or error. "Open with" can start one above any screen. */
export function RouteImportSheet(): ReactElement | null {
  const { status, closeImport, pickDocument } = useAppStore('routeImport', (state) => state);

  function pickAnotherDocument(): void {
    closeImport();
    void pickDocument();
  }

  if (status.phase === 'idle') return null;
  if (status.phase === 'running') {
    return (
      <ModalSheet
        title="Importing"
        onClose={closeImport}
        closesOnBackdropPress={false}
        footer={<SecondaryButton label="Cancel" onPress={closeImport} />}
      >
        <FileName name={status.fileName} />
        <AppText variant="figure" isAccent>{`${status.percent}%`}</AppText>
        <ProgressBar progress={status.percent / 100} label="Import progress" />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title="Not imported"
      onClose={closeImport}
      footer={
        <PrimaryButton
          label="Choose a file"
          icon="file-import-outline"
          onPress={pickAnotherDocument}
        />
      }
    >
      <FileName name={status.fileName} />
      <Notice text={status.message} />
      <AppText>{ADVICE[status.code]}</AppText>
    </ModalSheet>
  );
}
