import { createContext, use } from 'react';

import type { AccountServices } from '../services/account-services';
import type { Services } from '../services/create-services';

export const ServicesContext = createContext<Services | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

/** The adapters and the session, which exist for the life of the process. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}

/** The services of the signed-in account. */
export function useAccount(): AccountServices {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires an AccountProvider ancestor');
  }
  return account;
}
