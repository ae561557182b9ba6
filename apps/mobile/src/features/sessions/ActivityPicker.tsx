import type { SessionRow } from '@chalkline/api';
import { suggestActivities } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { TextInputSheet, useSheets } from '@/components/sheets';
import { Button, ChipGroup, Column, SectionHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { useSyncEngine } from '@/hooks/useRuntime';

const MAX_ACTIVITY_LENGTH = 60;

export function ActivityPicker({ session }: { session: SessionRow }): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const syncEngine = useSyncEngine();
  // This session is left out, so that choosing a chip does not reorder the chips.
  const suggestions = suggestActivities(
    useChildRows('session', session.classId).filter(({ id }) => id !== session.id),
    Object.values(t('sessions.activity.common', { returnObjects: true })),
  );
  // The first chip is in view without scrolling: it holds the stored or the typed activity.
  const [firstActivity, setFirstActivity] = useState(session.activity);
  const activities = [...new Set([firstActivity, ...suggestions, session.activity])].filter(
    Boolean,
  );

  const setActivity = (activity: string): void =>
    syncEngine.writeRows([{ table: 'session', row: { ...session, activity } }]);
  const openTextInput = (): void =>
    sheets.open(
      <TextInputSheet
        isOptional
        title={t('sessions.activity.label')}
        label={t('sessions.activity.label')}
        initialText={session.activity}
        maxLength={MAX_ACTIVITY_LENGTH}
        onSave={(activity) => {
          setFirstActivity(activity);
          setActivity(activity);
        }}
      />,
    );

  return (
    <Column gap="none">
      <SectionHeader
        title={t('sessions.activity.label')}
        action={
          <Button variant="link" label={t('sessions.activity.other')} onPress={openTextInput} />
        }
      />
      <ChipGroup
        isScrollable
        label={t('sessions.activity.label')}
        options={activities.map((activity) => ({ value: activity, label: activity }))}
        value={session.activity}
        onChange={setActivity}
      />
    </Column>
  );
}
