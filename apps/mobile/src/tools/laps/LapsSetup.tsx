import { MAX_LAP_COUNT } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { SoundBanner, SoundCheckRow } from '@/components/clock';
import { KeypadStepper } from '@/components/keypad';
import { ParticipantPicker } from '@/components/studentGrid';
import { Banner, Button, ListCard, Stepper } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, listStudentIds } from '@/hooks/useRoster';
import { undoStackCleared } from '@/state/undoSlice';
import {
  filterParticipants,
  StartModeField,
  toParticipantIds,
  ToolScreen,
  useInstanceResults,
  useToolWriter,
  type ToolClock,
} from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import type { LapsSettings } from './lapFormat';
import { PaceTable } from './PaceTable';

const DISTANCE_RANGE_M = { min: 20, max: 5000 };
const DISTANCE_STEP_M = 50;
const MAS_PERCENT_RANGE = { min: 40, max: 200 };
const MAS_PERCENT_STEP = 5;
const DEFAULT_SETTINGS: LapsSettings = { lapDistanceM: 200, masPercent: 100, startMode: 'mass' };

interface LapsSetupProps {
  context: ToolContext<InstanceOf<'laps'>>;
  clock: ToolClock<InstanceOf<'laps'>>;
  /** Closes the settings of a run that has started. */
  onClose: () => void;
}

export function LapsSetup({ context, clock, onClose }: LapsSetupProps): ReactElement {
  const { t, formatNumber } = useLocale();
  const dispatch = useAppDispatch();
  const writer = useToolWriter(context);
  const results = [...useInstanceResults(context.instanceId, 'lap').values()];
  const [settings, setSettings] = useState(
    context.instance?.settings ?? {
      ...(context.previousInstance?.settings ?? DEFAULT_SETTINGS),
      participantIds: null,
    },
  );
  const updateSettings = (fields: Partial<LapsSettings>): void =>
    setSettings((current) => ({ ...current, ...fields }));
  const hasStarted = clock.status !== 'idle';
  const participants = filterPresent(filterParticipants(context.roster, settings.participantIds));

  const saveSettings = (): void => {
    const { lapDistanceM, masPercent } = settings;
    const resultChanges = results.map(({ studentId, payload }) =>
      writer.buildResultChange(studentId, 'lap', { ...payload, lapDistanceM, masPercent }),
    );
    writer.write([writer.buildInstanceChange({ settings }), ...resultChanges]);
    dispatch(undoStackCleared(context.instanceId));
    onClose();
  };

  const footer = hasStarted ? (
    <Button
      fill
      label={t('common.save')}
      disabled={participants.length === 0}
      onPress={saveSettings}
    />
  ) : (
    <Button
      fill
      icon="play"
      label={t('common.start')}
      disabled={participants.length === 0}
      isLoading={clock.isStarting}
      onPress={() => clock.start(settings)}
    />
  );

  return (
    <ToolScreen
      context={context}
      title={t('laps.title')}
      hidesExport
      onBack={hasStarted ? onClose : undefined}
      footer={footer}
    >
      {!hasStarted && <SoundBanner clock={clock} />}
      <ListCard>
        <KeypadStepper
          {...DISTANCE_RANGE_M}
          label={t('laps.setup.distance')}
          value={settings.lapDistanceM}
          step={DISTANCE_STEP_M}
          formatValue={(value) => t('common.metres', { value: formatNumber(value) })}
          onChange={(lapDistanceM) => updateSettings({ lapDistanceM })}
          mode="decimal"
          unit="m"
        />
        <KeypadStepper
          {...MAS_PERCENT_RANGE}
          label={t('laps.setup.target')}
          hint={t('laps.setup.targetHint')}
          value={settings.masPercent}
          step={MAS_PERCENT_STEP}
          formatValue={(value) => t('laps.percent', { value })}
          onChange={(masPercent) => updateSettings({ masPercent })}
          mode="integer"
          unit="%"
        />
        <Stepper
          label={t('laps.setup.lapCount')}
          hint={settings.lapCount ? undefined : t('laps.setup.noLapCountHint')}
          value={settings.lapCount ?? 0}
          min={0}
          max={MAX_LAP_COUNT}
          formatValue={(value) => (value === 0 ? t('laps.setup.noLapCount') : String(value))}
          onChange={(lapCount) => updateSettings({ lapCount: lapCount || null })}
        />
      </ListCard>
      {!hasStarted && (
        <StartModeField
          value={settings.startMode}
          onChange={(startMode) => updateSettings({ startMode })}
        />
      )}
      <ListCard>
        <ParticipantPicker
          roster={context.roster}
          selectedIds={listStudentIds(participants)}
          onChange={(ids) =>
            updateSettings({ participantIds: toParticipantIds(context.roster, ids) })
          }
        />
        {!hasStarted && <SoundCheckRow kinds={['start']} />}
      </ListCard>
      {participants.length === 0 ? (
        <Banner message={t('tools.noParticipants')} />
      ) : (
        <PaceTable context={context} settings={settings} participants={participants} />
      )}
    </ToolScreen>
  );
}
