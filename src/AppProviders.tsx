import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Services } from '@services/services';
import { ServicesContext } from '@services/ServicesContext';
import type { Stores } from '@state/createStores';
import { StoresContext } from '@state/StoresContext';

interface AppProvidersProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // RemoteApi retries and reports being offline itself.
  const options = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

export function AppProviders({ services, stores, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
