import { ENGAGED_LEVEL, type ResultOf } from '@chalkline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { FormTextField, SegmentedField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { listEngagementOptions } from './engagement';

const MAX_NOTE_LENGTH = 500;
const feedbackSchema = z.object({ level: z.number(), note: z.string().trim() });

export type Feedback = ResultOf<'summary'>['payload'];

interface FeedbackSheetProps {
  title: string;
  feedback: Feedback | undefined;
  onSave: (feedback: Feedback) => void;
}

/** Edits one student's engagement level and achievement note. */
export function FeedbackSheet({ title, feedback, onSave }: FeedbackSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const closeSheet = useCloseSheet();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { level: feedback?.level ?? ENGAGED_LEVEL, note: feedback?.note ?? '' },
  });
  const { field: levelField } = useController({ control, name: 'level' });
  const saveFeedback = handleSubmit(({ level, note }) => {
    onSave({ level, note: note || null });
    closeSheet();
  });
  return (
    <FormSheet title={title} isDirty={formState.isDirty} onSubmit={saveFeedback}>
      <SegmentedField
        label={t('summary.engagement')}
        options={listEngagementOptions(locale).map(({ level, label }) => ({
          value: level,
          label: String(level),
          description: label,
        }))}
        value={levelField.value}
        onChange={levelField.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('summary.noteField')}
        placeholder={t('summary.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
