import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand';
import { createPreferencesStore, type Preferences } from '@/store/preferencesStore';
import { createHttpClient } from './api/httpClient';
import type { AppServices } from './device/appServices';
import { createSessionManager, type SessionManager } from './session/sessionManager';
import { defineLocationTask } from './tracking/locationTask';

/** Everything that lives as long as the process. */
export interface Runtime {
  services: AppServices;
  /** For the routes that need no sign-in. */
  publicApi: AxiosInstance;
  preferencesStore: StoreApi<Preferences>;
  sessions: SessionManager;
}

export function createRuntime(services: AppServices): Runtime {
  const sessions = createSessionManager(services);
  defineLocationTask(services, sessions);
  void sessions.restore();
  return {
    services,
    publicApi: createHttpClient(services),
    preferencesStore: createPreferencesStore(services.storage),
    sessions,
  };
}
