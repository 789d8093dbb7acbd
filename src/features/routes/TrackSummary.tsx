import { useState, type ReactElement } from 'react';

import type { RouteSummary } from '@core/models/route';
import type { SessionRecord } from '@core/models/session';
import { goBack } from '@features/common/goBack';
import { useAppStore, useStores } from '@state/StoresContext';
import { ButtonRow } from '@ui/ButtonRow';
import { EmptyState } from '@ui/EmptyState';
import { IconButton } from '@ui/IconButton';
import { PrimaryButton } from '@ui/PrimaryButton';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';
import { SecondaryButton } from '@ui/SecondaryButton';

import { DeleteRouteSheet } from './DeleteRouteSheet';
import { goToMap } from './goToMap';
import { RouteMenu } from './RouteMenu';
import { TrackDetails } from './TrackDetails';
import { useExportRoute } from './useExportRoute';
import { useRoute } from './useRoute';

interface TrackSummaryProps {
  summary: RouteSummary;
  session: SessionRecord;
}

export function TrackSummary({ summary, session }: TrackSummaryProps): ReactElement {
  const stores = useStores();
  const route = useRoute(summary);
  const canContinue = useAppStore('session', (state) => state.continuableSessionId === summary.id);
  const { isExporting, exportRoute } = useExportRoute(summary.id);
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const sheetProps = { summary, onClose: () => setSheet(null), onDeleted: goBack };

  async function continueHike(): Promise<void> {
    await stores.session.getState().continueSession();
    goToMap();
  }

  const footer = (
    <>
      {canContinue && (
        <SecondaryButton label="Continue hike" icon="hiking" onPress={() => void continueHike()} />
      )}
      <ButtonRow>
        <SecondaryButton label="Delete" onPress={() => setSheet('delete')} />
        {route !== 'unreadable' && (
          <PrimaryButton
            label="Export"
            icon="export-variant"
            isBusy={isExporting}
            onPress={() => void exportRoute()}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader
        title={summary.name}
        onBack={goBack}
        action={
          <IconButton
            icon="dots-vertical"
            label="More actions"
            isPlain
            onPress={() => setSheet('menu')}
          />
        }
      />
      {route === 'loading' && <EmptyState icon="spinner" title="Opening the track" />}
      {route === 'unreadable' && (
        <EmptyState
          icon="file-alert-outline"
          title="This track could not be read"
          message="Its file is damaged. It stays on this phone until you delete it."
        />
      )}
      {typeof route === 'object' && <TrackDetails route={route} session={session} />}
      {sheet === 'menu' && <RouteMenu {...sheetProps} />}
      {sheet === 'delete' && <DeleteRouteSheet {...sheetProps} />}
    </Screen>
  );
}
