import { createContext, useContext } from 'react';
import type { AccountServices } from '../services/openAccountServices';

export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useAccountServices(): AccountServices {
  const services = useContext(AccountServicesContext);
  if (!services) throw new Error('useAccountServices requires a signed-in account');
  return services;
}
