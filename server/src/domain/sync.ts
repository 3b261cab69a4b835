export const ENTITY_TYPES = [
  'companies',
  'users',
  'vehicles',
  'locations',
  'projects',
  'checklistTemplates',
  'shifts',
  'checklistResults',
  'fatigueEvents',
  'jobs',
  'alerts',
  'messages',
  'documents',
] as const;
export type EntityType = (typeof ENTITY_TYPES)[number];

export interface RecordReference {
  entityType: EntityType;
  entityId: string;
}

/** The app pings at this interval; either end closes a socket that is silent for the timeout. */
export const HEARTBEAT_INTERVAL_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 25_000;

/** Set on every API response, so the app can tell one from a captive portal's or a proxy's. */
export const API_MARKER_HEADER = 'tareline-api';
