import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Manifest } from '@core/api/manifest';
import { formatBytes } from '@core/format/quantities';
import { getBboxCenter } from '@core/geo/bbox';
import type { Bbox } from '@core/models/geo';
import type { AreaSelection } from '@core/offline/area';
import type { DownloadEstimate } from '@core/offline/downloadEstimate';
import { findNearestRegion, selectBboxAround } from '@core/offline/selectionBbox';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { Notice } from '@ui/Notice';
import { PrimaryButton } from '@ui/PrimaryButton';
import { QuantityText } from '@ui/QuantityText';
import { SecondaryButton } from '@ui/SecondaryButton';

import { formatBlocker, formatLimitation } from '../offlineText';
import { useDownloadCheck } from './useDownloadCheck';
import type { ManifestStatus } from './useManifest';

interface DownloadFooterProps {
  name: string;
  selection: AreaSelection;
  manifestStatus: ManifestStatus;
  onBboxChange: (bbox: Bbox) => void;
}

function EstimateRow({ estimate }: { estimate: DownloadEstimate }): ReactElement {
  const { bytes, tileCount } = estimate;
  return (
    <View style={commonStyles.spreadRow} aria-live="polite">
      <QuantityText quantity={formatBytes(bytes)} />
      <AppText>{`${tileCount.toLocaleString('en-US')} ${tileCount === 1 ? 'tile' : 'tiles'}`}</AppText>
    </View>
  );
}

/** The estimate, what limits or blocks the download, and the Download button. */
export function DownloadFooter({
  name,
  selection,
  manifestStatus: { manifest, errorText, retry },
  onBboxChange,
}: DownloadFooterProps): ReactElement {
  const { messages, offline } = useStores();
  const { showMessage } = messages.getState();
  const check = useDownloadCheck(selection, manifest);

  const download = useMutation({
    mutationFn: (loaded: Manifest) => offline.getState().createArea(name, selection, loaded),
    onSuccess: (blocker) =>
      blocker ? showMessage(formatBlocker(blocker)) : router.dismissTo('/offline'),
    onError: () => showMessage('Could not save the area. Free some space and try again.'),
  });

  const blockerText = errorText ?? (check?.blocker ? formatBlocker(check.blocker) : null);
  const noticeText = blockerText ?? (check && formatLimitation(check.estimate, selection.maxZoom));
  const isUncovered = check?.blocker?.kind === 'no-coverage';
  const region = isUncovered && findNearestRegion(selection.bbox, manifest?.regions ?? []);

  return (
    <>
      {check && !isUncovered && <EstimateRow estimate={check.estimate} />}
      {!check && !errorText && <AppText>Working out the size…</AppText>}
      {noticeText && <Notice text={noticeText} />}
      {retry && <SecondaryButton label="Try again" icon="refresh" onPress={retry} />}
      {region && !retry && (
        <SecondaryButton
          label={`Go to ${region.name}`}
          icon="map-search-outline"
          onPress={() => onBboxChange(selectBboxAround(getBboxCenter(region.bbox)))}
        />
      )}
      <PrimaryButton
        label="Download"
        icon="tray-arrow-down"
        isDisabled={blockerText !== null || !check}
        isBusy={download.isPending}
        onPress={() => manifest && download.mutate(manifest)}
      />
    </>
  );
}
