import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { WorkDayCard } from '@/components/fatigue/WorkDayCard';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFatigueEvents } from '@/hooks/fatigue/useFatigue';
import { useWorkDays } from '@/hooks/fatigue/useWorkDays';
import { useTimeZone } from '@/hooks/session/useAccount';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/useClock';
import { useDraftAutosave } from '@/hooks/useDraft';
import { useSaveAction } from '@/hooks/useSaveAction';
import { createCorrectionSchema, type CorrectionForm } from '@/services/fatigue/correctionForm';
import { generateId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';

const DRAFT_KEY = 'fatigueCorrection';
const EMPTY_VALUES = { kind: 'rest', time: '', endTime: '', reason: '' } as const;
const KIND_OPTIONS = [
  { value: 'rest', label: 'Whole rest' },
  { value: 'rest_end', label: 'Rest end' },
  { value: 'work_end', label: 'Shift end' },
] as const;
const TIME_LABELS = { rest: 'Rest started', rest_end: 'Rest ended', work_end: 'Shift ended' };

export default function FatigueCorrectionRoute(): ReactNode {
  const params = useLocalSearchParams<{ date?: string }>();
  const { userId, outbox, drafts, services } = useSession();
  const days = useWorkDays();
  const today = useToday();
  const schema = createCorrectionSchema(useFatigueEvents(userId), useTimeZone(), services.clock);
  const draft = drafts.read<CorrectionForm>(DRAFT_KEY);
  const initialDate = days.find(({ id }) => id === params.date)?.id ?? draft?.date ?? today;
  const form = useForm({
    defaultValues: { ...EMPTY_VALUES, ...draft, date: initialDate },
    resolver: zodResolver(schema),
  });
  useDraftAutosave(DRAFT_KEY, form);
  const { control } = form;
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const day = days.find(({ id }) => id === date);

  const saveCorrection = useSaveAction(
    form.handleSubmit(async (correction) => {
      await outbox.enqueue('fatigueCorrection', {
        ...correction,
        id: generateId(),
        restStartId: generateId(),
        correctedAt: services.clock.now().toISOString(),
      });
      void drafts.remove(DRAFT_KEY);
      showToast('success', 'Hours corrected');
      goBack();
    }),
  );

  function renderPicker(name: 'date' | 'time' | 'endTime', label: string): ReactNode {
    return (
      <Controller
        control={control}
        name={name}
        rules={{ deps: ['time', 'endTime'] }}
        render={({ field, fieldState }) => (
          <DateTimeField
            ref={field.ref}
            mode={name === 'date' ? 'date' : 'time'}
            icon={name === 'date' ? 'calendar-outline' : 'time-outline'}
            label={label}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="Correct my hours" />}
      footer={<Button icon="checkmark" label="Save correction" onPress={saveCorrection} />}
    >
      <Text role="heading" variant="section">
        What did you forget to log?
      </Text>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            label="What did you forget to log?"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {renderPicker('date', 'Day')}
      {renderPicker('time', TIME_LABELS[kind])}
      {kind === 'rest' && renderPicker('endTime', TIME_LABELS.rest_end)}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        hint="Saved with the correction. Your original entries stay in the log."
        multiline
      />
      {day && <WorkDayCard day={day} />}
    </Screen>
  );
}
