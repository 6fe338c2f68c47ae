import { createContext, useContext } from 'react';
import { memoizeByIdentity } from '../domain/collections';
import { createFormatter, type Formatter } from '../domain/formatter';
import type { Dependencies } from '../ports/dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}

const getFormatter = memoizeByIdentity((dependencies: Dependencies) => createFormatter(dependencies.locale));

export function useFormatter(): Formatter {
  return getFormatter(useDependencies());
}
