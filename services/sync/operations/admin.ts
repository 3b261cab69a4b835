import { REFERENCE_LABELS } from '@/constants/adminLabels';
import { listReplacedTemplates } from '@/server/src/domain/checklistTemplates';
import {
  getRecordName,
  type NamedRecord,
  type ReferenceType,
} from '@/server/src/domain/referenceData';
import {
  saveChecklistTemplate,
  saveCompanySettings,
  saveLocation,
  saveProject,
  saveUser,
  saveVehicle,
  setArchived,
} from '@/services/api/generated/api';
import type {
  ChecklistTemplate,
  CompanySettings,
  LocationDetails,
  ProjectDetails,
  TemplateDetails,
  UserProfile,
  VehicleDetails,
} from '@/services/api/generated/api.schemas';
import { listChangedFields } from '@/utils/fieldChanges';
import { capitaliseFirstLetter } from '@/utils/textFormat';
import type { Records } from '../records';
import type { OutboxItemDescription, OutboxOperation } from './operation';

interface RecordSave<Details> {
  id: string;
  recordId: string;
  details: Details;
  /** The record as the edit found it. Without it, `details` replaces every stored field. */
  baseDetails?: Details;
  savedAt: string;
}

interface ArchiveChange {
  id: string;
  entityType: ReferenceType;
  recordId: string;
  isArchived: boolean;
  savedAt: string;
}

function getRecordIds({ recordId }: { recordId: string }): { writes: string[] } {
  return { writes: [recordId] };
}

function buildSaveBody<Details>({ id, details, baseDetails }: RecordSave<Details>): {
  mutationId: string;
  details: Details;
  baseDetails?: Details;
} {
  return { mutationId: id, details, baseDetails };
}

/** Like the server, keeps the stored value of each field that the save did not edit. */
function mergeSave<Details extends object>(
  { details, baseDetails }: RecordSave<Details>,
  stored: NoInfer<Details> | undefined,
): Details {
  if (!stored || !baseDetails) return details;
  const merged: Details = { ...stored };
  for (const field of listChangedFields(details, baseDetails)) merged[field] = details[field];
  return merged;
}

function applyReferenceSave<Details extends object>(
  save: RecordSave<Details>,
  recordsById: Partial<Record<string, NoInfer<Details>>>,
): Details & { id: string; archivedAt: string | null } {
  const stored = recordsById[save.recordId];
  return { id: save.recordId, archivedAt: null, ...stored, ...mergeSave(save, stored) };
}

function describeChange(
  entityType: ReferenceType,
  titleSuffix: string,
  record: NamedRecord | undefined,
): OutboxItemDescription {
  const { icon, noun } = REFERENCE_LABELS[entityType];
  return {
    icon,
    title: capitaliseFirstLetter(`${noun} ${titleSuffix}`),
    detail: record && getRecordName(record),
  };
}

function archiveReplacedTemplates(
  records: Records,
  template: ChecklistTemplate,
  archivedAt: string,
): ChecklistTemplate[] {
  return listReplacedTemplates(Object.values(records.checklistTemplates), template).map(
    (replaced) => ({ ...replaced, archivedAt }),
  );
}

const vehicleSave: OutboxOperation<RecordSave<VehicleDetails>> = {
  kind: 'edit',
  send: (save, api) => saveVehicle(save.recordId, buildSaveBody(save), api),
  apply: (save, { vehicles }) => ({
    vehicles: [{ faults: [], ...applyReferenceSave(save, vehicles) }],
  }),
  getRecordIds,
  describe: ({ details }) => describeChange('vehicles', 'details', details),
};

const locationSave: OutboxOperation<RecordSave<LocationDetails>> = {
  kind: 'edit',
  send: (save, api) => saveLocation(save.recordId, buildSaveBody(save), api),
  apply: (save, { locations }) => ({ locations: [applyReferenceSave(save, locations)] }),
  getRecordIds,
  describe: ({ details }) => describeChange('locations', 'details', details),
};

const projectSave: OutboxOperation<RecordSave<ProjectDetails>> = {
  kind: 'edit',
  send: (save, api) => saveProject(save.recordId, buildSaveBody(save), api),
  apply: (save, { projects }) => ({ projects: [applyReferenceSave(save, projects)] }),
  getRecordIds,
  describe: ({ details }) => describeChange('projects', 'details', details),
};

const templateSave: OutboxOperation<RecordSave<TemplateDetails>> = {
  kind: 'edit',
  send: (save, api) => saveChecklistTemplate(save.recordId, buildSaveBody(save), api),
  apply(save, records) {
    const isNew = !records.checklistTemplates[save.recordId];
    const template = applyReferenceSave(save, records.checklistTemplates);
    const replacedTemplates = isNew
      ? archiveReplacedTemplates(records, template, save.savedAt)
      : [];
    return { checklistTemplates: [template, ...replacedTemplates] };
  },
  getRecordIds,
  describe: ({ details }) => describeChange('checklistTemplates', 'details', details),
};

const archiveChange: OutboxOperation<ArchiveChange> = {
  kind: 'edit',
  send: ({ id, entityType, recordId, isArchived }, api) =>
    setArchived(entityType, recordId, { mutationId: id, isArchived }, api),
  apply({ entityType, recordId, isArchived, savedAt }, records) {
    const stored = records[entityType][recordId];
    if (!stored) return {};
    const record = { ...stored, archivedAt: isArchived ? savedAt : null };
    const replacedTemplates =
      'items' in record && !isArchived ? archiveReplacedTemplates(records, record, savedAt) : [];
    return { [entityType]: [record, ...replacedTemplates] };
  },
  getRecordIds,
  describe: ({ entityType, recordId, isArchived }, records) =>
    describeChange(entityType, isArchived ? 'archived' : 'restored', records[entityType][recordId]),
};

const companySettingsSave: OutboxOperation<RecordSave<CompanySettings>> = {
  kind: 'edit',
  send: (save, api) => saveCompanySettings(buildSaveBody(save), api),
  apply(save, { companies }) {
    const company = companies[save.recordId];
    return { companies: company && [{ ...company, ...mergeSave(save, company) }] };
  },
  getRecordIds: ({ recordId, details }) => ({
    writes: [recordId],
    reads: details.defaultRequirements.checklistTemplateIds,
  }),
  describe: () => ({ icon: 'business-outline', title: 'Company settings' }),
};

const userSave: OutboxOperation<RecordSave<UserProfile>> = {
  kind: 'edit',
  send: ({ id, recordId, details, baseDetails }, api) =>
    saveUser(recordId, { mutationId: id, profile: details, baseProfile: baseDetails }, api),
  apply(save, { users }) {
    const user = users[save.recordId];
    return { users: user && [{ ...user, ...mergeSave(save, user) }] };
  },
  // Not the user's id, so that a refused edit never holds back the archiving of that user.
  getRecordIds: ({ recordId }) => ({ writes: [`userSave.${recordId}`] }),
  describe: ({ details }) => ({
    icon: 'person-outline',
    title: 'User details',
    detail: details.name,
  }),
};

export const adminOperations = {
  vehicleSave,
  locationSave,
  projectSave,
  templateSave,
  companySettingsSave,
  userSave,
  archiveChange,
};

export type AdminSaveEntity = Exclude<keyof typeof adminOperations, 'archiveChange'>;
