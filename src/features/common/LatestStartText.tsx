import type { ReactElement } from 'react';
import { View } from 'react-native';

import { computeLatestStart } from '@core/daylight/latestStart';
import { describeLatestStart } from '@core/daylight/latestStartText';
import type { RouteShape } from '@core/models/route';
import { getRouteProfile } from '@core/route/profile';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { Notice } from '@ui/Notice';

import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Says by when to start `shape` today, so as to finish it within the sunset margin. */
export function LatestStartText({ shape }: { shape: RouteShape }): ReactElement {
  const settings = useAppStore('settings', (state) => state.settings);
  const latestStart = computeLatestStart(getRouteProfile(shape), settings, useNow());
  const lines = describeLatestStart(latestStart, useFormatters());
  return (
    <View>
      {lines.map(({ text, isWarning }) =>
        isWarning ? (
          <Notice key={text} icon="weather-sunset-down" text={text} />
        ) : (
          <AppText key={text}>{text}</AppText>
        ),
      )}
    </View>
  );
}
