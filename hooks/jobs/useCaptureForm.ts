import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { JobStop } from '@/server/src/domain/jobs';
import { CAPTURE_STEP_KINDS, getStopLocationId } from '@/server/src/domain/jobSteps';
import { getRequiredTemplates } from '@/server/src/domain/stepRequirements';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import { buildCaptureDraftKey } from '@/services/jobs/captureDrafts';
import {
  buildCaptureForm,
  convertFormToCaptures,
  convertStepToForm,
  type CaptureForm,
} from '@/services/jobs/captureForm';
import { findRefusedCapture } from '@/services/jobs/captureSteps';
import { captureFormSchema } from '@/services/jobs/captureValidation';
import { submitJobStep } from '@/services/jobs/submitJobStep';
import { useSession } from '../session/useSession';
import { useRecordList } from '../sync/useRecords';
import { useDraftAutosave } from '../useDraft';

interface CaptureFormController {
  form: UseFormReturn<CaptureForm>;
  /** Queues the step, then discards the draft. */
  submitCaptures: (values: CaptureForm) => Promise<void>;
}

export function useCaptureForm(job: Job, shift: Shift, stop: JobStop): CaptureFormController {
  const session = useSession();
  const { drafts } = session;
  const templates = useRecordList('checklistTemplates');
  const draftKey = buildCaptureDraftKey(job.id, stop);
  const locationId = getStopLocationId(job, stop);
  const signerKey = `lastSigner.${locationId}`;

  const [defaultValues] = useState(() => {
    const refusedCapture = findRefusedCapture(session, job.id, stop);
    return buildCaptureForm({
      job,
      stop,
      requiredTemplates: getRequiredTemplates(job.requires, stop, templates),
      lastSignerName: drafts.read<string>(signerKey) ?? '',
      draft:
        drafts.read<CaptureForm>(draftKey) ?? (refusedCapture && convertStepToForm(refusedCapture)),
    });
  });
  const form = useForm<CaptureForm>({ defaultValues, resolver: zodResolver(captureFormSchema) });
  useDraftAutosave(draftKey, form);

  async function submitCaptures(values: CaptureForm): Promise<void> {
    const captures = convertFormToCaptures(values);
    await submitJobStep(session, { job, shift, kind: CAPTURE_STEP_KINDS[stop], captures });
    const signerName = captures.proofs.find((proof) => proof.signerName)?.signerName;
    if (locationId && signerName) void drafts.save(signerKey, signerName);
    void drafts.remove(draftKey);
  }

  return { form, submitCaptures };
}
