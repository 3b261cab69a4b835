import type { AdminSaveEntity } from '@/services/sync/operations/admin';
import { hasEntity, type OutboxItem } from '@/services/sync/outboxItem';
import { buildEditHref } from '@/utils/adminNavigation';

/** Returns the record's refused save followed by the later saves that it holds back, if any. */
export function listRefusedSaves<Entity extends AdminSaveEntity>(
  items: OutboxItem[],
  entity: Entity,
  recordId: string | undefined,
): OutboxItem<Entity>[] {
  const saves = items
    .filter((item) => hasEntity(item, entity))
    .filter((item) => item.payload.recordId === recordId);
  return saves[0]?.failure ? saves : [];
}

/** Returns the form that reopens a refused save, or null for an item that is not an admin's save. */
export function findAdminFormHref(item: OutboxItem): string | null {
  if (hasEntity(item, 'vehicleSave')) return buildEditHref('vehicles', item.payload.recordId);
  if (hasEntity(item, 'locationSave')) return buildEditHref('locations', item.payload.recordId);
  if (hasEntity(item, 'projectSave')) return buildEditHref('projects', item.payload.recordId);
  if (hasEntity(item, 'templateSave')) {
    return buildEditHref('checklistTemplates', item.payload.recordId);
  }
  if (hasEntity(item, 'userSave')) return `/admin/users/${item.payload.recordId}/edit`;
  return hasEntity(item, 'companySettingsSave') ? '/admin/company' : null;
}
