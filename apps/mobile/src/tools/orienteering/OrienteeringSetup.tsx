import { resolveCourses } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { SoundBanner, SoundCheckRow } from '@/components/clock';
import { KeypadStepper } from '@/components/keypad';
import { ParticipantPicker } from '@/components/studentGrid';
import {
  Banner,
  Button,
  ListCard,
  SectionHeader,
  SegmentedControl,
  SegmentedField,
  Text,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import {
  buildTeamChanges,
  copyTeams,
  StartModeField,
  TeamSetPicker,
  toParticipantIds,
  ToolScreen,
  useTeamSetSelection,
  useToolWriter,
  type ToolClock,
} from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { ControlsSection, type SetupSectionProps } from './ControlsSection';
import { CoursesSection } from './CoursesSection';
import type { OrienteeringSettings } from './eventSetup';
import { buildStartChanges, listParticipants } from './participants';
import { ReuseControlsButton } from './ReuseControlsButton';

const MODES = ['freeOrder', 'setCourse', 'relayScore'] as const;
const PARTICIPANT_KINDS = ['students', 'teams'] as const;
const TIME_LIMIT_RANGE_MIN = { min: 0, max: 90 };
const TIME_LIMIT_STEP_MIN = 5;

interface OrienteeringSetupProps extends SetupSectionProps {
  context: ToolContext<InstanceOf<'orienteering'>>;
  clock: ToolClock<InstanceOf<'orienteering'>>;
  /** Closes the settings of an event that has started. */
  onClose: () => void;
}

/** Every edit is stored at once, so that controls can be prepared before the class arrives. */
export function OrienteeringSetup({
  context,
  clock,
  setup,
  onChange,
  onClose,
}: OrienteeringSetupProps): ReactElement {
  const { t } = useLocale();
  const { generateId } = useServices();
  const writer = useToolWriter(context);
  const teamSelection = useTeamSetSelection(context.classRow.id);
  const { settings, controls } = setup;
  const hasStarted = clock.status !== 'idle';
  const teams = settings.teamIds ? copyTeams(teamSelection.selectedSet?.teams ?? [], context) : [];
  const participants = listParticipants(settings, context.roster, teams).filter(
    ({ status }) => status === 'present',
  );
  const timeLimitMin = (settings.timeLimitS ?? 0) / 60;

  const updateSettings = (fields: Partial<OrienteeringSettings>): void =>
    onChange({ ...setup, settings: { ...settings, ...fields } });
  const setTimeLimit = (minutes: number): void =>
    updateSettings({ timeLimitS: minutes * 60 || null });

  const startEvent = (): Promise<void> => {
    const startedSettings = {
      ...settings,
      teamIds: settings.teamIds ? teams.map(({ id }) => id) : null,
    };
    const [course] = resolveCourses(settings.courses, controls);
    // The runs precede the clock, so that its first track already holds their time limit.
    const runChanges = (settings.startMode === 'mass' ? participants : []).flatMap((participant) =>
      buildStartChanges(writer, settings, participant, {
        runId: generateId(),
        course,
        startOffsetS: 0,
      }),
    );
    onChange({ controls, settings: startedSettings });
    writer.write([...buildTeamChanges(teams), ...runChanges]);
    return clock.start(startedSettings);
  };

  return (
    <ToolScreen
      context={context}
      title={t('orienteering.name')}
      hidesExport
      onBack={hasStarted ? onClose : undefined}
      footer={
        hasStarted ? (
          <Button fill icon="check" label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            fill
            icon="play"
            label={t('common.start')}
            disabled={controls.length === 0 || participants.length === 0}
            isLoading={clock.isStarting}
            onPress={startEvent}
          />
        )
      }
    >
      {!hasStarted && <SoundBanner clock={clock} />}
      <SegmentedField
        label={t('orienteering.setup.mode')}
        hint={t(`orienteering.modeHints.${settings.mode}`)}

        options={MODES.map((mode) => ({ value: mode, label: t(`orienteering.modes.${mode}`) }))}
        value={settings.mode}
        onChange={(mode) => updateSettings({ mode })}
      />
      <ControlsSection setup={setup} onChange={onChange} />
      {!hasStarted && <ReuseControlsButton context={context} setup={setup} onChange={onChange} />}
      {controls.length > 1 && <CoursesSection setup={setup} onChange={onChange} />}

      <SectionHeader title={t('orienteering.setup.runners')} />
      {!hasStarted && (
        <SegmentedControl
          label={t('orienteering.setup.runners')}
          options={PARTICIPANT_KINDS.map((kind) => ({
            value: kind,
            label: t(`orienteering.setup.${kind}`),
          }))}
          value={settings.teamIds ? 'teams' : 'students'}
          onChange={(kind) => updateSettings({ teamIds: kind === 'teams' ? [] : null })}
        />
      )}
      {!hasStarted && settings.teamIds && (
        <TeamSetPicker context={context} selection={teamSelection} />
      )}
      {!hasStarted && participants.length === 0 && (!settings.teamIds || teams.length > 0) && (
        <Banner message={t('tools.noParticipants')} />
      )}
      <ListCard>
        {!settings.teamIds && (
          <ParticipantPicker
            roster={context.roster}
            selectedIds={participants.map(({ id }) => id)}
            onChange={(ids) =>
              updateSettings({ participantIds: toParticipantIds(context.roster, ids) })
            }
          />
        )}
        <KeypadStepper
          {...TIME_LIMIT_RANGE_MIN}
          label={t('orienteering.setup.timeLimit')}
          hint={t('orienteering.setup.timeLimitHint')}
          value={timeLimitMin}
          step={TIME_LIMIT_STEP_MIN}
          formatValue={(count) =>
            count === 0 ? t('orienteering.setup.noTimeLimit') : t('orienteering.minutes', { count })
          }
          onChange={setTimeLimit}
          mode="integer"
          unit="min"
        />
        {!hasStarted && (
          <SoundCheckRow kinds={timeLimitMin > 0 ? ['start', 'timeLimit'] : ['start']} />
        )}
      </ListCard>
      {timeLimitMin > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('orienteering.setup.musicHint')}
        </Text>
      )}
      {!hasStarted && (
        <StartModeField
          value={settings.startMode}
          onChange={(startMode) => updateSettings({ startMode })}
        />
      )}
    </ToolScreen>
  );
}
