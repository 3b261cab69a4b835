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
  saveVehicle,
  setArchived,
} from '@/services/api/generated/api';
import type {
  ChecklistTemplate,
  CompanySettings,
  LocationDetails,
  ProjectDetails,
  TemplateDetails,
  VehicleDetails,
} from '@/services/api/generated/api.schemas';
import { capitaliseFirstLetter } from '@/utils/textFormat';
import type { Records } from '../records';
import type { OutboxItemDescription, OutboxOperation } from './operation';

/** Creates the record, or replaces all of its details. */
interface RecordSave<Details> {
  id: string;
  recordId: string;
  details: Details;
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
  send: ({ id, recordId, details }, api) => saveVehicle(recordId, { mutationId: id, details }, api),
  apply: ({ recordId, details }, { vehicles }) => ({
    vehicles: [{ id: recordId, archivedAt: null, faults: [], ...vehicles[recordId], ...details }],
  }),
  getRecordIds,
  describe: ({ details }) => describeChange('vehicles', 'details', details),
};

const locationSave: OutboxOperation<RecordSave<LocationDetails>> = {
  kind: 'edit',
  send: ({ id, recordId, details }, api) =>
    saveLocation(recordId, { mutationId: id, details }, api),
  apply: ({ recordId, details }, { locations }) => ({
    locations: [{ id: recordId, archivedAt: null, ...locations[recordId], ...details }],
  }),
  getRecordIds,
  describe: ({ details }) => describeChange('locations', 'details', details),
};

const projectSave: OutboxOperation<RecordSave<ProjectDetails>> = {
  kind: 'edit',
  send: ({ id, recordId, details }, api) => saveProject(recordId, { mutationId: id, details }, api),
  apply: ({ recordId, details }, { projects }) => ({
    projects: [{ id: recordId, archivedAt: null, ...projects[recordId], ...details }],
  }),
  getRecordIds,
  describe: ({ details }) => describeChange('projects', 'details', details),
};

const templateSave: OutboxOperation<RecordSave<TemplateDetails>> = {
  kind: 'edit',
  send: ({ id, recordId, details }, api) =>
    saveChecklistTemplate(recordId, { mutationId: id, details }, api),
  apply({ recordId, details, savedAt }, records) {
    const stored = records.checklistTemplates[recordId];
    const template = { id: recordId, archivedAt: null, ...stored, ...details };
    const replacedTemplates = stored ? [] : archiveReplacedTemplates(records, template, savedAt);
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
  send: ({ id, details }, api) => saveCompanySettings({ mutationId: id, details }, api),
  apply({ recordId, details }, { companies }) {
    const company = companies[recordId];
    return { companies: company && [{ ...company, ...details }] };
  },
  getRecordIds: ({ recordId, details }) => ({
    writes: [recordId],
    reads: details.defaultRequirements.checklistTemplateIds,
  }),
  describe: () => ({ icon: 'business-outline', title: 'Company settings' }),
};

export const adminOperations = {
  vehicleSave,
  locationSave,
  projectSave,
  templateSave,
  companySettingsSave,
  archiveChange,
};

export type AdminSaveEntity = Exclude<keyof typeof adminOperations, 'archiveChange'>;
