import { createContext, use } from 'react';
import type { ServiceContext } from '../services/serviceContext';

export const ServicesContext = createContext<ServiceContext | null>(null);

/** Returns AppDependencies with the open database. Records are read and written through the store's endpoints. */
export function useServiceContext(): ServiceContext {
  const context = use(ServicesContext);
  if (!context) throw new Error('useServiceContext requires a ServicesContext provider');
  return context;
}
