import { createContext, useContext } from 'react';
import type { BaseServices } from '../services/createBaseServices';

export const BaseServicesContext = createContext<BaseServices | null>(null);

export function useBaseServices(): BaseServices {
  const services = useContext(BaseServicesContext);
  if (!services) throw new Error('useBaseServices requires a BaseServicesContext provider');
  return services;
}
