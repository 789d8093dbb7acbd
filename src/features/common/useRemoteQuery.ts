import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ServerUnavailableError } from '@services/remoteApi';
import { useServices } from '@services/ServicesContext';

/** The error of a query that is disabled because the phone is offline. */
export const OFFLINE_ERROR = new ServerUnavailableError('system.isOnline is false');

/** A query of the backend. After a failure it runs again when the phone comes back online. */
export function useRemoteQuery<Reply>(options: UseQueryOptions<Reply>): UseQueryResult<Reply> {
  const { isOnline } = useServices().system;
  const query = useQuery(options);
  const { refetch } = query;
  const shouldRetry = query.isError && options.enabled !== false;

  useEffect(() => {
    if (!shouldRetry) return undefined;
    return isOnline.subscribe((isNowOnline) => {
      if (isNowOnline) void refetch({ cancelRefetch: false });
    });
  }, [isOnline, shouldRetry, refetch]);

  return query;
}
