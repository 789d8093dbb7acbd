import { useState } from 'react';

import { exportGpx, getGpxFileName } from '@core/gpx/exportGpx';
import { useServices } from '@services/ServicesContext';
import { useStores } from '@state/StoresContext';

import { UNREADABLE_ROUTE_MESSAGE } from './useShowRouteOnMap';

interface RouteExport {
  isExporting: boolean;
  /** Opens the share sheet with the route's GPX file. A failure is shown as a message. */
  exportRoute(): Promise<void>;
}

export function useExportRoute(routeId: string): RouteExport {
  const { sharing } = useServices();
  const { messages, routes } = useStores();
  const [isExporting, setIsExporting] = useState(false);

  async function exportRoute(): Promise<void> {
    const { showMessage } = messages.getState();
    setIsExporting(true);
    try {
      const route = await routes.getState().loadRoute(routeId);
      if (route === null) showMessage(UNREADABLE_ROUTE_MESSAGE);
      else await sharing.shareGpxFile(getGpxFileName(route.name), await exportGpx(route));
    } catch {
      showMessage('The GPX file could not be shared. Free some space and try again.');
    }
    setIsExporting(false);
  }

  return { isExporting, exportRoute };
}
