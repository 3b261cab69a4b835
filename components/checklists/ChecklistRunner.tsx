import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Layout';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { Text } from '@/components/ui/Text';
import { useChecklistRun } from '@/hooks/checklists/useChecklistRun';
import {
  createChecklistAnswer,
  type ChecklistAnswer,
  type ChecklistSubmission,
  type ChecklistType,
} from '@/server/src/domain/checklists';
import type { ChecklistTemplate } from '@/services/api/generated/api.schemas';
import { formatAnswer } from '@/utils/checklistFormat';
import { AnswerRow } from './AnswerList';
import { ChecklistQuestion } from './ChecklistQuestion';

const FAILURE_CONSEQUENCES: Record<ChecklistType, string> = {
  prestart: 'this truck stays parked and your allocator is told',
  load_restraint: "you can't confirm the load and your allocator is told",
  risk: "you can't unload and your allocator is told",
  fatigue: 'your allocator is told',
  cml: "you can't depart and your allocator is told",
};

interface ChecklistRunnerProps {
  template: ChecklistTemplate;
  /** What is being checked, such as a vehicle or job id. Keys the draft. */
  contextKey: string;
  subtitle: string;
  onFinish: (submission: ChecklistSubmission) => Promise<void>;
  onClose: () => void;
}

/** A full screen that asks a template's items one at a time. */
export function ChecklistRunner({ subtitle, onClose, ...props }: ChecklistRunnerProps): ReactNode {
  const { template, answers, submitAnswer, undoAnswer } = useChecklistRun(
    props.template,
    props.contextKey,
    props.onFinish,
  );
  const [failingAnswer, setFailingAnswer] = useState<ChecklistAnswer | null>(null);
  const item = template.items[answers.length];
  const previousAnswer = answers.at(-1);
  const consequence = FAILURE_CONSEQUENCES[template.type];
  if (!item) return null;

  function handleAnswer(answer: ChecklistAnswer): void {
    if (answer.critical && !answer.passed) setFailingAnswer(answer);
    else submitAnswer(answer);
  }

  return (
    <>
      <ChecklistQuestion
        key={item.id}
        item={item}
        hint={item.critical ? `If this fails, ${consequence}.` : null}
        header={<StackHeader title={template.name} subtitle={subtitle} onClose={onClose} />}
        progress={
          <>
            <SegmentedProgress
              label="Checklist progress"
              segmentCount={template.items.length}
              completedCount={answers.length}
            />
            <Row>
              <Text grow color="muted">
                Item {answers.length + 1} of {template.items.length}
              </Text>
              {item.critical ? (
                <Badge tone="danger" icon="alert-circle" label="Critical" />
              ) : (
                <Badge tone="neutral" label="Not critical" />
              )}
            </Row>
          </>
        }
        previousAnswer={
          previousAnswer && (
            <Card padding="md">
              <AnswerRow
                answer={previousAnswer}
                trailing={
                  <Button size="compact" variant="text" label="Change" onPress={undoAnswer} />
                }
              />
            </Card>
          )
        }
        onAnswer={(value) => handleAnswer(createChecklistAnswer(item, value))}
      />
      {failingAnswer && (
        <ConfirmDialog
          title="Fail this checklist?"
          message={`You answered "${formatAnswer(failingAnswer)}" to a critical item, so ${consequence}.`}
          confirmLabel="Fail and report"
          onConfirm={() => submitAnswer(failingAnswer)}
          onClose={() => setFailingAnswer(null)}
        />
      )}
    </>
  );
}
