import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import {
  findLatestMassRecord,
  getMassLimits,
  isOverLimit,
  type MassLimits,
  type Weights,
} from '@/server/src/domain/mass';
import type { Job, Shift, Vehicle } from '@/services/api/generated/api.schemas';
import {
  buildMassForm,
  massFormSchema,
  parseMassKg,
  type MassForm,
} from '@/services/mass/massForm';
import { generateId } from '@/utils/ids';
import { useSession } from '../session/useSession';
import { useDraftAutosave } from '../useDraft';

export interface MassFormProps {
  form: UseFormReturn<MassForm, unknown, Weights>;
  limits: MassLimits;
  /** What is typed so far. An empty or invalid field counts as 0. */
  typedWeights: Weights;
}

interface MassFormController extends MassFormProps {
  /** Queues a record, unless it would repeat the latest one, then discards the draft. */
  saveWeights: (weights: Weights) => Promise<void>;
}

export function useMassForm(job: Job, shift: Shift, vehicle: Vehicle): MassFormController {
  const { outbox, drafts, services } = useSession();
  const limits = getMassLimits(vehicle);
  const draftKey = `mass.${job.id}.${vehicle.id}`;
  const grossOnlyKey = `grossOnly.${job.originId}.${vehicle.id}`;
  const [defaultValues] = useState(() =>
    buildMassForm({
      job,
      vehicle,
      draft: drafts.read(draftKey),
      wasGrossOnly: drafts.read<boolean>(grossOnlyKey) ?? false,
    }),
  );
  const form = useForm({ defaultValues, resolver: zodResolver(massFormSchema) });
  useDraftAutosave(draftKey, form);

  const [grossText, axleTexts, isGrossOnly] = useWatch({
    control: form.control,
    name: ['grossKg', 'axleKg', 'isGrossOnly'],
  });
  const typedWeights = {
    grossKg: parseMassKg(grossText) ?? 0,
    axleKg: isGrossOnly ? [] : axleTexts.map((text) => parseMassKg(text) ?? 0),
  };

  async function saveWeights(weights: Weights): Promise<void> {
    const latest = findLatestMassRecord(job.massRecords, vehicle.id);
    const isRepeat =
      latest?.grossKg === weights.grossKg &&
      shallow(latest.axleKg, weights.axleKg) &&
      latest.overLimit === isOverLimit(weights, limits);
    if (!isRepeat) {
      await outbox.enqueue('massRecord', {
        ...weights,
        id: generateId(),
        jobId: job.id,
        shiftId: shift.id,
        vehicleId: vehicle.id,
        limits,
        recordedAt: services.clock.now().toISOString(),
      });
    }
    if (job.originId) void drafts.save(grossOnlyKey, isGrossOnly);
    void drafts.remove(draftKey);
  }

  return { form, limits, typedWeights, saveWeights };
}
