import { createContext, use } from 'react';

import type { Dependencies } from '@/lib/dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies requires a DependenciesContext provider');
  }
  return dependencies;
}
