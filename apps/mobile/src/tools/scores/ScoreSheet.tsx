import { useState, type ReactElement } from 'react';
import { ValueEntryList, type ValueEntry } from '@/components/keypad';
import { RankingRow } from '@/components/RankingRow';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  ListCard,
  navigateBack,
  SegmentedControl,
} from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useLocale } from '@/hooks/useLocale';
import {
  BibIcon,
  ToolScreen,
  useInstanceResults,
  useInstanceTeams,
  useLateArrivalMenus,
} from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { buildEntrants, rankEntrants } from './scoreEntrants';
import { formatScore, getScoreTitle, type ScoresSettings } from './scoreFormat';
import { useScoreWriter } from './useScoreWriter';

interface ScoreSheetProps {
  context: ToolContext<InstanceOf<'scores'>>;
  settings: ScoresSettings;
  onEditSettings: () => void;
}

export function ScoreSheet({ context, settings, onEditSettings }: ScoreSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { roster } = context;
  const writer = useScoreWriter(context, settings);
  const teams = useInstanceTeams(context);
  const lateArrivalMenus = useLateArrivalMenus(teams, roster);
  const resultByStudentId = useInstanceResults(context.instanceId, 'score');
  const [view, setView] = useState<'entry' | 'ranking'>('entry');
  const [attemptIndex, setAttemptIndex] = useState(0);

  const entrants = buildEntrants({ settings, roster, teams, resultByStudentId, locale });
  const ranking = rankEntrants(entrants, settings.direction);
  const rankByEntrantId = new Map(ranking.map(({ item, rank }) => [item.id, rank]));
  const formatValue = (value: number): string => formatScore(value, settings.unit, locale);

  const entries = entrants.map(({ id, name, team, payload, ...entrant }): ValueEntry => {
    const attempt = payload?.attempts[attemptIndex];
    return {
      id,
      name,
      icon: team && <BibIcon team={team} />,
      detail:
        payload && settings.attemptCount > 1
          ? t('scores.bestValue', { value: formatValue(payload.value) })
          : entrant.memberNames,
      valueText: attempt == null ? undefined : formatValue(attempt),
      rank: rankByEntrantId.get(id),
      unavailableLabel: entrant.unavailableLabel,
    };
  });

  const commitAttempt = (entrantId: string, value: number | null): boolean => {
    const entrant = entrants.find(({ id }) => id === entrantId);
    if (entrant) writer.recordAttempt(entrant, attemptIndex, value);
    return true;
  };

  const addLateArrival = (): void =>
    lateArrivalMenus.chooseStudent((entry) =>
      lateArrivalMenus.chooseTeam(entry, (team) => writer.addMember(team, entry.name)),
    );

  const closeScreen = (): void => {
    writer.refreshResults();
    navigateBack();
  };

  const footer = <UndoDoneFooter scopeId={context.instanceId} onDone={closeScreen} />;
  const availableEntries = entries.filter((entry) => !entry.unavailableLabel);

  return (
    <ToolScreen
      context={context}
      title={getScoreTitle(settings, locale)}
      overline={t(`scores.directions.${settings.direction}`)}
      actions={
        <>
          {settings.mode === 'team' && lateArrivalMenus.hasLateArrivals && (
            <IconButton
              icon="account-plus-outline"
              label={t('savedTeams.addPlayer')}
              onPress={addLateArrival}
            />
          )}
          <IconButton icon="tune-variant" label={t('tools.settings')} onPress={onEditSettings} />
        </>
      }
      onBack={closeScreen}
      isScrollable={view === 'ranking'}
      footer={view === 'ranking' && footer}
    >
      <SegmentedControl
        label={t('common.view')}
        options={[
          {
            value: 'entry',
            label: t('scores.enterTab', {
              entered: availableEntries.filter((entry) => entry.valueText).length,
              total: availableEntries.length,
            }),
          },
          { value: 'ranking', label: t('tools.ranking') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'entry' && settings.attemptCount > 1 && (
        <ChipGroup
          isScrollable
          label={t('scores.attempts')}
          options={Array.from({ length: settings.attemptCount }, (_, index) => ({
            value: index,
            label: t('scores.attempt', { number: index + 1 }),
          }))}
          value={attemptIndex}
          onChange={setAttemptIndex}
        />
      )}
      {view === 'entry' && (
        <ValueEntryList
          key={attemptIndex}
          entries={entries}
          mode={settings.unit === 'seconds' ? 'time' : 'decimal'}
          onCommit={commitAttempt}
          footer={footer}
        />
      )}
      {view === 'ranking' && ranking.length === 0 && (
        <EmptyState
          icon="podium"
          tone="info"
          title={t('scores.noScoresTitle')}
          message={t('scores.noScoresMessage')}
        />
      )}
      {view === 'ranking' && ranking.length > 0 && (
        <ListCard>
          {ranking.map(({ item, rank }) => (
            <RankingRow
              key={item.id}
              rank={rank}
              name={item.name}
              icon={item.team && <BibIcon team={item.team} />}
              detail={item.memberNames}
              value={formatValue(item.payload.value)}
            />
          ))}
        </ListCard>
      )}
    </ToolScreen>
  );
}
