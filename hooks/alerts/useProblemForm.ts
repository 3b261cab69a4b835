import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { hasRequiredProblemNote, PROBLEM_REASONS } from '@/server/src/domain/problems';
import { generateId } from '@/utils/ids';
import { useSession } from '../session/useSession';
import { useActiveShift } from '../shifts/useActiveShift';
import { useDraftAutosave } from '../useDraft';
import { useSaveAction } from '../useSaveAction';

const problemSchema = z
  .object({
    reason: z
      .enum(PROBLEM_REASONS)
      .nullable()
      .pipe(z.enum(PROBLEM_REASONS, 'Choose what happened')),
    note: z.string().trim(),
    photoUrls: z.array(z.string()),
  })
  .refine(hasRequiredProblemNote, { path: ['note'], message: 'Say what happened' });

type ProblemForm = z.input<typeof problemSchema>;

const EMPTY_FORM: ProblemForm = { reason: null, note: '', photoUrls: [] };

interface ProblemFormState {
  control: Control<ProblemForm, unknown, z.output<typeof problemSchema>>;
  draftKey: string;
  sendReport: () => void;
}

export function useProblemForm(jobId: string | null, onQueued: () => void): ProblemFormState {
  const { drafts, outbox, services } = useSession();
  const shift = useActiveShift();
  const draftKey = `problem.${jobId ?? 'general'}`;
  const form = useForm({
    defaultValues: drafts.read<ProblemForm>(draftKey) ?? EMPTY_FORM,
    resolver: zodResolver(problemSchema),
  });
  useDraftAutosave(draftKey, form);

  const sendReport = useSaveAction(
    form.handleSubmit(async (problem) => {
      await outbox.enqueue('problemReport', {
        ...problem,
        id: generateId(),
        jobId,
        vehicleId: shift?.vehicleId ?? null,
        reportedAt: services.clock.now().toISOString(),
      });
      void drafts.remove(draftKey);
      services.haptics.signalSuccess();
      onQueued();
    }),
  );
  return { control: form.control, draftKey, sendReport };
}
