import { createContext, use } from 'react';
import type { AppServices } from '@/services/device/appServices';
import type { Runtime } from '@/services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}
