import { countMatches, getPoolCountRange, suggestPoolCount } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { ParticipantPicker } from '@/components/studentGrid';
import { Banner, Button, ListCard, SegmentedControl, Stepper, ToggleRow } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, listStudentIds } from '@/hooks/useRoster';
import {
  copyTeams,
  formatGroupSize,
  TeamSetPicker,
  ToolScreen,
  useTeamSetSelection,
  useToolWriter,
} from '../shared';
import {
  buildStartChanges,
  buildStudentTeams,
  filterPresentTeams,
  isRankedIn,
  MAX_COURT_COUNT,
  selectPreviousChallenges,
} from './tournamentDraft';
import type { TournamentContext, TournamentSettings } from './tournamentState';

const MODES = ['team', 'individual'] as const;
const FORMATS = ['roundRobin', 'challenge'] as const;
const MIN_TEAM_COUNT = 2;
const DEFAULT_SETTINGS = { format: 'roundRobin', courtCount: 2 } as const;

export function TournamentSetup({ context }: { context: TournamentContext }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const store = useAppStore();
  const writer = useToolWriter(context);
  const { roster, classRow } = context;
  const selection = useTeamSetSelection(classRow.id);
  const [previousChallenges] = useState(() =>
    selectPreviousChallenges(store.getState(), classRow.id),
  );
  // A null `poolCount` follows the suggestion for today's players.
  const [settings, setSettings] = useState<TournamentSettings>({
    ...DEFAULT_SETTINGS,
    mode: selection.selectedSet ? 'team' : 'individual',
    ...context.previousInstance?.settings,
    poolCount: null,
  });
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);
  const [continuesChallenge, setContinuesChallenge] = useState(true);
  const updateSettings = (fields: Partial<TournamentSettings>): void =>
    setSettings({ ...settings, ...fields });

  const isIndividual = settings.mode === 'individual';
  const isRoundRobin = settings.format === 'roundRobin';
  const presentIds = listStudentIds(filterPresent(roster));
  const entries = roster.filter((entry) => !excludedIds.includes(entry.student.id));
  const teams = isIndividual
    ? buildStudentTeams(entries, context)
    : copyTeams(selection.selectedSet?.teams ?? [], context);
  const teamCount = filterPresentTeams(teams, roster).length;
  const canStart = teamCount >= MIN_TEAM_COUNT;
  const { min, max } = getPoolCountRange(teamCount);
  const requestedPoolCount = settings.poolCount ?? suggestPoolCount(teamCount, settings.courtCount);
  const poolCount = isRoundRobin ? Math.min(max, Math.max(min, requestedPoolCount)) : 1;
  const previousChallenge = previousChallenges.find(
    (challenge) =>
      challenge.instance.settings.mode === settings.mode &&
      teams.some((team) => isRankedIn(challenge, team)),
  );

  const startTournament = (): void => {
    const draft = {
      settings: { ...settings, poolCount },
      teams,
      previousChallenge: continuesChallenge ? previousChallenge : undefined,
    };
    writer.write([
      writer.buildInstanceChange({ settings: draft.settings }),
      ...buildStartChanges(draft, context),
    ]);
  };

  const startLabel = isRoundRobin
    ? t('tournament.startRoundRobin', { count: countMatches(teamCount, poolCount) })
    : t('tournament.startChallenge');

  return (
    <ToolScreen
      context={context}
      title={t('tournament.name')}
      footer={
        <Button
          fill
          icon="tournament"
          label={canStart ? startLabel : t('common.start')}
          disabled={!canStart}
          onPress={startTournament}
        />
      }
    >
      <SegmentedControl
        label={t('tournament.mode')}
        options={MODES.map((mode) => ({
          value: mode,
          label: t(`tournament.modes.${mode}`),
          description: t(`tournament.modeHints.${mode}`),
        }))}
        value={settings.mode}
        onChange={(mode) => updateSettings({ mode, poolCount: null })}
      />
      {isIndividual ? (
        <ListCard>
          <ParticipantPicker
            roster={roster}
            selectedIds={presentIds.filter((id) => !excludedIds.includes(id))}
            onChange={(ids) => setExcludedIds(presentIds.filter((id) => !ids.includes(id)))}
          />
        </ListCard>
      ) : (
        <TeamSetPicker context={context} selection={selection} />
      )}
      {!canStart && (isIndividual || selection.selectedSet) && (
        <Banner tone="danger" message={t('tournament.tooFewTeams')} />
      )}
      <SegmentedControl
        label={t('tournament.format')}
        options={FORMATS.map((format) => ({
          value: format,
          label: t(`tournament.formats.${format}`),
          description: t(`tournament.formatHints.${format}`),
        }))}
        value={settings.format}
        onChange={(format) => updateSettings({ format })}
      />
      <ListCard>
        <Stepper
          label={t('tournament.courts')}
          value={settings.courtCount}
          min={1}
          max={MAX_COURT_COUNT}
          onChange={(courtCount) => updateSettings({ courtCount })}
        />
        {isRoundRobin && max > 1 && (
          <Stepper
            label={t('tournament.pools')}
            hint={formatGroupSize(teamCount, poolCount, locale)}
            value={poolCount}
            min={min}
            max={max}
            onChange={(count) => updateSettings({ poolCount: count })}
          />
        )}
        {isIndividual && poolCount > 1 && (
          <ToggleRow
            title={t('tournament.poolsByAbility')}
            subtitle={t(
              `tournament.poolsByAbilityHints.${settings.groupsPoolsByAbility ? 'on' : 'off'}`,
            )}
            value={settings.groupsPoolsByAbility ?? false}
            onChange={(groupsPoolsByAbility) => updateSettings({ groupsPoolsByAbility })}
          />
        )}
        {!isRoundRobin && previousChallenge && (
          <ToggleRow
            title={t('tournament.continueRanking')}
            subtitle={
              continuesChallenge
                ? t('tournament.continueRankingHint', {
                    date: locale.formatDate(previousChallenge.instance.createdAt, 'medium'),
                  })
                : t('tournament.newRankingHint')
            }
            value={continuesChallenge}
            onChange={setContinuesChallenge}
          />
        )}
      </ListCard>
    </ToolScreen>
  );
}
