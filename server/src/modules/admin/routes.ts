import { createRoute, z } from '@hono/zod-openapi';
import { idSchema } from '../../http/fieldSchemas.ts';
import { describeJsonBody } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { requireAccess } from '../access/requireAccess.ts';
import { runMutation } from '../sync/mutation.ts';
import { mutationResponses } from '../sync/schemas.ts';
import { assertTimeZoneKnown, saveCompanySettings } from './companySettings.ts';
import { importRoutes } from './imports/routes.ts';
import { saveReferenceRecord } from './referenceRecords.ts';
import {
  archiveChangeSchema,
  locationSaveSchema,
  projectSaveSchema,
  referenceTypeSchema,
  settingsSaveSchema,
  templateSaveSchema,
  vehicleSaveSchema,
} from './schemas.ts';
import { saveChecklistTemplate, setArchived } from './service.ts';

const params = z.object({ id: idSchema });
const adminWrite = {
  method: 'put',
  ...requireAccess('admin'),
  responses: mutationResponses,
} as const;

export const adminRoutes = createRouter();

adminRoutes.route('/', importRoutes);

adminRoutes.openapi(
  createRoute({
    ...adminWrite,
    operationId: 'saveVehicle',
    summary: 'Create or edit a vehicle',
    path: '/vehicles/{id}',
    request: { params, body: describeJsonBody(vehicleSaveSchema) },
  }),
  async (c) => {
    const { mutationId, ...save } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      saveReferenceRecord(mutation, 'vehicles', c.req.valid('param').id, save),
    );
    return c.json(result, 200);
  },
);

adminRoutes.openapi(
  createRoute({
    ...adminWrite,
    operationId: 'saveLocation',
    summary: 'Create or edit a location',
    path: '/locations/{id}',
    request: { params, body: describeJsonBody(locationSaveSchema) },
  }),
  async (c) => {
    const { mutationId, ...save } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      saveReferenceRecord(mutation, 'locations', c.req.valid('param').id, save),
    );
    return c.json(result, 200);
  },
);

adminRoutes.openapi(
  createRoute({
    ...adminWrite,
    operationId: 'saveProject',
    summary: 'Create or edit a project',
    path: '/projects/{id}',
    request: { params, body: describeJsonBody(projectSaveSchema) },
  }),
  async (c) => {
    const { mutationId, ...save } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      saveReferenceRecord(mutation, 'projects', c.req.valid('param').id, save),
    );
    return c.json(result, 200);
  },
);

adminRoutes.openapi(
  createRoute({
    ...adminWrite,
    operationId: 'saveChecklistTemplate',
    summary: 'Create or edit a checklist template',
    path: '/checklist-templates/{id}',
    request: { params, body: describeJsonBody(templateSaveSchema) },
  }),
  async (c) => {
    const { mutationId, ...save } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      saveChecklistTemplate(mutation, c.req.valid('param').id, save),
    );
    return c.json(result, 200);
  },
);

adminRoutes.openapi(
  createRoute({
    ...adminWrite,
    operationId: 'setArchived',
    summary: 'Archive or restore a vehicle, location, project or checklist template',
    path: '/archive/{entityType}/{id}',
    request: {
      params: z.object({ entityType: referenceTypeSchema, id: idSchema }),
      body: describeJsonBody(archiveChangeSchema),
    },
  }),
  async (c) => {
    const { entityType, id } = c.req.valid('param');
    const { mutationId, isArchived } = c.req.valid('json');
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      setArchived(mutation, entityType, id, isArchived),
    );
    return c.json(result, 200);
  },
);

adminRoutes.openapi(
  createRoute({
    ...adminWrite,
    operationId: 'saveCompanySettings',
    summary: "Edit the company's name, time zone, fatigue limits and default job requirements",
    path: '/company/settings',
    request: { body: describeJsonBody(settingsSaveSchema) },
  }),
  async (c) => {
    const { mutationId, ...save } = c.req.valid('json');
    await assertTimeZoneKnown(c.var.scope.db, save.details.timeZone);
    const result = await runMutation(c.var.scope, mutationId, (mutation) =>
      saveCompanySettings(mutation, save),
    );
    return c.json(result, 200);
  },
);
