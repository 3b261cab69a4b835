import { Fragment, type ReactNode } from 'react';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ItemRow } from '@/components/ui/ItemRow';
import type { Tone } from '@/constants/theme';
import { getChecklistPhotoUrls, type ChecklistAnswer } from '@/server/src/domain/checklists';
import { formatAnswer } from '@/utils/checklistFormat';

function getAnswerTone({ passed, critical }: ChecklistAnswer): Tone {
  if (passed) return 'success';
  return critical ? 'danger' : 'warning';
}

export function AnswerRow({
  answer,
  trailing,
}: {
  answer: ChecklistAnswer;
  trailing: ReactNode;
}): ReactNode {
  return (
    <ItemRow
      icon={answer.passed ? 'checkmark' : 'close'}
      tone={getAnswerTone(answer)}
      title={answer.prompt}
      detail={formatAnswer(answer)}
      trailing={trailing}
    />
  );
}

export function AnswerList({ answers }: { answers: ChecklistAnswer[] }): ReactNode {
  return (
    <Card padding="md">
      {answers.map((answer, index) => {
        const photoUrls = getChecklistPhotoUrls({ answers: [answer] });
        return (
          <Fragment key={answer.itemId}>
            {index > 0 && <Divider />}
            <AnswerRow
              answer={answer}
              trailing={photoUrls.length > 0 && <PhotoGrid label="Photo" urls={photoUrls} />}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
