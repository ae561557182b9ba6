import { useState, type ReactElement } from 'react';
import {
  Button,
  Column,
  ListCard,
  SegmentedControl,
  SegmentedField,
  Stepper,
  TextField,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { undoStackCleared } from '@/state/undoSlice';
import {
  buildTeamChanges,
  copyTeams,
  TeamSetPicker,
  ToolScreen,
  useInstanceResults,
  useTeamSetSelection,
  useToolWriter,
} from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { buildScorePayload, type ScoresSettings } from './scoreFormat';

const MAX_ATTEMPT_COUNT = 6;
const MAX_TITLE_LENGTH = 40;
const MODES = ['individual', 'team'] as const;
const UNITS = ['points', 'seconds', 'metres'] as const;
const DIRECTIONS = ['higher', 'lower'] as const;
const DEFAULT_SETTINGS: ScoresSettings = {
  title: '',
  mode: 'individual',
  unit: 'points',
  direction: 'higher',
  attemptCount: 1,
};

interface ScoresSetupProps {
  context: ToolContext<InstanceOf<'scores'>>;
  onDone: () => void;
}

export function ScoresSetup({ context, onDone }: ScoresSetupProps): ReactElement {
  const { t } = useLocale();
  const dispatch = useAppDispatch();
  const writer = useToolWriter(context);
  const results = [...useInstanceResults(context.instanceId, 'score').values()];
  const [settings, setSettings] = useState(
    (context.instance ?? context.previousInstance)?.settings ?? DEFAULT_SETTINGS,
  );
  const updateSettings = (fields: Partial<ScoresSettings>): void =>
    setSettings({ ...settings, ...fields });
  const usedAttemptCount = Math.max(1, ...results.map((result) => result.payload.attempts.length));
  const selection = useTeamSetSelection(context.classRow.id);
  // The mode and the teams are fixed once the sheet exists.
  const needsTeams = !context.instance && settings.mode === 'team';

  const saveSettings = (): void => {
    const savedSettings = { ...settings, title: settings.title.trim() };
    // Each Result repeats the title, unit and direction, and its best attempt depends on them.
    const resultChanges = results.flatMap((result) => {
      const payload = buildScorePayload(savedSettings, result.payload.attempts);
      return payload
        ? [writer.buildResultChange(result.studentId, 'score', { ...result.payload, ...payload })]
        : [];
    });
    const teams = needsTeams ? copyTeams(selection.selectedSet?.teams ?? [], context) : [];
    writer.write([
      writer.buildInstanceChange({ settings: savedSettings }),
      ...buildTeamChanges(teams),
      ...resultChanges,
    ]);
    dispatch(undoStackCleared(context.instanceId));
    onDone();
  };

  return (
    <ToolScreen
      context={context}
      title={t('scores.name')}
      hidesExport
      onBack={context.instance ? onDone : undefined}
      footer={
        <Button
          fill
          label={context.instance ? t('common.save') : t('scores.begin')}
          disabled={needsTeams && !selection.selectedSet}
          onPress={saveSettings}
        />
      }
    >
      <Column gap="lg">
        {!context.instance && (
          <SegmentedControl
            label={t('scores.mode')}
            options={MODES.map((mode) => ({ value: mode, label: t(`scores.modes.${mode}`) }))}
            value={settings.mode}
            onChange={(mode) => updateSettings({ mode })}
          />
        )}
        {needsTeams && <TeamSetPicker context={context} selection={selection} />}
        <TextField
          label={t('scores.event')}
          placeholder={t('scores.eventPlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          value={settings.title}
          onChangeText={(title) => updateSettings({ title })}
        />
        <SegmentedField
          label={t('scores.unit')}
          options={UNITS.map((unit) => ({ value: unit, label: t(`scores.units.${unit}`) }))}
          value={settings.unit}
          onChange={(unit) =>
            updateSettings({ unit, direction: unit === 'seconds' ? 'lower' : 'higher' })
          }
        />
        <SegmentedField
          label={t('scores.direction')}
          options={DIRECTIONS.map((direction) => ({
            value: direction,
            label: t(`scores.directions.${direction}`),
          }))}
          value={settings.direction}
          onChange={(direction) => updateSettings({ direction })}
        />
        <ListCard>
          <Stepper
            label={t('scores.attempts')}
            hint={t('scores.attemptsHint')}
            value={settings.attemptCount}
            min={usedAttemptCount}
            max={MAX_ATTEMPT_COUNT}
            onChange={(attemptCount) => updateSettings({ attemptCount })}
          />
        </ListCard>
      </Column>
    </ToolScreen>
  );
}
