import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ChecklistItem } from '@/server/src/domain/checklists';
import { createTypedNumberSchema } from '@/utils/formSchemas';
import { AnswerField } from './AnswerField';

interface ChecklistQuestionProps {
  item: ChecklistItem;
  hint: string | null;
  header: ReactNode;
  progress: ReactNode;
  previousAnswer: ReactNode;
  onAnswer: (value: string) => void;
}

function createValueSchema({ kind, critical, unit }: ChecklistItem): z.ZodType<string, string> {
  if (kind === 'number') return createTypedNumberSchema(unit).transform(String);
  return z
    .string()
    .trim()
    .min(critical ? 1 : 0, kind === 'photo' ? 'A photo is required' : 'An answer is required');
}

export function ChecklistQuestion({
  item,
  hint,
  header,
  progress,
  previousAnswer,
  onAnswer,
}: ChecklistQuestionProps): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { value: '' },
    resolver: zodResolver(z.object({ value: createValueSchema(item) })),
  });
  const isSkipping =
    useWatch({ control, name: 'value' }) === '' && !item.critical && item.kind !== 'number';
  const submitValue = handleSubmit(({ value }) => onAnswer(value));

  const footer =
    item.kind === 'bool' ? (
      <Row>
        <Button
          flex={1}
          size="answer"
          variant="outline"
          icon="close"
          label="No"
          onPress={() => onAnswer('false')}
        />
        <Button
          flex={1}
          size="answer"
          icon="checkmark"
          label="Yes"
          onPress={() => onAnswer('true')}
        />
      </Row>
    ) : (
      <Button
        variant={isSkipping ? 'outline' : 'primary'}
        label={isSkipping ? 'Skip' : 'Next'}
        onPress={() => void submitValue()}
      />
    );

  return (
    <Screen header={header} footer={footer}>
      {progress}
      <Column style={styles.question}>
        <Text role="heading" variant="headline">
          {item.prompt}
        </Text>
        {hint !== null && (
          <Text variant="bodyLarge" color="muted">
            {hint}
          </Text>
        )}
        <AnswerField item={item} control={control} />
      </Column>
      {previousAnswer}
    </Screen>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, paddingTop: spacing.xxl } });
