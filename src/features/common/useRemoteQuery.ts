import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@services/ServicesContext';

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
