import type { ReactElement } from 'react';

import { HikeChips } from '@features/navigation/HikeChips';
import { SunsetBanner } from '@features/navigation/SunsetBanner';
import { useIsHiking } from '@features/navigation/useNavigationStatus';
import { OfflineMapNotice } from '@features/offline/OfflineMapNotice';
import { LocationAccessNotice } from '@features/permissions/LocationAccessNotice';
import { PoiNotice } from '@features/poi/PoiNotice';
import { useAppStore } from '@state/StoresContext';

import { CoverageNotice } from './CoverageNotice';
import { CreditsButton } from './CreditsButton';
import { LayerButton } from './LayerButton';
import { MainMap } from './MainMap';
import { MapLayout } from './MapLayout';
import { MapSheets } from './MapSheets';
import { FollowButton, PlanButton, SettingsButton, ShareButton } from './RailButtons';
import { ScaleBar } from './ScaleBar';
import { SearchPill } from './SearchPill';

const COMMON_RAIL = [<FollowButton key="follow" />, <LayerButton key="layer" />];
const BROWSING_RAIL = [...COMMON_RAIL, <PlanButton key="plan" />];
const HIKING_RAIL = [
  ...COMMON_RAIL,
  <ShareButton key="share" />,
  <SettingsButton key="settings" />,
];

function MapNotices({ isHiking }: { isHiking: boolean }): ReactElement {
  const viewport = useAppStore('map', (state) => state.viewport);
  const styleName = useAppStore('map', (state) => state.styleName);
  return (
    <>
      <OfflineMapNotice viewport={viewport} styleName={styleName} />
      {!isHiking && <CoverageNotice viewport={viewport} />}
      {!isHiking && <PoiNotice viewport={viewport} />}
    </>
  );
}

function CurrentScaleBar(): ReactElement {
  return <ScaleBar viewport={useAppStore('map', (state) => state.viewport)} />;
}

/** The Map tab. While a session runs, it is the navigation screen. */
export function MapScreen(): ReactElement {
  const isHiking = useIsHiking();
  const isDaylightOpen = useAppStore('map', (state) => state.sheet?.kind === 'daylight');

  return (
    <MapLayout
      banner={
        isHiking && (
          <>
            <LocationAccessNotice />
            {!isDaylightOpen && <SunsetBanner />}
          </>
        )
      }
      topLeft={
        <>
          {isHiking ? <HikeChips /> : <SearchPill />}
          <MapNotices isHiking={isHiking} />
        </>
      }
      rail={isHiking ? HIKING_RAIL : BROWSING_RAIL}
      bottomLeft={<CurrentScaleBar />}
      bottomRight={<CreditsButton />}
      sheet={<MapSheets />}
    >
      <MainMap />
    </MapLayout>
  );
}
