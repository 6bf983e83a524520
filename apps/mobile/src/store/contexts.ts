import { createContext, use } from 'react';

import type { AppDependencies } from '@/platform/AppDependencies';

import type { AppStores } from './createAppStores';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export const StoresContext = createContext<AppStores | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext ancestor');
  return stores;
}
