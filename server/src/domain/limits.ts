/** Input limits that the app's forms and the API both enforce. */

const BYTES_PER_MB = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = BYTES_PER_MB;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MB;
export const MAX_DOCUMENT_BYTES = 25 * BYTES_PER_MB;
export const MAX_CLIENT_FRAME_BYTES = 4 * 1024;
export const MAX_IMPORT_BYTES = 5 * BYTES_PER_MB;
export const MAX_IMPORT_ROWS = 5000;
export const MAX_LOAD_LINES = 50;
export const MAX_CHECKLIST_ITEMS = 100;
export const MAX_JOB_CHECKLISTS = 20;
export const MAX_POSITIONS_PER_REQUEST = 500;
export const MAX_PROOF_PHOTOS = 10;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_QUANTITY = 10_000_000;
export const MIN_FENCE_RADIUS_M = 50;
export const MAX_FENCE_RADIUS_M = 2000;
