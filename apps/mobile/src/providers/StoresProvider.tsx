import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { StoresContext, useDependencies } from '@/store/contexts';
import { createAppStores } from '@/store/createAppStores';

function createQueryClient(): QueryClient {
  // No query needs the internet, and each screen offers its own retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Creates the stores from the app's dependencies, and runs them while it is mounted. */
export function StoresProvider({ children }: { children: ReactNode }): ReactElement {
  const dependencies = useDependencies();
  const [stores] = useState(() => createAppStores(dependencies));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => stores.start(), [stores]);

  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}
