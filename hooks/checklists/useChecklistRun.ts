import { useState } from 'react';
import {
  getChecklistOutcome,
  type ChecklistAnswer,
  type ChecklistSubmission,
} from '@/server/src/domain/checklists';
import { MS_PER_HOUR } from '@/server/src/domain/time';
import type { ChecklistTemplate } from '@/services/api/generated/api.schemas';
import { generateId } from '@/utils/ids';
import { useSession } from '../session/useSession';
import { useSaveAction } from '../useSaveAction';

/** Older answers no longer describe the truck, and would backdate the start of work. */
const DRAFT_MAX_AGE_MS = 2 * MS_PER_HOUR;

interface ChecklistDraft {
  id: string;
  /** The template as it was when the run began, so that an edit cannot shift the answers. */
  template: ChecklistTemplate;
  startedAt: string;
  answers: ChecklistAnswer[];
}

interface ChecklistRun extends ChecklistDraft {
  submitAnswer: (answer: ChecklistAnswer) => void;
  undoAnswer: () => void;
}

/** Collects answers in a draft. Calls `onFinish` after the last item or a failed critical one. */
export function useChecklistRun(
  template: ChecklistTemplate,
  contextKey: string,
  onFinish: (submission: ChecklistSubmission) => Promise<void>,
): ChecklistRun {
  const { drafts, services } = useSession();
  const draftKey = `checklist.${template.id}.${contextKey}`;

  const [draft, setDraft] = useState<ChecklistDraft>(() => {
    const now = services.clock.now();
    const stored = drafts.read<ChecklistDraft>(draftKey);
    if (stored && now.getTime() - Date.parse(stored.startedAt) < DRAFT_MAX_AGE_MS) return stored;
    return { id: generateId(), template, startedAt: now.toISOString(), answers: [] };
  });

  function saveAnswers(answers: ChecklistAnswer[]): void {
    setDraft({ ...draft, answers });
    void drafts.save(draftKey, { ...draft, answers });
  }

  const submitAnswer = useSaveAction(async (answer: ChecklistAnswer) => {
    const { id: templateId, type, name, items } = draft.template;
    const answers = [...draft.answers, answer];
    const hasFailed = getChecklistOutcome(answers) === 'failed';
    if (!hasFailed && answers.length < items.length) {
      saveAnswers(answers);
      return;
    }
    const completedAt = services.clock.now().toISOString();
    await onFinish({
      id: draft.id,
      templateId,
      type,
      name,
      answers,
      startedAt: draft.startedAt,
      completedAt,
    });
    void drafts.remove(draftKey);
    if (hasFailed) services.haptics.signalError();
    else services.haptics.signalSuccess();
  });

  return { ...draft, submitAnswer, undoAnswer: () => saveAnswers(draft.answers.slice(0, -1)) };
}
