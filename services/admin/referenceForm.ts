import type { z } from 'zod';
import type { ReferenceType } from '@/server/src/domain/referenceData';
import type { OutboxPayloads } from '@/services/sync/operations';
import type { AdminSaveEntity } from '@/services/sync/operations/admin';
import type { UniqueNameCheck } from './formFields';

export type SavedDetails<Entity extends AdminSaveEntity> = OutboxPayloads[Entity]['details'];

/** How one type of reference record is edited and saved. */
export interface ReferenceFormDefinition<Entity extends AdminSaveEntity, Values> {
  entity: Entity;
  entityType: ReferenceType;
  blankValues: Values;
  convertToForm: (details: SavedDetails<Entity>) => Values;
  createSchema: (checkNameIsUnique: UniqueNameCheck) => z.ZodType<SavedDetails<Entity>, Values>;
}
