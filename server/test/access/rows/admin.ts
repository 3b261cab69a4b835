import { randomUUID } from 'node:crypto';
import { ADMIN_ONLY, ADMIN_RECORD } from '../policies.ts';

/** An edit that applies `change` to the named fields of `record`. */
function buildEdit(record, fieldNames, change) {
  const baseDetails = Object.fromEntries(fieldNames.map((name) => [name, record[name]]));
  const details = { ...baseDetails, ...change };
  return { params: { id: record.id }, json: { mutationId: randomUUID(), baseDetails, details } };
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
    buildRequest: ({ company }) => buildEdit(company.vehicle, VEHICLE_FIELDS, { rego: 'AB12CD' }),
  },
  saveLocation: {
    ...ADMIN_ONLY,
    buildRequest: ({ company }) =>
      buildEdit(company.origin, ['name', 'address', 'lat', 'lng', 'radiusM'], {
        name: 'East Quarry',
      }),
  },
  saveProject: {
    ...ADMIN_ONLY,
    buildRequest: ({ projectId }) =>
      buildEdit({ id: projectId, name: 'Bypass' }, ['name'], { name: 'Tunnel' }),
  },
  saveChecklistTemplate: {
    ...ADMIN_ONLY,
    buildRequest: ({ company }) =>
      buildEdit(company.restraintTemplate, ['name', 'type', 'items'], { name: 'Tarps' }),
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
