import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';

import { createQueryClient } from './query-client';
import { subscribeToServiceChanges } from './query-invalidation';
import { createPersistOptions } from './query-persistence';
import { AccountContext } from './services-context';
import type { AccountServices } from '../services/account-services';

interface AccountProviderProps {
  /** Fixed for the life of the provider, which holds this account's query cache. */
  account: AccountServices;
  children: ReactNode;
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(account.storage));

  useEffect(() => subscribeToServiceChanges(account, queryClient), [account, queryClient]);
  useEffect(() => account.startForegroundTasks(), [account]);

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
