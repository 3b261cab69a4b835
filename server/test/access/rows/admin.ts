import { randomUUID } from 'node:crypto';
import { ADMIN_ONLY, ADMIN_RECORD } from '../policies.ts';

/** An edit that saves the named fields of `record`. */
function buildEdit(record, fieldNames) {
  const details = Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
  return { params: { id: record.id }, json: { mutationId: randomUUID(), details } };
}

const VEHICLE_FIELDS = [
  'rego',
  'configuration',
  'gmlKg',
  'cmlKg',
  'cmlEnrolled',
  'tareKg',
  'axleGroups',
];
const IMPORT_REQUEST = { params: { importType: 'locations' }, csv: 'Name\nSouth Pit' };

export const adminRows = {
  saveVehicle: {
    ...ADMIN_ONLY,
    buildRequest: ({ company }) =>
      buildEdit({ ...company.vehicle, rego: 'AB12CD' }, VEHICLE_FIELDS),
  },
  saveLocation: {
    ...ADMIN_ONLY,
    buildRequest: ({ company }) =>
      buildEdit({ ...company.origin, name: 'East Quarry' }, [
        'name',
        'address',
        'lat',
        'lng',
        'radiusM',
      ]),
  },
  saveProject: {
    ...ADMIN_ONLY,
    buildRequest: ({ projectId }) => buildEdit({ id: projectId, name: 'Tunnel' }, ['name']),
  },
  saveChecklistTemplate: {
    ...ADMIN_ONLY,
    buildRequest: ({ company }) =>
      buildEdit({ ...company.restraintTemplate, name: 'Tarps' }, ['name', 'type', 'items']),
  },
  setArchived: {
    ...ADMIN_RECORD,
    buildRequest: ({ company }) => ({
      params: { entityType: 'vehicles', id: company.otherVehicle.id },
      json: { mutationId: randomUUID(), isArchived: true },
    }),
  },
  saveCompanySettings: {
    ...ADMIN_ONLY,
    foreignAdmin: 422,
    buildRequest({ clients, company }) {
      const { name, timeZone, fatigueLimits } = clients.admin.company;
      const defaultRequirements = {
        ...clients.admin.company.defaultRequirements,
        checklistTemplateIds: [company.restraintTemplate.id],
      };
      const details = {
        name,
        timeZone,
        fatigueLimits: fatigueLimits.slice(0, 1),
        defaultRequirements,
      };
      return { json: { mutationId: randomUUID(), details } };
    },
  },
  previewImport: { ...ADMIN_ONLY, buildRequest: () => IMPORT_REQUEST },
  importFile: {
    ...ADMIN_ONLY,
    buildRequest: () => ({ ...IMPORT_REQUEST, query: { mutationId: randomUUID() } }),
  },
};
