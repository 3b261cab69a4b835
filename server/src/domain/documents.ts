export const DOCUMENT_OWNER_TYPES = ['job', 'project', 'location', 'driver', 'vehicle'] as const;
