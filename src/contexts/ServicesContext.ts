import { createContext, useContext } from 'react';

import type { Services } from '@/types/services.types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services');
  return services;
}
