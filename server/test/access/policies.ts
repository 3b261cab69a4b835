/**
 * A policy names the rightful caller of a request, and the status that each other caller gets for
 * the same request. `archived` and `suspended` are the rightful caller in that state.
 */

/** Any 2xx. The request acts within the caller's own company and records. */
export const ACCEPTED = 'accepted';

export const PUBLIC = { caller: 'anonymous', archived: ACCEPTED, suspended: ACCEPTED };

export const ANY_USER = {
  caller: 'driver',
  archived: 401,
  suspended: 403,
  foreignAdmin: ACCEPTED,
  otherDriver: ACCEPTED,
  allocator: ACCEPTED,
};

/** A driver's record, which allocators can also reach. */
export const DRIVER_RECORD = { ...ANY_USER, foreignAdmin: 404, otherDriver: 404 };

export const DRIVER_ONLY = { ...ANY_USER, foreignAdmin: 403, allocator: 403 };

/** A driver's queued write on their own job or shift. */
export const DRIVER_CAPTURE = { ...DRIVER_ONLY, otherDriver: 404, suspended: ACCEPTED };

export const ALLOCATOR_ONLY = { ...ANY_USER, caller: 'allocator', otherDriver: 403 };

export const ALLOCATOR_RECORD = { ...ALLOCATOR_ONLY, foreignAdmin: 404 };

export const ADMIN_ONLY = { ...ALLOCATOR_ONLY, caller: 'admin', allocator: 403 };

export const ADMIN_RECORD = { ...ADMIN_ONLY, foreignAdmin: 404 };
