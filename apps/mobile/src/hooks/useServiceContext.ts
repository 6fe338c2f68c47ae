import { createContext, useContext, useMemo } from 'react';
import type { OwnerDatabase, ServiceContext } from '../services/serviceContext';
import { useDependencies } from './useDependencies';

export const OwnerDatabaseContext = createContext<OwnerDatabase | null>(null);

/** The dependencies together with the database of the current account. */
export function useServiceContext(): ServiceContext {
  const dependencies = useDependencies();
  const ownerDatabase = useContext(OwnerDatabaseContext);
  if (!ownerDatabase) throw new Error('useServiceContext requires an OwnerDatabaseContext provider');
  return useMemo(() => ({ ...dependencies, ...ownerDatabase }), [dependencies, ownerDatabase]);
}
