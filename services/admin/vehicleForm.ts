import { z } from 'zod';
import {
  findVehicleProblems,
  parseRego,
  parseVehicleMassKg,
} from '@/server/src/domain/vehicleDetails';
import type { VehicleDetails } from '@/services/api/generated/api.schemas';
import {
  addFieldProblems,
  allowBlankText,
  createParsedTextSchema,
  createRequiredTextSchema,
  type UniqueNameCheck,
} from './formFields';
import type { ReferenceFormDefinition } from './referenceForm';

interface LimitFields {
  gmlKg: string;
  /** Blank means the same as `gmlKg`. */
  cmlKg: string;
}

export interface VehicleForm extends LimitFields {
  rego: string;
  configuration: string;
  cmlEnrolled: boolean;
  tareKg: string;
  axleGroups: (LimitFields & { name: string })[];
}

const massSchema = createParsedTextSchema(parseVehicleMassKg);
const limitsShape = {
  gmlKg: createRequiredTextSchema('Enter the GML').pipe(massSchema),
  cmlKg: allowBlankText(massSchema),
};
const axleGroupSchema = z
  .object({ name: createRequiredTextSchema('Name the group, like Steer'), ...limitsShape })
  .transform((group) => ({ ...group, cmlKg: group.cmlKg ?? group.gmlKg }));

function createVehicleSchema(
  checkNameIsUnique: UniqueNameCheck,
): z.ZodType<VehicleDetails, VehicleForm> {
  return z
    .object({
      rego: createRequiredTextSchema('Enter the rego')
        .pipe(createParsedTextSchema(parseRego))
        .superRefine(checkNameIsUnique),
      configuration: createRequiredTextSchema('Enter the configuration, like Truck and dog'),
      ...limitsShape,
      cmlEnrolled: z.boolean(),
      tareKg: allowBlankText(massSchema),
      axleGroups: z.array(axleGroupSchema),
    })
    .transform((values, context) => {
      const details = { ...values, cmlKg: values.cmlKg ?? values.gmlKg };
      addFieldProblems(context, findVehicleProblems(details));
      return details;
    });
}

function convertLimitsToFields({ gmlKg, cmlKg }: { gmlKg: number; cmlKg: number }): LimitFields {
  return { gmlKg: String(gmlKg), cmlKg: cmlKg === gmlKg ? '' : String(cmlKg) };
}

function convertVehicleToForm(vehicle: VehicleDetails): VehicleForm {
  return {
    rego: vehicle.rego,
    configuration: vehicle.configuration,
    ...convertLimitsToFields(vehicle),
    cmlEnrolled: vehicle.cmlEnrolled,
    tareKg: String(vehicle.tareKg ?? ''),
    axleGroups: vehicle.axleGroups.map((group) => ({
      name: group.name,
      ...convertLimitsToFields(group),
    })),
  };
}

export const VEHICLE_FORM: ReferenceFormDefinition<'vehicleSave', VehicleForm> = {
  entity: 'vehicleSave',
  entityType: 'vehicles',
  blankValues: {
    rego: '',
    configuration: '',
    gmlKg: '',
    cmlKg: '',
    cmlEnrolled: false,
    tareKg: '',
    axleGroups: [],
  },
  convertToForm: convertVehicleToForm,
  createSchema: createVehicleSchema,
};
