import { skipToken } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IMAGERY_RADIUS_M } from '@core/api/schemas';
import { latLonSchema } from '@core/models/geo';
import { goBack } from '@features/common/goBack';
import { useFormatters } from '@features/common/useFormatters';
import { useRemoteQuery } from '@features/common/useRemoteQuery';
import { RequestRejectedError } from '@services/remoteApi';
import { useServices } from '@services/ServicesContext';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';
import { SecondaryButton } from '@ui/SecondaryButton';

import { PhotoPager } from './PhotoPager';

function PreviewError({ error }: { error: Error }): ReactElement {
  return error instanceof RequestRejectedError ? (
    <EmptyState icon="alert-outline" title="Photos are not available" message={error.message} />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title="Needs connection"
      message="Photos of the trail load when you are back online."
    />
  );
}

/** Street-level photos near the position in the parameters `lat` and `lon`. */
export function TrailPreviewScreen(): ReactElement {
  const { remoteApi } = useServices();
  const { formatLengthText } = useFormatters();
  const { lat, lon } = useLocalSearchParams();
  const position = latLonSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
  const {
    data: images,
    error,
    isLoading,
    refetch,
  } = useRemoteQuery({
    queryKey: ['imagery', position],
    queryFn: position ? ({ signal }) => remoteApi.imagery(position, signal) : skipToken,
  });
  // Photos from an earlier reply stay on the screen when a later request fails.
  const shownError = images === undefined && !isLoading ? error : null;

  function renderContent(): ReactElement {
    if (isLoading) return <EmptyState icon="spinner" title="Looking for photos…" />;
    if (shownError !== null) return <PreviewError error={shownError} />;
    if (images?.length) return <PhotoPager key={images.length} images={images} />;
    return (
      <EmptyState
        icon="camera-off-outline"
        title="No imagery here"
        message={`There are no photos within ${formatLengthText(IMAGERY_RADIUS_M)}. Try another point on the route.`}
      />
    );
  }

  return (
    <Screen
      footer={
        shownError && (
          <SecondaryButton label="Try again" icon="refresh" onPress={() => void refetch()} />
        )
      }
    >
      <ScreenHeader title="Trail preview" onBack={goBack} />
      {renderContent()}
    </Screen>
  );
}
