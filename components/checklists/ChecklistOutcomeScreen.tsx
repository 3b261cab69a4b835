import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { getChecklistOutcome, type ChecklistSubmission } from '@/server/src/domain/checklists';
import { AnswerList } from './AnswerList';

interface ChecklistOutcomeScreenProps {
  submission: ChecklistSubmission;
  message: string;
  footer: ReactNode;
}

export function ChecklistOutcomeScreen({
  submission,
  message,
  footer,
}: ChecklistOutcomeScreenProps): ReactNode {
  const outcome = getChecklistOutcome(submission.answers);
  const failedAnswers = submission.answers.filter((answer) => !answer.passed);
  return (
    <Screen footer={footer}>
      <EmptyState
        animated
        icon={outcome === 'passed' ? 'checkmark' : 'close'}
        tone={outcome === 'passed' ? 'accent' : 'danger'}
        title={`${submission.name} ${outcome}`}
        message={message}
      />
      {failedAnswers.length > 0 && (
        <>
          <SectionHeading>Reported to your allocator</SectionHeading>
          <AnswerList answers={failedAnswers} />
        </>
      )}
    </Screen>
  );
}
